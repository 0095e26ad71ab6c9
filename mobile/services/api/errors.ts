import { isAxiosError } from 'axios';
import { z } from 'zod';

/** No answer, or none that the server's own code wrote. The request may have been applied. */
export class TransportError extends Error {
  constructor(
    readonly code: 'unreachable' | 'server_error' | 'invalid_response',
    message: string,
  ) {
    super(message);
    this.name = 'TransportError';
  }
}

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  holderId: z.string().nullish(),
});

/** A 4xx answer with the server's error body. The request was not applied. */
export class RefusalError extends Error {
  readonly code: string;
  /** The tag's holder, when `code` is `tag_in_use`. */
  readonly holderId: string | null;

  constructor(
    readonly status: number,
    body: z.infer<typeof errorBodySchema>,
  ) {
    super(body.message);
    this.name = 'RefusalError';
    this.code = body.code;
    this.holderId = body.holderId ?? null;
  }
}

/** Classifies what axios threw. A captive portal's 401 has no error body, so it is no refusal. */
export function toApiError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  if (!error.response) return new TransportError('unreachable', error.message);
  const { status, data } = error.response;
  if (status >= 500) return new TransportError('server_error', error.message);
  const body = errorBodySchema.safeParse(data);
  return body.success
    ? new RefusalError(status, body.data)
    : new TransportError('invalid_response', error.message);
}
