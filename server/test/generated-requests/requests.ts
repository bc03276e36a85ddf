import fc from 'fast-check';

import type { RequestDescription } from '../permissions/table.js';
import { resolveSchema, type ApiOperation } from '../support/apiDocument.js';
import type { TestServer } from '../support/testServer.js';
import { createObjectArbitrary, type ValueOptions } from './values.js';

type Fields = Record<string, unknown>;

export interface GeneratedRequest {
  path: Fields;
  query: Fields;
  body: Fields;
  headers: Record<string, string>;
}

const headersArbitrary = fc.record(
  {
    'Accept-Language': fc.constantFrom('de', 'en-GB', 'fr;q=x', '*;q=0'),
    Range: fc.constantFrom('bytes=0-1', 'bytes=999999999-', 'bytes=x'),
  },
  { requiredKeys: [] },
);

const getBodyContent = (operation: ApiOperation) =>
  Object.entries(operation.requestBody?.content ?? {})[0];

function splitExample(operation: ApiOperation, { url, json, fields, file }: RequestDescription) {
  const { pathname, searchParams } = new URL(url, 'http://localhost');
  const pathPattern = new RegExp(`^${operation.path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
  return {
    path: { ...pathPattern.exec(pathname)?.groups },
    query: Object.fromEntries(searchParams),
    body: { ...json, ...fields, ...(file && { file: file.bytes }) },
  };
}

/** Replaces none, one, some or all of the example's fields. One invalid field ends a request early. */
function mixFields(example: Fields, generated: fc.Arbitrary<Fields>): fc.Arbitrary<Fields> {
  const replaceSome = (maxCount: number) =>
    generated
      .map(Object.entries)
      .chain((entries) => fc.subarray(entries, { maxLength: Math.min(maxCount, entries.length) }))
      .map((entries) => ({ ...example, ...Object.fromEntries(entries) }));
  return fc.oneof(replaceSome(1), replaceSome(3), generated);
}

/** Derives requests from the operation's schemas, and from `example`, which is known to succeed. */
export function createRequestArbitrary(
  operation: ApiOperation,
  example: RequestDescription,
  options: ValueOptions,
): fc.Arbitrary<GeneratedRequest> {
  const exampleParts = splitExample(operation, example);

  function createParameterArbitrary(location: 'path' | 'query') {
    const parameters = (operation.parameters ?? []).filter((entry) => entry.in === location);
    const properties = Object.fromEntries(parameters.map(({ name, schema }) => [name, schema]));
    const requiredKeys = parameters.filter(({ required }) => required).map(({ name }) => name);
    return mixFields(
      exampleParts[location],
      createObjectArbitrary(properties, requiredKeys, options),
    );
  }

  const { properties = {}, required = [] } = resolveSchema(
    getBodyContent(operation)?.[1].schema ?? {},
  );
  return fc.record({
    path: fc
      .oneof(fc.constant(exampleParts.path), createParameterArbitrary('path'))
      // An empty or dot segment would address another operation.
      .filter((fields) =>
        Object.values(fields).every((value) => !/^\.{0,2}$/.test(formatText(value))),
      ),
    query: createParameterArbitrary('query'),
    body: mixFields(exampleParts.body, createObjectArbitrary(properties, required, options)),
    headers: headersArbitrary,
  });
}

function formatText(value: unknown): string {
  return (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed();
}

/** An array becomes a repeated parameter. */
function encodeParameters(fields: Fields): string {
  const entries = Object.entries(fields).flatMap(([name, values]) =>
    [values].flat().map((value): [string, string] => [name, formatText(value)]),
  );
  return new URLSearchParams(entries).toString();
}

export function sendRequest(
  api: TestServer['api'],
  operation: ApiOperation,
  { path, query, body, headers }: GeneratedRequest,
) {
  const url = operation.path.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(formatText(path[name])),
  );
  const request = api[operation.method](`${url}?${encodeParameters(query)}`)
    .set(headers)
    .responseType('blob');
  const contentType = getBodyContent(operation)?.[0];
  if (contentType === undefined) return request;
  if (contentType === 'application/json') return request.type('json').send(JSON.stringify(body));
  if (contentType !== 'multipart/form-data') {
    return request.type(contentType).send(encodeParameters(body));
  }
  for (const [name, value] of Object.entries(body)) {
    if (Buffer.isBuffer(value)) request.attach(name, value, 'upload');
    else request.field(name, formatText(value));
  }
  return request;
}
