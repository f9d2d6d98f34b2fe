import { millisecondsInDay } from 'date-fns/constants';

import type { Api } from '../api/api-client';
import { ANALYTICS_EVENTS, type AnalyticsEvent, type AnalyticsStore } from './analytics-store';

/** The server refuses a larger count. */
const MAX_EVENT_COUNT = 10_000;

export function incrementCount(store: AnalyticsStore, event: AnalyticsEvent): void {
  const { counts, periodStartedAt } = store.getState();
  store.setState({
    counts: { ...counts, [event]: Math.min((counts[event] ?? 0) + 1, MAX_EVENT_COUNT) },
    periodStartedAt: periodStartedAt ?? Date.now(),
  });
}

/** Makes at most one attempt a day. After a failure, the counts join the next day's. */
export async function uploadDueCounts(store: AnalyticsStore, api: Api): Promise<void> {
  const { counts, periodStartedAt } = store.getState();
  const entries = ANALYTICS_EVENTS.map((event) => ({ event, count: counts[event] ?? 0 })).filter(
    ({ count }) => count > 0,
  );
  const isDue = periodStartedAt !== null && Date.now() - periodStartedAt >= millisecondsInDay;
  if (!isDue || entries.length === 0) return;

  store.setState({ periodStartedAt: Date.now() });
  await api.anonymous.POST('/analytics/counts', { body: { counts: entries } });

  // Events may have been counted, or the queue discarded, during the request.
  const remainingCounts = { ...store.getState().counts };
  for (const { event, count } of entries) {
    const remainingCount = (remainingCounts[event] ?? 0) - count;
    if (remainingCount > 0) remainingCounts[event] = remainingCount;
    else delete remainingCounts[event];
  }
  store.setState({ counts: remainingCounts });
}
