import { impactAsync } from 'expo-haptics';
import Pause from 'lucide-react-native/icons/pause';
import Power from 'lucide-react-native/icons/power';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { colors, durationsMs, FIXED_TEXT_MAX_SCALE, radius, sizes, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useAnnouncement } from '../../ui/use-announcement';
import { useConnection } from '../../vpn/use-connection';
import { ConnectCaption } from './connect-caption';
import { ConnectRing } from './connect-ring';
import { useStatusHaptics } from './use-status-haptics';

const STATUS_STYLES = {
  disconnected: { tone: 'accent', icon: Power, motion: 'none' },
  connecting: { tone: 'accent', icon: Power, motion: 'spin' },
  connected: { tone: 'success', icon: ShieldCheck, motion: 'pulse' },
  reconnecting: { tone: 'warning', icon: RefreshCw, motion: 'spin' },
  disconnecting: { tone: 'muted', icon: Power, motion: 'none' },
  error: { tone: 'danger', icon: ShieldAlert, motion: 'none' },
  paused: { tone: 'warning', icon: Pause, motion: 'none' },
} as const;

type Props = { diameter: number; onPress: (action: 'connect' | 'disconnect') => void };

export function ConnectButton({ diameter, onPress }: Props) {
  const { t } = useTranslation('home');
  const { status, pausedUntil, buttonAction } = useConnection();
  const shownStatus = status === 'disconnected' && pausedUntil !== null ? 'paused' : status;
  const { icon, motion, tone: enabledTone } = STATUS_STYLES[shownStatus];
  const tone = buttonAction ? enabledTone : 'muted';
  const isCompact = diameter < sizes.connectButton;
  const captionTop = isCompact ? sizes.connectCaptionTopCompact : sizes.connectCaptionTop;
  const statusText = t(`status.${shownStatus}`);
  useAnnouncement(statusText);
  useStatusHaptics();

  function handlePress() {
    void impactAsync();
    if (buttonAction) onPress(buttonAction);
  }

  // The caption is outside the control, so that a screen reader can read the timer in it.
  return (
    <View>
      <Touchable
        testID="connect-button"
        aria-label={t('connectButton', {
          status: statusText,
          action: t(`actions.${buttonAction ?? 'connect'}`),
        })}
        disabled={buttonAction === null}
        onPress={handlePress}
        style={[
          styles.button,
          { width: diameter, height: diameter, paddingBottom: diameter - captionTop },
        ]}
      >
        <ConnectRing color={colors[tone]} diameter={diameter} motion={motion} />
        <Animated.View
          key={shownStatus}
          entering={FadeIn.duration(durationsMs.fade)}
          style={styles.content}
        >
          <Icon glyph={icon} tone={tone} size={isCompact ? 'lg' : 'hero'} />
          <Text
            variant={isCompact ? 'label' : 'title'}
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={FIXED_TEXT_MAX_SCALE}
          >
            {statusText}
          </Text>
        </Animated.View>
      </Touchable>
      <View style={[styles.caption, { top: captionTop }]}>
        <ConnectCaption />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'flex-end', borderRadius: radius.round },
  content: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xxs,
  },
  caption: {
    position: 'absolute',
    start: spacing.screen,
    end: spacing.screen,
    pointerEvents: 'none',
  },
});
