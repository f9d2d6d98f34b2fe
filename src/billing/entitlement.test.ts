import { hasLapsed, isQueryEntitled } from './entitlement';

const RENEWING = {
  active: true,
  willRenew: true,
  checkedAt: '2030-03-01T00:00:00Z',
  expiresAt: '2030-03-02T00:00:00Z',
};
const CANCELLED = { ...RENEWING, willRenew: false };

function createFailedQuery(data, failedAt: string) {
  return { data, status: 'error', errorUpdatedAt: Date.parse(failedAt) };
}

describe('isQueryEntitled', () => {
  it('is true for 7 days past checkedAt, even past expiresAt', () => {
    expect(isQueryEntitled(createFailedQuery(RENEWING, '2030-03-08T00:00:00Z'))).toBe(true);
  });

  it('is false after those 7 days', () => {
    expect(isQueryEntitled(createFailedQuery(RENEWING, '2030-03-08T00:00:01Z'))).toBe(false);
  });

  it('is false when the server says so', () => {
    const data = { ...RENEWING, active: false };

    expect(isQueryEntitled({ data, status: 'success' })).toBe(false);
  });

  it('is false before the first answer', () => {
    expect(isQueryEntitled({ data: undefined, status: 'pending' })).toBe(false);
  });

  it('follows a successful refresh when the device clock is a month ahead', () => {
    const deviceNow = Date.parse('2030-04-01T00:00:00Z');
    const times = { dataUpdatedAt: deviceNow, errorUpdatedAt: deviceNow - 1 };

    expect(isQueryEntitled({ data: CANCELLED, status: 'success', ...times })).toBe(true);
  });
});

describe('hasLapsed after a failed refresh', () => {
  it('is false for a renewing subscription whose cache has expired', () => {
    expect(hasLapsed(createFailedQuery(RENEWING, '2030-04-01T00:00:00Z'))).toBe(false);
  });

  it('is false before the end date of a cancelled subscription', () => {
    expect(hasLapsed(createFailedQuery(CANCELLED, '2030-03-01T23:59:59Z'))).toBe(false);
  });

  it('is true from that end date', () => {
    expect(hasLapsed(createFailedQuery(CANCELLED, '2030-03-02T00:00:00Z'))).toBe(true);
  });
});
