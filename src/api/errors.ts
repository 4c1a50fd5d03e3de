import { isAxiosError } from 'axios';

import { errorSchema } from './responses';

export type ApiErrorKind =
  /** No response arrived. */
  | 'unreachable'
  | 'timeout'
  | 'cancelled'
  /** The response is not the API's, such as a Wi-Fi login page. */
  | 'invalidResponse'
  | 'unauthorized'
  | 'forbidden'
  | 'rateLimited'
  | 'serverError'
  /** The server understood the request and refused it; `status` and `code` say why. */
  | 'refused';

interface ApiErrorDetails {
  status?: number;
  code?: string;
  cause?: unknown;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly kind: ApiErrorKind;
  readonly status: number | null;
  /** The server's error code, or `kind` when it sent none. It never contains user content. */
  readonly code: string;

  constructor(kind: ApiErrorKind, message: string, { status, code, cause }: ApiErrorDetails = {}) {
    super(message, { cause });
    this.kind = kind;
    this.status = status ?? null;
    this.code = code ?? kind;
  }
}

const KIND_BY_STATUS: Record<number, ApiErrorKind> = {
  401: 'unauthorized',
  403: 'forbidden',
  429: 'rateLimited',
};

export function parseJsonOrNull(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export function isHtml(body: string): boolean {
  return body.trimStart().startsWith('<');
}

function classifyResponse(status: number, body: string, isApiError: boolean): ApiErrorKind {
  if (status >= 500) return 'serverError';
  // A reverse proxy enforces its own size limit, with its own error page.
  if (status === 413) return 'refused';
  // A captive portal may answer 401 or 403, which must not sign the user out.
  if (isHtml(body)) return 'invalidResponse';
  return KIND_BY_STATUS[status] ?? (isApiError ? 'refused' : 'invalidResponse');
}

/** Returns the error that a response with a non-2xx `status` and the text `body` stands for. */
export function createResponseError(status: number, body: string): ApiError {
  const error = errorSchema.safeParse(parseJsonOrNull(body)).data;
  return new ApiError(
    classifyResponse(status, body, error !== undefined),
    error?.message ?? `The server answered with status ${status}`,
    { status, code: error?.code },
  );
}

/** Returns the error for a request that ended without a response. */
export function createTransportError(cause: unknown): ApiError {
  const code = isAxiosError(cause) ? cause.code : undefined;
  // An AxiosError holds the request's headers, so it is not kept: a log would show the token.
  const details = isAxiosError(cause) ? {} : { cause };
  const reason = cause instanceof Error ? cause.message : String(cause);
  if (code === 'ERR_CANCELED') return new ApiError('cancelled', 'The request was cancelled');
  if (code === 'ETIMEDOUT') return new ApiError('timeout', `The request timed out: ${reason}`);
  return new ApiError('unreachable', `The server is unreachable: ${reason}`, details);
}

/** Reports whether the server refused a request with one of `statuses`. */
export function isRefusal(error: unknown, statuses: readonly number[]): error is ApiError {
  return (
    error instanceof ApiError && error.kind === 'refused' && statuses.includes(error.status ?? 0)
  );
}
