import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { sizes, spacing } from './theme';
import { useAnnouncement } from './use-announcement';

const ILLUSTRATIONS = {
  lookupFailed: require('../../assets/illustrations/lookup-failed.webp'),
  noAliases: require('../../assets/illustrations/no-aliases.webp'),
  noResults: require('../../assets/illustrations/no-results.webp'),
  noTrustedNetworks: require('../../assets/illustrations/no-trusted-networks.webp'),
  offline: require('../../assets/illustrations/offline.webp'),
  storeUnreachable: require('../../assets/illustrations/store-unreachable.webp'),
};

type Props = {
  illustration: keyof typeof ILLUSTRATIONS;
  title: string;
  message: string;
  /** The next step, when the screen's footer does not offer it. */
  children?: ReactNode;
};

/** Fills a screen that has no content, or whose content failed to load. */
export function EmptyState({ illustration, title, message, children }: Props) {
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <Image
        accessibilityLabel=""
        source={ILLUSTRATIONS[illustration]}
        style={styles.illustration}
      />
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text tone="secondary" align="center">
        {message}
      </Text>
      {children && <View style={styles.action}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xxl,
  },
  illustration: {
    alignSelf: 'center',
    width: sizes.illustrationWidth,
    height: sizes.illustrationHeight,
    marginBottom: spacing.sm,
  },
  action: { alignSelf: 'center', minWidth: sizes.illustrationWidth, marginTop: spacing.lg },
});
