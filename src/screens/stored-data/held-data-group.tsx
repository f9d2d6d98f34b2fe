import { useQuery } from '@tanstack/react-query';
import AtSign from 'lucide-react-native/icons/at-sign';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import KeyRound from 'lucide-react-native/icons/key-round';
import Receipt from 'lucide-react-native/icons/receipt';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { useAliases } from '../../aliases/use-aliases';
import { getEntitlementQuery, type Entitlement } from '../../billing/entitlement';
import { usePreferences } from '../../preferences/use-preferences';
import { useRuntime } from '../../runtime-context';
import { Group } from '../../ui/group';
import { Row } from '../../ui/row';

function getSubscriptionKey({ active, productId }: Entitlement) {
  if (productId === null) return 'none';
  return active ? 'subscription.active' : 'subscription.ended';
}

/** Mirrors the tables in docs/privacy.md. A value is omitted while the server's answer is unknown. */
export function HeldDataGroup() {
  const { t } = useTranslation('privacy', { keyPrefix: 'stored' });
  const { data: entitlement } = useQuery({
    ...getEntitlementQuery(useRuntime().api),
    enabled: false,
  });
  const { aliases } = useAliases();
  const isSharingDiagnostics = usePreferences((preferences) => preferences.analyticsEnabled);

  const rows = [
    { name: 'device', icon: Smartphone, value: undefined },
    { name: 'credential', icon: KeyRound, value: undefined },
    {
      name: 'subscription',
      icon: Receipt,
      value: entitlement && t(getSubscriptionKey(entitlement)),
    },
    { name: 'aliases', icon: AtSign, value: aliases && String(aliases.length || t('none')) },
    {
      name: 'diagnostics',
      icon: ChartColumn,
      value: t(isSharingDiagnostics ? 'diagnostics.on' : 'diagnostics.off'),
    },
  ] as const;

  return (
    <Group title={t('title')}>
      {rows.map(({ name, ...row }) => (
        <Row key={name} title={t(`${name}.title`)} subtitle={t(`${name}.subtitle`)} {...row} />
      ))}
    </Group>
  );
}
