import * as v from 'valibot';

import type { components } from '../api/schema.generated';

export type Alias = components['schemas']['EmailAlias'];

export const AliasSchema: v.GenericSchema<Alias> = v.object({
  id: v.string(),
  alias: v.string(),
  destination: v.string(),
  label: v.string(),
  enabled: v.boolean(),
  createdAt: v.string(),
});

export const MAX_ALIAS_COUNT = 10;
