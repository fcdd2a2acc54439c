import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getCachedClient } from '@/api/clients';
import { getFailureReason } from '@/sync/failure-reason';
import { useSnackbar } from '@/toast/use-snackbar';

/** Returns a function that reports a failed item, which can happen long after its screen was closed. */
export function useReportFailedItem() {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const queryClient = useQueryClient();

  return function reportFailedItem({ kind, linkId, payload }, error) {
    const client = getCachedClient(queryClient, linkId);
    showMessage(
      t(`messages.outbox.failed.${kind}`, {
        name: client?.displayName ?? t('messages.outbox.unknownClient'),
        title: payload.title,
        reason: getFailureReason(error.code),
      }),
    );
  };
}
