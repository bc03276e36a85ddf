import { describe, expect, test } from 'vitest';

import { queryRows } from '../../src/database/queries.js';
import { apiOperations, type ApiOperation } from '../support/apiDocument.js';
import { useServerWithStreets } from '../support/testServer.js';
import {
  CALLERS,
  loadPermissionRows,
  type Caller,
  type PermissionRow,
  type RequestDescription,
} from './table.js';

const operations = apiOperations.map(({ operationId, method, path, responses }) => ({
  operationId,
  method,
  pathPattern: new RegExp(`^${path.replace(/\{\w+\}/g, '[^/]+')}(\\?|$)`),
  successStatus: Number(Object.keys(responses)[0]),
}));
const rows = await loadPermissionRows();
const server = useServerWithStreets();

function sendRequest(
  method: ApiOperation['method'],
  { url, json, fields, file }: RequestDescription,
  token?: string,
) {
  const request = server.api[method](url).responseType('blob');
  if (token) request.auth(token, { type: 'bearer' });
  if (file) return request.field(fields ?? {}).attach('file', file.bytes, file.name);
  return fields ? request.type('form').send(fields) : request.send(json);
}

async function arrangeCall(row: PermissionRow, caller: Caller) {
  const owner = await server.signIn(row.ownerRole);
  const request = await row.arrange(server, owner.user);
  if (caller === 'visitor') return { request, account: null };
  return { request, account: caller === 'owner' ? owner : await server.signIn(caller) };
}

/** An address that the caller sent is no secret from them. */
async function listLeakedEmails(responseText: string, knownText: string): Promise<string[]> {
  const users = await queryRows<{ email: string }>(server.pool, 'SELECT email FROM users');
  return users
    .map(({ email }) => email)
    .filter((email) => responseText.includes(email) && !knownText.includes(email));
}

test('the table has exactly one row for each operation in openapi.json', () => {
  expect(Object.keys(rows).sort()).toEqual(operations.map(({ operationId }) => operationId).sort());
});

for (const { operationId, method, pathPattern, successStatus } of operations) {
  const row = rows[operationId];
  if (!row) continue;

  describe(operationId, () => {
    const cases = CALLERS.map((caller) => [caller, row.expected[caller]] as const);

    test.each(cases)('as %s: %s, with no email of another user', async (caller, expected) => {
      const { request, account } = await arrangeCall(row, caller);
      expect(request.url).toMatch(pathPattern);

      const response = await sendRequest(method, request, account?.token);

      const responseText = Buffer.isBuffer(response.body) ? response.body.toString() : '';
      expect(response.status, responseText.slice(0, 500)).toBe(
        expected === 'allowed' ? successStatus : expected,
      );
      if (row.showsEmails && expected === 'allowed') return;
      const knownText = JSON.stringify([account?.user.email, request.json, request.fields]);
      expect(await listLeakedEmails(responseText, knownText)).toEqual([]);
    });
  });
}
