import { useTranslation } from 'react-i18next';

import { Text } from '@/components/text';

/** A large `value`, followed by its scale's `maximum` if there is one. */
export function Figure({ value, maximum }) {
  const { t } = useTranslation();

  return (
    <Text variant="figure">
      {value}
      {maximum ? <Text variant="secondary">{t('entries.outOf', { maximum })}</Text> : null}
    </Text>
  );
}
