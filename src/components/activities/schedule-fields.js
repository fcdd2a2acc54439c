import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getEarliestToday, getMinimumEndDate, NOTE_LIMIT } from '@/activities/schedule-form';
import { describeTimeZones, summarizeSchedule } from '@/activities/schedule-text';
import { Notice } from '@/components/notice';
import { DateTimeField } from '@/forms/date-time-field';
import { TextField } from '@/forms/text-field';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { SPACING } from '@/theme/tokens';

/** The time, dates and note of an assignment for `clients`, followed by the schedule in one sentence. */
export function ScheduleFields({ control, clients, hasStartDateField = false }) {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const schedule = useWatch({ control });
  const today = getEarliestToday(clients);
  const isOnce = schedule.recurrence === 'once';

  return (
    <>
      <DateTimeField
        isClearable
        control={control}
        hint={describeTimeZones(clients)}
        label={t('activities.form.timeOfDay')}
        mode="time"
        name="timeOfDay"
        placeholder={t('activities.form.noTimeOfDay')}
      />
      {hasStartDateField || !isOnce ? (
        <View style={styles.dates}>
          {hasStartDateField ? (
            <DateTimeField
              control={control}
              label={t(isOnce ? 'activities.form.date' : 'activities.form.startDate')}
              minimumDate={today}
              mode="date"
              name="startDate"
              style={styles.date}
              today={today}
            />
          ) : null}
          {isOnce ? null : (
            <DateTimeField
              isClearable
              control={control}
              label={t('activities.form.endDate')}
              minimumDate={getMinimumEndDate(clients, schedule.startDate)}
              mode="date"
              name="endDate"
              placeholder={t('activities.form.noEndDate')}
              style={styles.date}
              today={today}
            />
          )}
        </View>
      ) : null}
      <TextField
        multiline
        characterLimit={NOTE_LIMIT}
        control={control}
        hint={t('activities.form.noteHint', { count: clients.length })}
        label={t('activities.form.note')}
        name="note"
      />
      <Notice
        icon={isOnce ? 'calendar-check-outline' : 'repeat'}
        message={summarizeSchedule(schedule, today, formatter)}
        role="status"
      />
    </>
  );
}

const styles = StyleSheet.create({
  dates: { columnGap: SPACING.md, flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.lg },
  date: { flexBasis: 156, flexGrow: 1 },
});
