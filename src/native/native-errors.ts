import { BillingError } from '../billing/billing-service';
import { VpnError } from '../vpn/vpn-service';

function getErrorCode(error: unknown): unknown {
  return error instanceof Error && 'code' in error ? error.code : undefined;
}

export function throwVpnError(cause: unknown): never {
  const code = getErrorCode(cause);
  const isKnownCode = code === 'permissionDenied' || code === 'unsupported';
  throw new VpnError(isKnownCode ? code : 'failed', { cause });
}

export function throwBillingError(cause: unknown): never {
  const code = getErrorCode(cause);
  throw new BillingError(code === 'storeUnreachable' ? code : 'failed', { cause });
}
