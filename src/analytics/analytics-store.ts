import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import type { StoreApi } from 'zustand';

import type { components } from '../api/schema.generated';
import { loadPersistedStore } from '../storage/persisted-store';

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

const AnalyticsQueueSchema = v.object({
  counts: v.fallback(v.record(v.picklist(ANALYTICS_EVENTS), v.pipe(v.number(), v.integer())), {}),
  /** Epoch milliseconds of the last upload attempt, or of the first count. Never sent. */
  periodStartedAt: v.fallback(v.nullable(v.number()), null),
  crashReports: v.fallback(v.array(v.string()), []),
});

export type AnalyticsQueue = v.InferOutput<typeof AnalyticsQueueSchema>;
export type AnalyticsStore = StoreApi<AnalyticsQueue>;

export const EMPTY_QUEUE: AnalyticsQueue = v.parse(AnalyticsQueueSchema, {});

export function loadAnalyticsStore(): Promise<AnalyticsStore> {
  return loadPersistedStore({
    storage: AsyncStorage,
    key: 'analytics',
    schema: AnalyticsQueueSchema,
  });
}
