import { createOnboardedDevice } from '../../test/test-device';
import { watchEndDate } from './end-date-reminder';
import { getEntitlementQuery } from './entitlement';

const EXPIRES_AT = '2030-04-01T00:00:00Z';

let device;
let cleanups;

function setEntitlement(fields) {
  const { api, queryClient } = device.runtime;
  const entitlement = { ...device.api.getEntitlement(), expiresAt: EXPIRES_AT, ...fields };
  queryClient.setQueryData(getEntitlementQuery(api).queryKey, entitlement);
}

const getReminder = () => device.notifications.scheduled.get('subscriptionEnded');

beforeEach(async () => {
  device = await createOnboardedDevice({ isSubscribed: true });
  cleanups = watchEndDate(device.runtime);
  setEntitlement({ willRenew: false });
});

afterEach(() => cleanups.forEach((cleanup) => cleanup()));

it('schedules a notification for the end of a cancelled plan', () => {
  expect(getReminder()).toMatchObject({
    title: 'Duskway Plus has ended',
    at: Date.parse(EXPIRES_AT),
  });
});

it.each([
  ['the plan renews again', () => setEntitlement({ willRenew: true })],
  ['the plan is refunded', () => setEntitlement({ active: false, willRenew: false })],
])('cancels it when %s', async (_cause, applyCause) => {
  await applyCause();

  expect(getReminder()).toBeUndefined();
});
