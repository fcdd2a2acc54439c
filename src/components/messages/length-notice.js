import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MESSAGE_LIMIT } from '@/chat/use-message-draft';
import { Text } from '@/components/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { SPACING } from '@/theme/tokens';

const COUNTER_MIN_LENGTH = MESSAGE_LIMIT * 0.9;

/** The counter near the limit, and the error beyond it. The input has no `maxLength`, which would cut pasted text. */
export function LengthNotice({ length, isTooLong }) {
  const { t } = useTranslation();
  const error = isTooLong ? t('messages.composer.tooLong', { limit: MESSAGE_LIMIT }) : null;

  useAnnouncement(error);

  if (length < COUNTER_MIN_LENGTH) {
    return null;
  }

  return (
    <View style={styles.row}>
      {error ? (
        <Text color="danger" role="alert" style={styles.error} variant="secondary">
          {error}
        </Text>
      ) : null}
      <Text color={error ? 'danger' : 'secondaryText'} variant="secondary">
        {t('common.counter', { used: length, limit: MESSAGE_LIMIT })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'flex-end',
    flexDirection: 'row',
    gap: SPACING.md,
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.xs,
  },
  error: { flex: 1 },
});
