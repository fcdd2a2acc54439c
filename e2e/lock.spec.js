import { PASSWORD } from './support/accounts';
import { expect, test } from './support/fixtures';
import { getClientRow } from './support/steps';

const getLockHeading = (page) => page.getByRole('heading', { name: 'Midweek is locked' });

test.beforeEach(async ({ page, phone, practitioner, client }) => {
  await practitioner.http.patch('/me', { autoLockMinutes: 2 });
  await page.clock.install();
  await phone.launchAs(practitioner);
  await page.getByText(client.displayName).waitFor();
  await phone.setBiometrics('reject');
});

async function suspendApp(page, phone, duration) {
  await phone.sendToBackground();
  await page.clock.fastForward(duration);
  await phone.bringToForeground();
}

async function unlockWithPassword(page) {
  await page.getByRole('button', { name: 'Use password' }).click();
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Unlock', exact: true }).click();
}

test.describe('acceptance check 12: after the auto-lock delay in the background', () => {
  test.beforeEach(async ({ page, phone }) => {
    await suspendApp(page, phone, '02:01');
    await getLockHeading(page).waitFor();
  });

  test('the clients are hidden', async ({ page }) => {
    await expect(getClientRow(page)).toHaveCount(0);
  });

  test('biometrics unlock', async ({ page, phone }) => {
    await phone.setBiometrics('accept');

    await page.getByRole('button', { name: 'Unlock with Face ID' }).click();

    await expect(getClientRow(page)).toBeVisible();
  });

  test('the password unlocks', async ({ page }) => {
    await unlockWithPassword(page);

    await expect(getClientRow(page)).toBeVisible();
  });

  test('the password unlocks in airplane mode', async ({ page, phone }) => {
    await phone.setAirplaneMode(true);

    await unlockWithPassword(page);

    await expect(getClientRow(page)).toBeVisible();
  });
});

test('a return before the delay needs no unlock', async ({ page, phone }) => {
  await suspendApp(page, phone, '01:00');

  await expect(getClientRow(page)).toBeVisible();
});

test('a touch postpones the lock', async ({ page }) => {
  await page.clock.fastForward('01:30');

  await page.getByRole('heading', { name: 'Clients', exact: true }).click();
  await page.clock.fastForward('01:30');

  await expect(getClientRow(page)).toBeVisible();
});

test('typing does not reach a field under the lock', async ({ page }) => {
  await page.getByRole('searchbox').fill('Ma');
  await page.clock.fastForward('02:01');
  await getLockHeading(page).waitFor();

  await page.keyboard.type('xyz');
  await unlockWithPassword(page);

  await expect(page.getByRole('searchbox')).toHaveValue('Ma');
});
