import * as v from 'valibot';

import type { ErrorCode } from '@/shared/api/types';

export interface ApiRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  body: unknown;
  token: string | null;
  ifNoneMatch: string | null;
}

export interface ApiResponse {
  status: number;
  body?: unknown;
  headers?: Record<string, string>;
}

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  invalid_request: 400,
  invalid_code: 400,
  unauthorized: 401,
  account_deleted: 401,
  not_found: 404,
  user_not_found: 404,
  profile_required: 404,
  method_not_allowed: 405,
  username_taken: 409,
  preset_limit: 409,
  request_already_sent: 409,
  already_friends: 409,
  friend_limit: 409,
  request_not_open: 409,
  user_blocked: 409,
  body_too_large: 413,
  image_too_large: 413,
  unsupported_image: 415,
  invalid_field: 422,
  invalid_email: 422,
  invalid_username: 422,
  invalid_session: 422,
  clock_ahead: 422,
  cannot_add_self: 422,
  damaged_image: 422,
  rate_limited: 429,
  friend_request_limit: 429,
  internal: 500,
  unavailable: 503,
};

export const NO_CONTENT: ApiResponse = { status: 204 };

/** Thrown by a handler, and turned into an error response by the router. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly field: string | undefined;

  constructor(code: ErrorCode, field?: string) {
    super(code);
    this.code = code;
    this.field = field;
  }
}

export function createErrorResponse(code: ErrorCode, field?: string): ApiResponse {
  const status = STATUS_BY_CODE[code];
  return {
    status,
    body: { error: { code, message: `The request was refused with ${code}.`, field } },
    headers: status === 429 ? { 'retry-after': '30' } : {},
  };
}

export function parseInput<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;
  throw new Refusal('invalid_field', v.getDotPath(result.issues[0]) ?? undefined);
}
