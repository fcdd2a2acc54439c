import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckboxRow } from '@/components/auth/checkbox-row';
import { Button } from '@/components/button';

/** The bottom bar under new recovery codes. Its button is enabled once the user confirms saving them. */
export function RecoveryCodesConfirmation({ buttonLabel, onConfirm }) {
  const { t } = useTranslation();
  const [isSaved, setIsSaved] = useState(false);

  return (
    <>
      <CheckboxRow isChecked={isSaved} label={t('auth.recoveryCodes.confirmSaved')} onChange={setIsSaved} />
      <Button isDisabled={!isSaved} label={buttonLabel} onPress={() => onConfirm()} />
    </>
  );
}
