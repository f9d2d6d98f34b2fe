import type { ConnectionState } from '../vpn/connection-state';
import { isTrafficBlocked } from '../vpn/home-notice';
import type { GeoIpResult } from './geoip-query';

export type Protection =
  | 'protected'
  | 'exposed'
  /** The tunnel is starting or stopping, or the kill switch blocks all traffic. */
  | 'waiting';

/** Whether a lookup can leave the device, and will still be true when it returns. */
export function isRouteSettled(connection: ConnectionState): boolean {
  const isSettled = ['connected', 'disconnected', 'error'].includes(connection.status);
  return isSettled && !isTrafficBlocked(connection);
}

export function getProtection(
  connection: ConnectionState,
  result: GeoIpResult | undefined,
): Protection {
  if (!isRouteSettled(connection)) return 'waiting';
  return connection.status === 'connected' && result?.serverId !== null ? 'protected' : 'exposed';
}
