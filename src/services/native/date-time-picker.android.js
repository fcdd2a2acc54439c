import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { uses24HourClock } from 'react-native-localize';

/**
 * Opens the system dialog once. The library's own component reopens it, discarding the selection, whenever a
 * callback's identity changes.
 *
 * @param {import('../interfaces').DateTimePickerProps} props
 */
export function DateTimePicker({ mode, value, minimumDate, onConfirm, onCancel }) {
  const confirmSelection = useEffectEvent((_event, date) => onConfirm(date));
  const cancelSelection = useEffectEvent(() => onCancel());
  const getInitialOptions = useEffectEvent(() => ({ value, minimumDate, is24Hour: uses24HourClock() }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getInitialOptions(),
      mode,
      onValueChange: (event, date) => confirmSelection(event, date),
      onDismiss: () => cancelSelection(),
      onError: () => cancelSelection(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
