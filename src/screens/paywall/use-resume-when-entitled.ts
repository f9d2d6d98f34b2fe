import { useQuery } from '@tanstack/react-query';
import { notificationAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { getEntitlementQuery } from '../../billing/entitlement';
import { useRuntime } from '../../runtime-context';
import { showToast } from '../../ui/toast';
import { useConnectionActions } from '../../vpn/use-connection';
import type { PaywallRequest } from './use-paywall-request';

/**
 * Closes the Paywall and resumes the action that opened it, once the server confirms a
 * subscription: after a purchase, a restore or a payment that completes later.
 */
export function useResumeWhenEntitled({ reason, location }: PaywallRequest): void {
  const { t } = useTranslation(['billing', 'home']);
  const { connectTo } = useConnectionActions();
  // The cached entitlement does not count: a 402 can open the Paywall while it is still active.
  const { data, isSuccess, isFetchedAfterMount } = useQuery({
    ...getEntitlementQuery(useRuntime().api),
    refetchOnMount: 'always',
  });
  const isConfirmed = isSuccess && isFetchedAfterMount && data.active;

  const resumeAction = useEffectEvent(async () => {
    void notificationAsync();
    showToast(t('outcomes.activated.title'));
    if (reason === 'alias') return router.dismissTo('/new-alias');
    router.back();
    // After a lapse, the connection controller reconnects by itself.
    const result = location && (await connectTo(location.id));
    if (result?.type === 'failed') showToast(t(`home:failure.${result.reason}`), 'danger');
  });

  useEffect(() => {
    if (isConfirmed) void resumeAction();
  }, [isConfirmed]);
}
