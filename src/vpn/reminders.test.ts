import { millisecondsInWeek } from 'date-fns/constants';

import { OFFLINE } from '../../test/fake-services';
import { advanceTime, createConnectedDevice, createOnboardedDevice } from '../../test/test-device';

describe('credential expiry notification', () => {
  it('is scheduled a week before the credential expires', async () => {
    const device = await createOnboardedDevice();
    const { expiresAt } = device.runtime.credentialStore.getState().credential;

    expect(device.notifications.scheduled.get('credentialExpiring')).toMatchObject({
      title: 'Open Duskway to stay connected',
      at: Date.parse(expiresAt) - millisecondsInWeek,
    });
  });

  it('is not scheduled without a credential', async () => {
    const device = await createOnboardedDevice({ network: OFFLINE });

    expect(device.notifications.scheduled.size).toBe(0);
  });
});

describe('notification permission', () => {
  it('is not requested during onboarding or the first connect', async () => {
    const device = await createConnectedDevice();

    await advanceTime(60_000);

    expect(device.notifications.permissionRequestCount).toBe(0);
  });

  it.each([
    ['a return to a running tunnel', (device) => device.returnToForeground()],
    ['a launch with a running tunnel', (device) => device.launch()],
    ['a pause', (device) => device.actions.pause(5)],
  ])('is requested at %s', async (_trigger, runTrigger) => {
    const device = await createConnectedDevice();

    await runTrigger(device);

    expect(device.notifications.permissionRequestCount).toBe(1);
  });

  it('is requested once per launch', async () => {
    const device = await createConnectedDevice();

    await device.returnToForeground();
    await device.returnToForeground();

    expect(device.notifications.permissionRequestCount).toBe(1);
  });
});
