import { VpnError, type VpnService } from '../../src/vpn/vpn-service';
import type { ControlClient } from './control-client';

/** A VpnService over the strongSwan client of the testbed host that runs this code. */
export function createTestbedVpnService(control: ControlClient): VpnService {
  async function runOperation(method: string, ...args: unknown[]): Promise<void> {
    try {
      await control.call(method, ...args);
    } catch (cause) {
      throw new VpnError('failed', { cause });
    }
  }

  return {
    needsSystemLockdown: false,
    resumesInBackground: false,
    install: (profile) => runOperation('install', profile),
    uninstall: () => runOperation('uninstall'),
    connect: () => runOperation('connect'),
    disconnect: () => runOperation('disconnect'),
    getStatus: () => control.call('getStatus'),
    onStatus: (listener) => control.subscribe('status', listener),
    openSystemSettings: () => Promise.reject(new VpnError('unsupported')),
  };
}
