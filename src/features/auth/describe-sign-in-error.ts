import { describeFailure, toApiFailure } from '@/shared/api';
import type { Translate } from '@/shared/i18n';

/** Like `describeError`, but a rate limit says how long to wait. */
export function describeSignInError(error: unknown, t: Translate): string {
  const failure = toApiFailure(error);
  const { code, retryAfterSec } = failure;
  if (code !== 'rate_limited' || !retryAfterSec) return describeFailure(failure, t);
  return retryAfterSec < 60
    ? t('auth.waitSeconds', { count: retryAfterSec })
    : t('auth.waitMinutes', { count: Math.ceil(retryAfterSec / 60) });
}
