import { useMutation } from '@tanstack/react-query';
import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Alias } from '../../aliases/alias';
import { parseDraft, type AliasDraft } from '../../aliases/alias-draft';
import { getAliasFailure, type AliasFailure } from '../../aliases/alias-failure';
import { getEntitlementQuery } from '../../billing/entitlement';
import { useConfirmation } from '../../components/use-confirmation';
import { useRuntime } from '../../runtime-context';
import { openAliasPaywall } from '../aliases/open-alias-paywall';

function getDestinationFailure(failure: AliasFailure | null) {
  const isAboutDestination =
    failure === 'invalidDestination' ||
    failure === 'ownDomainDestination' ||
    failure === 'stoppedDestination';
  return isAboutDestination ? failure : undefined;
}

/** Asks before the screen closes while `hasChanges`. The returned signal aborts on Discard. */
function useDiscardConfirmation(hasChanges: boolean): AbortSignal {
  const { t } = useTranslation('aliases');
  const askConfirmation = useConfirmation();
  const [discardController] = useState(() => new AbortController());
  const [isDiscarded, setIsDiscarded] = useState(false);

  usePreventRemove(hasChanges && !isDiscarded, async ({ repeat }) => {
    const isConfirmed = await askConfirmation({
      title: t('form.discard.title'),
      message: t('form.discard.message'),
      confirmLabel: t('form.discard.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    discardController.abort();
    setIsDiscarded(true);
    repeat();
  });
  return discardController.signal;
}

export function useAliasForm(onCreated: (alias: Alias) => void) {
  const { aliases, analytics, api, queryClient } = useRuntime();
  const [initialDestination] = useState(aliases.getLastDestination);
  const [values, setValues] = useState<AliasDraft>({ destination: initialDestination, label: '' });
  // An address is incomplete while it is typed, so its error waits for a blur or a submission.
  const [isDestinationChecked, setIsDestinationChecked] = useState(false);
  const { draft, errors } = parseDraft(values);
  const discardSignal = useDiscardConfirmation(
    values.destination !== initialDestination || values.label !== '',
  );

  const creation = useMutation({
    mutationFn: (draft: AliasDraft) => aliases.createAlias(draft, discardSignal),
    onSuccess: (alias) => {
      analytics.countEvent('alias_created');
      onCreated(alias);
    },
    onError: async (error) => {
      const failure = getAliasFailure(error);
      if (failure === 'limitReached') aliases.refreshList();
      if (failure !== 'subscriptionRequired') return;
      await queryClient.prefetchQuery({ ...getEntitlementQuery(api), staleTime: 0 });
      if (!discardSignal.aborted) openAliasPaywall();
    },
  });
  const failure = creation.isError ? getAliasFailure(creation.error) : null;

  function updateValues(changes: Partial<AliasDraft>) {
    setValues({ ...values, ...changes });
    if (changes.destination !== undefined && getDestinationFailure(failure)) creation.reset();
  }

  function submitForm() {
    setIsDestinationChecked(true);
    if (draft && !creation.isPending) creation.mutate(draft);
  }

  return {
    values,
    destinationError:
      getDestinationFailure(failure) ?? (isDestinationChecked ? errors.destination : undefined),
    labelError: errors.label,
    failure,
    isSubmitting: creation.isPending,
    updateValues,
    checkDestination: () => setIsDestinationChecked(values.destination !== ''),
    submitForm,
  };
}
