import { setStringAsync } from 'expo-clipboard';

import type { Alias } from '../../aliases/alias';
import { i18n } from '../../i18n/i18n';
import { showToast } from '../../ui/toast';

export async function copyAlias({ alias }: Alias): Promise<void> {
  const isCopied = await setStringAsync(alias).catch(() => false);
  if (isCopied) showToast(i18n.t('aliases:toast.copied'));
  else showToast(i18n.t('aliases:toast.copyFailed'), 'danger');
}
