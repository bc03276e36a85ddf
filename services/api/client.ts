import { create, isCancel, type AxiosError, type AxiosInstance } from 'axios';

import { REQUEST_TIMEOUT_MS } from '@/config/api';
import type { Language } from '@/types/language';

import {
  ApiError,
  isAccountDeletedError,
  UnansweredWriteError,
  type ApiErrorCode,
} from './ApiError';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Whether the request can change data that a screen shows. Defaults to true except for GET. */
    isWrite?: boolean;
    /** Set by the client when it sends the request. */
    wasOffline?: boolean;
  }
}

export type ApiClient = AxiosInstance;

/** The client itself, or a topic's preview, which answers the same paths. */
export type ContentReader = Pick<ApiClient, 'get'>;

interface ApiClientOptions {
  baseUrl: string;
  getLanguage(): Language;
  getToken(): Promise<string | null>;
  isOffline(): boolean;
  /** Called when the server refuses `token`. */
  onUnauthorized(token: string, isAccountDeleted: boolean): void;
}

interface ErrorBody {
  code?: ApiErrorCode;
  message?: string;
  details?: ApiError['details'];
}

const BEARER_PREFIX = 'Bearer ';

/** A request for binary data receives its error body as bytes too. */
function readErrorBody({ config, response }: AxiosError): ErrorBody | undefined {
  if (config?.responseType !== 'arraybuffer') return response?.data as ErrorBody | undefined;
  try {
    return JSON.parse(new TextDecoder().decode(response?.data as ArrayBuffer));
  } catch {
    return undefined;
  }
}

function toApiError(error: AxiosError, isOffline: boolean): ApiError {
  const body = readErrorBody(error);
  if (error.response && body?.code) {
    return new ApiError(body.code, body.message ?? body.code, error.response.status, body.details);
  }
  // A response without our error body comes from a proxy or a Wi-Fi login page, not from the API.
  const code = isOffline ? 'offline' : 'unreachable';
  const { method, isWrite = method !== 'get', wasOffline } = error.config ?? {};
  return isWrite && !wasOffline
    ? new UnansweredWriteError(code, error.message)
    : new ApiError(code, error.message);
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const client = create({
    baseURL: options.baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // Every request, and therefore the token, goes to baseUrl.
    allowAbsoluteUrls: false,
    // A 200 that is not JSON, such as a Wi-Fi login page, must fail instead of entering the cache.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });

  client.interceptors.request.use(async (request) => {
    request.headers.set('Accept-Language', options.getLanguage(), false);
    const token = await options.getToken();
    if (token) request.headers.Authorization = `${BEARER_PREFIX}${token}`;
    request.wasOffline = options.isOffline();
    return request;
  });

  client.interceptors.response.use(undefined, (error: AxiosError) => {
    const authorization = error.config?.headers.Authorization;
    const apiError = toApiError(error, options.isOffline());
    if (apiError.status === 401 && typeof authorization === 'string') {
      options.onUnauthorized(
        authorization.slice(BEARER_PREFIX.length),
        isAccountDeletedError(apiError),
      );
    }
    throw isCancel(error) ? error : apiError;
  });

  return client;
}
