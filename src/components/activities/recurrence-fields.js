import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { listRecurrences, WEEK_INTERVALS } from '@/activities/schedule-form';
import { SegmentedField } from '@/forms/segmented-field';

export function RecurrenceFields({ control, template }) {
  const { t } = useTranslation();
  const recurrence = useWatch({ control, name: 'recurrence' });

  return (
    <>
      <SegmentedField
        control={control}
        hint={template.measure ? t('activities.form.measureHint') : undefined}
        label={t('activities.form.recurrence')}
        name="recurrence"
        options={listRecurrences(template).map((value) => ({
          value,
          label: t(`activities.frequency.${value}`, { count: 1 }),
        }))}
      />
      {recurrence === 'weekly' ? (
        <SegmentedField
          control={control}
          label={t('activities.form.interval')}
          name="intervalWeeks"
          options={WEEK_INTERVALS.map((value) => ({ value, label: t('activities.form.weeks', { count: value }) }))}
        />
      ) : null}
    </>
  );
}
