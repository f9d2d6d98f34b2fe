import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useRef, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconButton } from '../../ui/button';
import { layout, useIsCompactHeight, useIsLargeText, useScreenPadding } from '../../ui/layout';
import { spacing } from '../../ui/theme';
import { BenefitList } from './benefit-list';
import { PaywallFooter } from './paywall-footer';
import { PaywallHero } from './paywall-hero';
import { PlanPicker } from './plan-picker';
import { StoreUnreachable } from './store-unreachable';
import { useCheckout } from './use-checkout';
import { usePaywallRequest } from './use-paywall-request';
import { useResumeWhenEntitled } from './use-resume-when-entitled';

export function PaywallScreen() {
  const { t } = useTranslation();
  const request = usePaywallRequest();
  const checkout = useCheckout();
  const padding = useScreenPadding(true);
  const gap = useIsCompactHeight() ? spacing.md : spacing.screen;
  // With large text, a fixed footer would leave no room for the plans.
  const isFooterFixed = !useIsLargeText();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  useResumeWhenEntitled(request);

  /** On a small phone, a notice in the footer takes the height in which the plans were. */
  function revealPlans() {
    if (checkout.outcome) scrollView.current?.scrollToEnd();
  }

  const footer = <PaywallFooter checkout={checkout} />;
  return (
    <View style={layout.screen}>
      <View style={[styles.close, { top: padding.top }]}>
        <IconButton icon={X} label={t('close')} onPress={router.back} />
      </View>
      <ScrollView
        ref={scrollView}
        bounces={false}
        contentContainerStyle={styles.content}
        onLayout={revealPlans}
      >
        {checkout.selectedPlan || checkout.isLoading ? (
          <>
            <PaywallHero {...request} />
            <View style={[layout.column, { gap, paddingTop: gap }]}>
              <BenefitList />
              <PlanPicker checkout={checkout} />
            </View>
          </>
        ) : (
          <StoreUnreachable />
        )}
        {!isFooterFixed && footer}
      </ScrollView>
      {isFooterFixed && footer}
    </View>
  );
}

const styles = StyleSheet.create({
  close: { position: 'absolute', end: spacing.screen, zIndex: 1 },
  content: { flexGrow: 1 },
});
