import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Plan } from '../../billing/plans';
import { useLanguage } from '../../i18n/use-language';
import { Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { useIsLargeText } from '../../ui/layout';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { applyOpacity, colors, iconSizes, radius, sizes, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { Checkout } from './use-checkout';

type OptionProps = { plan: Plan; isSelected: boolean; disabled: boolean; onPress: () => void };

function PlanOption({ plan, isSelected, disabled, onPress }: OptionProps) {
  const { t } = useTranslation('billing');
  const isStacked = useIsLargeText();
  const currencyFormat = new Intl.NumberFormat(useLanguage(), {
    style: 'currency',
    currency: plan.currencyCode,
  });
  const price = <Text variant="heading">{plan.displayPrice}</Text>;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Icon glyph={isSelected ? CircleCheck : Circle} tone={isSelected ? 'accent' : 'muted'} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="row">{t(`plans.${plan.period}`)}</Text>
          {plan.savingPercent > 0 && (
            <Badge tone="success" label={t('plans.saving', { ratio: plan.savingPercent / 100 })} />
          )}
        </View>
        {isStacked && price}
        {plan.period === 'yearly' && (
          <Text variant="caption" tone="muted">
            {t('plans.perMonth', { price: currencyFormat.format(plan.pricePerMonth) })}
          </Text>
        )}
      </View>
      {!isStacked && price}
    </Touchable>
  );
}

function PlanSkeleton() {
  return (
    <View style={styles.card}>
      <SkeletonBlock width={iconSizes.md} height={iconSizes.md} />
      <View style={styles.texts}>
        <SkeletonBlock width="45%" />
      </View>
      <SkeletonBlock width="18%" />
    </View>
  );
}

export function PlanPicker({ checkout }: { checkout: Checkout }) {
  const { t } = useTranslation('billing');
  if (checkout.isLoading) {
    return (
      <Skeleton>
        <View style={styles.options}>
          <PlanSkeleton />
          <PlanSkeleton />
        </View>
      </Skeleton>
    );
  }
  return (
    <View role="radiogroup" aria-label={t('plans.label')} style={styles.options}>
      {checkout.plans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          isSelected={plan === checkout.selectedPlan}
          disabled={checkout.operation !== null}
          onPress={() => checkout.selectPeriod(plan.period)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  card: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: applyOpacity(colors.accent, 'faint') },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
