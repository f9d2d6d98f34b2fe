import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import type { Confirmation } from '../../src/services';
import { TextButton } from '../../src/ui/button';
import { Text } from '../../src/ui/text';
import { colors, radius, spacing } from '../../src/ui/theme';

type Request = Confirmation & { resolve: (isConfirmed: boolean) => void };

const useRequest = create<Request | null>(() => null);

/** The browser's stand-in for the system alert, which react-native-web does not implement. */
export async function askConfirmationInBrowser(confirmation: Confirmation): Promise<boolean> {
  const isConfirmed = await new Promise<boolean>((resolve) =>
    useRequest.setState({ ...confirmation, resolve }, true),
  );
  useRequest.setState(null, true);
  return isConfirmed;
}

export function ConfirmationDialog() {
  const request = useRequest();
  if (!request) return null;
  return (
    <Modal transparent aria-label={request.title} onRequestClose={() => request.resolve(false)}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.overlay}>
        <View style={styles.dialog}>
          <Text variant="heading">{request.title}</Text>
          <Text tone="secondary">{request.message}</Text>
          <View style={styles.actions}>
            <TextButton label={request.cancelLabel} onPress={() => request.resolve(false)} />
            <TextButton
              label={request.confirmLabel}
              tone={request.isDestructive ? 'danger' : 'accent'}
              onPress={() => request.resolve(true)}
            />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  overlay: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
  },
  dialog: {
    width: '100%',
    maxWidth: 320,
    gap: spacing.sm,
    padding: spacing.xl,
    paddingBottom: spacing.md,
    borderRadius: radius.overArtwork,
    backgroundColor: colors.surfaceRaised,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.xl,
  },
});
