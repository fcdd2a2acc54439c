import { useState } from 'react';

import { ArchiveDialog } from './archive-dialog';
import { ClientMenuSheet } from './client-menu-sheet';
import { ExportDialog } from './export-dialog';
import { RenameSheet } from './rename-sheet';
import { useRecordExport } from './use-record-export';

/** The client's menu and the sheets and dialogs that it leads to, one at a time. */
export function ClientMenu({ link, onClose }) {
  const [step, setStep] = useState('menu');
  const recordExport = useRecordExport(link, {
    // An export that the archive confirmation started returns to it.
    onEnd: step === 'archive' ? undefined : onClose,
  });

  if (recordExport.status === 'reauthenticating') {
    return null;
  }

  if (recordExport.status !== 'idle') {
    return <ExportDialog displayName={link.displayName} recordExport={recordExport} />;
  }

  if (step === 'rename') {
    return <RenameSheet link={link} onClose={onClose} />;
  }

  if (step === 'archive') {
    return <ArchiveDialog link={link} onClose={onClose} onExport={recordExport.startExport} />;
  }

  return (
    <ClientMenuSheet
      link={link}
      onArchive={() => setStep('archive')}
      onClose={onClose}
      onExport={recordExport.startExport}
      onRename={() => setStep('rename')}
    />
  );
}
