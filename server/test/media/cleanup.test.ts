import { describe, expect, it } from 'vitest';

import { runMaintenance } from '../../src/maintenance.js';
import type { Media } from '../../src/media/schemas.js';
import { insertPlace, insertRow, insertTopic, insertTour } from '../support/fixtures.js';
import { attachMedia, createMp3, storeMedia } from '../support/mediaFixtures.js';
import { backdateDirectory } from '../support/storageFiles.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

const backdateMedia = () =>
  server.pool.query(`UPDATE media SET created_at = now() - interval '8 days'`);

const getStatuses = (...urls: (string | null)[]) =>
  Promise.all(urls.map(async (url) => (await server.api.head(String(url))).status));

/** Files outlast their rows by some hours. */
async function runMaintenanceOnTwoDays() {
  await runMaintenance(server.context);
  await backdateDirectory(server.context.config.storageDirectory);
  await runMaintenance(server.context);
}

describe('unattached media', () => {
  async function storeAttachedMedia(): Promise<string[]> {
    const [picture, cover] = [await storeMedia(server), await storeMedia(server)];
    const audio = await storeMedia(server, createMp3(2));
    const place = await insertPlace(server.pool, { status: 'pending' });
    await attachMedia(server, place.id, [picture]);
    await insertTopic(server.pool, { cover_media_id: cover.id });
    await insertTour(server.pool, [{ place_id: place.id, audio_media_id: audio.id }]);
    await backdateMedia();
    return [picture.url, cover.url, audio.url];
  }

  it('are removed after a week, and not before', async () => {
    const oldMedia = await storeMedia(server);
    await backdateMedia();
    const newMedia = await storeMedia(server);
    await runMaintenanceOnTwoDays();
    expect(await getStatuses(oldMedia.url, oldMedia.thumbnailUrl, newMedia.url)).toEqual([
      404, 404, 200,
    ]);
  });

  it('keep their files while a backup may still name them', async () => {
    const { url } = await storeMedia(server);
    await backdateMedia();
    await runMaintenance(server.context);
    expect(await getStatuses(url)).toEqual([200]);
  });

  it('do not include what a pending place, a topic or a tour uses', async () => {
    const urls = await storeAttachedMedia();
    await runMaintenanceOnTwoDays();
    expect(await getStatuses(...urls)).toEqual([200, 200, 200]);
  });

  it('get their week from the removal, not from the upload', async () => {
    const urls = await storeAttachedMedia();
    await server.pool.query(
      'DELETE FROM place_media; DELETE FROM tours; UPDATE topics SET cover_media_id = NULL',
    );
    await runMaintenanceOnTwoDays();
    expect(await getStatuses(...urls)).toEqual([200, 200, 200]);
  });
});

describe('the pictures of a rejected proposal', () => {
  async function insertRejectedProposal(authorId: string, picture: Media, ageDays = 0) {
    const place = await insertPlace(server.pool, {
      status: 'rejected',
      reject_reason: 'Keine Quelle',
      created_by: authorId,
    });
    await attachMedia(server, place.id, [picture]);
    await insertRow(server.pool, 'changes', {
      action: 'rejected',
      subject_type: 'place',
      subject_id: place.id,
      created_at: new Date(Date.now() - ageDays * 24 * 60 * 60 * 1000),
    });
  }

  it('are deleted with the account of its author', async () => {
    const author = await server.signIn('contributor');
    const picture = await storeMedia(server);
    await insertRejectedProposal(author.user.id, picture);
    await author.api.delete('/me').expect(202);
    expect(await getStatuses(picture.url, picture.thumbnailUrl)).toEqual([404, 404]);
  });

  it('stay if a published place uses them too', async () => {
    const author = await server.signIn('contributor');
    const picture = await storeMedia(server);
    await insertRejectedProposal(author.user.id, picture);
    await attachMedia(server, (await insertPlace(server.pool)).id, [picture]);
    await author.api.delete('/me').expect(202);
    expect(await getStatuses(picture.url)).toEqual([200]);
  });

  it.each([
    [360, 200],
    [370, 404],
  ])('answer, %i days after the rejection, with %i', async (ageDays, expectedStatus) => {
    const picture = await storeMedia(server);
    await insertRejectedProposal((await server.signIn('contributor')).user.id, picture, ageDays);
    await runMaintenanceOnTwoDays();
    expect(await getStatuses(picture.url)).toEqual([expectedStatus]);
  });
});
