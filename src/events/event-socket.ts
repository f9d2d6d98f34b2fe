import { object, oneOf, type DecoderType } from 'decoders';

import type { DeviceIdentity } from '../api/device-identity';
import { jsonDecoder } from '../api/send-request';
import type { Services } from '../services';

export const MIN_RETRY_DELAY_MS = 1_000;
export const MAX_RETRY_DELAY_MS = 60_000;

const eventDecoder = jsonDecoder.pipe(
  object({ type: oneOf(['entitlementChanged', 'serversChanged']) }),
);

export type ServerEventType = DecoderType<typeof eventDecoder>['type'];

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
    const event = eventDecoder.value(data);
    if (event) onEvent(event.type);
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
