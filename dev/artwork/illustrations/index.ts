import type { Vignette } from './vignette';
import { lookupFailed } from './lookup-failed';
import { noAliases } from './no-aliases';
import { noResults } from './no-results';
import { noTrustedNetworks } from './no-trusted-networks';
import { offline } from './offline';
import { storeUnreachable } from './store-unreachable';

export const ILLUSTRATIONS: Record<string, Vignette> = {
  'lookup-failed': lookupFailed,
  'no-aliases': noAliases,
  'no-results': noResults,
  'no-trusted-networks': noTrustedNetworks,
  offline,
  'store-unreachable': storeUnreachable,
};
