import Pause from 'lucide-react-native/icons/pause';
import PowerOff from 'lucide-react-native/icons/power-off';
import Timer from 'lucide-react-native/icons/timer';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';

import { useTrustNetwork } from '../../components/use-trust-network';
import { ChoiceSheet, type Choice } from '../../ui/choice-sheet';
import { PAUSE_MINUTES } from '../../vpn/connection-actions';
import { useConnectionActions } from '../../vpn/use-connection';
import type { HomeSheet } from './use-home-actions';

type Props = { sheet: HomeSheet; onChange: (sheet: HomeSheet | null) => void };

/** One ChoiceSheet shows both, because iOS cannot present a modal while another is closing. */
export function HomeSheets({ sheet, onChange }: Props) {
  const { t } = useTranslation('home');
  const actions = useConnectionActions();
  const trustNetwork = useTrustNetwork();

  async function trustNetworkAndDisconnect() {
    if (await trustNetwork()) actions.disconnect();
  }

  const choices: Record<HomeSheet, Choice[]> = {
    pause: PAUSE_MINUTES.map((minutes) => ({
      icon: Timer,
      title: t('sheets.pause.minutes', { count: minutes }),
      onPress: () => actions.pause(minutes),
    })),
    autoConnect: [
      { icon: Pause, title: t('sheets.autoConnect.pause'), onPress: () => onChange('pause') },
      { icon: Wifi, title: t('sheets.autoConnect.trust'), onPress: trustNetworkAndDisconnect },
      {
        icon: PowerOff,
        title: t('sheets.autoConnect.turnOff'),
        onPress: actions.turnOffAutoConnectAndDisconnect,
      },
    ],
  };

  return (
    <ChoiceSheet
      title={t(`sheets.${sheet}.title`)}
      message={t(`sheets.${sheet}.message`)}
      choices={choices[sheet]}
      onClose={() => onChange(null)}
    />
  );
}
