import { readdir } from 'node:fs/promises';

import type { Role, User } from '../../src/users/schemas.js';
import type { TestServer } from '../support/testServer.js';

/** `owner` owns whatever the row arranges. The other three accounts own nothing. */
export const CALLERS = ['visitor', 'owner', 'educator', 'contributor', 'editor'] as const;

export type Caller = (typeof CALLERS)[number];

/** `allowed` stands for the operation's success status in openapi.json. */
export type Expectations = Record<Caller, 'allowed' | 401 | 403 | 404>;

export interface RequestDescription {
  url: string;
  json?: object;
  /** Sent URL-encoded, or as multipart together with `file`. */
  fields?: Record<string, string>;
  file?: { name: string; bytes: Buffer };
}

export interface PermissionRow {
  expected: Expectations;
  /** Defaults to `educator`. */
  ownerRole?: Role;
  /** Only role management may show other users' addresses. */
  showsEmails?: true;
  /** Creates fresh data, and returns a request that succeeds for an allowed caller. */
  arrange(server: TestServer, owner: User): RequestDescription | Promise<RequestDescription>;
}

/** Keyed by operationId. */
export type PermissionRows = Record<string, PermissionRow>;

export const EVERYONE: Expectations = {
  visitor: 'allowed',
  owner: 'allowed',
  educator: 'allowed',
  contributor: 'allowed',
  editor: 'allowed',
};
export const SIGNED_IN: Expectations = { ...EVERYONE, visitor: 401 };
export const CONTRIBUTORS: Expectations = { ...SIGNED_IN, owner: 403, educator: 403 };
export const EDITORS: Expectations = { ...CONTRIBUTORS, contributor: 403 };
export const OWNER_ONLY: Expectations = {
  ...SIGNED_IN,
  educator: 404,
  contributor: 404,
  editor: 404,
};

/** Merges the `rows` export of every file in rows/. */
export async function loadPermissionRows(): Promise<PermissionRows> {
  const directoryUrl = new URL('rows/', import.meta.url);
  const modules: { rows: PermissionRows }[] = await Promise.all(
    (await readdir(directoryUrl)).map((fileName) => import(new URL(fileName, directoryUrl).href)),
  );
  return Object.assign({}, ...modules.map(({ rows }) => rows));
}
