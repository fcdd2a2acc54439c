import { useState } from 'react';
import { useController } from 'react-hook-form';

import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useServices } from '@/services/services-context';
import { DATE_FORMAT, moment, TIME_FORMAT } from '@/utils/dates';

import { PickerField } from './picker-field';

/**
 * In `date` mode the value is `YYYY-MM-DD`, in `time` mode `HH:mm`; either can be null. `today` is the date to label
 * "Today", and `initialValue` is where the picker starts while the field is empty.
 */
export function DateTimeField({
  control,
  name,
  mode,
  today,
  minimumDate,
  initialValue,
  isClearable = false,
  ...pickerFieldProps
}) {
  const { DateTimePicker } = useServices();
  const { formatCalendarDate, formatTimeOfDay } = useDateFormatter();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isDate = mode === 'date';
  const valueFormat = isDate ? DATE_FORMAT : TIME_FORMAT;
  const formatValue = isDate ? (date) => formatCalendarDate(date, today) : formatTimeOfDay;
  const pickerValue = value ?? initialValue ?? minimumDate;

  function handleConfirm(date) {
    setIsPickerOpen(false);
    onChange(moment(date).format(valueFormat));
  }

  return (
    <>
      <PickerField
        errorMessage={error?.message}
        icon={isDate ? 'calendar-outline' : 'clock-outline'}
        valueText={value ? formatValue(value) : null}
        onClear={isClearable ? () => onChange(null) : null}
        onPress={() => setIsPickerOpen(true)}
        {...pickerFieldProps}
      />
      {isPickerOpen ? (
        <DateTimePicker
          minimumDate={minimumDate ? moment(minimumDate).toDate() : undefined}
          mode={mode}
          title={pickerFieldProps.label}
          value={pickerValue ? moment(pickerValue, valueFormat).toDate() : new Date()}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={handleConfirm}
        />
      ) : null}
    </>
  );
}
