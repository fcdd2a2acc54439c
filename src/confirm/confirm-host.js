import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Portal } from 'react-native-paper';

import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';

import { ConfirmContext } from './use-confirm';

export function ConfirmHost({ children }) {
  const { t } = useTranslation();
  const [request, setRequest] = useState(null);
  const requestConfirmation = useCallback(
    (options) => new Promise((resolve) => setRequest({ ...options, resolve })),
    [],
  );

  function resolveRequest(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  // The portal host sits inside the context, so that a sheet's content can request a confirmation.
  return (
    <ConfirmContext value={requestConfirmation}>
      <Portal.Host>
        {children}
        {request ? (
          <Dialog
            actions={
              <>
                <Button
                  label={request.confirmLabel}
                  variant={request.isDestructive ? 'danger' : 'primary'}
                  onPress={() => resolveRequest(true)}
                />
                <Button
                  label={request.cancelLabel ?? t('common.cancel')}
                  variant="text"
                  onPress={() => resolveRequest(false)}
                />
              </>
            }
            message={request.message}
            title={request.title}
            onDismiss={() => resolveRequest(false)}
          />
        ) : null}
      </Portal.Host>
    </ConfirmContext>
  );
}
