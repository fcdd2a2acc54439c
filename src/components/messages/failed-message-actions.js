import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { useConfirm } from '@/confirm/use-confirm';
import { getFailureReason } from '@/sync/failure-reason';
import { useOutbox } from '@/sync/use-outbox';
import { SPACING } from '@/theme/tokens';

export function FailedMessageActions({ item }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const { deleteItem, retryItem } = useOutbox();

  function confirmDeletion() {
    requestConfirmation({
      title: t('messages.deleteTitle'),
      message: t('messages.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && deleteItem(item.id));
  }

  return (
    <>
      <Text color="danger" style={styles.reason} variant="secondary">
        {getFailureReason(item.errorCode)}
      </Text>
      <View style={styles.actions}>
        <Button isCompact label={t('common.delete')} variant="dangerText" onPress={confirmDeletion} />
        <Button isCompact icon="refresh" label={t('common.retry')} variant="text" onPress={() => retryItem(item.id)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  reason: { marginTop: SPACING.xs, textAlign: 'right' },
  actions: { flexDirection: 'row', marginRight: -SPACING.md },
});
