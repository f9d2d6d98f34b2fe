import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAliases } from '../../aliases/use-aliases';
import { useIsEntitled } from '../../billing/use-is-entitled';
import { useNetwork } from '../../network/use-network';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen, ScreenContent } from '../../ui/screen';
import { Text } from '../../ui/text';
import { AliasList, AliasListSkeleton, StaleListNotice } from './alias-list';
import { openAliasPaywall } from './open-alias-paywall';

function CreateButton({ isFirstAlias }: { isFirstAlias: boolean }) {
  const { t } = useTranslation('aliases');
  const isEntitled = useIsEntitled();
  return (
    <>
      {!isEntitled && (
        <Text variant="caption" tone="muted" align="center">
          {t('empty.plan')}
        </Text>
      )}
      <Button
        icon={isFirstAlias ? undefined : Plus}
        label={t(isFirstAlias ? 'empty.action' : 'newAlias')}
        onPress={isEntitled ? () => router.navigate('/new-alias') : openAliasPaywall}
      />
    </>
  );
}

function LoadFailure() {
  const { t } = useTranslation('aliases');
  const cause = useNetwork().isOnline ? 'failed' : 'offline';
  return (
    <EmptyState
      illustration="offline"
      title={t(`${cause}.title`)}
      message={t(`${cause}.message`)}
    />
  );
}

export function AliasesScreen() {
  const { t } = useTranslation(['aliases', 'common']);
  const { aliases, hasFailed, refresh } = useAliases();
  // Not the query's own flag, which would show the spinner for background refreshes too.
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshVisibly() {
    setIsRefreshing(true);
    await refresh();
    setIsRefreshing(false);
  }

  if (!aliases) {
    const retryButton = hasFailed && <Button label={t('common:retry')} onPress={refresh} />;
    return (
      <Screen title={t('title')} footer={retryButton}>
        <ScreenContent>{hasFailed ? <LoadFailure /> : <AliasListSkeleton />}</ScreenContent>
      </Screen>
    );
  }

  const isEmpty = aliases.length === 0;
  return (
    <Screen title={t('title')} footer={<CreateButton isFirstAlias={isEmpty} />}>
      <ScreenContent refresh={{ refreshing: isRefreshing, onRefresh: refreshVisibly }}>
        <StaleListNotice hasFailed={hasFailed} onRetry={refreshVisibly} />
        {isEmpty ? (
          <EmptyState
            illustration="noAliases"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        ) : (
          <AliasList aliases={aliases} />
        )}
      </ScreenContent>
    </Screen>
  );
}
