import type { Entitlement } from './entitlement';

export type PlanStatus =
  | { kind: 'renews' | 'ends' | 'ended'; date: Date }
  /** `confirming` is the grace period; `unconfirmed` is an active plan whose cache has expired. */
  | { kind: 'free' | 'confirming' | 'unconfirmed'; date?: never };

export function getPlanStatus(
  entitlement: Entitlement | undefined,
  isEntitled: boolean,
  now: number,
): PlanStatus {
  if (!entitlement?.expiresAt) return { kind: 'free' };
  const date = new Date(entitlement.expiresAt);
  if (!entitlement.active) {
    // A refund ends a plan before the store's expiry date.
    return date.getTime() <= now ? { kind: 'ended', date } : { kind: 'free' };
  }
  if (!isEntitled) return { kind: 'unconfirmed' };
  if (date.getTime() <= now) return { kind: 'confirming' };
  return { kind: entitlement.willRenew ? 'renews' : 'ends', date };
}
