import type {
  LocalNotification,
  NetworkService,
  NetworkState,
  NotificationService,
  SecureStorage,
} from '../src/services';

export const OFFLINE: NetworkState = { type: 'none', ssid: null };
export const CELLULAR: NetworkState = { type: 'cellular', ssid: null };

export function createWifi(ssid: string): NetworkState {
  return { type: 'wifi', ssid };
}

export class FakeNetworkService implements NetworkService {
  /** While false, the app sees no SSID. The system's own rules still do. */
  isSsidReadable = true;
  grantsSsidPermission = true;
  private readonly listeners = new Set<(state: NetworkState) => void>();

  constructor(public state: NetworkState = createWifi('Home')) {}

  setState(state: NetworkState): void {
    this.state = state;
    this.listeners.forEach((listener) => listener(this.getVisibleState()));
  }

  async getState(): Promise<NetworkState> {
    return this.getVisibleState();
  }

  onChange(listener: (state: NetworkState) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async requestSsidPermission(): Promise<boolean> {
    this.isSsidReadable ||= this.grantsSsidPermission;
    return this.isSsidReadable;
  }

  private getVisibleState(): NetworkState {
    return this.isSsidReadable ? this.state : { ...this.state, ssid: null };
  }
}

export class FakeNotificationService implements NotificationService {
  readonly scheduled = new Map<string, LocalNotification>();
  permissionRequestCount = 0;

  async requestPermission(): Promise<boolean> {
    this.permissionRequestCount += 1;
    return true;
  }

  async schedule(notification: LocalNotification): Promise<void> {
    this.scheduled.set(notification.id, notification);
  }

  async cancel(id: string): Promise<void> {
    this.scheduled.delete(id);
  }
}

export class FakeSecureStorage implements SecureStorage {
  readonly items = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.items.delete(key);
  }
}
