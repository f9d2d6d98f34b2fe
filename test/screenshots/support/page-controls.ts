import type { SerializedRequest, SerializedResponse } from './backend';

declare global {
  var answerRequest: (request: SerializedRequest) => Promise<SerializedResponse>;
  var waitUntilIdle: () => Promise<void>;
  var advanceClock: (durationMs: number) => Promise<void>;
}

// These functions run in the page before the app, so they cannot use imports or module variables.

/** Sends requests to the test's Backend, and defines `waitUntilIdle`. */
export function installNetwork(): void {
  let pendingCount = 0;

  globalThis.fetch = async (input, init) => {
    const request = new Request(input, init);
    const { url, method, headers, signal } = request;
    pendingCount += 1;
    const body = await request.text();
    const response = await answerRequest({ url, method, headers: [...headers], body });
    pendingCount -= 1;
    if (response) return new Response(response.body || null, { status: response.status });
    return new Promise((_, reject) => signal.addEventListener('abort', reject));
  };

  globalThis.waitUntilIdle = async () => {
    // A response reaches the screen, or causes the next request, within this many frames.
    const IDLE_FRAME_COUNT = 3;
    for (let idleFrameCount = 0; idleFrameCount < IDLE_FRAME_COUNT;) {
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
      idleFrameCount = pendingCount === 0 ? idleFrameCount + 1 : 0;
    }
  };
}

/**
 * Stops the date and holds long timers until `advanceClock`, so that a toast or a pending request
 * lasts however slow the machine is. Playwright's paused clock would also hold the short timers,
 * which rendering and axe need.
 */
export function installClock(): void {
  const MIN_HELD_DELAY_MS = 500;
  const { setTimeout, clearTimeout, setInterval } = window;
  const timers = new Map<number, { callback: () => void; dueAt: number; periodMs?: number }>();
  let now = Date.now();
  let lastId = 0;

  function holdTimer(callback: () => void, delayMs: number, periodMs?: number): number {
    // Negative, so that it differs from the id of every native timer.
    timers.set(--lastId, { callback, dueAt: now + delayMs, periodMs });
    return lastId;
  }

  function clearTimer(id: number): void {
    if (!timers.delete(id)) clearTimeout(id);
  }

  Object.assign(window, {
    Date: new Proxy(Date, {
      construct: (target, values) => Reflect.construct(target, values.length > 0 ? values : [now]),
      get: (target, key) => (key === 'now' ? () => now : target[key]),
    }),
    setTimeout: (callback, delayMs, ...values) =>
      delayMs >= MIN_HELD_DELAY_MS
        ? holdTimer(() => callback(...values), delayMs)
        : setTimeout(callback, delayMs, ...values),
    setInterval: (callback, periodMs) =>
      periodMs >= MIN_HELD_DELAY_MS
        ? holdTimer(callback, periodMs, periodMs)
        : setInterval(callback, periodMs),
    clearTimeout: clearTimer,
    clearInterval: clearTimer,
  });

  globalThis.advanceClock = async (durationMs) => {
    const endAt = now + durationMs;
    for (;;) {
      await waitUntilIdle();
      const [id, timer] = [...timers].sort(([, a], [, b]) => a.dueAt - b.dueAt)[0] ?? [];
      if (!timer || timer.dueAt > endAt) break;
      now = timer.dueAt;
      // An interval skips to the end, because it only redraws a clock.
      if (timer.periodMs) timer.dueAt = now < endAt ? endAt : endAt + timer.periodMs;
      else timers.delete(id);
      timer.callback();
    }
    now = endAt;
  };
}
