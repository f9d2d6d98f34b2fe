import Copy from 'lucide-react-native/icons/copy';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Alias } from '../../aliases/alias';
import { Button } from '../../ui/button';
import { goBack } from '../../ui/go-back';
import { IconDisc } from '../../ui/icon';
import { Screen, ScreenContent } from '../../ui/screen';
import { Text } from '../../ui/text';
import { colors, radius, spacing } from '../../ui/theme';
import { useAnnouncement } from '../../ui/use-announcement';
import { AliasAddress } from '../aliases/alias-address';
import { copyAlias } from '../aliases/copy-alias';

export function CreatedAlias({ alias }: { alias: Alias }) {
  const { t } = useTranslation(['aliases', 'common']);
  useAnnouncement(t('created.title'));

  async function copyAndClose() {
    await copyAlias(alias);
    goBack();
  }

  const footer = (
    <>
      <Button icon={Copy} label={t('created.copy')} onPress={copyAndClose} />
      <Button variant="secondary" label={t('common:done')} onPress={goBack} />
    </>
  );
  return (
    <Screen isSheet title={t('newAlias')} footer={footer}>
      <ScreenContent>
        <View style={styles.content}>
          <IconDisc glyph={MailCheck} size="hero" tone="success" />
          <Text role="heading" variant="title" align="center">
            {t('created.title')}
          </Text>
          <View accessible style={styles.address}>
            <AliasAddress address={alias.alias} tone="accent" isProminent />
          </View>
          <Text tone="secondary" align="center" style={styles.message}>
            {t('created.message', { address: alias.destination })}
          </Text>
        </View>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  address: {
    alignSelf: 'stretch',
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  message: { alignSelf: 'stretch' },
});
