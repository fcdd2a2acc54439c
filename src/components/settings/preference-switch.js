import { useTranslation } from 'react-i18next';

import { usePreference } from '@/components/settings/use-preference';
import { SwitchRow } from '@/components/switch-row';

export function PreferenceSwitch({ fieldName, icon }) {
  const { t } = useTranslation();
  const [isOn, setIsOn] = usePreference(fieldName);

  return <SwitchRow icon={icon} isOn={isOn} title={t(`settings.switches.${fieldName}`)} onChange={setIsOn} />;
}
