import { getOnDemandRules } from './on-demand-rules';

const EITHER = [true, false];

function getRules(intent, killSwitch, autoConnectUntrusted) {
  return getOnDemandRules(intent, { killSwitch, autoConnectUntrusted, trustedSsids: ['Home'] });
}

const NONE = { connectOn: 'never', trustedSsids: [], blockOutsideTunnel: false };

it.each(EITHER)(
  'blocks on every network after Connect with the kill switch (auto-connect %s)',
  (autoConnect) => {
    expect(getRules('connect', true, autoConnect)).toEqual({
      connectOn: 'everyNetwork',
      trustedSsids: [],
      blockOutsideTunnel: true,
    });
  },
);

it('connects on untrusted Wi-Fi after Connect with auto-connect only', () => {
  expect(getRules('connect', false, true)).toEqual({
    connectOn: 'untrustedWifi',
    trustedSsids: ['Home'],
    blockOutsideTunnel: false,
  });
});

it('has no rules after Connect with both settings off', () => {
  expect(getRules('connect', false, false)).toEqual(NONE);
});

describe.each(['none', 'disconnect'])('with the intent %s', (intent) => {
  it.each(EITHER)('applies kill switch %s on untrusted Wi-Fi with auto-connect', (killSwitch) => {
    expect(getRules(intent, killSwitch, true)).toEqual({
      connectOn: 'untrustedWifi',
      trustedSsids: ['Home'],
      blockOutsideTunnel: killSwitch,
    });
  });

  it.each(EITHER)('has no rules without auto-connect (kill switch %s)', (killSwitch) => {
    expect(getRules(intent, killSwitch, false)).toEqual(NONE);
  });
});

it.each(EITHER.flatMap((killSwitch) => EITHER.map((autoConnect) => [killSwitch, autoConnect])))(
  'has no rules during a pause (kill switch %s, auto-connect %s)',
  (killSwitch, autoConnect) => {
    expect(getRules('pause', killSwitch, autoConnect)).toEqual(NONE);
  },
);
