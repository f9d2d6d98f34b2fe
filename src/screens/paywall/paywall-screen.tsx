import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconButton } from '../../ui/button';
import { goBack } from '../../ui/go-back';
import { layout, useIsCompactHeight, useIsLargeText, useScreenPadding } from '../../ui/layout';
import { colors, sizes, spacing } from '../../ui/theme';
import { BenefitList } from './benefit-list';
import { PaywallFooter } from './paywall-footer';
import { PaywallHero } from './paywall-hero';
import { PlanPicker } from './plan-picker';
import { StoreUnreachable } from './store-unreachable';
import { useCheckout } from './use-checkout';
import { useKillSwitchHint } from './use-kill-switch-hint';
import { usePaywallRequest } from './use-paywall-request';
import { useResumeWhenEntitled } from './use-resume-when-entitled';

const SCROLL_INTERVAL_MS = 16;

export function PaywallScreen() {
  const { t } = useTranslation();
  const request = usePaywallRequest();
  const checkout = useCheckout();
  const padding = useScreenPadding(true);
  const isCompact = useIsCompactHeight();
  const gap = isCompact ? spacing.md : spacing.screen;
  const hasNotice = useKillSwitchHint() || (checkout.outcome && checkout.outcome !== 'cancelled');
  // On a small phone, a notice takes the height of the benefits.
  const areBenefitsHidden = isCompact && hasNotice;
  const [isScrolled, setIsScrolled] = useState(false);
  // With large text, a fixed footer would leave no room for the plans.
  const isFooterFixed = !useIsLargeText();
  useResumeWhenEntitled(request);

  const footer = <PaywallFooter checkout={checkout} />;
  return (
    <View style={layout.screen}>
      <View style={[styles.header, { paddingTop: padding.top }, isScrolled && styles.opaque]}>
        <IconButton icon={X} label={t('close')} onPress={goBack} />
      </View>
      <ScrollView
        bounces={false}
        contentContainerStyle={styles.content}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > sizes.touchTarget)
        }
        scrollEventThrottle={SCROLL_INTERVAL_MS}
      >
        {checkout.selectedPlan || checkout.isLoading ? (
          <>
            <PaywallHero {...request} />
            <View style={[layout.column, { gap, paddingTop: gap }]}>
              {!areBenefitsHidden && <BenefitList />}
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
  header: {
    position: 'absolute',
    zIndex: 1,
    width: '100%',
    alignItems: 'flex-end',
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  // Scrolled text would otherwise show behind the status bar and the close button.
  opaque: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
});
