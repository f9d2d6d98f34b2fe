// test_vpn_service.py runs this file inside a client host, with the endpoints in the environment.
import { test } from 'node:test';

import { createControlClient } from '../../../dev/testbed/control-client';
import { createTestbedVpnService } from '../../../dev/testbed/testbed-vpn-service';
import { VPN_SERVICE_CONTRACT } from '../../vpn-service-contract';

const CASE_TIMEOUT_MS = 30_000;

for (const { name, run } of VPN_SERVICE_CONTRACT) {
  test(name, { timeout: CASE_TIMEOUT_MS }, async (context) => {
    const control = createControlClient();
    const vpn = createTestbedVpnService(control);
    context.after(async () => {
      await vpn.uninstall();
      control.close();
    });

    await run({
      vpn,
      endpoints: JSON.parse(process.env.ENDPOINTS!),
      endTunnelAtGateway: () => control.call('endTunnelAtGateway'),
      setLinkUp: (isUp) => control.call('setLinkUp', isUp),
    });
  });
}
