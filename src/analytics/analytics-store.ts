import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  array,
  integer,
  nullable,
  number,
  object,
  oneOf,
  record,
  string,
  type Decoder,
} from 'decoders';
import type { StoreApi } from 'zustand';

import type { components } from '../api/schema.generated';
import { loadPersistedStore } from '../storage/persisted-store';
import { withFallback } from '../storage/with-fallback';

export type AnalyticsEvent = components['schemas']['AnalyticsEvent'];

export const ANALYTICS_EVENTS = [
  'app_opened',
  'connect_succeeded',
  'connect_failed',
  'location_changed',
  'paywall_viewed',
  'purchase_completed',
  'alias_created',
] as const satisfies AnalyticsEvent[];

export type AnalyticsQueue = {
  counts: Partial<Record<AnalyticsEvent, number>>;
  /** Epoch milliseconds of the last upload attempt, or of the first count. Never sent. */
  periodStartedAt: number | null;
  crashReports: string[];
};

const analyticsQueueDecoder: Decoder<AnalyticsQueue> = object({
  counts: withFallback<AnalyticsQueue['counts']>(record(oneOf(ANALYTICS_EVENTS), integer), {}),
  periodStartedAt: withFallback(nullable(number), null),
  crashReports: withFallback(array(string), []),
});

export type AnalyticsStore = StoreApi<AnalyticsQueue>;

export const EMPTY_QUEUE: AnalyticsQueue = analyticsQueueDecoder.verify({});

export function loadAnalyticsStore(): Promise<AnalyticsStore> {
  return loadPersistedStore({
    storage: AsyncStorage,
    key: 'analytics',
    decoder: analyticsQueueDecoder,
  });
}
