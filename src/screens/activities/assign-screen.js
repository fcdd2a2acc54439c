import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { returnToActivities } from '@/activities/return-to-activities';
import { createScheduleSchema, createScheduleValues } from '@/activities/schedule-form';
import { useSendAssignments } from '@/activities/use-send-assignments';
import { useClients } from '@/api/clients';
import { useTemplates } from '@/api/templates';
import { RecurrenceFields } from '@/components/activities/recurrence-fields';
import { ScheduleFields } from '@/components/activities/schedule-fields';
import { UnavailableForm } from '@/components/activities/unavailable-form';
import { Button } from '@/components/button';
import { DetailHeader } from '@/components/detail-header';
import { TemplateHeading } from '@/components/library/template-heading';
import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scroll-body';
import { useScreenForm } from '@/forms/use-screen-form';
import { useSubmit } from '@/forms/use-submit';
import { useSingleCall } from '@/hooks/use-single-call';
import { SPACING } from '@/theme/tokens';

export function AssignScreen({ route }) {
  const { t } = useTranslation();
  const { templateId, linkIds } = route.params;
  const templatesQuery = useTemplates();
  const clientsQuery = useClients();
  const template = templatesQuery.data?.find(({ id }) => id === templateId);
  const clients = clientsQuery.data?.filter(({ linkId }) => linkIds.includes(linkId)) ?? [];

  if (!template || clients.length === 0) {
    return <UnavailableForm queries={[templatesQuery, clientsQuery]} title={t('activities.form.assignTitle')} />;
  }

  // The key names the recipients, so that a note written for one client never appears in another's form.
  const draftKey = `assign:${templateId}:${[...linkIds].sort().join(',')}`;

  return <AssignForm clients={clients} draftKey={draftKey} template={template} />;
}

function AssignForm({ template, clients, draftKey }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sendAssignments = useSendAssignments();
  const { form, finishEditing } = useScreenForm({
    draftKey,
    schema: createScheduleSchema(clients),
    defaultValues: createScheduleValues(template, clients),
  });
  const names = clients.map(({ displayName }) => displayName).join(', ');

  const saveSchedule = useSingleCall((schedule) => {
    sendAssignments(template, clients, schedule);
    finishEditing();

    if (clients.length === 1) {
      returnToActivities(navigation, clients[0].linkId);
    } else {
      navigation.goBack();
    }
  });
  const submitForm = useSubmit(form, saveSchedule);

  return (
    <Screen
      background="surface"
      footer={<Button label={t('common.save')} onPress={submitForm} />}
      header={<DetailHeader title={t('activities.form.assignTitle')} />}
    >
      <ScrollBody contentStyle={styles.content}>
        <TemplateHeading
          subtitle={t('activities.form.recipients', { count: clients.length, names })}
          template={template}
        />
        <RecurrenceFields control={form.control} template={template} />
        <ScheduleFields hasStartDateField clients={clients} control={form.control} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
});
