import * as v from 'valibot';

import type { DeviceIdentity } from '../api/device-identity';
import type { Services } from '../services';

export const MIN_RETRY_DELAY_MS = 1_000;
export const MAX_RETRY_DELAY_MS = 60_000;

const EventSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ type: v.picklist(['entitlementChanged', 'serversChanged']) }),
);

export type ServerEventType = v.InferOutput<typeof EventSchema>['type'];

/** Exponential, with jitter so that clients do not all return at once after an API restart. */
function getRetryDelay(failureCount: number): number {
  const maxDelay = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return (maxDelay * (1 + Math.random())) / 2;
}

/** Opens WS /events, and reopens it after each close. Returns the function that closes it. */
export function openEventSocket(
  services: Pick<Services, 'apiUrl' | 'openWebSocket'>,
  identity: DeviceIdentity,
  onEvent: (type: ServerEventType) => void,
): () => void {
  let socket: WebSocket;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function handleMessage({ data }: MessageEvent): void {
    failureCount = 0;
    const event = v.safeParse(EventSchema, data);
    if (event.success) onEvent(event.output.type);
  }

  function openSocket(): void {
    socket = services.openWebSocket(`${services.apiUrl.replace(/^http/, 'ws')}/events`);
    socket.onopen = () => socket.send(JSON.stringify(identity));
    socket.onmessage = handleMessage;
    socket.onclose = () => {
      retryTimer = setTimeout(openSocket, getRetryDelay(failureCount++));
    };
  }

  openSocket();

  return function closeSocket() {
    clearTimeout(retryTimer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}
