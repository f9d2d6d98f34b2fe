import Pause from 'lucide-react-native/icons/pause';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Backdrop } from '../../components/backdrop';
import { getBackdropSource } from '../../components/backdrop-sources';
import { Icon } from '../../ui/icon';
import { layout, useIsCompactHeight, useScreenPadding } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, sizes, spacing } from '../../ui/theme';
import { ToastHost } from '../../ui/toast';
import { useConnection, useHomeNotice } from '../../vpn/use-connection';
import { ConnectButton } from './connect-button';
import { HomeCard } from './home-card';
import { HomeHeader } from './home-header';
import { HomeNoticeBanner } from './home-notice-banner';
import { HomeSheets } from './home-sheets';
import { LocationCard } from './location-card';
import { ToolTiles } from './tool-tiles';
import { useHomeActions, type HomeSheet } from './use-home-actions';

function PauseButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('home');
  return (
    <HomeCard label={t('actions.pause')} onPress={onPress} style={styles.pause}>
      <Icon glyph={Pause} size="xs" tone="secondary" />
      <Text variant="label">{t('actions.pause')}</Text>
    </HomeCard>
  );
}

/**
 * The part down to the button has a height that depends on the window alone, so that no status or
 * notice moves the button. The rest of the window fits the cards and a notice.
 */
function useStageLayout() {
  const { height, fontScale } = useWindowDimensions();
  const padding = useScreenPadding();
  const isCompact = useIsCompactHeight();
  const diameter = isCompact ? sizes.connectButtonCompact : sizes.connectButton;
  const controlsHeight =
    Math.max(1, fontScale) * (isCompact ? sizes.homeControlsCompact : sizes.homeControls);
  const minimumHeight = padding.top + sizes.touchTarget + spacing.lg + diameter;
  const stageHeight = Math.max(minimumHeight, height - padding.bottom - controlsHeight);
  return { diameter, stageHeight, padding, isCompact };
}

export function HomeScreen() {
  const { status, location, canPause } = useConnection();
  const notice = useHomeNotice();
  const [sheet, setSheet] = useState<HomeSheet | null>(null);
  const actions = useHomeActions(setSheet);
  const { diameter, stageHeight, padding, isCompact } = useStageLayout();
  // These notices are the tallest, and neither tool works until the user has acted on one.
  const areToolsHidden = notice?.isTrafficBlocked && status !== 'reconnecting';

  return (
    <View style={layout.screen}>
      <Backdrop source={getBackdropSource(location)} />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom: padding.bottom }]}
      >
        <View style={[styles.stage, { height: stageHeight, paddingTop: padding.top }]}>
          <HomeHeader />
          <View style={styles.centered}>
            <ConnectButton diameter={diameter} onPress={(action) => actions[action]()} />
          </View>
        </View>
        <View style={styles.belowButton}>
          {canPause && status !== 'connecting' && !notice && (
            <PauseButton onPress={actions.pause} />
          )}
        </View>
        <View style={[layout.column, styles.controls]}>
          {notice && <HomeNoticeBanner notice={notice} actions={actions} />}
          {!areToolsHidden && <ToolTiles />}
          <LocationCard isCompact={isCompact || notice !== null} />
        </View>
      </ScrollView>
      {sheet && <HomeSheets sheet={sheet} onChange={setSheet} />}
      <ToastHost top={padding.top} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  stage: { justifyContent: 'space-between', paddingHorizontal: spacing.screen },
  centered: { alignItems: 'center' },
  belowButton: { flexGrow: 1, alignItems: 'center', paddingTop: spacing.screen },
  pause: {
    gap: spacing.sm,
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
  },
  controls: { gap: spacing.sm },
});
