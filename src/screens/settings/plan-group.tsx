import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { getEntitlementQuery } from '../../billing/entitlement';
import { getPlanStatus } from '../../billing/plan-status';
import { restorePurchases } from '../../billing/purchases';
import { useIsEntitled } from '../../billing/use-is-entitled';
import { useRuntime } from '../../runtime-context';
import { Group } from '../../ui/group';
import { IconDisc } from '../../ui/icon';
import { useIsLargeText } from '../../ui/layout';
import { ActionRow } from '../../ui/row';
import { Text } from '../../ui/text';
import { colors } from '../../ui/theme';
import { showToast } from '../../ui/toast';

function PlanRow() {
  const { t } = useTranslation('billing');
  const { api, services } = useRuntime();
  const isEntitled = useIsEntitled();
  const isLargeText = useIsLargeText();
  const { data: status } = useQuery({
    ...getEntitlementQuery(api),
    enabled: false,
    select: (entitlement) => getPlanStatus(entitlement, isEntitled, Date.now()),
  });
  const action = (
    <Text variant="label" tone="accent">
      {t(isEntitled ? 'status.manage' : 'status.upgrade')}
    </Text>
  );

  function openStorePage() {
    services.billing
      .manage()
      .catch(() => showToast(t('outcomes.storeUnreachable.title'), 'danger'));
  }

  return (
    <ActionRow
      leading={
        !isLargeText && <IconDisc glyph={Sparkles} tone={isEntitled ? 'warning' : 'accent'} />
      }
      title={t(isEntitled ? 'status.plusPlan' : 'status.freePlan')}
      subtitle={t(`status.${status?.kind ?? 'free'}`, { date: status?.date })}
      detail={isLargeText && action}
      trailing={!isLargeText && action}
      onPress={isEntitled ? openStorePage : () => router.navigate('/paywall?reason=upgrade')}
    />
  );
}

function RestoreRow() {
  const { t } = useTranslation('billing');
  const runtime = useRuntime();
  const { mutate: restore, isPending } = useMutation({
    mutationFn: () => restorePurchases(runtime),
    onSuccess: (outcome) =>
      showToast(t(`outcomes.${outcome}.title`), outcome === 'activated' ? 'success' : 'danger'),
  });
  return (
    <ActionRow
      icon={RotateCcw}
      title={t(isPending ? 'restoring' : 'status.restorePurchases')}
      trailing={isPending && <ActivityIndicator aria-hidden color={colors.accent} />}
      disabled={isPending}
      onPress={() => restore()}
    />
  );
}

export function PlanGroup() {
  return (
    <Group>
      <PlanRow />
      <RestoreRow />
    </Group>
  );
}
