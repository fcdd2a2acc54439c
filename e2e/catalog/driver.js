import { expect } from '@playwright/test';

const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch'];

/**
 * The steps that a scenario is written in.
 *
 * @param {(name: string, anchor?: import('@playwright/test').Locator) => Promise<void>} onState
 *   Receives each state while it is on screen. `anchor` is an element to scroll to.
 */
export function createDriver(page, phone, onState) {
  const findText = (text) => page.getByText(text).filter({ visible: true }).last();
  const waitForText = (text) => findText(text).waitFor();

  /** A string `name` matches the whole accessible name. */
  function tapControl(name) {
    const controls = CONTROL_ROLES.map((role) => page.getByRole(role, { name, exact: true }));
    return controls
      .reduce((union, control) => union.or(control))
      .first()
      .click();
  }

  /** Reports the state `name` once `expectedText` is visible and nothing is loading. */
  async function captureState(name, expectedText) {
    await waitForText(expectedText);
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await onState(name, findText(expectedText));
  }

  async function captureLoadingState(name) {
    await page.getByRole('progressbar', { includeHidden: true }).filter({ visible: true }).first().waitFor();
    await onState(name);
  }

  /** Leaves the requests whose path matches `pathPattern` unanswered until `fail` is called. `restore` ends both. */
  async function holdRequests(pathPattern) {
    let resolveFailure;
    const failure = new Promise((resolve) => (resolveFailure = resolve));
    const isMatch = (url) => pathPattern.test(url.pathname);
    await page.route(isMatch, async (route) => route.fulfill(await failure));
    return {
      fail: (status = 500, code = 'internal_error') => resolveFailure({ status, json: { code, message: code } }),
      restore: () => page.unroute(isMatch),
    };
  }

  /** Reports the loading, error and offline states of the screen that `openScreen` opens, then lets it load. */
  async function captureQueryStates(screenName, pathPattern, openScreen) {
    const requests = await holdRequests(pathPattern);
    await openScreen();
    await captureLoadingState(`${screenName}-loading`);

    requests.fail();
    await captureState(`${screenName}-error`, 'This didn’t load');

    await phone.setAirplaneMode(true);
    await tapControl('Retry');
    await captureState(`${screenName}-offline`, 'You’re offline');

    await requests.restore();
    await phone.setAirplaneMode(false);
    await findText('You’re offline').waitFor({ state: 'hidden' });
  }

  /** Reports the saving and error states of the form that `submitForm` submits. */
  async function captureSubmissionStates(formName, pathPattern, submitForm) {
    const requests = await holdRequests(pathPattern);
    await submitForm();
    await captureLoadingState(`${formName}-saving`);

    requests.fail();
    await captureState(`${formName}-error`, 'Something went wrong on our side');
    await requests.restore();
  }

  return {
    tapControl,
    waitForText,
    holdRequests,
    captureState,
    captureLoadingState,
    captureQueryStates,
    captureSubmissionStates,
    fillField: (name, value) =>
      page.getByLabel(name, { exact: true }).and(page.locator(':read-write')).last().fill(value),
    waitForImage: (name) => page.getByRole('img', { name }).waitFor(),
    fillSearch: (value) => page.getByRole('searchbox').fill(value),
    openClient: (displayName) => tapControl(new RegExp(`^${displayName}`)),
    openTab: (title) => page.getByRole('tab', { name: title }).click(),
  };
}
