import { boolean, object, string, type Decoder } from 'decoders';

import type { components } from '../api/schema.generated';

export type Alias = components['schemas']['EmailAlias'];

export const aliasDecoder: Decoder<Alias> = object({
  id: string,
  alias: string,
  destination: string,
  label: string,
  enabled: boolean,
  createdAt: string,
});

export const MAX_ALIAS_COUNT = 10;
