import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLegalPages } from '../../components/use-legal-pages';
import { Button, TextButton } from '../../ui/button';
import { layout, useScreenPadding } from '../../ui/layout';
import { Text } from '../../ui/text';
import { spacing, typography } from '../../ui/theme';
import { CheckoutNotice } from './checkout-notice';
import type { Checkout } from './use-checkout';

const LINK_STYLE = { variant: 'caption', tone: 'secondary' } as const;

function MainButton({ checkout }: { checkout: Checkout }) {
  const { t } = useTranslation(['billing', 'common']);
  const { selectedPlan, isLoading, operation, outcome } = checkout;
  const idleLabel = outcome === 'activationDelayed' ? 'activate' : 'subscribe';

  if (!selectedPlan && !isLoading && !operation) {
    return (
      <Button
        label={t('common:retry')}
        isBusy={checkout.isFetching}
        onPress={checkout.reloadPlans}
      />
    );
  }
  return (
    <Button
      label={t(operation ?? idleLabel)}
      isBusy={operation !== null}
      disabled={isLoading}
      onPress={() => selectedPlan && checkout.purchase(selectedPlan.id)}
    />
  );
}

export function PaywallFooter({ checkout }: { checkout: Checkout }) {
  const { t } = useTranslation('billing');
  const { openTerms, openPrivacyPolicy } = useLegalPages();
  const padding = useScreenPadding(true);
  const { selectedPlan, isLoading, operation } = checkout;

  return (
    // The links' touch targets already pad them vertically.
    <View style={[layout.column, { paddingBottom: padding.bottom - spacing.md }]}>
      <View style={styles.actions}>
        <CheckoutNotice checkout={checkout} />
        <MainButton checkout={checkout} />
        {isLoading && <View style={styles.termsPlaceholder} />}
        {selectedPlan && (
          <Text variant="caption" tone="muted" align="center">
            {t(`renewalTerms.${selectedPlan.period}`, { price: selectedPlan.displayPrice })}
          </Text>
        )}
      </View>
      <View style={styles.links}>
        <TextButton
          {...LINK_STYLE}
          label={t('restore')}
          disabled={operation !== null}
          onPress={checkout.restore}
        />
        <TextButton {...LINK_STYLE} role="link" label={t('terms')} onPress={openTerms} />
        <TextButton {...LINK_STYLE} role="link" label={t('privacy')} onPress={openPrivacyPolicy} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, paddingTop: spacing.md },
  termsPlaceholder: { height: typography.caption.lineHeight },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
});
