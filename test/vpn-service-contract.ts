import assert from 'node:assert/strict';

import type { OnDemandRules, VpnEndpoint, VpnService, VpnStatus } from '../src/vpn/vpn-service';

/** Each case gets a service without a profile, on a working link. */
export type ContractHarness = {
  vpn: VpnService;
  /** Two gateways, each with a valid credential. */
  endpoints: [VpnEndpoint, VpnEndpoint];
  endTunnelAtGateway(): void | Promise<void>;
  setLinkUp(isUp: boolean): void | Promise<void>;
};

type ContractCase = { name: string; run(harness: ContractHarness): Promise<void> };

const NO_RULES: OnDemandRules = { connectOn: 'never', trustedSsids: [], blockOutsideTunnel: false };
const KILL_SWITCH: OnDemandRules = {
  connectOn: 'everyNetwork',
  trustedSsids: [],
  blockOutsideTunnel: true,
};

/** Resolves to the next reported status with the `expected` fields. The runner owns the timeout. */
function waitForReport(vpn: VpnService, expected: Partial<VpnStatus>): Promise<VpnStatus> {
  return new Promise((resolve) => {
    const unsubscribe = vpn.onStatus((status) => {
      const fields = Object.keys(expected) as (keyof VpnStatus)[];
      if (fields.some((field) => status[field] !== expected[field])) return;
      unsubscribe();
      resolve(status);
    });
  });
}

function install(vpn: VpnService, endpoint: VpnEndpoint | null, rules = NO_RULES): Promise<void> {
  return vpn.install({ endpoint, rules, resumption: null });
}

async function connect(vpn: VpnService, endpoint: VpnEndpoint, rules = NO_RULES) {
  const connected = waitForReport(vpn, { tunnel: 'connected' });
  await install(vpn, endpoint, rules);
  await vpn.connect();
  return connected;
}

/** What the app relies on in any VpnService. It uses no test runner, so the testbed runs it too. */
export const VPN_SERVICE_CONTRACT: ContractCase[] = [
  {
    name: 'installs a profile without an endpoint and starts no tunnel',
    async run({ vpn }) {
      await install(vpn, null);
      const { profile, tunnel } = await vpn.getStatus();
      assert.deepEqual([profile, tunnel], ['installed', 'disconnected']);
    },
  },
  {
    name: 'reports the hostname and start time of a tunnel',
    async run({ vpn, endpoints: [endpoint] }) {
      const status = await connect(vpn, endpoint);
      assert.equal(status.hostname, endpoint.hostname);
      assert.equal(typeof status.connectedAt, 'number');
    },
  },
  {
    name: 'keeps a running tunnel when connect is called again',
    async run({ vpn, endpoints: [endpoint] }) {
      const status = await connect(vpn, endpoint);
      await vpn.connect();
      assert.deepEqual(await vpn.getStatus(), status);
    },
  },
  {
    name: 'resolves disconnect once the tunnel is down',
    async run({ vpn, endpoints: [endpoint] }) {
      await connect(vpn, endpoint);
      await vpn.disconnect();
      const { tunnel, hostname, connectedAt } = await vpn.getStatus();
      assert.deepEqual([tunnel, hostname, connectedAt], ['disconnected', null, null]);
    },
  },
  {
    name: 'resolves disconnect when the tunnel is already down',
    async run({ vpn, endpoints: [endpoint] }) {
      await install(vpn, endpoint);
      await assert.doesNotReject(vpn.disconnect());
    },
  },
  {
    name: 'reports an authentication failure for a wrong password',
    async run({ vpn, endpoints: [endpoint] }) {
      const refused = waitForReport(vpn, { failure: 'authentication' });
      await install(vpn, { ...endpoint, password: 'wrong' });
      await vpn.connect();
      assert.notEqual((await refused).tunnel, 'connected');
    },
  },
  {
    name: 'clears the failure when connect is called',
    async run({ vpn, endpoints: [endpoint] }) {
      const refused = waitForReport(vpn, { failure: 'authentication', tunnel: 'disconnected' });
      await install(vpn, { ...endpoint, password: 'wrong' });
      await vpn.connect();
      await refused;
      await install(vpn, endpoint);
      await vpn.connect();
      assert.equal((await vpn.getStatus()).failure, null);
    },
  },
  {
    name: 'keeps the endpoint of a running tunnel when the profile changes',
    async run({ vpn, endpoints: [first, second] }) {
      await connect(vpn, first);
      await install(vpn, second);
      assert.equal((await vpn.getStatus()).hostname, first.hostname);
    },
  },
  {
    name: 'dials the new endpoint after a restart under the kill switch',
    async run({ vpn, endpoints: [first, second] }) {
      await connect(vpn, first, KILL_SWITCH);
      await install(vpn, second, KILL_SWITCH);
      await vpn.disconnect();
      const connected = waitForReport(vpn, { tunnel: 'connected' });
      await vpn.connect();
      assert.equal((await connected).hostname, second.hostname);
    },
  },
  {
    name: 'keeps blocking after disconnect while the rules are in force',
    async run({ vpn, endpoints: [endpoint] }) {
      await connect(vpn, endpoint, KILL_SWITCH);
      await vpn.disconnect();
      assert.equal((await vpn.getStatus()).isBlockingEnforced, true);
    },
  },
  {
    name: 'stops blocking when the rules are turned off',
    async run({ vpn, endpoints: [endpoint] }) {
      await connect(vpn, endpoint, KILL_SWITCH);
      await install(vpn, endpoint);
      assert.equal((await vpn.getStatus()).isBlockingEnforced, false);
    },
  },
  {
    name: 'restores a tunnel that the gateway ended, under the kill switch',
    async run({ vpn, endpoints: [endpoint], endTunnelAtGateway }) {
      await connect(vpn, endpoint, KILL_SWITCH);
      const restored = waitForReport(vpn, { connectedAt: null }).then(() =>
        waitForReport(vpn, { tunnel: 'connected' }),
      );
      await endTunnelAtGateway();
      assert.equal((await restored).hostname, endpoint.hostname);
    },
  },
  {
    name: 'connects by itself when the link returns, under the kill switch',
    async run({ vpn, endpoints: [endpoint], setLinkUp }) {
      await setLinkUp(false);
      await install(vpn, endpoint, KILL_SWITCH);
      const connected = waitForReport(vpn, { tunnel: 'connected' });
      await setLinkUp(true);
      assert.equal((await connected).hostname, endpoint.hostname);
    },
  },
  {
    name: 'removes the tunnel, the blocking and the profile on uninstall',
    async run({ vpn, endpoints: [endpoint] }) {
      await connect(vpn, endpoint, KILL_SWITCH);
      await vpn.uninstall();
      const { profile, tunnel, isBlockingEnforced } = await vpn.getStatus();
      assert.deepEqual([profile, tunnel, isBlockingEnforced], ['missing', 'disconnected', false]);
    },
  },
];
