import { AxiosError } from 'axios';

import type { ApiSchemas } from './types';

export type ApiErrorCode =
  ApiSchemas['ErrorCode'] | 'network_error' | 'timeout' | 'unexpected_response';

const REDIRECT_ERROR_CODES: ApiErrorCode[] = [
  'internal_error',
  'provider_not_configured',
  'provider_unavailable',
  'rate_limited',
  'service_unavailable',
];

/** A failed call. Unlike an AxiosError it holds no token or address, so it is safe to log. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly retryAfterSeconds?: number;

  constructor(code: ApiErrorCode, retryAfterSeconds?: number) {
    super(`Account request failed with code ${code}`);
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** The body is partial because a proxy in front of the server can respond too. */
export function convertAxiosError({
  code,
  response,
}: AxiosError<Partial<ApiSchemas['Error']> | null>): ApiError {
  if (response) {
    return new ApiError(
      response.data?.error ?? 'unexpected_response',
      response.data?.retryAfterSeconds,
    );
  }
  // Only the timeout cancels a request.
  return new ApiError(
    code === AxiosError.ERR_CANCELED ? 'timeout' : 'network_error',
  );
}

/** Converts an AuthorizationBrowser error if the server caused it, and returns any other unchanged. */
export function convertRedirectError(error: Error): Error {
  const errorCode = REDIRECT_ERROR_CODES.find(code => code === error.message);
  return errorCode ? new ApiError(errorCode) : error;
}
