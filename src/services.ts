import type { BillingService } from './billing/billing-service';
import type { VpnService } from './vpn/vpn-service';

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type NetworkState = {
  /** The physical link. It does not depend on the tunnel or on any host being reachable. */
  type: 'wifi' | 'cellular' | 'other' | 'none';
  /** Null off Wi-Fi, and when the system withholds the name. */
  ssid: string | null;
};

export interface NetworkService {
  getState(): Promise<NetworkState>;
  /** Returns the function that unsubscribes. */
  onChange(listener: (state: NetworkState) => void): () => void;
  /** Asks for the permissions that reading the SSID needs. Resolves to whether they are granted. */
  requestSsidPermission(): Promise<boolean>;
}

export type LocalNotification = {
  id: string;
  title: string;
  body: string;
  /** Epoch milliseconds. */
  at: number;
};

export interface NotificationService {
  /** Resolves to whether notifications may be shown. */
  requestPermission(): Promise<boolean>;
  /** Replaces a scheduled notification with the same id. Never shows a dialog. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
}

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
};

/** Everything that the app takes from the platform. An entry point supplies it. */
export type Services = {
  apiUrl: string;
  fetch: typeof fetch;
  /** A GET that bypasses the connection pool, whose sockets may predate the current tunnel. */
  fetchOnNewConnection(url: string, signal: AbortSignal): Promise<Response>;
  openWebSocket(url: string): WebSocket;
  vpn: VpnService;
  billing: BillingService;
  secureStorage: SecureStorage;
  network: NetworkService;
  notifications: NotificationService;
  /** Shows the system's confirmation dialog. Resolves to true when the user confirms. */
  askConfirmation(confirmation: Confirmation): Promise<boolean>;
  /** Restarts the JavaScript UI. The tunnel is not affected. */
  reloadApp(): Promise<void>;
};
