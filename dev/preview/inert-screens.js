const HIDDEN_SCREEN_SELECTOR = '[aria-hidden="true"]:has([tabindex="0"])';

/**
 * On a phone, an inactive tab or a screen under the lock cannot take focus. In a browser, `aria-hidden` leaves it in the
 * tab order, so this keeps such elements of `appElement` inert. Returns the function that stops doing so.
 */
export function keepHiddenScreensInert(appElement) {
  function updateInertElements() {
    const dialog = appElement.querySelector('[role="dialog"]');
    for (const element of appElement.querySelectorAll(`${HIDDEN_SCREEN_SELECTOR}, [inert]`)) {
      // The screen behind a sheet can focus one of its fields while the sheet closes.
      const isBehindDialog = dialog !== null && !element.contains(dialog);
      element.inert = element.ariaHidden === 'true' && !isBehindDialog;
    }
  }

  const observer = new MutationObserver(updateInertElements);
  observer.observe(appElement, { attributeFilter: ['aria-hidden'], childList: true, subtree: true });
  return () => observer.disconnect();
}
