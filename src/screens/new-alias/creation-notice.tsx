import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { MAX_ALIAS_COUNT } from '../../aliases/alias';
import type { AliasFailure } from '../../aliases/alias-failure';
import { useAliases } from '../../aliases/use-aliases';
import { useIsEntitled } from '../../billing/use-is-entitled';
import { Notice } from '../../ui/notice';
import { openAliasPaywall } from '../aliases/open-alias-paywall';

const NOTICE_FAILURES = ['limitReached', 'rateLimited', 'timeout', 'unavailable'] as const;

/** Shows what prevents a creation: before the user types when that is known, or after `failure`. */
export function CreationNotice({ failure }: { failure: AliasFailure | null }) {
  const { t } = useTranslation('aliases', { keyPrefix: 'form.notices' });
  const isEntitled = useIsEntitled();
  const isFull = (useAliases().aliases?.length ?? 0) >= MAX_ALIAS_COUNT;
  const cause = NOTICE_FAILURES.find((name) => name === failure) ?? (isFull && 'limitReached');

  if (cause) {
    return (
      <Notice
        icon={CircleAlert}
        tone={failure ? 'danger' : 'warning'}
        title={t(`${cause}.title`)}
        message={t(`${cause}.message`, { limit: MAX_ALIAS_COUNT })}
      />
    );
  }
  if (isEntitled) return null;
  return (
    <Notice
      icon={Sparkles}
      tone="warning"
      title={t('subscriptionRequired.title')}
      message={t('subscriptionRequired.message')}
      actions={[{ label: t('subscriptionRequired.action'), onPress: openAliasPaywall }]}
    />
  );
}
