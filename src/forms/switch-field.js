import { useController } from 'react-hook-form';

import { SwitchRow } from '@/components/switch-row';

export function SwitchField({ control, name, ...rowProps }) {
  const { field } = useController({ control, name });

  return <SwitchRow isOn={field.value} onChange={field.onChange} {...rowProps} />;
}
