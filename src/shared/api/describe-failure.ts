import type { Translate } from '@/shared/i18n';
import { errors } from '@/shared/i18n/messages/errors';

import { toApiFailure, type ApiFailure } from './api-error';
import type { ErrorCode } from './types';

function isKnownCode(code: string): code is ErrorCode | 'unreachable' {
  return Object.hasOwn(errors.en, code);
}

/** The translation of the failure's code, or the server's message for an unknown code. */
export function describeFailure(
  { code, message }: Pick<ApiFailure, 'code' | 'message'>,
  t: Translate,
): string {
  return isKnownCode(code) ? t(`errors.${code}`) : message;
}

export function describeError(error: unknown, t: Translate): string {
  return describeFailure(toApiFailure(error), t);
}
