import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useUpdatePractitioner } from '@/api/practitioner';
import { Button } from '@/components/button';
import { DetailHeader } from '@/components/detail-header';
import { ErrorNotice } from '@/components/error-notice';
import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scroll-body';
import { useFormSubmission } from '@/forms/use-form-submission';
import { useLeaveScreen } from '@/navigation/use-leave-screen';
import { SPACING } from '@/theme/tokens';
import { useSnackbar } from '@/toast/use-snackbar';

/** A screen that saves the values of `draftForm`, a result of `useDraftForm`, as fields of the practitioner, then closes. */
export function PractitionerFormScreen({ title, draftForm: { form, finishEditing }, savedMessage, children }) {
  const { t } = useTranslation();
  const { closeScreen } = useLeaveScreen();
  const { showMessage } = useSnackbar();
  const updatePractitioner = useUpdatePractitioner();
  const { submit, isPending, error } = useFormSubmission(form, async (values) => {
    await updatePractitioner.mutateAsync(values);
    finishEditing();
    closeScreen();
    showMessage(savedMessage);
  });

  return (
    <Screen
      background="surface"
      footer={
        <>
          <ErrorNotice error={error} onRetry={submit} />
          <Button isLoading={isPending} label={t('common.save')} onPress={submit} />
        </>
      }
      header={<DetailHeader title={title} />}
    >
      <ScrollBody contentStyle={styles.content}>{children}</ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
});
