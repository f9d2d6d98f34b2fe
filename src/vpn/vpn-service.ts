/** The gateway to dial and the EAP credential to present. */
export type VpnEndpoint = {
  hostname: string;
  remoteId: string;
  username: string;
  password: string;
};

/** What the operating system does without the app. */
export type OnDemandRules = {
  connectOn: 'everyNetwork' | 'untrustedWifi' | 'never';
  /** Exempt from `untrustedWifi`. Joining one of them does not end a running tunnel. */
  trustedSsids: string[];
  /** Drops traffic outside the tunnel while `connectOn` matches the current network. */
  blockOutsideTunnel: boolean;
};

export type VpnProfile = {
  /** Null obtains the user's consent only; such a profile never connects. */
  endpoint: VpnEndpoint | null;
  rules: OnDemandRules;
  /** Set during a pause. A service with `resumesInBackground` applies `rules` and connects `at`. */
  resumption: { at: number; rules: OnDemandRules } | null;
};

export type TunnelState =
  'disconnected' | 'connecting' | 'connected' | 'reconnecting' | 'disconnecting';

export type VpnStatus = {
  /** `displaced`: another VPN was selected, or ours was turned off, in the system settings. */
  profile: 'installed' | 'missing' | 'displaced' | 'unsupported';
  tunnel: TunnelState;
  /** The gateway that the running or starting tunnel dialled; null while disconnected. */
  hostname: string | null;
  /** Epoch milliseconds at which the current tunnel came up. */
  connectedAt: number | null;
  /** Why the last attempt or tunnel ended. Cleared by `connect` and by a successful connection. */
  failure: 'authentication' | 'unreachable' | null;
  /** The system drops traffic outside the tunnel, whether or not the tunnel is up. */
  isBlockingEnforced: boolean;
};

export type VpnErrorCode = 'permissionDenied' | 'unsupported' | 'failed';

export class VpnError extends Error {
  constructor(
    readonly code: VpnErrorCode,
    options?: ErrorOptions,
  ) {
    super(`VPN operation failed with code ${code}`, options);
  }
}

/** The operating system's IKEv2 client. Operations run in call order and reject with VpnError. */
export interface VpnService {
  /** Only the user can turn blocking on or off, in the system settings (Android lockdown). */
  readonly needsSystemLockdown: boolean;
  readonly resumesInBackground: boolean;
  /**
   * Saves the profile, and asks for consent when there is none. The rules apply at once; a running
   * tunnel keeps its endpoint until it restarts.
   */
  install(profile: VpnProfile): Promise<void>;
  /** Stops the tunnel and deletes the profile with its stored password. */
  uninstall(): Promise<void>;
  /** Starts the installed profile. Resolves when the request is accepted; `onStatus` has the result. */
  connect(): Promise<void>;
  /**
   * Stops the tunnel and resolves once it is down. The rules stay in force, so a matching rule
   * starts it again.
   */
  disconnect(): Promise<void>;
  getStatus(): Promise<VpnStatus>;
  /** Returns the function that unsubscribes. */
  onStatus(listener: (status: VpnStatus) => void): () => void;
  /** Opens the system's VPN settings. */
  openSystemSettings(): Promise<void>;
}
