import { expect, it } from 'vitest';

import { insertPlace } from '../support/fixtures.js';
import { HEADER, ROW, useImportServer } from './support.js';

const { server, topic, importCsv } = useImportServer();

it("does not list imported places as the editor's proposals", async () => {
  const { api, user } = await server.signIn('editor');

  await importCsv([HEADER, ROW], { actorId: user.id });

  expect((await api.get('/me/proposals')).body).toEqual([]);
});

it('publishes a row although a proposal has its title and position', async () => {
  const columns = { topic_id: topic.id, title_de: 'Römer', lat: 50.1106, lon: 8.6821 };
  await insertPlace(server.pool, { ...columns, status: 'pending' });

  const report = await importCsv([HEADER, ROW]);

  expect(report.counts).toMatchObject({ created: 1, skipped: 0 });
});
