import { ApiError } from '../api/api-error';

const FAILURES_BY_CODE = {
  subscription_required: 'subscriptionRequired',
  alias_limit_reached: 'limitReached',
  alias_not_found: 'notFound',
  invalid_destination: 'invalidDestination',
  own_domain_destination: 'ownDomainDestination',
  destination_stopped: 'stoppedDestination',
  rate_limited: 'rateLimited',
} as const;

type KnownCode = keyof typeof FAILURES_BY_CODE;

export type AliasFailure = (typeof FAILURES_BY_CODE)[KnownCode] | 'timeout' | 'unavailable';

function isKnownCode(code: string | null): code is KnownCode {
  return code !== null && code in FAILURES_BY_CODE;
}

export function getAliasFailure(error: unknown): AliasFailure {
  if (!(error instanceof ApiError)) return 'unavailable';
  if (isKnownCode(error.code)) return FAILURES_BY_CODE[error.code];
  return error.kind === 'timeout' ? 'timeout' : 'unavailable';
}
