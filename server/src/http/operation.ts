import type { Request, Response } from 'express';
import type { z } from 'zod';

import type { AppContext, Caller } from '../context.js';
import { authorizeRequest, type AccessLevel } from './access.js';
import { JSON_CONTENT_TYPE } from './contentCache.js';
import { getRequestLanguage, type Language } from './language.js';
import { mergeOmitted, type SaveRequest } from './mergeOmitted.js';
import { parseInput } from './validation.js';

type Output<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;
type OperationCaller<Access> = Access extends 'public' ? null : Caller;
type Result<Schema> = Schema extends z.ZodType ? z.output<Schema> : void;

export interface OperationDescription {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI's notation, such as `/places/{id}`. */
  path: string;
  access: AccessLevel;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Defaults to JSON. Any other body needs `readBody`. */
  bodyContentType?: string;
  /** The JSON that `handle` returns. */
  response?: z.ZodType;
  /** Set instead of `response` when `handle` sends a file or a page itself. */
  responseContentType?: string;
  /** Defaults to 200, or to 204 for an operation without response content. */
  status?: number;
}

interface OperationDefinition<Access, Params, Query, Body, ResponseSchema> {
  access: Access;
  params?: Params;
  query?: Query;
  body?: Body;
  response?: ResponseSchema;
  /** Reuses the response, per input and language, until the content version changes. */
  isCached?: Access extends 'public' ? boolean : never;
  /** Fills `request.body`. It runs after authorisation and before validation. */
  readBody?: (
    request: Request,
    response: Response,
    context: AppContext,
    user: OperationCaller<Access>,
  ) => Promise<void>;
  handle: (
    input: {
      params: Output<Params>;
      query: Output<Query>;
      body: Output<Body>;
      mergeBody: SaveRequest<Output<Body>>['mergeBody'];
      user: OperationCaller<Access>;
      language: Language;
      request: Request;
      response: Response;
    },
    context: AppContext,
  ) => NoInfer<Result<ResponseSchema> | Promise<Result<ResponseSchema>>>;
}

export interface Operation extends OperationDescription {
  serve: (request: Request, response: Response, context: AppContext) => Promise<void>;
}

export function getSuccessStatus(operation: OperationDescription): number {
  return operation.status ?? (operation.response || operation.responseContentType ? 200 : 204);
}

/** One definition authorises and validates a request, types its handler and feeds openapi.json. */
export function defineOperation<
  Access extends AccessLevel,
  Params extends z.ZodObject | undefined = undefined,
  Query extends z.ZodObject | undefined = undefined,
  Body extends z.ZodType | undefined = undefined,
  ResponseSchema extends z.ZodType | undefined = undefined,
>(
  definition: Omit<OperationDescription, 'access' | 'params' | 'query' | 'body' | 'response'> &
    OperationDefinition<Access, Params, Query, Body, ResponseSchema>,
): Operation {
  const { handle, readBody, isCached, ...description } = definition;
  const isPublicRead = description.access === 'public' && description.method === 'get';

  async function serve(request: Request, response: Response, context: AppContext) {
    const user = (await authorizeRequest(
      context,
      request,
      description.access,
    )) as OperationCaller<Access>;
    await readBody?.(request, response, context, user);
    const params = description.params && parseInput(description.params, request.params, 'path');
    const query = description.query && parseInput(description.query, request.query, 'query');
    const parseBody = (json: unknown) =>
      description.body && parseInput(description.body, json, 'body');
    const body = parseBody(request.body);
    const mergeBody = (stored: unknown) => parseBody(mergeOmitted(stored, request.body));
    const language = getRequestLanguage(request);
    const input = { params, query, body, mergeBody, user, language, request, response };
    const runHandler = async (): Promise<unknown> =>
      handle(input as Parameters<typeof handle>[0], context);

    response.status(getSuccessStatus(description));
    if (description.responseContentType) {
      // The handler chooses the cache policy of a public file.
      if (!isPublicRead) response.setHeader('Cache-Control', 'no-store');
      await runHandler();
      return;
    }
    response.setHeader('Cache-Control', isPublicRead ? 'no-cache' : 'no-store');
    if (isCached) {
      const key = JSON.stringify([description.operationId, language, params, query]);
      return context.contentCache.sendContent(request, response, key, runHandler);
    }
    const result = await runHandler();
    if (!description.response) response.end();
    else if (description.method === 'get') response.vary('Accept-Language').json(result);
    // `json` would hash the body for an ETag, which only a GET can revalidate.
    else response.setHeader('Content-Type', JSON_CONTENT_TYPE).end(JSON.stringify(result));
  }

  return { ...description, serve };
}
