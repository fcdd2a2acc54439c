import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TimeZoneSheet } from '@/components/auth/time-zone-sheet';
import { PickerField } from '@/forms/picker-field';
import { getTimeZoneCity } from '@/utils/dates';

export function TimeZoneField({ control, name }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectTimeZone(timeZone) {
    field.onChange(timeZone);
    setIsSheetOpen(false);
  }

  return (
    <>
      <PickerField
        errorMessage={fieldState.error?.message}
        hint={t('auth.timeZone.hint')}
        label={t('auth.timeZone.label')}
        placeholder={t('auth.timeZone.placeholder')}
        valueText={field.value ? t('auth.timeZone.value', { city: getTimeZoneCity(field.value) }) : undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen ? (
        <TimeZoneSheet
          selectedTimeZone={field.value}
          onDismiss={() => setIsSheetOpen(false)}
          onSelect={selectTimeZone}
        />
      ) : null}
    </>
  );
}
