import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveTemplate, useTemplates } from '@/api/templates';
import { UnavailableForm } from '@/components/activities/unavailable-form';
import { Button } from '@/components/button';
import { ButtonRow } from '@/components/button-row';
import { DetailHeader } from '@/components/detail-header';
import { ErrorNotice } from '@/components/error-notice';
import { TemplateFields } from '@/components/library/template-fields';
import { TemplateSheet } from '@/components/library/template-sheet';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scroll-body';
import { useScreenForm } from '@/forms/use-screen-form';
import { useSubmit } from '@/forms/use-submit';
import {
  convertTemplateToValues,
  convertValuesToContent,
  createBlankValues,
  templateSchema,
} from '@/library/template-form';
import { useLeaveScreen } from '@/navigation/use-leave-screen';
import { useSnackbar } from '@/toast/use-snackbar';

export function TemplateEditorScreen({ route }) {
  const { t } = useTranslation();
  const { templateId, sourceTemplateId } = route.params ?? {};
  const query = useTemplates();
  const template = query.data?.find(({ id }) => id === (templateId ?? sourceTemplateId));
  const title = t(templateId ? 'library.editor.editTitle' : 'library.editor.createTitle');

  if (!templateId && !sourceTemplateId) {
    return <TemplateEditor draftKey="template:new" initialValues={createBlankValues()} title={title} />;
  }

  if (!template) {
    return <UnavailableForm queries={[query]} title={title} />;
  }

  return templateId ? (
    <TemplateEditor
      draftKey={`template:edit:${templateId}`}
      initialValues={convertTemplateToValues(template)}
      templateId={templateId}
      title={title}
    />
  ) : (
    <TemplateEditor
      draftKey={`template:copy:${sourceTemplateId}`}
      initialValues={{
        ...convertTemplateToValues(template),
        title: t('library.editor.copyTitle', { title: template.title }),
      }}
      title={title}
    />
  );
}

function TemplateEditor({ title, draftKey, initialValues, templateId }) {
  const { t } = useTranslation();
  const { closeScreen } = useLeaveScreen();
  const { showMessage } = useSnackbar();
  const { form, finishEditing } = useScreenForm({ draftKey, schema: templateSchema, defaultValues: initialValues });
  const { mutate: saveTemplate, error, isPending, isSuccess } = useSaveTemplate(templateId);
  const [previewedContent, setPreviewedContent] = useState(null);
  const { isDirty } = form.formState;

  function closeEditor() {
    finishEditing();
    closeScreen();
  }

  function handleSaved(savedTemplate) {
    showMessage(t('library.editor.saved', { title: savedTemplate.title }));
    closeEditor();
  }

  const previewForm = useSubmit(form, (values) => setPreviewedContent(convertValuesToContent(values)));
  const submitForm = useSubmit(form, (values) =>
    // Saving an unchanged template would store an identical version.
    templateId && !isDirty ? closeEditor() : saveTemplate(convertValuesToContent(values), { onSuccess: handleSaved }),
  );

  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={error} onRetry={submitForm} />
          <ButtonRow>
            <Button icon="eye-outline" label={t('library.editor.preview')} variant="outline" onPress={previewForm} />
            <Button isLoading={isPending || isSuccess} label={t('common.save')} onPress={submitForm} />
          </ButtonRow>
        </>
      }
      header={<DetailHeader title={title} />}
    >
      <ScrollBody>
        {templateId ? <Notice message={t('library.editor.versionNotice')} /> : null}
        <TemplateFields form={form} />
      </ScrollBody>
      {previewedContent ? (
        <TemplateSheet
          footer={<Button label={t('common.keepEditing')} onPress={() => setPreviewedContent(null)} />}
          template={previewedContent}
          onDismiss={() => setPreviewedContent(null)}
        />
      ) : null}
    </Screen>
  );
}
