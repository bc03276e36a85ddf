import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import type { AccessLevel } from '../../src/http/access.js';
import type { OperationDescription } from '../../src/http/operation.js';

/** The keywords of JSON Schema that openapi.json uses. */
export interface JsonSchema {
  $ref?: string;
  type?: string | string[];
  enum?: unknown[];
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  format?: string;
  pattern?: string;
  minimum?: number;
  maximum?: number;
  minLength?: number;
  maxLength?: number;
  minItems?: number;
  maxItems?: number;
  items?: JsonSchema;
  prefixItems?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
  required?: string[];
}

type Content = Record<string, { schema: JsonSchema }>;
type Method = OperationDescription['method'];

interface OperationObject {
  operationId: string;
  'x-access': AccessLevel;
  parameters?: { name: string; in: 'path' | 'query'; required?: boolean; schema: JsonSchema }[];
  requestBody?: { content: Content };
  responses: Record<string, { content?: Content }>;
}

export type ApiOperation = OperationObject & { method: Method; path: string };

/** Makes an undocumented property of a response an error, and points references to `$defs`. */
function adaptValue(key: string, value: unknown): unknown {
  if (key === '$ref') return String(value).replace('#/components/schemas/', '#/$defs/');
  const isObjectSchema = Object(value).type === 'object';
  return isObjectSchema ? { additionalProperties: false, ...Object(value) } : value;
}

const document: {
  paths: Record<string, Record<Method, OperationObject>>;
  components: { schemas: Record<string, JsonSchema> };
} = JSON.parse(await readFile(new URL('../../openapi.json', import.meta.url), 'utf8'), adaptValue);

export const apiOperations: ApiOperation[] = Object.entries(document.paths).flatMap(
  ([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, operation]) => ({
      ...operation,
      method: method as Method,
      path,
    })),
);

export function resolveSchema(schema: JsonSchema): JsonSchema {
  const name = schema.$ref?.split('/').at(-1);
  return (name && document.components.schemas[name]) || schema;
}

const validatorsBySchema = new Map<JsonSchema, z.ZodType>();

export function getValidator(reference: JsonSchema): z.ZodType {
  const schema = resolveSchema(reference);
  const rootSchema: object = { ...schema, $defs: document.components.schemas };
  const validator = validatorsBySchema.get(schema) ?? z.fromJSONSchema({ ...rootSchema });
  validatorsBySchema.set(schema, validator);
  return validator;
}
