import { useMutation } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailX from 'lucide-react-native/icons/mail-x';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import type { Alias } from '../../aliases/alias';
import { getAliasFailure } from '../../aliases/alias-failure';
import { useConfirmation } from '../../components/use-confirmation';
import { useRuntime } from '../../runtime-context';
import type { Choice } from '../../ui/choice-sheet';
import { showToast } from '../../ui/toast';
import { copyAlias } from './copy-alias';

function getToggleFailureKey(error: unknown) {
  const failure = getAliasFailure(error);
  if (failure === 'stoppedDestination') return 'form.errors.stoppedDestination';
  return failure === 'notFound' ? 'toast.notFound' : 'toast.toggleFailed';
}

export function useAliasActions(alias: Alias) {
  const { t } = useTranslation('aliases');
  const { aliases } = useRuntime();
  const askConfirmation = useConfirmation();

  const toggle = useMutation({
    mutationFn: (isEnabled: boolean) => aliases.setAliasEnabled(alias.id, isEnabled),
    // Requests of one scope are sent in order, so the last tap wins.
    scope: { id: alias.id },
    onError: (error) => {
      showToast(t(getToggleFailureKey(error)), 'danger');
      // A request that timed out may have been applied.
      aliases.refreshList();
    },
  });
  const deletion = useMutation({
    mutationFn: () => aliases.deleteAlias(alias.id),
    onSuccess: () => showToast(t('toast.deleted')),
    onError: () => {
      showToast(t('toast.deleteFailed'), 'danger');
      aliases.refreshList();
    },
  });

  async function confirmDeletion() {
    const isConfirmed = await askConfirmation({
      title: t('deletion.title'),
      message: t('deletion.message', { address: alias.alias }),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  // The cache holds only confirmed values, so a failure rolls the switch back by itself.
  const isEnabled = toggle.isPending ? toggle.variables : alias.enabled;
  const choices: Choice[] = [
    { title: t('actions.copy'), icon: Copy, onPress: () => copyAlias(alias) },
    {
      title: t(isEnabled ? 'actions.disable' : 'actions.enable'),
      icon: isEnabled ? MailX : MailCheck,
      onPress: () => toggle.mutate(!isEnabled),
    },
    { title: t('actions.delete'), icon: Trash, tone: 'danger', onPress: confirmDeletion },
  ];

  return { isEnabled, setEnabled: toggle.mutate, isDeleting: deletion.isPending, choices };
}
