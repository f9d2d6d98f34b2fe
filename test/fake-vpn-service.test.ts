import { CELLULAR, FakeNetworkService, OFFLINE } from './fake-services';
import { FakeVpnService } from './fake-vpn-service';
import { FRANKFURT, TORONTO } from './locations';
import { VPN_SERVICE_CONTRACT } from './vpn-service-contract';

function createEndpoint({ hostname, remoteId }) {
  return { hostname, remoteId, username: 'user', password: 'valid' };
}

it.each(VPN_SERVICE_CONTRACT.map(({ name, run }) => [name, run] as const))('%s', async (_, run) => {
  jest.useFakeTimers();
  const network = new FakeNetworkService();
  const vpn = new FakeVpnService({ network });
  vpn.getGatewayResponse = ({ password }) => (password === 'valid' ? 'accept' : 'refuse');

  await Promise.all([
    run({
      vpn,
      endpoints: [createEndpoint(TORONTO), createEndpoint(FRANKFURT)],
      endTunnelAtGateway: () => vpn.dropTunnel(),
      setLinkUp: (isUp) => network.setState(isUp ? CELLULAR : OFFLINE),
    }),
    jest.advanceTimersByTimeAsync(60_000),
  ]);
});
