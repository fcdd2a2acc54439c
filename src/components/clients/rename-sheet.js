import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useUpdateLink } from '@/api/links';
import { FormSheet } from '@/forms/form-sheet';
import { createNameRule } from '@/forms/rules';
import { SubmitControls } from '@/forms/submit-controls';
import { TextField } from '@/forms/text-field';
import { useFormSubmission } from '@/forms/use-form-submission';
import { useSheetForm } from '@/forms/use-sheet-form';
import { useSnackbar } from '@/toast/use-snackbar';

const SCHEMA = object({ displayName: createNameRule() });

export function RenameSheet({ link, onClose }) {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const updateLink = useUpdateLink(link.id);
  const { form, closeSheet } = useSheetForm({
    draftKey: `rename:${link.id}`,
    schema: SCHEMA,
    defaultValues: { displayName: link.displayName },
    onClose,
  });

  const submission = useFormSubmission(form, async (changes) => {
    const { displayName } = await updateLink.mutateAsync(changes);

    closeSheet();
    showMessage(t('clients.rename.done', { name: displayName }));
  });

  return (
    <FormSheet
      footer={<SubmitControls label={t('common.save')} submission={submission} />}
      isDirty={form.formState.isDirty}
      title={t('clients.rename.title')}
      onClose={closeSheet}
    >
      <TextField
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        control={form.control}
        enterKeyHint="done"
        hint={t('clients.rename.hint')}
        label={t('clients.rename.label')}
        name="displayName"
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}
