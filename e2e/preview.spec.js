import { createPractitioner, PASSWORD } from './support/accounts';
import { expect, test } from './support/fixtures';

test.describe('development panel', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('its authenticator code signs a practitioner in', async ({ page }) => {
    const practitioner = await createPractitioner();
    const app = page.frameLocator('iframe');
    await page.goto('/');
    await app.getByRole('textbox', { name: 'Email' }).fill(practitioner.email);
    await app.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
    await app.getByRole('button', { name: 'Continue' }).click();
    await expect(app.getByRole('button', { name: /recovery code/ })).toBeVisible();

    const code = await page.locator('.row', { hasText: practitioner.email }).getByRole('button').textContent();
    await page.keyboard.type(code);

    await expect(app.getByText('No clients yet')).toBeVisible();
  });

  test('its simulator sends a message that the app counts as unread', async ({ page, practitioner, client }) => {
    await page.goto('/');
    await page
      .locator('iframe')
      .evaluate((frame, url) => frame.setAttribute('src', url), `/?signIn=${practitioner.email}`);
    await page.getByLabel('Act as').fill(client.email);

    await page.getByPlaceholder('Message').fill('Running late');
    await page.getByRole('button', { name: 'Send', exact: true }).click();

    await expect(page.frameLocator('iframe').getByText('1 unread')).toBeVisible();
  });
});

test('airplane mode closes the open socket', async ({ page, phone, practitioner }) => {
  const socketOpened = page.waitForEvent('websocket', (webSocket) => webSocket.url().includes('/socket.io/'));
  await phone.launchAs(practitioner);
  const webSocket = await socketOpened;

  await phone.setAirplaneMode(true);

  await expect.poll(() => webSocket.isClosed()).toBe(true);
});

test('a push reaches the home screen while the app is in the background', async ({
  page,
  phone,
  practitioner,
  client,
}) => {
  await practitioner.assignTemplate(client, 'Gratitude journal');
  await phone.launchAs(practitioner);
  await phone.sendToBackground();

  await client.answerSlot();

  await expect(page.getByRole('button', { name: 'Activity completed' })).toBeVisible();
});

test('a backdated request dates its record in the past', async ({ practitioner }) => {
  const invitation = { inviteeName: 'Noah Feldman', inviteeEmail: 'noah@example.com' };

  await practitioner.backdateByDays(15).http.post('/invitations', invitation);

  expect((await practitioner.http.get('/invitations')).items).toMatchObject([{ status: 'expired' }]);
});
