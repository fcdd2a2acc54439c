import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useUpdatePractitioner } from '@/api/practitioner';
import { DetailHeader } from '@/components/detail-header';
import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scroll-body';
import { SubmitControls } from '@/forms/submit-controls';
import { useFormSubmission } from '@/forms/use-form-submission';
import { useLeaveScreen } from '@/navigation/use-leave-screen';
import { SPACING } from '@/theme/tokens';
import { useSnackbar } from '@/toast/use-snackbar';

/** A screen that saves the values of `screenForm`, a result of `useScreenForm`, as fields of the practitioner, then closes. */
export function PractitionerFormScreen({ title, screenForm: { form, finishEditing }, savedMessage, children }) {
  const { t } = useTranslation();
  const { closeScreen } = useLeaveScreen();
  const { showMessage } = useSnackbar();
  const updatePractitioner = useUpdatePractitioner();
  const submission = useFormSubmission(form, async (values) => {
    await updatePractitioner.mutateAsync(values);
    finishEditing();
    closeScreen();
    showMessage(savedMessage);
  });

  return (
    <Screen
      background="surface"
      footer={<SubmitControls label={t('common.save')} submission={submission} />}
      header={<DetailHeader title={title} />}
    >
      <ScrollBody contentStyle={styles.content}>{children}</ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
});
