import { useQuery } from '@tanstack/react-query';

import { useIsEntitled } from '../billing/use-is-entitled';
import type { Language } from '../i18n/languages';
import { usePreferences, useUpdatePreferences } from '../preferences/use-preferences';
import { useRuntime } from '../runtime-context';
import { buildLocationEntries, groupLocations, searchLocations } from './location-search';
import { getDeviceCountryCode, resolveSelection } from './location-selection';
import { getLocationsQuery, type ServerLocation } from './locations-query';

const NO_LOCATIONS: ServerLocation[] = [];

/** Reads the cached list, which the runtime keeps fresh. */
export function useLocations() {
  const { data, isError, refetch } = useQuery({
    ...getLocationsQuery(useRuntime().api),
    enabled: false,
  });
  const selection = resolveSelection({
    locations: data ?? NO_LOCATIONS,
    selectedServerId: usePreferences((preferences) => preferences.selectedServerId),
    isEntitled: useIsEntitled(),
    deviceCountryCode: getDeviceCountryCode(),
  });
  const statusWithoutData = isError ? 'failed' : 'loading';
  return {
    ...selection,
    /** A cached list is `ready` even when its refresh failed. */
    status: data ? 'ready' : statusWithoutData,
    /** Resolves to whether the list was reloaded. */
    refresh: async () => (await refetch()).isSuccess,
  } as const;
}

function useLocationEntries(language: Language) {
  return buildLocationEntries(useLocations().locations, language);
}

export function useLocationSections(query: string, language: Language) {
  // A hook of its own, so that the compiler does not rebuild the entries when `query` changes.
  const entries = useLocationEntries(language);
  return groupLocations(searchLocations(entries, query), useFavourites().favouriteIds);
}

export function useFavourites() {
  const favouriteIds = usePreferences((preferences) => preferences.favouriteLocationIds);
  const updatePreferences = useUpdatePreferences();
  return {
    favouriteIds,
    toggleFavourite: (locationId: string) =>
      updatePreferences({
        favouriteLocationIds: favouriteIds.includes(locationId)
          ? favouriteIds.filter((id) => id !== locationId)
          : [...favouriteIds, locationId],
      }),
  };
}
