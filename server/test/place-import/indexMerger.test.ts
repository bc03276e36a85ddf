import { expect, test, vi } from 'vitest';

import { queryCount, runInTransaction } from '../../src/database/queries.js';
import { createIndexMerger } from '../../src/place-import/indexMerger.js';
import { insertPlace } from '../support/fixtures.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

test("a second connection merges an open transaction's entries, and search finds them", async () => {
  await runInTransaction(server.pool, async (transaction) => {
    await insertPlace(transaction, { title_de: 'Zeughaus' });
    const querySpy = vi.spyOn(server.pool, 'query');

    createIndexMerger(server.context)(Infinity);
    await querySpy.mock.results[0]?.value;

    const statement = "SELECT gin_clean_pending_list('place_search_name_index') AS count";
    expect(await queryCount(transaction, statement)).toBe(0);
  });

  expect((await server.api.get('/search?q=Zeguhaus')).body).toMatchObject([{ title: 'Zeughaus' }]);
});
