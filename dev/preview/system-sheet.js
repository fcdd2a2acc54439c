import { createPortal } from 'react-dom';

const showModal = (dialog) => dialog?.showModal();

/** A sheet of the simulated operating system, above everything that the app draws. */
export function SystemSheet({ title, confirmLabel, onConfirm, onCancel, children }) {
  function handleSubmit(event) {
    event.preventDefault();
    onConfirm();
  }

  // React bubbles a portal's events to the app's components, which a native sheet does not.
  const stopPropagation = (event) => event.stopPropagation();

  return createPortal(
    <dialog
      ref={showModal}
      aria-label={title}
      className="system-sheet"
      onCancel={onCancel}
      onClick={stopPropagation}
      onKeyDown={stopPropagation}
    >
      <form onSubmit={handleSubmit}>
        <header>
          <button type="button" onClick={onCancel}>
            Cancel
          </button>
          <h2>{title}</h2>
          <button type="submit">{confirmLabel}</button>
        </header>
        {children}
      </form>
    </dialog>,
    document.body,
  );
}
