import AtSign from 'lucide-react-native/icons/at-sign';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useAliases } from '../../aliases/use-aliases';
import { useConfirmation } from '../../components/use-confirmation';
import { useDataDeletion } from '../../privacy/use-data-deletion';
import { Group } from '../../ui/group';
import { Notice } from '../../ui/notice';
import { ActionRow, SwitchRow } from '../../ui/row';
import { colors } from '../../ui/theme';

export function DeletionGroup() {
  const { t } = useTranslation(['privacy', 'common']);
  const askConfirmation = useConfirmation();
  const { deleteData, isDeleting, failure } = useDataDeletion();
  const [keepAliases, setKeepAliases] = useState(false);
  // True while the list is unknown too, so that no alias is deleted without a warning.
  const mayHaveAliases = useAliases().aliases?.length !== 0;

  async function confirmDeletion() {
    const paragraphs = [
      t('deletion.confirmation.device'),
      mayHaveAliases &&
        t(`deletion.confirmation.${keepAliases ? 'aliasesKept' : 'aliasesDeleted'}`),
      t('deletion.confirmation.subscription'),
    ];
    const isConfirmed = await askConfirmation({
      title: t('deletion.confirmation.title'),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t('deletion.confirmation.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deleteData({ keepAliases });
  }

  return (
    <>
      {/* Above the button, because the end of the list may be the end of the screen. */}
      {failure && (
        <Notice
          icon={CircleAlert}
          tone="danger"
          title={t(`deletion.${failure}.title`)}
          message={t(`deletion.${failure}.message`)}
          actions={[{ label: t('common:retry'), onPress: confirmDeletion }]}
        />
      )}
      <Group title={t('deletion.title')} footer={t('deletion.footer')}>
        {mayHaveAliases && (
          <SwitchRow
            icon={AtSign}
            title={t('deletion.keepAliases.title')}
            subtitle={t('deletion.keepAliases.subtitle')}
            isOn={keepAliases}
            onToggle={setKeepAliases}
          />
        )}
        <ActionRow
          icon={Trash}
          tone="danger"
          title={t(isDeleting ? 'deletion.pending' : 'deletion.action')}
          trailing={isDeleting && <ActivityIndicator aria-hidden color={colors.danger} />}
          disabled={isDeleting}
          onPress={confirmDeletion}
        />
      </Group>
    </>
  );
}
