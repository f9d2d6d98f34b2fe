import { getPlanStatus } from './plan-status';

const NOW = Date.parse('2030-03-10T00:00:00Z');
const PAST = '2030-03-09T00:00:00Z';
const RENEWING = { active: true, willRenew: true, expiresAt: '2030-04-01T00:00:00Z' };

it.each([
  ['renews', 'a renewing plan', {}],
  ['ends', 'a cancelled plan', { willRenew: false }],
  ['confirming', 'a plan in its grace period', { expiresAt: PAST }],
  ['ended', 'a lapsed plan', { active: false, expiresAt: PAST }],
  ['free', 'a plan refunded before its expiry', { active: false }],
  ['free', 'a device that never subscribed', { active: false, expiresAt: null }],
])('is %s for %s', (kind, _description, fields) => {
  const entitlement = { ...RENEWING, ...fields };
  expect(getPlanStatus(entitlement, entitlement.active, NOW).kind).toBe(kind);
});

it('is unconfirmed for an active plan whose cache has expired', () => {
  expect(getPlanStatus(RENEWING, false, NOW).kind).toBe('unconfirmed');
});
