import { openBrowserAsync } from 'expo-web-browser';

import { useRuntime } from '../runtime-context';

export function useLegalPages() {
  const { apiUrl } = useRuntime().services;
  return {
    openPrivacyPolicy: () => void openBrowserAsync(`${apiUrl}/privacy`),
    openTerms: () => void openBrowserAsync(`${apiUrl}/terms`),
  };
}
