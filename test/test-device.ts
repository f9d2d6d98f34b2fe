import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';

import type { BillingService } from '../src/billing/billing-service';
import type { Preferences } from '../src/preferences/preferences';
import { createRuntime, type Runtime } from '../src/runtime';
import type { NetworkState, Services } from '../src/services';
import type { ConnectionStatus } from '../src/vpn/connection-state';
import { API_URL, FakeApi } from './fake-api';
import { FakeNetworkService, FakeNotificationService, FakeSecureStorage } from './fake-services';
import { FakeVpnService, HANDSHAKE_MS } from './fake-vpn-service';

export type DeviceOptions = {
  platform?: string;
  network?: NetworkState;
  preferences?: Partial<Preferences>;
  isSubscribed?: boolean;
  services?: Partial<Services>;
};

const devices: TestDevice[] = [];

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date('2030-03-01T12:00:00Z'),
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
  return AsyncStorage.clear();
});

afterEach(() => {
  devices.splice(0).forEach((device) => device.quit());
  jest.clearAllTimers();
});

/** Advances the fake clock, and settles the promises that its timers start. */
export function advanceTime(durationMs = 0): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

const storeWithoutProducts: BillingService = {
  getProducts: async () => [],
  purchase: async () => ({ outcome: 'cancelled' }),
  restore: async () => [],
  manage: async () => {},
  getUnfinishedTransactions: async () => [],
  finish: async () => {},
  onTransaction: () => () => {},
};

function openSilentWebSocket(): WebSocket {
  return Object.assign(new EventTarget(), { send() {}, close() {} }) as unknown as WebSocket;
}

/** A phone with the app installed. The tunnel and the storage outlive a run of the app. */
export class TestDevice {
  readonly network: FakeNetworkService;
  readonly vpn: FakeVpnService;
  readonly api: FakeApi;
  readonly secureStorage = new FakeSecureStorage();
  readonly notifications = new FakeNotificationService();
  readonly askConfirmation = jest.fn<Promise<boolean>, [unknown]>(async () => true);
  readonly reloadApp = jest.fn(async () => {});
  readonly services: Services;
  runtime!: Runtime;
  /** Each status that the current run of the app has shown, oldest first. */
  statusHistory: ConnectionStatus[] = [];

  constructor(options: DeviceOptions = {}) {
    this.network = new FakeNetworkService(options.network);
    this.vpn = new FakeVpnService({ network: this.network, platform: options.platform });
    this.api = new FakeApi(this.vpn);
    this.api.isSubscribed = options.isSubscribed ?? false;
    this.services = {
      apiUrl: API_URL,
      fetch: this.api.fetch,
      fetchOnNewConnection: this.api.fetchOnNewConnection,
      openWebSocket: openSilentWebSocket,
      vpn: this.vpn,
      billing: storeWithoutProducts,
      secureStorage: this.secureStorage,
      network: this.network,
      notifications: this.notifications,
      askConfirmation: this.askConfirmation,
      reloadApp: this.reloadApp,
      ...options.services,
    };
    devices.push(this);
  }

  get actions() {
    return this.runtime.connectionActions;
  }

  get connection() {
    return this.runtime.connection.store.getState();
  }

  /** Starts the app, and ends its previous run. */
  async launch(): Promise<void> {
    this.quit();
    this.runtime = await createRuntime(this.services);
    this.statusHistory = [this.connection.status];
    this.runtime.connection.store.subscribe(({ status }, previous) => {
      if (status !== previous.status) this.statusHistory.push(status);
    });
    await advanceTime();
  }

  quit(): void {
    this.runtime?.dispose();
  }

  async returnToForeground(): Promise<void> {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
    await advanceTime();
  }

  /** Lets the cached responses go stale, then waits for their refresh and any handshake. */
  async refreshServerData(): Promise<void> {
    await advanceTime(61_000);
    await this.returnToForeground();
    await advanceTime(HANDSHAKE_MS);
  }

  async setNetwork(network: NetworkState): Promise<void> {
    this.network.setState(network);
    await advanceTime();
  }

  async setPreferences(changes: Partial<Preferences>): Promise<void> {
    this.runtime.preferences.setState(changes);
    await advanceTime();
  }

  async connect(): Promise<void> {
    await this.actions.connect();
    await advanceTime(HANDSHAKE_MS);
  }
}

/** The app runs, and has its profile, its locations and a credential. */
export async function createOnboardedDevice(options: DeviceOptions = {}): Promise<TestDevice> {
  const device = new TestDevice(options);
  await device.launch();
  await device.setPreferences(options.preferences ?? {});
  await device.actions.completeOnboarding();
  // The query cache is written at most once a second.
  await advanceTime(1_000);
  return device;
}

export async function createConnectedDevice(options: DeviceOptions = {}): Promise<TestDevice> {
  const device = await createOnboardedDevice(options);
  await device.connect();
  expect(device.connection.status).toBe('connected');
  return device;
}
