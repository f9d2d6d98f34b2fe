import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isolateLeftToRight } from '../../i18n/direction-marks';
import { useLanguage } from '../../i18n/use-language';
import { Text } from '../../ui/text';
import { FIXED_TEXT_MAX_SCALE } from '../../ui/theme';
import { useNow } from '../../ui/use-now';
import { useConnection } from '../../vpn/use-connection';
import { formatClock } from './format-clock';

function Caption({ children }: { children: string }) {
  return (
    <Text
      variant="caption"
      tone="secondary"
      align="center"
      numberOfLines={2}
      maxFontSizeMultiplier={FIXED_TEXT_MAX_SCALE}
      style={styles.caption}
    >
      {children}
    </Text>
  );
}

function SessionTimer({ connectedAt }: { connectedAt: number }) {
  const clock = formatClock(useNow() - connectedAt);
  return <Caption>{isolateLeftToRight(clock, useLanguage())}</Caption>;
}

function PauseCountdown({ pausedUntil }: { pausedUntil: number }) {
  const { t } = useTranslation('home');
  const clock = formatClock(pausedUntil - useNow()).replace(/^00:/, '');
  return <Caption>{t('caption.resumesIn', { clock })}</Caption>;
}

/** The connect button's second line. */
export function ConnectCaption() {
  const { t } = useTranslation('home');
  const { status, connectedAt, pausedUntil, attempt, buttonAction } = useConnection();

  if (connectedAt !== null) return <SessionTimer connectedAt={connectedAt} />;
  if (pausedUntil !== null) return <PauseCountdown pausedUntil={pausedUntil} />;
  if (attempt) return <Caption>{t('caption.attempt', attempt)}</Caption>;
  if (status === 'reconnecting') return <Caption>{t('caption.waitingForNetwork')}</Caption>;
  if (status === 'connecting') return <Caption>{t('caption.cancel')}</Caption>;
  if (buttonAction === null) return null;
  if (status === 'error' && buttonAction === 'connect')
    return <Caption>{t('caption.retry')}</Caption>;
  return <Caption>{t(`caption.${buttonAction}`)}</Caption>;
}

const styles = StyleSheet.create({ caption: { fontVariant: ['tabular-nums'] } });
