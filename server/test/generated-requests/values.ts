import fc from 'fast-check';

import { resolveSchema, type JsonSchema } from '../support/apiDocument.js';

export interface ValueOptions {
  /** Returns stored values, such as IDs, that suit the field called `name`. */
  listStoredValues: (name: string, schema: JsonSchema) => unknown[];
  /** Replaces about one value in six with one that ignores its schema. */
  isCorrupted: boolean;
}

const MAX_ITEM_COUNT = 4;
// Keeps a URL below the 16 kB at which Node itself answers 431.
const DEFAULT_MAX_LENGTH = 1000;

const EDGE_TEXTS = [
  ...['', '   ', '\0', '\ud800', 'a\r\nb', '🏛🏛', 'İß', '\u0301\u0301\u0301', '\u202Eabc'],
  ...['%_%', "'; --", '\\\\', '"a":* & !(|', '<b>x</b>', '=1+1', '../..', '__proto__'],
  ...['null', 'NaN', '1e999', '-0', '1.5', '1848', '99999999999999999999', 'Mainkai 99999999999-1'],
  'https://example.org/',
  '0000-00-00T00:00:00Z',
];
const EDGE_NUMBERS = [0, 1, -1, 0.5, 2 ** 15, 2 ** 31 - 1, 2 ** 31, 2 ** 53, -1e308, 5e-324];

const corruptValueArbitrary = fc.oneof(
  fc.constantFrom<unknown>(...EDGE_TEXTS, ...EDGE_NUMBERS, null, true, [], {}, 'x'.repeat(3000)),
  fc.jsonValue({ maxDepth: 2 }),
);

function createStringArbitrary(schema: JsonSchema): fc.Arbitrary<unknown> {
  const { format, pattern, minLength = 0, maxLength = DEFAULT_MAX_LENGTH } = schema;
  if (format === 'uuid') return fc.mixedCase(fc.uuid());
  if (format === 'email') return fc.uuid().map((name) => `${name}@example.org`);
  if (format === 'binary') return fc.uint8Array().map((bytes) => Buffer.from(bytes));
  if (pattern) return fc.stringMatching(new RegExp(pattern, 'u'));
  return fc.oneof(
    fc.string({ minLength, maxLength }),
    fc.string({ minLength, maxLength, unit: 'grapheme' }),
    fc.constantFrom(...EDGE_TEXTS),
    fc.constant('ä'.repeat(maxLength)),
  );
}

function createNumberArbitrary(schema: JsonSchema, isInteger: boolean): fc.Arbitrary<number> {
  const { minimum: min = Number.MIN_SAFE_INTEGER, maximum: max = Number.MAX_SAFE_INTEGER } = schema;
  return fc.oneof(
    isInteger ? fc.integer({ min, max }) : fc.double({ min, max, noNaN: true }),
    fc.constantFrom(min, max, ...[0, 1, 2].filter((value) => value >= min && value <= max)),
  );
}

function createTypeArbitrary(
  type: string | undefined,
  schema: JsonSchema,
  name: string,
  options: ValueOptions,
): fc.Arbitrary<unknown> {
  const createItem = (item: JsonSchema) => createValueArbitrary(item, name, options);
  switch (type) {
    case 'null':
      return fc.constant(null);
    case 'boolean':
      return fc.boolean();
    case 'integer':
    case 'number':
      return createNumberArbitrary(schema, type === 'integer');
    case 'string':
      return createStringArbitrary(schema);
    case 'array':
      if (schema.prefixItems) return fc.tuple(...schema.prefixItems.map(createItem));
      return fc.array(createItem(schema.items ?? {}), {
        minLength: schema.minItems,
        maxLength: Math.min(schema.maxItems ?? Infinity, (schema.minItems ?? 0) + MAX_ITEM_COUNT),
      });
    case 'object':
      return createObjectArbitrary(schema.properties ?? {}, schema.required ?? [], options);
    default:
      return fc.jsonValue();
  }
}

export function createObjectArbitrary(
  properties: Record<string, JsonSchema>,
  requiredKeys: string[],
  options: ValueOptions,
): fc.Arbitrary<Record<string, unknown>> {
  const entries = Object.entries(properties).map(([name, schema]) => [
    name,
    createValueArbitrary(schema, name, options),
  ]);
  return fc.record<Record<string, unknown>, string>(Object.fromEntries(entries), { requiredKeys });
}

function createSchemaArbitrary(schema: JsonSchema, name: string, options: ValueOptions) {
  if (schema.enum) return fc.constantFrom(...schema.enum);
  const alternatives =
    (schema.anyOf ?? schema.oneOf)?.map((member) => createValueArbitrary(member, name, options)) ??
    [schema.type].flat().map((type) => createTypeArbitrary(type, schema, name, options));
  return fc.oneof(...alternatives);
}

function createValueArbitrary(
  reference: JsonSchema,
  name: string,
  options: ValueOptions,
): fc.Arbitrary<unknown> {
  const schema = resolveSchema(reference);
  const storedValues = options.listStoredValues(name, schema);
  const generated = createSchemaArbitrary(schema, name, options);
  const valid =
    storedValues.length > 0
      ? fc.oneof({ arbitrary: fc.constantFrom(...storedValues), weight: 5 }, generated)
      : generated;
  return options.isCorrupted
    ? fc.oneof({ arbitrary: valid, weight: 5 }, corruptValueArbitrary)
    : valid;
}
