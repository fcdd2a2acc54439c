import { expect, test } from './support/fixtures';

test('the availability note reaches the companion app with the crisis notice', async ({
  page,
  phone,
  practitioner,
  client,
}) => {
  await phone.launchAs(practitioner);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Availability note' }).click();

  await page.getByLabel('Your note').fill('I reply on weekdays.');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Availability note saved')).toBeVisible();
  expect(await client.getLink()).toMatchObject({
    availabilityNote: 'I reply on weekdays.',
    crisisNotice: expect.stringContaining('988'),
  });
});

test('a restored client is back on Clients', async ({ page, phone, practitioner, client }) => {
  await practitioner.http.patch(`/links/${client.linkId}`, { status: 'archived' });
  await phone.launchAs(practitioner);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Archived clients' }).click();

  await page.getByRole('button', { name: 'Restore Maya Okafor' }).click();
  await page.getByText('No archived clients').waitFor();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Clients' }).click();

  await expect(page.getByRole('button', { name: /^Maya Okafor/ })).toBeVisible();
});

test('signing out warns about an unsent message', async ({ page, phone, practitioner, client }) => {
  await phone.launchAs(practitioner);
  await page.getByRole('button', { name: client.displayName }).click();
  await page.getByRole('tab', { name: 'Messages' }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('See you on Monday.');
  await phone.setAirplaneMode(true);
  await page.getByRole('button', { name: 'Send message' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();

  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByText('One message or activity hasn’t been sent yet.')).toBeVisible();
});
