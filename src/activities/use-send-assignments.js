import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/use-is-online';
import { useOutbox } from '@/sync/use-outbox';
import { useSnackbar } from '@/toast/use-snackbar';
import { getFirstName } from '@/utils/text';

import { buildScheduleRequest } from './schedule-form';

// Undo can appear where Send was, so it ignores the second tap of a double tap.
const UNDO_DELAY_MS = 500;

/**
 * Returns `sendAssignments(template, clients, schedule?)`, which queues one assignment for each client and offers one
 * Undo for all of them. Without `schedule`, the activity is due once, today.
 */
export function useSendAssignments() {
  const { t } = useTranslation();
  const { enqueueAssignment, undoAssignment } = useOutbox();
  const { showMessage } = useSnackbar();
  const isOnline = useIsOnline();

  return function sendAssignments({ id: templateId, title, category }, clients, schedule) {
    const itemIds = clients.map((client) =>
      enqueueAssignment({
        linkId: client.linkId,
        title,
        category,
        clientTimeZone: client.clientTimeZone,
        request: {
          linkId: client.linkId,
          templateId,
          ...(schedule ? buildScheduleRequest(schedule, client) : { recurrence: 'once' }),
        },
      }),
    );
    const messageValues = { title, count: clients.length, name: getFirstName(clients[0].displayName) };
    const onlineMessageKey = schedule ? 'activities.results.scheduled' : 'activities.results.sent';

    function undoAssignments() {
      itemIds.forEach((itemId) => undoAssignment(itemId));
      showMessage(t('activities.results.undone', messageValues));
    }

    showMessage(
      t(isOnline ? onlineMessageKey : 'activities.results.queued', messageValues),
      { label: t('common.undo'), onPress: undoAssignments },
      UNDO_DELAY_MS,
    );
  };
}
