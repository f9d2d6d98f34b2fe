import { getLocales } from 'expo-localization';

import type { ServerLocation } from './locations-query';
import { getNearestRegion } from './nearest-region';

type SelectionInputs = {
  locations: ServerLocation[];
  selectedServerId: string | null;
  isEntitled: boolean;
  /** The region code of the device's locale. */
  deviceCountryCode: string | null;
};

export type LocationSelection = {
  locations: ServerLocation[];
  isEntitled: boolean;
  suggested: ServerLocation | null;
  /** The user's choice, else `suggested`. It may be locked. */
  selected: ServerLocation | null;
  /** `selected` unless it is locked, else `suggested`. */
  usable: ServerLocation | null;
  /** The user chose Suggested, or a location that is no longer listed. */
  isSuggestedSelected: boolean;
  isSelectionRemoved: boolean;
};

export function getDeviceCountryCode(): string | null {
  return getLocales()[0].regionCode;
}

export function isLocationLocked(location: ServerLocation, isEntitled: boolean): boolean {
  return location.premium && !isEntitled;
}

const getRank = (location: ServerLocation) => location.suggestedRank ?? Number.MAX_SAFE_INTEGER;
const compareByRank = (a: ServerLocation, b: ServerLocation) => getRank(a) - getRank(b);
const compareByLoad = (a: ServerLocation, b: ServerLocation) =>
  a.load - b.load || compareByRank(a, b);

function getSuggestedLocation(inputs: SelectionInputs): ServerLocation | null {
  const { locations, isEntitled, deviceCountryCode } = inputs;
  if (!isEntitled)
    return locations.filter(({ premium }) => !premium).sort(compareByRank)[0] ?? null;

  const nearestRegion = deviceCountryCode && getNearestRegion(deviceCountryCode);
  const nearby = locations.filter(({ region }) => region === nearestRegion);
  return (nearby.length > 0 ? nearby : [...locations]).sort(compareByLoad)[0] ?? null;
}

export function resolveSelection(inputs: SelectionInputs): LocationSelection {
  const { locations, selectedServerId, isEntitled } = inputs;
  const suggested = getSuggestedLocation(inputs);
  const chosen = locations.find(({ id }) => id === selectedServerId);
  return {
    locations,
    isEntitled,
    suggested,
    selected: chosen ?? suggested,
    usable: chosen && !isLocationLocked(chosen, isEntitled) ? chosen : suggested,
    isSuggestedSelected: !chosen,
    isSelectionRemoved: selectedServerId !== null && !chosen && suggested !== null,
  };
}
