import Eye from 'lucide-react-native/icons/eye';
import FileLock from 'lucide-react-native/icons/file-lock';
import FileText from 'lucide-react-native/icons/file-text';
import GlobeOff from 'lucide-react-native/icons/globe-off';
import Link from 'lucide-react-native/icons/link';
import MailX from 'lucide-react-native/icons/mail-x';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TimerOff from 'lucide-react-native/icons/timer-off';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLegalPages } from '../../components/use-legal-pages';
import { Group } from '../../ui/group';
import { IconDisc } from '../../ui/icon';
import { LinkRow, Row } from '../../ui/row';
import { Screen, ScreenContent } from '../../ui/screen';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { DeletionGroup } from './deletion-group';
import { HeldDataGroup } from './held-data-group';

const NEVER_STORED = [
  { name: 'browsing', icon: GlobeOff },
  { name: 'address', icon: MapPinOff },
  { name: 'times', icon: TimerOff },
  { name: 'identity', icon: UserX },
  { name: 'mail', icon: MailX },
] as const;

const LIMITS = [
  { name: 'address', icon: Eye },
  { name: 'link', icon: Link },
] as const;

export function StoredDataScreen() {
  const { t } = useTranslation(['privacy', 'common']);
  const { openPrivacyPolicy, openTerms } = useLegalPages();
  return (
    <Screen title={t('title')}>
      <ScreenContent>
        <View style={styles.summary}>
          <IconDisc glyph={ShieldCheck} size="hero" tone="success" />
          <Text role="heading" variant="title" align="center">
            {t('summary.title')}
          </Text>
          <Text tone="secondary" align="center">
            {t('summary.message')}
          </Text>
        </View>
        <HeldDataGroup />
        <Group title={t('never.title')} footer={t('never.footer')}>
          {NEVER_STORED.map(({ name, icon }) => (
            <Row key={name} icon={icon} tone="success" title={t(`never.${name}`)} />
          ))}
        </Group>
        <Group title={t('limits.title')}>
          {LIMITS.map(({ name, icon }) => (
            <Row
              key={name}
              icon={icon}
              tone="warning"
              title={t(`limits.${name}.title`)}
              subtitle={t(`limits.${name}.subtitle`)}
            />
          ))}
        </Group>
        <Group>
          <LinkRow icon={FileLock} title={t('common:privacyPolicy')} onPress={openPrivacyPolicy} />
          <LinkRow icon={FileText} title={t('terms')} onPress={openTerms} />
        </Group>
        <DeletionGroup />
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.sm },
});
