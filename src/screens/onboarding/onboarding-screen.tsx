import { LinearGradient } from 'expo-linear-gradient';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AnalyticsSwitchRow } from '../../components/analytics-switch-row';
import { Backdrop } from '../../components/backdrop';
import { useLegalPages } from '../../components/use-legal-pages';
import { Wordmark } from '../../components/wordmark';
import { Button, TextButton } from '../../ui/button';
import { Group } from '../../ui/group';
import { layout, useIsCompactHeight, useScreenPadding } from '../../ui/layout';
import { Text } from '../../ui/text';
import { applyOpacity, colors, sizes, spacing } from '../../ui/theme';
import { useConnectionActions } from '../../vpn/use-connection';
import { PageDots } from './page-dots';
import { SwipeArea } from './swipe-area';

const PANES = [
  {
    name: 'privacy',
    backdrop: require('../../../assets/backdrops/onboarding-privacy.webp'),
  },
  {
    name: 'connect',
    backdrop: require('../../../assets/backdrops/onboarding-connect.webp'),
  },
  {
    name: 'permission',
    backdrop: require('../../../assets/backdrops/onboarding-permission.webp'),
  },
] as const;

const SCRIM_COLOR = applyOpacity(colors.background, 'veil');

function AllowButton() {
  const { t } = useTranslation('onboarding');
  const { completeOnboarding } = useConnectionActions();
  const [isAsking, setIsAsking] = useState(false);

  function askForPermission() {
    setIsAsking(true);
    void completeOnboarding();
  }

  return <Button label={t('allow')} isBusy={isAsking} onPress={askForPermission} />;
}

/** Each pane is an entry of the navigation stack, so the system's back gesture returns one pane. */
export function OnboardingScreen() {
  const { t } = useTranslation(['onboarding', 'common']);
  const { pane: paneName } = useLocalSearchParams<{ pane?: string }>();
  const pane = PANES.find(({ name }) => name === paneName) ?? PANES[0];
  const paneIndex = PANES.indexOf(pane);
  const nextPane = PANES[paneIndex + 1];
  const padding = useScreenPadding();
  const isCompact = useIsCompactHeight();
  const { openPrivacyPolicy } = useLegalPages();

  function showNextPane() {
    if (nextPane) router.push({ pathname: '/onboarding', params: { pane: nextPane.name } });
  }

  function showPreviousPane() {
    if (router.canGoBack()) router.back();
  }

  return (
    <SwipeArea onForward={showNextPane} onBack={showPreviousPane}>
      <Backdrop source={pane.backdrop} />
      <View style={[styles.header, { marginTop: padding.top }]}>
        <Wordmark />
      </View>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <LinearGradient
          colors={[applyOpacity(colors.background, 'none'), SCRIM_COLOR]}
          style={styles.fade}
        />
        <View style={styles.scrim}>
          <View style={[layout.column, styles.texts]}>
            <Text role="heading" variant={isCompact ? 'sheetTitle' : 'display'}>
              {t(`${pane.name}.title`)}
            </Text>
            <Text tone="secondary">{t(`${pane.name}.message`)}</Text>
            {pane.name === 'privacy' && (
              <Text variant="caption" tone="secondary">
                {t('privacy.storedData')}
              </Text>
            )}
            {pane.name === 'connect' && (
              <Group>
                <AnalyticsSwitchRow />
              </Group>
            )}
          </View>
        </View>
      </ScrollView>
      <View style={[styles.scrim, { paddingBottom: padding.bottom - spacing.md }]}>
        <View style={layout.column}>
          <PageDots index={paneIndex} pageCount={PANES.length} />
          {nextPane ? <Button label={t('continue')} onPress={showNextPane} /> : <AllowButton />}
          <TextButton
            role="link"
            variant="caption"
            tone="secondary"
            label={t('common:privacyPolicy')}
            onPress={openPrivacyPolicy}
          />
        </View>
      </View>
    </SwipeArea>
  );
}

const styles = StyleSheet.create({
  header: { height: sizes.touchTarget, justifyContent: 'center' },
  content: { flexGrow: 1, justifyContent: 'flex-end' },
  fade: { height: sizes.row },
  scrim: { backgroundColor: SCRIM_COLOR },
  texts: { gap: spacing.md },
});
