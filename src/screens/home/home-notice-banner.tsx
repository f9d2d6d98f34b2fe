import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../ui/notice';
import type { Tone } from '../../ui/theme';
import type { HomeNotice, NoticeAction, NoticeKind } from '../../vpn/home-notice';
import type { HomeActions } from './use-home-actions';

type NoticeStyle = {
  icon: LucideIcon;
  tone: Tone;
  /** The notice's own text says that traffic is blocked. */
  statesBlocking?: boolean;
};

const NOTICE_STYLES: Record<NoticeKind, NoticeStyle> = {
  unsupported: { icon: ShieldOff, tone: 'danger' },
  permissionNeeded: { icon: ShieldAlert, tone: 'warning' },
  profileDisplaced: { icon: ShieldOff, tone: 'warning' },
  subscriptionLapsed: { icon: Lock, tone: 'warning' },
  lockdownBlocking: { icon: Lock, tone: 'warning', statesBlocking: true },
  paused: { icon: ShieldOff, tone: 'warning' },
  offline: { icon: WifiOff, tone: 'muted' },
  renewalBlocked: { icon: KeyRound, tone: 'danger', statesBlocking: true },
  renewalBlockedByLockdown: { icon: KeyRound, tone: 'danger', statesBlocking: true },
  possibleCaptivePortal: { icon: Wifi, tone: 'danger' },
  unreachable: { icon: CircleAlert, tone: 'danger' },
  authentication: { icon: KeyRound, tone: 'danger' },
  credentialUnavailable: { icon: CircleAlert, tone: 'danger' },
  system: { icon: CircleAlert, tone: 'danger' },
  settingsNotApplied: { icon: CircleAlert, tone: 'warning' },
  killSwitchBlocking: { icon: ShieldAlert, tone: 'warning', statesBlocking: true },
  exitMismatch: { icon: ShieldAlert, tone: 'danger' },
  locationsUnavailable: { icon: MapPinOff, tone: 'warning' },
  locationRemoved: { icon: MapPinOff, tone: 'warning' },
};

type Props = { notice: HomeNotice; actions: HomeActions };

export function HomeNoticeBanner({ notice, actions }: Props) {
  const { t } = useTranslation('home');
  const { kind, isTrafficBlocked } = notice;
  const { icon, tone, statesBlocking } = NOTICE_STYLES[kind];
  const message = t(`notices.${kind}.message`);

  function getActionLabel(action: NoticeAction): string {
    if (kind === 'paused' && action === 'connect') return t('resume');
    if (kind === 'paused' && action === 'disconnect') return t('stayDisconnected');
    return t(`actions.${action}`);
  }

  return (
    <Notice
      icon={icon}
      tone={tone}
      title={t(`notices.${kind}.title`)}
      message={isTrafficBlocked && !statesBlocking ? t('withBlocking', { message }) : message}
      actions={notice.actions.map((action) => ({
        label: getActionLabel(action),
        onPress: actions[action],
      }))}
    />
  );
}
