import { useController } from 'react-hook-form';

import { SegmentedButtons } from '@/components/segmented-buttons';

import { FieldFrame } from './field-frame';

export function SegmentedField({ control, name, label, hint, options }) {
  const { field, fieldState } = useController({ control, name });

  return (
    <FieldFrame errorMessage={fieldState.error?.message} hint={hint} label={label}>
      <SegmentedButtons label={label} options={options} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
