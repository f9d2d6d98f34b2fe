import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Api } from '../api/api-client';
import type { components } from '../api/schema.generated';
import type { AnalyticsStore } from './analytics-store';

const MAX_QUEUED_REPORT_COUNT = 5;

function omitReport(store: AnalyticsStore, report: string): string[] {
  return store.getState().crashReports.filter((other) => other !== report);
}

/** Resolves once `report` is written to storage. A repeated report is queued once. */
export async function queueCrashReport(store: AnalyticsStore, report: string): Promise<void> {
  const crashReports = [...omitReport(store, report), report].slice(-MAX_QUEUED_REPORT_COUNT);
  // zustand's persist middleware returns the promise of the write.
  await store.setState({ crashReports });
}

/** Text parts only: Expo's fetch cannot send React Native's `uri` file parts. */
function createFormData(upload: components['schemas']['CrashUpload']): FormData {
  const formData = new FormData();
  Object.entries(upload).forEach(([name, value]) => formData.append(name, value));
  return formData;
}

/** Uploads the reports that are queued now. A failure leaves the rest in the queue. */
export async function uploadCrashReports(store: AnalyticsStore, api: Api): Promise<void> {
  for (const report of store.getState().crashReports) {
    // The user may have turned diagnostics off during the previous upload.
    if (!store.getState().crashReports.includes(report)) continue;
    await api.anonymous.POST('/analytics/crashes', {
      body: { platform: Platform.OS, appVersion: Constants.expoConfig?.version ?? '0.0.0', report },
      bodySerializer: createFormData,
    });
    store.setState({ crashReports: omitReport(store, report) });
  }
}
