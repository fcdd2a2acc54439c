import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeRecurrence } from '@/activities/schedule-text';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { useConfirm } from '@/confirm/use-confirm';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useIsOnline } from '@/hooks/use-is-online';
import { getFailureReason } from '@/sync/failure-reason';
import { useOutbox } from '@/sync/use-outbox';
import { SPACING } from '@/theme/tokens';
import { joinDetails } from '@/utils/text';

import { AssignmentCardLayout } from './assignment-card-layout';

const CHIPS_BY_STATUS = {
  queued: { icon: 'clock-outline' },
  sending: { tone: 'primary' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
};

/** @param {{ outboxItem: import('@/store/outbox-slice').OutboxItem }} props */
export function UnsentAssignmentCard({ outboxItem: { id, status, errorCode, payload } }) {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const isOnline = useIsOnline();
  const requestConfirmation = useConfirm();
  const { retryItem, undoAssignment } = useOutbox();
  const { title, category, request } = payload;
  const isQueued = status === 'queued';

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('activities.unsent.deleteTitle', { title }),
      message: t('activities.unsent.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });

    // A queued item can be sent while the dialog is open. Unlike `deleteItem`, this then cancels it on the server.
    if (isConfirmed) {
      undoAssignment(id);
    }
  }

  return (
    <AssignmentCardLayout
      accessory={
        isQueued ? (
          <IconButton
            icon="trash-can-outline"
            label={t('activities.unsent.delete', { title })}
            onPress={confirmDeletion}
          />
        ) : null
      }
      category={category}
      chip={{ label: t(`activities.statuses.${status}`), ...CHIPS_BY_STATUS[status] }}
      details={joinDetails(
        describeRecurrence(request, formatter),
        isQueued && !isOnline && t('activities.unsent.waiting'),
      )}
      note={request.note}
      title={title}
    >
      {status === 'failed' ? (
        <>
          <Text color="danger" variant="note">
            {getFailureReason(errorCode)}
          </Text>
          <View style={styles.actions}>
            <Button isCompact label={t('common.delete')} variant="dangerText" onPress={confirmDeletion} />
            <Button isCompact icon="refresh" label={t('common.retry')} variant="tonal" onPress={() => retryItem(id)} />
          </View>
        </>
      ) : null}
    </AssignmentCardLayout>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, justifyContent: 'flex-end' },
});
