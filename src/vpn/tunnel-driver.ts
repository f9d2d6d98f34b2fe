import { isTunnelRunning, type TunnelOperation } from './connection-state';
import type { VpnProfile, VpnService, VpnStatus } from './vpn-service';

type TunnelDriverOptions = {
  vpn: VpnService;
  getProfile: () => VpnProfile | null;
  onOperationFinished: (hasFailed: boolean) => void;
  onStatus: (status: VpnStatus) => void;
};

/** A waiting operation is replaced by a newer one of the same or a higher priority. */
const PRIORITIES: Record<TunnelOperation, number> = {
  saveProfile: 0,
  ensureTunnel: 1,
  restartTunnel: 2,
  stopTunnel: 2,
};

/**
 * Runs one VpnService operation at a time and merges those that wait, so the last value wins.
 * Reports during an operation describe its intermediate steps; only the status after it is passed on.
 */
export function createTunnelDriver(options: TunnelDriverOptions) {
  const { vpn, getProfile, onOperationFinished, onStatus } = options;
  let waitingOperation: TunnelOperation | null = null;
  let worker: Promise<void> | null = null;
  let savedProfileJson: string | null = null;
  let newestReport: VpnStatus | null = null;

  async function saveProfile(): Promise<void> {
    const profile = getProfile();
    if (!profile || JSON.stringify(profile) === savedProfileJson) return;
    savedProfileJson = null;
    await vpn.install(profile);
    savedProfileJson = JSON.stringify(profile);
  }

  async function runOperation(operation: TunnelOperation): Promise<void> {
    const status = await vpn.getStatus();
    // Saving would show the consent dialog or displace another VPN, which only the user may ask for.
    if (status.profile !== 'installed') return;
    if (operation === 'stopTunnel') return saveProfile().finally(() => vpn.disconnect());
    await saveProfile();
    if (operation === 'saveProfile') return;
    if (operation === 'restartTunnel' && isTunnelRunning(status)) await vpn.disconnect();
    await vpn.connect();
  }

  /** An event that arrives during the call is at least as new as the call's result. */
  async function readStatus(): Promise<VpnStatus | null> {
    const previousReport = newestReport;
    const status = await vpn.getStatus().catch(() => newestReport);
    return newestReport === previousReport ? status : newestReport;
  }

  async function drainOperations(): Promise<void> {
    let status: VpnStatus | null;
    do {
      const operation = waitingOperation;
      waitingOperation = null;
      if (operation) {
        await runOperation(operation).then(
          () => onOperationFinished(false),
          () => onOperationFinished(true),
        );
      }
      status = await readStatus();
    } while (waitingOperation);
    worker = null;
    if (status) reportStatus(status);
  }

  function reportStatus(status: VpnStatus): void {
    newestReport = status;
    if (status.profile !== 'installed') savedProfileJson = null;
    if (!worker) onStatus(status);
  }

  /** Waits for the operations, then reports the system's status. */
  function synchronize(): Promise<void> {
    return (worker ??= drainOperations());
  }

  return {
    synchronize,
    isBusy: () => worker !== null,
    run(operation: TunnelOperation): void {
      if (!waitingOperation || PRIORITIES[operation] >= PRIORITIES[waitingOperation]) {
        waitingOperation = operation;
      }
      void synchronize();
    },
    dispose: vpn.onStatus(reportStatus),
  };
}
