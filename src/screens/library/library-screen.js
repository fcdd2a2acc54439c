import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { returnToActivities } from '@/activities/return-to-activities';
import { useSendAssignments } from '@/activities/use-send-assignments';
import { useClients } from '@/api/clients';
import { useTemplates } from '@/api/templates';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ClientPickerSheet } from '@/components/library/client-picker-sheet';
import { LibraryFilters } from '@/components/library/library-filters';
import { LibraryHeader } from '@/components/library/library-header';
import { TemplatePreviewSheet } from '@/components/library/template-preview-sheet';
import { TemplateRow } from '@/components/library/template-row';
import { QueryList } from '@/components/query-list';
import { Screen } from '@/components/screen';
import { useSingleCall } from '@/hooks/use-single-call';
import { buildLibrarySections, EMPTY_FILTERS } from '@/library/catalog';
import { ROUTES } from '@/navigation/routes';

/** With a `linkId` param, Send and Schedule apply to that client. Without one, they ask for the clients. */
export function LibraryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const linkId = route.params?.linkId;
  const query = useTemplates();
  const recipient = useClients().data?.find((client) => client.linkId === linkId);
  const sendAssignments = useSendAssignments();
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const [previewedTemplate, setPreviewedTemplate] = useState(null);
  const [pickerRequest, setPickerRequest] = useState(null);

  const sendAndReturn = useSingleCall((template) => {
    sendAssignments(template, [recipient]);
    returnToActivities(navigation, linkId);
  });

  function openAssign(template, clients) {
    navigation.navigate(ROUTES.ASSIGN, { templateId: template.id, linkIds: clients.map((client) => client.linkId) });
  }

  function startAction(action, template) {
    setPreviewedTemplate(null);

    if (!recipient) {
      setPickerRequest({ action, template });
    } else if (action === 'send') {
      sendAndReturn(template);
    } else {
      openAssign(template, [recipient]);
    }
  }

  function finishAction(clients) {
    setPickerRequest(null);

    if (pickerRequest.action === 'send') {
      sendAssignments(pickerRequest.template, clients);
    } else {
      openAssign(pickerRequest.template, clients);
    }
  }

  return (
    <Screen header={<LibraryHeader isTabRoot={!linkId} recipient={recipient} />}>
      <QueryList
        empty={
          <EmptyState icon="magnify" message={t('library.noMatchMessage')} title={t('library.noMatchTitle')}>
            <Button label={t('library.clearFilters')} onPress={() => setFilters(EMPTY_FILTERS)} />
            <Button
              label={t('library.createOwn')}
              variant="text"
              onPress={() => navigation.navigate(ROUTES.TEMPLATE_EDITOR)}
            />
          </EmptyState>
        }
        header={<LibraryFilters filters={filters} onChange={setFilters} />}
        query={query}
        renderItem={(template) => (
          <TemplateRow
            template={template}
            onPreview={() => setPreviewedTemplate(template)}
            onSend={() => startAction('send', template)}
          />
        )}
        sections={buildLibrarySections(query.data ?? [], filters)}
      />
      {previewedTemplate ? (
        <TemplatePreviewSheet
          template={previewedTemplate}
          onDismiss={() => setPreviewedTemplate(null)}
          onSchedule={() => startAction('schedule', previewedTemplate)}
          onSend={() => startAction('send', previewedTemplate)}
        />
      ) : null}
      {pickerRequest ? (
        <ClientPickerSheet {...pickerRequest} onConfirm={finishAction} onDismiss={() => setPickerRequest(null)} />
      ) : null}
    </Screen>
  );
}
