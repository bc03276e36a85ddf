import {
  executeStatement,
  queryCount,
  queryExists,
  queryRow,
  queryRows,
  type Queryable,
} from '../database/queries.js';
import type { Language } from '../http/language.js';
import { createPage } from '../http/paging.js';
import { METERS_PER_DEGREE } from '../places/addressGroups.js';
import { createPlaceNotFoundError } from '../places/errors.js';
import { findPlaceContents } from '../places/queries.js';
import type { PlaceContent } from '../places/schemas.js';
import { LIST_ITEM_COLUMNS, THUMBNAIL_COLUMN } from '../places/selectLists.js';
import type { User } from '../users/schemas.js';
import {
  NEARBY_RADIUS_M,
  type Proposal,
  type ProposalPage,
  type ProposalSummary,
} from './schemas.js';

const PAGE_SIZE = 20;
const NEARBY_RADIUS_DEG = NEARBY_RADIUS_M / METERS_PER_DEGREE;

const REVIEW_STATE_COLUMNS = `
  status, reject_reason AS "rejectReason", revision, submitted_at AS "submittedAt"`;

// A review shows one language, so it has to point out the texts that it leaves out.
const UNCHECKED_TEXTS_COLUMN = `
  revision IS NOT DISTINCT FROM submitted_revision AND (
    num_nonnulls(summary_de, summary_en, easy_language_body) > 0
    OR CASE submitted_language WHEN 'de' THEN coalesce(title_en, body_en, fate_en)
      ELSE coalesce(title_de, body_de, fate_de) END IS NOT NULL
    OR EXISTS (
      SELECT FROM place_media JOIN media ON media.id = media_id
      WHERE place_id = proposal.id
        AND CASE submitted_language WHEN 'de' THEN coalesce(caption_en, alt_text_en)
          ELSE coalesce(caption_de, alt_text_de) END IS NOT NULL)
  ) AS "hasUncheckedTexts"`;

const IS_TRANSLATED = `(
  2 IN (num_nonnulls(title_de, title_en), num_nonnulls(body_de, body_en), num_nonnulls(fate_de, fate_en))
  OR EXISTS (
    SELECT FROM place_media JOIN media ON media.id = media_id
    WHERE place_id = proposal.id
      AND 2 IN (num_nonnulls(caption_de, caption_en), num_nonnulls(alt_text_de, alt_text_en))))`;

// Expects the language as $1. At this range a flat projection equals the haversine distance.
const SELECT_REVIEWS = `
  SELECT id, ${REVIEW_STATE_COLUMNS}, last_mutation_id AS "lastMutationId",
    submitted_language AS "submittedLanguage", birth_date AS "birthDate", ${UNCHECKED_TEXTS_COLUMN},
    (SELECT display_name FROM users WHERE id = proposal.created_by) AS "proposerName",
    (SELECT email FROM users WHERE id = proposal.created_by) AS "proposerEmail",
    ${IS_TRANSLATED} AS "isTranslated",
    topic_id IN (SELECT id FROM published_topics) AS "isTopicPublished",
    array(
      SELECT to_json(nearby) FROM (
        SELECT ${LIST_ITEM_COLUMNS}, ${THUMBNAIL_COLUMN},
          round(${METERS_PER_DEGREE} * sqrt(
            (place.lat - proposal.lat) ^ 2 + ((place.lon - proposal.lon) * cosd(proposal.lat)) ^ 2
          )) AS "distanceM"
        FROM published_places AS place
        WHERE place.id <> proposal.id AND place.lat
          BETWEEN proposal.lat - ${NEARBY_RADIUS_DEG} AND proposal.lat + ${NEARBY_RADIUS_DEG}
      ) AS nearby
      WHERE "distanceM" <= ${NEARBY_RADIUS_M} ORDER BY "distanceM", nearby.id
    ) AS "nearbyPlaces"
  FROM places AS proposal`;

type Review = Omit<Proposal, keyof PlaceContent> & { id: string; birthDate: string | null };

/**
 * Call it after reading `reviews`. If an edit lands in between, the revision is then older than
 * the content and the review gets a conflict, instead of approving text that nobody has seen.
 */
async function addContents(database: Queryable, reviews: Review[], language: Language) {
  const placeIds = reviews.map(({ id }) => id);
  const contents = await findPlaceContents(database, placeIds, language);
  return reviews.flatMap(({ birthDate, ...review }): Proposal[] => {
    const content = contents.get(review.id);
    if (!content) return [];
    // The creator and editors get the complete date, or their next save would shorten it.
    return [{ ...content, ...review, person: content.person && { ...content.person, birthDate } }];
  });
}

/** Only editors and the creator find it. The creator gets the text that they can edit. */
export async function getProposal(
  database: Queryable,
  placeId: string,
  { user, language }: { user: User; language: Language },
): Promise<Proposal> {
  const reviews = await queryRows<Review>(
    database,
    `${SELECT_REVIEWS} WHERE id = $2 AND (created_by = $3 OR $4)`,
    [language, placeId, user.id, user.roles.includes('editor')],
  );
  const isOwnProposal = await queryExists(
    database,
    'SELECT FROM places WHERE id = $1 AND created_by = $2',
    [placeId, user.id],
  );
  const contentLanguage = isOwnProposal ? reviews[0]?.submittedLanguage : undefined;
  const [proposal] = await addContents(database, reviews, contentLanguage ?? language);
  if (!proposal) throw createPlaceNotFoundError(placeId);
  return proposal;
}

/** Oldest first. The cursor is the last item's submission time in milliseconds, and its ID. */
export async function listPendingProposals(
  database: Queryable,
  cursor: string | undefined,
  language: Language,
): Promise<ProposalPage> {
  const [afterMs, afterId] = cursor?.split('_') ?? [];
  const rows = await queryRows<Review>(
    database,
    `${SELECT_REVIEWS}
     WHERE status = 'pending' AND ($3::uuid IS NULL OR (submitted_at, id) > ($2, $3))
     ORDER BY submitted_at, id LIMIT $4`,
    [language, new Date(Number(afterMs ?? 0)), afterId, PAGE_SIZE + 1],
  );
  const { totalCount } = await queryRow<{ totalCount: number }>(
    database,
    `SELECT count(*) AS "totalCount" FROM places WHERE status = 'pending'`,
  );
  const getCursor = ({ submittedAt, id }: Review) => `${Date.parse(submittedAt)}_${id}`;
  const { items, nextCursor } = createPage(rows, PAGE_SIZE, getCursor);
  return { items: await addContents(database, items, language), nextCursor, totalCount };
}

export function listOwnProposals(database: Queryable, userId: string, language: Language) {
  return queryRows<ProposalSummary>(
    database,
    `SELECT ${LIST_ITEM_COLUMNS}, ${THUMBNAIL_COLUMN}, ${REVIEW_STATE_COLUMNS},
       status IN ('published', 'rejected')
         AND id IN (SELECT place_id FROM proposal_decisions WHERE NOT is_seen) AS "isDecisionNew"
     FROM places AS place WHERE created_by = $2 ORDER BY submitted_at DESC, id`,
    [language, userId],
  );
}

export function countPendingProposals(database: Queryable, userId: string): Promise<number> {
  return queryCount(
    database,
    `SELECT count(*) FROM places WHERE created_by = $1 AND status = 'pending'`,
    [userId],
  );
}

export function isProposalTranslated(database: Queryable, placeId: string): Promise<boolean> {
  return queryExists(
    database,
    `SELECT FROM places AS proposal WHERE id = $1 AND ${IS_TRANSLATED}`,
    [placeId],
  );
}

/** A rejected proposal joins the end of the queue, and a pending one keeps its position. */
export async function recordSubmission(database: Queryable, placeId: string, language: Language) {
  await executeStatement(
    database,
    `UPDATE places
     SET status = 'pending', reject_reason = NULL, submitted_language = $2,
       submitted_revision = revision,
       submitted_at = CASE status WHEN 'rejected' THEN now() ELSE submitted_at END
     WHERE id = $1`,
    [placeId, language],
  );
}
