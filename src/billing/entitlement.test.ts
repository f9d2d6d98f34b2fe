import { hasActiveEntitlement } from './entitlement';

const CHECKED_AT = '2030-03-01T00:00:00Z';
const ACTIVE = { active: true, checkedAt: CHECKED_AT, expiresAt: '2030-03-02T00:00:00Z' };

it('is active for 7 days past checkedAt, even past expiresAt', () => {
  expect(hasActiveEntitlement(ACTIVE, Date.parse('2030-03-08T00:00:00Z'))).toBe(true);
});

it('is inactive after those 7 days', () => {
  expect(hasActiveEntitlement(ACTIVE, Date.parse('2030-03-08T00:00:01Z'))).toBe(false);
});

it('is inactive when the server says so', () => {
  expect(hasActiveEntitlement({ ...ACTIVE, active: false }, Date.parse(CHECKED_AT))).toBe(false);
});

it('is inactive before the first answer', () => {
  expect(hasActiveEntitlement(undefined, Date.parse(CHECKED_AT))).toBe(false);
});
