import { recordChange } from '../../src/changes/queries.js';
import { executeStatement } from '../../src/database/queries.js';
import { requestCode } from '../support/emailCodes.js';
import { insertPlace, insertTour } from '../support/fixtures.js';
import { insertOwnedTour } from '../support/ownedTour.js';
import { uploadPicture } from '../support/proposals.js';
import type { TestServer } from '../support/testServer.js';

/** A contributor who has used every feature that stores something about a user. */
export async function createActiveAccount(server: TestServer) {
  const { pool } = server;
  const account = await server.signIn('contributor');
  const { id, email } = account.user;

  const tour = await insertOwnedTour(server, account.user);
  const draft = await insertTour(pool, [{ place_id: tour.placeId, note: 'Gruppenarbeit' }], {
    owner_id: id,
    status: 'draft',
  });
  const proposal = await insertPlace(pool, {
    created_by: id,
    status: 'pending',
    body_de: 'Mein Text',
  });
  const uploadId = await uploadPicture(account);
  await executeStatement(pool, 'INSERT INTO place_media VALUES ($1, $2, 0)', [
    proposal.id,
    uploadId,
  ]);
  await recordChange(pool, {
    actorId: id,
    action: 'submitted',
    subjectType: 'place',
    subjectId: proposal.id,
  });
  await recordChange(pool, {
    actorId: null,
    action: 'contributor_granted',
    subjectType: 'user',
    subjectId: id,
  });
  await recordChange(pool, {
    actorId: null,
    action: 'reports_dismissed',
    subjectType: 'tour',
    subjectId: tour.id,
  });
  const pendingCode = await requestCode(server, email);

  return { ...account, tour, draft, proposal, uploadId, pendingCode };
}
