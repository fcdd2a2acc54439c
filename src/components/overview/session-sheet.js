import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateLink } from '@/api/links';
import { ChipField } from '@/forms/chip-field';
import { DateTimeField } from '@/forms/date-time-field';
import { FormSheet } from '@/forms/form-sheet';
import { SegmentedField } from '@/forms/segmented-field';
import { SubmitControls } from '@/forms/submit-controls';
import { useFormSubmission } from '@/forms/use-form-submission';
import { useSheetForm } from '@/forms/use-sheet-form';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useSnackbar } from '@/toast/use-snackbar';
import { getTimeZoneCity } from '@/utils/dates';
import { getFirstName } from '@/utils/text';

import {
  createSessionSchema,
  describeInterval,
  INTERVAL_CHOICES,
  isScopeNeeded,
  toSessionChanges,
  toSessionValues,
} from './session-form';
import { SessionRemovalButtons } from './session-removal-buttons';

const INITIAL_PICKER_TIME = '10:00';
const SCOPES = ['occurrence', 'series'];

export function SessionSheet({ link, onClose }) {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const { timeZone, today, formatDateTime } = useDateFormatter();
  const updateLink = useUpdateLink(link.id);
  const [initialValues] = useState(() => toSessionValues(link, timeZone));
  const { form, closeSheet } = useSheetForm({
    draftKey: `next-session:${link.id}`,
    schema: createSessionSchema(timeZone),
    defaultValues: initialValues,
    onClose,
  });
  const values = useWatch({ control: form.control });

  function handleSaved({ displayName, nextSessionAt }) {
    const name = getFirstName(displayName);

    closeSheet();
    showMessage(
      nextSessionAt
        ? t('overview.session.saved', { name, dateTime: formatDateTime(nextSessionAt) })
        : t('overview.session.cleared', { name }),
    );
  }

  const submission = useFormSubmission(form, async (validValues) =>
    handleSaved(await updateLink.mutateAsync(toSessionChanges(initialValues, validValues, timeZone))),
  );

  return (
    <FormSheet
      footer={<SubmitControls label={t('common.save')} submission={submission} />}
      isDirty={form.formState.isDirty}
      title={t('overview.session.title')}
      onClose={closeSheet}
    >
      <DateTimeField
        control={form.control}
        label={t('overview.session.date')}
        minimumDate={today}
        mode="date"
        name="date"
        placeholder={t('overview.session.datePlaceholder')}
      />
      <DateTimeField
        control={form.control}
        hint={t('overview.session.timeZone', { city: getTimeZoneCity(timeZone) })}
        initialValue={INITIAL_PICKER_TIME}
        label={t('overview.session.time')}
        mode="time"
        name="time"
        placeholder={t('overview.session.timePlaceholder')}
      />
      {isScopeNeeded(initialValues, values) ? (
        <SegmentedField
          control={form.control}
          label={t('overview.session.scope')}
          name="scope"
          options={SCOPES.map((value) => ({ value, label: t(`overview.session.scopes.${value}`) }))}
        />
      ) : null}
      <ChipField
        control={form.control}
        label={t('overview.session.repeat')}
        name="intervalWeeks"
        options={INTERVAL_CHOICES.map((value) => ({ value, label: describeInterval(value) }))}
      />
      {link.nextSessionAt ? <SessionRemovalButtons link={link} onRemoved={handleSaved} /> : null}
    </FormSheet>
  );
}
