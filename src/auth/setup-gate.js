import { useSelector } from 'react-redux';

import { usePractitioner } from '@/api/practitioner';
import { OverlayHost } from '@/components/overlay-host';
import { AccountLoadingScreen } from '@/screens/auth/account-loading-screen';
import { ProfileSetupScreen } from '@/screens/auth/profile-setup-screen';
import { SaveRecoveryCodesScreen } from '@/screens/auth/save-recovery-codes-screen';
import { selectUnsavedRecoveryCodes } from '@/store/recovery-codes-slice';

function renderSetupStep(practitionerQuery, unsavedRecoveryCodes) {
  if (unsavedRecoveryCodes) {
    return <SaveRecoveryCodesScreen recoveryCodes={unsavedRecoveryCodes} />;
  }
  if (!practitionerQuery.data) {
    return <AccountLoadingScreen practitionerQuery={practitionerQuery} />;
  }
  return practitionerQuery.data.isProfileComplete ? null : <ProfileSetupScreen />;
}

/** Renders `children` once the recovery codes are saved and the profile is complete, so they can rely on the profile. */
export function SetupGate({ children }) {
  const setupStep = renderSetupStep(usePractitioner(), useSelector(selectUnsavedRecoveryCodes));
  return setupStep ? <OverlayHost>{setupStep}</OverlayHost> : children;
}
