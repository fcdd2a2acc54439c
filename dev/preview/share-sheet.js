import { createRoot } from 'react-dom/client';

import { SystemSheet } from './system-sheet';

/** Resolves to `false` when the sheet is dismissed. */
export function showShareSheet(text) {
  return new Promise((resolve) => {
    const root = createRoot(document.createElement('div'));

    function closeSheet(isShared) {
      root.unmount();
      resolve(isShared);
    }

    root.render(
      <SystemSheet
        confirmLabel="Send"
        title="Share"
        onCancel={() => closeSheet(false)}
        onConfirm={() => closeSheet(true)}
      >
        <p className="shared-text">{text}</p>
      </SystemSheet>,
    );
  });
}
