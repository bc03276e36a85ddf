import { executeStatement, queryRows, type Queryable } from '../database/queries.js';
import type { ReportedTour, ReportInput } from './schemas.js';

const MAX_LISTED_REPORT_COUNT = 20;

/** Returns false unless `tourId` is an educator's published tour. */
export async function insertReport(
  database: Queryable,
  tourId: string,
  { category, comment }: ReportInput,
): Promise<boolean> {
  const insertedCount = await executeStatement(
    database,
    `INSERT INTO tour_reports (tour_id, category, comment)
     SELECT id, $2, $3 FROM published_tours WHERE id = $1 AND NOT curated FOR KEY SHARE`,
    [tourId, category, comment],
  );
  return insertedCount === 1;
}

export function deleteReports(database: Queryable, tourId: string): Promise<number> {
  return executeStatement(database, 'DELETE FROM tour_reports WHERE tour_id = $1', [tourId]);
}

/** Published tours with open reports, longest waiting first, and then the tours taken down. */
export function listReportedTours(database: Queryable): Promise<ReportedTour[]> {
  return queryRows<ReportedTour>(
    database,
    `SELECT
       tour.id, tour.title, tour.is_listed AS "isListed", tour.takedown_reason AS "takedownReason",
       owner.display_name AS "ownerName", owner.is_publishing_barred AS "isOwnerBarred",
       coalesce(totals.report_count, 0) AS "reportCount",
       array(
         SELECT json_build_object(
           'id', id, 'category', category, 'comment', comment,
           'createdAt', to_char(created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))
         FROM tour_reports WHERE tour_id = tour.id ORDER BY created_at DESC LIMIT $1
       ) AS reports
     FROM tours AS tour
     JOIN users AS owner ON owner.id = tour.owner_id
     LEFT JOIN (
       SELECT tour_id, count(*) AS report_count, min(created_at) AS first_reported_at
       FROM tour_reports GROUP BY tour_id
     ) AS totals ON totals.tour_id = tour.id
     WHERE tour.takedown_reason IS NOT NULL OR (tour.status = 'published' AND report_count > 0)
     ORDER BY totals.first_reported_at NULLS LAST, tour.updated_at DESC`,
    [MAX_LISTED_REPORT_COUNT],
  );
}
