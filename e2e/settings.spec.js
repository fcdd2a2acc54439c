import { expect, test } from './support/fixtures';
import { getClientRow, getComposer, openClientTab, openTab } from './support/steps';

test('the availability note reaches the companion app with the crisis notice', async ({
  page,
  phone,
  practitioner,
  client,
}) => {
  await phone.launchAs(practitioner);
  await openTab(page, 'Settings');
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
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Archived clients' }).click();

  await page.getByRole('button', { name: 'Restore Maya Okafor' }).click();
  await page.getByText('No archived clients').waitFor();
  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'Clients');

  await expect(getClientRow(page)).toBeVisible();
});

test('signing out warns about an unsent message', async ({ page, phone, practitioner, client: _client }) => {
  await phone.launchAs(practitioner);
  await openClientTab(page, 'Messages');
  await getComposer(page).fill('See you on Monday.');
  await phone.setAirplaneMode(true);
  await page.getByRole('button', { name: 'Send message' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'Settings');

  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByText('One message or activity hasn’t been sent yet.')).toBeVisible();
});
