import { FakeBilling } from '../dev/fake-billing';
import { respondWithJson } from './fake-api';
import { createOnboardedDevice, type DeviceOptions, type TestDevice } from './test-device';

export const SUBMIT_RECEIPT = 'POST /entitlement';

export function acceptReceipts({ api }: TestDevice): void {
  api.handlers[SUBMIT_RECEIPT] = api.requireDevice(() => {
    api.isSubscribed = true;
    return respondWithJson(api.getEntitlement());
  });
}

/** An onboarded device with an app store, whose API accepts every receipt. */
export async function createStoreDevice(options: DeviceOptions = {}) {
  const billing = new FakeBilling();
  const device = await createOnboardedDevice({ ...options, services: { billing } });
  acceptReceipts(device);
  return { device, billing };
}
