import type { components } from '@yieldband/shared/schema';
import i18next from 'i18next';

type ErrorBody = components['schemas']['ErrorResponse'];

/** A response with an error status. A request that gets no response rejects with a TypeError. */
export class ApiError extends Error {
  readonly code: string;
  readonly fields: ErrorBody['fields'];

  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(body.message);
    this.code = body.code;
    this.fields = body.fields;
  }
}

/** A proxy in front of the API answers with HTML or text, which has no error code. */
export async function readApiError(response: Response): Promise<ApiError> {
  const body = await response.json().catch(() => ({ code: 'unexpected', message: '' }));
  return new ApiError(response.status, body);
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

/** Returns the text of `code` in errors.json, or that of `fallbackCode` when it has none. */
export function translateErrorCode(code: string, fallbackCode = 'unexpected'): string {
  return i18next.t([code, fallbackCode], { ns: 'errors', defaultValue: code });
}

export function translateError(error: unknown): string {
  if (error instanceof ApiError) return translateErrorCode(error.code);
  return translateErrorCode(error instanceof TypeError ? 'network' : 'unexpected');
}
