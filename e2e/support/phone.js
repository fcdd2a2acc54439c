import { waitForUnlock } from '../../dev/scripts/chromium.mjs';

/** Controls the preview's simulated phone. */
export function createPhone(page, { hasSystemBars = false } = {}) {
  const openApp = (parameters) =>
    page.goto(`/?${new URLSearchParams({ ...parameters, ...(hasSystemBars && { systemBars: '' }) })}`);
  const updateState = (values) => page.evaluate((newValues) => window.phoneState.update(newValues), values);

  async function confirmPicker(label, value) {
    const sheet = page.locator('.system-sheet');
    await sheet.getByLabel(label, { exact: true }).fill(value);
    await sheet.getByRole('button', { name: 'OK' }).click();
  }

  return {
    /** Starts the app signed in as `practitioner`, and resolves once it is unlocked. */
    async launchAs(practitioner) {
      await openApp({ signIn: practitioner.email });
      await waitForUnlock(page);
    },
    async launchSignedOut() {
      await openApp();
      await page.waitForFunction(() => window.services);
    },
    /** Kills the app and starts it on the same storage. Airplane mode and the other settings stay. */
    async relaunch({ shouldUnlock = true } = {}) {
      await page.reload();
      await (shouldUnlock ? waitForUnlock(page) : page.waitForFunction(() => window.services));
    },

    setAirplaneMode: (isAirplaneMode) => updateState({ isAirplaneMode }),
    sendToBackground: () => updateState({ appState: 'background' }),
    bringToForeground: () => updateState({ appState: 'active' }),
    /** @param {'granted' | 'denied'} notificationPermission */
    setNotificationPermission: (notificationPermission) => updateState({ notificationPermission }),
    /** @param {'accept' | 'reject' | 'none'} biometrics */
    setBiometrics: (biometrics) => updateState({ biometrics }),

    getDeliveredPushes: () => page.evaluate(() => window.phoneState.get().deliveredPushes),
    /** The home screen lists the pushes while the app is in the background. */
    tapPush: (title) =>
      page.getByRole('region', { name: 'Home screen' }).getByRole('button', { name: title }).first().click(),
    getClipboardText: () => page.evaluate(() => window.services.clipboard.text),

    pickDate: (date) => confirmPicker('Date', date),
    pickTime: (time) => confirmPicker('Time', time),
    /** @param {{ name: string, mimeType: string, buffer: Buffer }} file Picked once `openPicker` opens a picker. */
    async pickFile(file, openPicker) {
      const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
      await fileChooser.setFiles(file);
    },
    async scanQrCode(text) {
      await page.getByLabel('QR code contents').fill(text);
      await page.getByRole('button', { name: 'Simulate scan' }).click();
    },
  };
}
