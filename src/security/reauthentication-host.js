import { useMemo, useState } from 'react';

import { ReauthenticationDialog } from '@/components/auth/reauthentication-dialog';
import { ReauthenticationContext } from '@/security/use-reauthentication';

export function ReauthenticationHost({ children }) {
  const [request, setRequest] = useState(null);
  const reauthentication = useMemo(
    () => ({ requestReauthenticationToken: () => new Promise((resolve) => setRequest({ resolve })) }),
    [],
  );

  function resolveRequest(reauthenticationToken) {
    // A reply can arrive after its dialog was cancelled and another was opened.
    setRequest((currentRequest) => (currentRequest === request ? null : currentRequest));
    request.resolve(reauthenticationToken);
  }

  return (
    <ReauthenticationContext value={reauthentication}>
      {children}
      {request ? <ReauthenticationDialog onCancel={() => resolveRequest(null)} onConfirm={resolveRequest} /> : null}
    </ReauthenticationContext>
  );
}
