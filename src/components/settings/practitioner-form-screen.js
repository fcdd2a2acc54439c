import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useUpdatePractitioner } from '@/api/practitioner';
import { Button } from '@/components/button';
import { DetailHeader } from '@/components/detail-header';
import { ErrorNotice } from '@/components/error-notice';
import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scroll-body';
import { useDiscardGuard } from '@/forms/use-discard-guard';
import { useFormSubmission } from '@/forms/use-form-submission';
import { useFormDraft } from '@/sync/use-form-draft';
import { SPACING } from '@/theme/tokens';
import { useSnackbar } from '@/toast/use-snackbar';

/** A screen that saves the values of `form` as fields of the practitioner, then closes. */
export function PractitionerFormScreen({ title, form, draftKey, savedMessage, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showMessage } = useSnackbar();
  const updatePractitioner = useUpdatePractitioner();
  const { clearDraft } = useFormDraft(draftKey, form);
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty, clearDraft);
  const { submit, isPending, error } = useFormSubmission(form, async (values) => {
    await updatePractitioner.mutateAsync(values);
    clearDraft();
    allowLeaving();
    navigation.goBack();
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
