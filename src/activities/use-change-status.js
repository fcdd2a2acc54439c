import { useTranslation } from 'react-i18next';

import { useUpdateAssignment } from '@/api/assignments';
import { useConfirm } from '@/confirm/use-confirm';
import { useSnackbar } from '@/toast/use-snackbar';

/** Pauses, resumes or cancels `assignment` and reports the result. A cancellation asks for confirmation first. */
export function useChangeStatus(assignment, clientFirstName) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const { showMessage, showError } = useSnackbar();
  const { mutateAsync: updateAssignment, isPending } = useUpdateAssignment(assignment);
  const messageValues = { title: assignment.title, name: clientFirstName };

  function confirmCancellation() {
    return requestConfirmation({
      title: t('activities.cancel.title', messageValues),
      message: t('activities.cancel.message', messageValues),
      confirmLabel: t('activities.menu.cancel'),
      cancelLabel: t('activities.cancel.keep'),
      isDestructive: true,
    });
  }

  async function changeStatus(status) {
    if (status === 'cancelled' && !(await confirmCancellation())) {
      return;
    }

    try {
      await updateAssignment({ status });
      showMessage(t(`activities.results.${status}`, messageValues));
    } catch (error) {
      showError(error);
    }
  }

  return { changeStatus, isPending };
}
