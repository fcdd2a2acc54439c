import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isRunning } from '@/activities/activity-sections';
import { createEditSchema } from '@/activities/schedule-form';
import { useAssignments, useUpdateAssignment } from '@/api/assignments';
import { useClients } from '@/api/clients';
import { ScheduleFields } from '@/components/activities/schedule-fields';
import { UnavailableForm } from '@/components/activities/unavailable-form';
import { Button } from '@/components/button';
import { DetailHeader } from '@/components/detail-header';
import { ErrorNotice } from '@/components/error-notice';
import { TemplateHeading } from '@/components/library/template-heading';
import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scroll-body';
import { useScreenForm } from '@/forms/use-screen-form';
import { useSubmit } from '@/forms/use-submit';
import { useLeaveScreen } from '@/navigation/use-leave-screen';
import { SPACING } from '@/theme/tokens';
import { useSnackbar } from '@/toast/use-snackbar';
import { getFirstName } from '@/utils/text';

export function EditAssignmentScreen({ route }) {
  const { t } = useTranslation();
  const { linkId, assignmentId } = route.params;
  const assignmentsQuery = useAssignments(linkId);
  const clientsQuery = useClients();
  const assignment = assignmentsQuery.data?.items.find(({ id }) => id === assignmentId);
  const client = clientsQuery.data?.find((item) => item.linkId === linkId);

  if (!assignment || !client || !isRunning(assignment)) {
    return <UnavailableForm queries={[assignmentsQuery, clientsQuery]} title={t('activities.form.editTitle')} />;
  }

  return <EditAssignmentForm assignment={assignment} client={client} />;
}

function EditAssignmentForm({ assignment, client }) {
  const { t } = useTranslation();
  const { closeScreen } = useLeaveScreen();
  const { showMessage } = useSnackbar();
  const { id, title, recurrence, intervalWeeks, timeOfDay, startDate, endDate, note } = assignment;
  const { form, finishEditing } = useScreenForm({
    draftKey: `assignment:${id}`,
    schema: createEditSchema([client]),
    defaultValues: {
      recurrence,
      intervalWeeks,
      timeOfDay,
      startDate,
      endDate,
      note,
    },
  });
  const { mutate: updateAssignment, error, isPending, isSuccess } = useUpdateAssignment(assignment);

  function handleSaved() {
    showMessage(t('activities.results.updated', { title, name: getFirstName(client.displayName) }));
    finishEditing();
    closeScreen();
  }

  const submitForm = useSubmit(form, (values) =>
    updateAssignment(
      { timeOfDay: values.timeOfDay, endDate: values.endDate, note: values.note },
      { onSuccess: handleSaved },
    ),
  );

  return (
    <Screen
      background="surface"
      footer={
        <>
          <ErrorNotice error={error} onRetry={submitForm} />
          <Button isLoading={isPending || isSuccess} label={t('common.save')} onPress={submitForm} />
        </>
      }
      header={<DetailHeader title={t('activities.form.editTitle')} />}
    >
      <ScrollBody contentStyle={styles.content}>
        <TemplateHeading
          subtitle={t('activities.form.recipients', { count: 1, names: client.displayName })}
          template={assignment}
        />
        <ScheduleFields clients={[client]} control={form.control} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
});
