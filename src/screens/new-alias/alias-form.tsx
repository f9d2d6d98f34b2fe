import Inbox from 'lucide-react-native/icons/inbox';
import Tag from 'lucide-react-native/icons/tag';
import { useRef, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, type TextInput } from 'react-native';

import type { Alias } from '../../aliases/alias';
import { getLabelLength, MAX_LABEL_LENGTH } from '../../aliases/alias-draft';
import { Button } from '../../ui/button';
import { Screen, ScreenContent } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import { CreationNotice } from './creation-notice';
import { useAliasForm } from './use-alias-form';

export function AliasForm({ onCreated }: { onCreated: (alias: Alias) => void }) {
  const { t } = useTranslation(['aliases', 'common']);
  const form = useAliasForm(onCreated);
  const { values, destinationError, labelError, failure } = form;
  const labelInput = useRef<ComponentRef<typeof TextInput>>(null);
  const limit = MAX_LABEL_LENGTH;
  const canRetry = failure === 'timeout' || failure === 'unavailable';

  function submitForm() {
    // On a small phone, the keyboard would cover the result.
    Keyboard.dismiss();
    form.submitForm();
  }

  return (
    <Screen isSheet title={t('newAlias')}>
      <ScreenContent>
        <TextField
          label={t('form.destination')}
          icon={Inbox}
          placeholder={t('form.destinationPlaceholder')}
          hint={t('form.destinationHint')}
          error={destinationError && t(`form.errors.${destinationError}`)}
          value={values.destination}
          onChangeText={(destination) => form.updateValues({ destination })}
          onBlur={form.checkDestination}
          autoFocus={values.destination === ''}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => labelInput.current?.focus()}
          style={styles.address}
        />
        <TextField
          ref={labelInput}
          label={t('form.label')}
          icon={Tag}
          placeholder={t('form.labelPlaceholder')}
          hint={t('form.labelHint', { length: getLabelLength(values.label), limit })}
          error={labelError && t(`form.errors.${labelError}`, { limit })}
          value={values.label}
          onChangeText={(label) => form.updateValues({ label })}
          autoComplete="off"
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
        <CreationNotice failure={failure} />
        {/* Not in the footer, which the iOS keyboard covers. */}
        <Button
          label={t(canRetry ? 'common:retry' : 'form.submit')}
          isBusy={form.isSubmitting}
          onPress={submitForm}
        />
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ address: { writingDirection: 'ltr' } });
