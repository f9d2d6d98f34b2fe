import { useState } from 'react';

import type { Alias } from '../../aliases/alias';
import { AliasForm } from './alias-form';
import { CreatedAlias } from './created-alias';

export function NewAliasScreen() {
  const [alias, setAlias] = useState<Alias | null>(null);
  return alias ? <CreatedAlias alias={alias} /> : <AliasForm onCreated={setAlias} />;
}
