import { createWifi, OFFLINE } from '../../test/fake-services';
import { HANDSHAKE_MS } from '../../test/fake-vpn-service';
import { TORONTO } from '../../test/locations';
import {
  advanceTime,
  createConnectedDevice,
  createOnboardedDevice,
  TestDevice,
} from '../../test/test-device';

describe('installation', () => {
  it('obtains consent offline and adds the endpoint when a network appears', async () => {
    const device = await createOnboardedDevice({ network: OFFLINE });
    expect(device.vpn.profile.endpoint).toBeNull();

    await device.setNetwork(createWifi('Home'));

    expect(device.vpn.profile.endpoint.hostname).toBe(TORONTO.hostname);
  });

  it('asks only once when the user denies', async () => {
    const device = new TestDevice();
    device.vpn.grantsConsent = false;
    const install = jest.spyOn(device.vpn, 'install');
    await device.launch();

    const result = await device.actions.completeOnboarding();
    await advanceTime(60_000);

    expect(result).toEqual({ type: 'failed', reason: 'permissionDenied' });
    expect(install).toHaveBeenCalledTimes(1);
  });
});

describe.each(['displaced', 'missing'] as const)('a profile that is %s', (profileState) => {
  it('ends the session and is not reinstalled in the background', async () => {
    const device = await createConnectedDevice();

    device.vpn.setProfileState(profileState);
    await device.setPreferences({ autoConnectUntrusted: true });
    await advanceTime(60_000);

    expect(device.connection.status).toBe('disconnected');
    expect(device.vpn.status.profile).toBe(profileState);
  });

  it('is reinstalled by Connect', async () => {
    const device = await createConnectedDevice();
    device.vpn.setProfileState(profileState);

    await device.connect();

    expect(device.connection.status).toBe('connected');
  });
});

describe('settings on a live tunnel', () => {
  it('lifts the kill switch without a restart', async () => {
    const device = await createConnectedDevice();

    await device.setPreferences({ killSwitch: false });

    expect(device.vpn.status.isBlockingEnforced).toBe(false);
    expect(device.vpn.dialledEndpoints).toHaveLength(1);
  });

  it('redials with the +filter suffix when tracker blocking is turned on', async () => {
    const device = await createConnectedDevice();

    await device.setPreferences({ blockTrackers: true });
    await advanceTime(HANDSHAKE_MS);

    expect(device.vpn.dialledEndpoints.at(-1).username).toBe('user1+filter');
    expect(device.connection.status).toBe('connected');
  });

  it('does not save the profile for an unrelated preference', async () => {
    const device = await createConnectedDevice();
    const install = jest.spyOn(device.vpn, 'install');

    await device.setPreferences({ language: 'he' });

    expect(install).not.toHaveBeenCalled();
  });

  it('marks the profile outdated until a failed save is repeated', async () => {
    const device = await createConnectedDevice();
    device.vpn.failsOperations = true;
    await device.setPreferences({ killSwitch: false });
    expect(device.connection.isProfileOutdated).toBe(true);

    device.vpn.failsOperations = false;
    device.actions.applySettings();
    await advanceTime();

    expect(device.connection.isProfileOutdated).toBe(false);
  });
});

describe('changes outside the app', () => {
  it('applies the kill switch to a tunnel started in the system settings', async () => {
    const device = await createOnboardedDevice();

    await device.vpn.connect();
    await advanceTime(HANDSHAKE_MS);

    expect(device.connection.status).toBe('connected');
    expect(device.vpn.status.isBlockingEnforced).toBe(true);
  });

  it('reads a change that sent no event on return to the foreground', async () => {
    const device = await createConnectedDevice();
    device.vpn.status = { ...device.vpn.status, tunnel: 'disconnected', profile: 'displaced' };

    await device.returnToForeground();

    expect(device.connection.status).toBe('disconnected');
  });

  it('launches as Disconnected when the tunnel ended without the kill switch', async () => {
    const device = await createConnectedDevice({ preferences: { killSwitch: false } });
    device.quit();
    device.vpn.dropTunnel();

    await device.launch();
    await advanceTime(60_000);

    expect(device.statusHistory).toEqual(['disconnected']);
  });
});
