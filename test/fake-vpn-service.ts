import { isUntrustedWifi } from '../src/network/network-state';
import {
  VpnError,
  type VpnEndpoint,
  type VpnProfile,
  type VpnService,
  type VpnStatus,
} from '../src/vpn/vpn-service';
import type { FakeNetworkService } from './fake-services';

/** `drop` answers no packet, as behind a captive portal or a firewall. */
export type GatewayResponse = 'accept' | 'refuse' | 'drop';

export type FakeVpnSnapshot = { profile: VpnProfile | null; status: VpnStatus };

export const HANDSHAKE_MS = 600;
/** How long the system retransmits before it reports an unreachable gateway. */
const RETRANSMISSION_TIMEOUT_MS = 30_000;
const ON_DEMAND_RETRY_MS = 3_000;

const DOWN = { tunnel: 'disconnected', hostname: null, connectedAt: null } as const;

/** The operating system's IKEv2 client, on-demand rules included, without any traffic. */
export class FakeVpnService implements VpnService {
  readonly needsSystemLockdown: boolean;
  readonly resumesInBackground: boolean;

  grantsConsent = true;
  /** While true, `install` and `connect` reject with the code `failed`. */
  failsOperations = false;
  getGatewayResponse: (endpoint: VpnEndpoint) => GatewayResponse = () => 'accept';

  profile: VpnProfile | null = null;
  status: VpnStatus = { ...DOWN, profile: 'missing', failure: null, isBlockingEnforced: false };
  /** Every endpoint that a handshake was started with, oldest first. */
  readonly dialledEndpoints: VpnEndpoint[] = [];
  systemSettingsOpenCount = 0;

  private isLockdownEnabled = false;
  private tunnelTimer: ReturnType<typeof setTimeout> | undefined;
  private resumptionTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly listeners = new Set<(status: VpnStatus) => void>();
  private readonly network: FakeNetworkService;

  constructor(options: {
    network: FakeNetworkService;
    platform?: string;
    saved?: FakeVpnSnapshot;
  }) {
    this.network = options.network;
    this.needsSystemLockdown = this.resumesInBackground = options.platform === 'android';
    if (options.saved) {
      this.profile = options.saved.profile;
      const { status } = options.saved;
      this.status = status.tunnel === 'connected' ? status : { ...status, ...DOWN };
      this.applyRules();
    }
    this.network.onChange(() => this.handleNetworkChange());
  }

  async install(profile: VpnProfile): Promise<void> {
    if (this.status.profile === 'unsupported') throw new VpnError('unsupported');
    if (this.failsOperations) throw new VpnError('failed');
    if (this.status.profile === 'missing' && !this.grantsConsent) {
      throw new VpnError('permissionDenied');
    }
    this.profile = profile;
    this.updateStatus({ profile: 'installed' });
    this.scheduleResumption(profile);
    this.applyRules();
  }

  async uninstall(): Promise<void> {
    this.setProfileState('missing');
  }

  async connect(): Promise<void> {
    if (this.failsOperations || this.status.profile !== 'installed' || !this.profile?.endpoint) {
      throw new VpnError('failed');
    }
    this.updateStatus({ failure: null });
    if (this.status.tunnel === 'disconnected') this.startHandshake('connecting');
  }

  async disconnect(): Promise<void> {
    if (this.status.tunnel === 'disconnected') return;
    this.updateStatus({ tunnel: 'disconnecting' });
    this.endTunnel(null, 0);
  }

  async getStatus(): Promise<VpnStatus> {
    return this.status;
  }

  onStatus(listener: (status: VpnStatus) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async openSystemSettings(): Promise<void> {
    this.systemSettingsOpenCount += 1;
  }

  /** The gateway ends the tunnel. */
  dropTunnel(): void {
    if (this.status.tunnel === 'connected') this.endTunnel('unreachable');
  }

  /** What the user, or the device model, does to the profile outside the app. */
  setProfileState(profile: Exclude<VpnStatus['profile'], 'installed'>): void {
    clearTimeout(this.tunnelTimer);
    clearTimeout(this.resumptionTimer);
    if (profile !== 'displaced') this.profile = null;
    this.updateStatus({ ...DOWN, profile, failure: null });
  }

  /** Android's "Block connections without VPN". */
  setLockdown(isEnabled: boolean): void {
    this.isLockdownEnabled = isEnabled;
    this.updateStatus({});
  }

  /** Where a request from the device goes now. */
  getRoute(): { via: 'tunnel'; hostname: string } | { via: 'direct' | 'none' } {
    const { tunnel, hostname, isBlockingEnforced } = this.status;
    if (this.network.state.type === 'none') return { via: 'none' };
    if (tunnel === 'connected' && hostname) return { via: 'tunnel', hostname };
    return { via: isBlockingEnforced ? 'none' : 'direct' };
  }

  private doRulesMatch(profileState = this.status.profile): boolean {
    if (profileState !== 'installed' || !this.profile?.endpoint) return false;
    const { connectOn, trustedSsids } = this.profile.rules;
    if (connectOn === 'untrustedWifi') return isUntrustedWifi(this.network.state, trustedSsids);
    return connectOn === 'everyNetwork';
  }

  private updateStatus(changes: Partial<VpnStatus>): void {
    const isBlockingEnforced = this.needsSystemLockdown
      ? this.isLockdownEnabled
      : this.doRulesMatch(changes.profile) && Boolean(this.profile?.rules.blockOutsideTunnel);
    const status = { ...this.status, ...changes, isBlockingEnforced };
    if (JSON.stringify(status) === JSON.stringify(this.status)) return;
    this.status = status;
    this.listeners.forEach((listener) => listener(status));
  }

  private setTunnelTimer(delayMs: number, callback: () => void): void {
    clearTimeout(this.tunnelTimer);
    this.tunnelTimer = setTimeout(callback, delayMs);
  }

  private applyRules(): void {
    const canStart = this.status.tunnel === 'disconnected' && this.network.state.type !== 'none';
    if (canStart && this.doRulesMatch()) this.startHandshake('connecting');
  }

  private startHandshake(tunnel: 'connecting' | 'reconnecting'): void {
    const endpoint = this.profile?.endpoint;
    if (!endpoint || this.network.state.type === 'none') return this.endTunnel('unreachable');
    this.dialledEndpoints.push(endpoint);
    this.setTunnelTimer(HANDSHAKE_MS, () => this.finishHandshake(endpoint));
    this.updateStatus({ tunnel, hostname: endpoint.hostname });
  }

  private finishHandshake(endpoint: VpnEndpoint): void {
    const response = this.getGatewayResponse(endpoint);
    if (response === 'refuse') return this.endTunnel('authentication');
    if (response === 'drop') {
      return this.setTunnelTimer(RETRANSMISSION_TIMEOUT_MS, () => this.endTunnel('unreachable'));
    }
    const connectedAt = this.status.connectedAt ?? Date.now();
    this.updateStatus({ tunnel: 'connected', connectedAt, failure: null });
  }

  private endTunnel(failure: VpnStatus['failure'], retryDelayMs = ON_DEMAND_RETRY_MS): void {
    this.setTunnelTimer(retryDelayMs, () => this.applyRules());
    this.updateStatus({ ...DOWN, failure });
  }

  private handleNetworkChange(): void {
    if (this.status.tunnel === 'disconnected') {
      this.updateStatus({});
      this.applyRules();
    } else {
      this.startHandshake(this.status.connectedAt === null ? 'connecting' : 'reconnecting');
    }
  }

  private scheduleResumption({ endpoint, resumption }: VpnProfile): void {
    clearTimeout(this.resumptionTimer);
    if (!resumption || !this.resumesInBackground) return;
    this.resumptionTimer = setTimeout(() => {
      this.profile = { endpoint, rules: resumption.rules, resumption: null };
      if (this.status.tunnel === 'disconnected') this.startHandshake('connecting');
    }, resumption.at - Date.now());
  }
}
