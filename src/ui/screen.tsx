import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type RefreshControlProps,
  type ScrollViewProps,
} from 'react-native';

import { IconButton } from './button';
import { goBack } from './go-back';
import { layout, useIsNarrow, useScreenPadding } from './layout';
import { Text } from './text';
import { colors, maxFontScales, sizes, spacing } from './theme';
import { ToastHost } from './toast';

function StackHeader({ title }: { title: string }) {
  const { t } = useTranslation();
  return (
    <>
      <IconButton icon={ChevronLeft} label={t('back')} onPress={goBack} isDirectional />
      <Text
        role="heading"
        variant="heading"
        align="center"
        maxFontSizeMultiplier={maxFontScales.sheetTitle}
        style={styles.stackTitle}
      >
        {title}
      </Text>
    </>
  );
}

function SheetHeader({ title }: { title: string }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  return (
    <>
      <Text role="heading" variant={isNarrow ? 'title' : 'sheetTitle'} style={styles.sheetTitle}>
        {title}
      </Text>
      <IconButton icon={X} label={t('close')} onPress={goBack} />
    </>
  );
}

type ScreenProps = {
  title: string;
  /** The route is presented as a sheet: a large title and a close button. */
  isSheet?: boolean;
  /** A ScreenContent, or a list with the same scroll props. */
  children: ReactNode;
  /** Stays at the bottom, in thumb reach. */
  footer?: ReactNode;
};

export function Screen({ title, isSheet, children, footer }: ScreenProps) {
  const padding = useScreenPadding(isSheet);
  return (
    // On iOS the scroll view adjusts its own insets, which also works inside a sheet.
    // An iOS sheet resizes a scroll view that is its direct child, so this view must not collapse.
    <KeyboardAvoidingView
      collapsable={false}
      behavior="padding"
      enabled={Platform.OS !== 'ios'}
      style={layout.screen}
    >
      <View style={[layout.column, styles.header, { paddingTop: padding.top }]}>
        {isSheet ? <SheetHeader title={title} /> : <StackHeader title={title} />}
      </View>
      {children}
      {footer && (
        <View style={[layout.column, styles.footer, { paddingBottom: padding.bottom }]}>
          {footer}
        </View>
      )}
      <ToastHost top={padding.top} />
    </KeyboardAvoidingView>
  );
}

/** The props that every scrolling part of a Screen shares. */
export function useScrollProps(refresh?: RefreshControlProps) {
  const padding = useScreenPadding();
  return {
    automaticallyAdjustKeyboardInsets: true,
    indicatorStyle: 'white',
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [layout.column, styles.content, { paddingBottom: padding.bottom }],
    refreshControl: refresh && (
      <RefreshControl
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.surfaceRaised}
        {...refresh}
      />
    ),
  } satisfies ScrollViewProps;
}

type ScreenContentProps = { children: ReactNode; refresh?: RefreshControlProps };

export function ScreenContent({ children, refresh }: ScreenContentProps) {
  return (
    <ScrollView {...useScrollProps(refresh)}>
      <View style={styles.sections}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  // The margin mirrors the back button, which centres the title on the screen.
  stackTitle: { flex: 1, marginEnd: sizes.touchTarget + spacing.sm },
  sheetTitle: { flex: 1 },
  content: { flexGrow: 1, paddingTop: spacing.md },
  sections: { flexGrow: 1, gap: spacing.screen },
  footer: { gap: spacing.md, paddingTop: spacing.md },
});
