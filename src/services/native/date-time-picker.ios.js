import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { ButtonRow } from '@/components/button-row';
import { Sheet } from '@/components/sheet';
import { useColors } from '@/theme/use-colors';

/**
 * The iOS picker is an inline view without buttons, so a sheet supplies them.
 *
 * @param {import('../interfaces').DateTimePickerProps} props
 */
export function DateTimePicker({ mode, title, value, minimumDate, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const colors = useColors();
  // The picker shows minimumDate in place of an earlier value, and emits no change for it.
  const [selectedValue, setSelectedValue] = useState(minimumDate > value ? minimumDate : value);

  return (
    <Sheet
      contentStyle={styles.content}
      footer={
        <ButtonRow>
          <Button label={t('common.cancel')} variant="outline" onPress={() => onCancel()} />
          <Button label={t('common.done')} onPress={() => onConfirm(selectedValue)} />
        </ButtonRow>
      }
      title={title}
      onDismiss={onCancel}
    >
      <NativeDateTimePicker
        accentColor={colors.primary}
        display={mode === 'date' ? 'inline' : 'spinner'}
        minimumDate={minimumDate}
        mode={mode}
        value={selectedValue}
        onValueChange={(_event, date) => setSelectedValue(date)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', paddingHorizontal: 0 },
});
