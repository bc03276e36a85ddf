import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { getSuccessStatus, type OperationDescription } from './operation.js';

const JSON_CONTENT_TYPE = 'application/json';

export const binarySchema = z.string().meta({ format: 'binary' });

function describeSuccessContent({ response, responseContentType }: OperationDescription) {
  if (response) return { [JSON_CONTENT_TYPE]: { schema: response } };
  return responseContentType ? { [responseContentType]: { schema: binarySchema } } : undefined;
}

/** A web page reports its errors as a page too. */
function describeErrorContent(operation: OperationDescription, errorSchema: z.ZodType) {
  if (operation.responseContentType === 'text/html') return describeSuccessContent(operation);
  return { [JSON_CONTENT_TYPE]: { schema: errorSchema } };
}

function describeRoute(operation: OperationDescription, errorSchema: z.ZodType): RouteConfig {
  const { operationId, summary, method, path, access, params, query, body } = operation;
  const bodyContentType = operation.bodyContentType ?? JSON_CONTENT_TYPE;
  return {
    operationId,
    summary,
    method,
    path,
    'x-access': access,
    security: access === 'public' ? [] : [{ bearerToken: [] }],
    request: {
      params,
      query,
      body: body && {
        required: !body.safeParse(undefined).success,
        content: { [bodyContentType]: { schema: body } },
      },
    },
    responses: {
      [getSuccessStatus(operation)]: {
        description: 'Success',
        content: describeSuccessContent(operation),
      },
      default: { description: 'Error', content: describeErrorContent(operation, errorSchema) },
    },
  };
}

/** `extraSchemas` become components although no operation refers to them. */
export function createOpenApiDocument(
  operations: OperationDescription[],
  errorSchema: z.ZodType,
  extraSchemas: z.ZodType[],
) {
  const generator = new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'bearerToken',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...extraSchemas,
    ...operations.map((operation) => ({
      type: 'route' as const,
      route: describeRoute(operation, errorSchema),
    })),
  ]);
  return generator.generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Stadtspur API',
      version: '1.1.0',
      description: 'Accept-Language picks German or English. URLs in responses are root-relative.',
    },
  });
}
