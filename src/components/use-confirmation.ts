import { useTranslation } from 'react-i18next';

import { useRuntime } from '../runtime-context';
import type { Confirmation } from '../services';

/** Returns the function that shows the system's dialog and resolves to true on confirmation. */
export function useConfirmation() {
  const { t } = useTranslation();
  const { services } = useRuntime();
  return (confirmation: Omit<Confirmation, 'cancelLabel'>) =>
    services.askConfirmation({ ...confirmation, cancelLabel: t('cancel') });
}
