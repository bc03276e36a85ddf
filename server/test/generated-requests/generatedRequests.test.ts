import fc from 'fast-check';
import type { Response } from 'supertest';
import { beforeAll, expect, test } from 'vitest';

import { loadPermissionRows, type Caller, CALLERS } from '../permissions/table.js';
import { apiOperations, getValidator, type ApiOperation } from '../support/apiDocument.js';
import { createMp3, storeMedia } from '../support/mediaFixtures.js';
import { importStreetFixture } from '../support/streets.js';
import { useTestServer } from '../support/testServer.js';
import { createRequestArbitrary, sendRequest } from './requests.js';
import { loadStoredValues } from './storedValues.js';

const SEED = Number(process.env.TEST_SEED ?? 1848);
/** Per operation, divided among the callers that the operation admits. */
const RUN_COUNT = Number(process.env.TEST_RUN_COUNT ?? 20);
// A successful write often uses up its example, for instance by raising the revision.
const RUNS_PER_EXAMPLE = 5;

const rows = await loadPermissionRows();
const server = useTestServer();

beforeAll(async () => {
  await importStreetFixture(server.context);
  await storeMedia(server);
  await storeMedia(server, createMp3(2));
});

function assertDocumentedResponse(operation: ApiOperation, response: Response): void {
  const text = String(response.body);
  expect(response.status, text.slice(0, 300)).toBeLessThan(500);

  const statusKey = response.status === 206 ? '200' : String(response.status);
  const documented = operation.responses[response.status < 400 ? statusKey : 'default'];
  if (!documented) expect.fail(`status ${response.status} is undocumented`);
  if (!documented.content) return expect(text).toBe('');

  const { schema } = documented.content[response.type] ?? documented.content['*/*'] ?? {};
  if (!schema) expect.fail(`content type ${response.type} is undocumented`);
  if (response.type !== 'application/json') return;
  expect(getValidator(schema).safeParse(JSON.parse(text)).error?.issues).toBeUndefined();
}

/** The permission table supplies stored data and a request that succeeds for an admitted caller. */
async function arrangeExample(operation: ApiOperation, caller: Caller) {
  const row = rows[operation.operationId];
  const owner = await server.signIn(row?.ownerRole);
  const example = (await row?.arrange(server, owner.user)) ?? { url: '/' };
  if (caller === 'visitor') return { example, api: server.api };
  return { example, api: (caller === 'owner' ? owner : await server.signIn(caller)).api };
}

/** Gives each caller one batch, and the admitted ones as many more as RUN_COUNT requires. */
function planBatches(operation: ApiOperation) {
  const expected = rows[operation.operationId]?.expected;
  const admitted = CALLERS.filter((caller) => (expected?.[caller] ?? 'allowed') === 'allowed');
  const batchCount = Math.max(admitted.length, Math.ceil(RUN_COUNT / RUNS_PER_EXAMPLE));
  const hasInput = Boolean(operation.parameters?.length || operation.requestBody);
  return [
    ...CALLERS.filter((caller) => !admitted.includes(caller)).map((caller) => ({
      caller,
      numRuns: 1,
    })),
    ...Array.from({ length: hasInput ? batchCount : admitted.length }, (_, index) => ({
      caller: admitted[index % admitted.length] ?? 'editor',
      numRuns: hasInput ? RUNS_PER_EXAMPLE : 1,
    })),
  ];
}

test.each(
  apiOperations.map((operation, index) => [operation.operationId, operation, index] as const),
)(
  '%s answers generated requests without a 5xx, and as openapi.json documents',
  async (_operationId, operation, operationIndex) => {
    for (const [batchIndex, { caller, numRuns }] of planBatches(operation).entries()) {
      const { example, api } = await arrangeExample(operation, caller);
      const requests = createRequestArbitrary(operation, example, {
        listStoredValues: await loadStoredValues(server.pool),
        isCorrupted: batchIndex % 2 === 1,
      });
      await fc.assert(
        fc.asyncProperty(fc.constant(caller), requests, async (_caller, request) => {
          assertDocumentedResponse(operation, await sendRequest(api, operation, request));
        }),
        // Shrinking would repeat requests against data that the failed one has changed.
        {
          seed: SEED + 1000 * operationIndex + batchIndex,
          numRuns,
          endOnFailure: true,
          unbiased: true,
        },
      );
    }
  },
);
