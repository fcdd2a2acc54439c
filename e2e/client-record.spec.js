import { readFile } from 'node:fs/promises';

import { PASSWORD } from './support/accounts';
import { expect, test } from './support/fixtures';
import { getClientRow } from './support/steps';

async function openClientMenu(page, phone, practitioner) {
  await phone.launchAs(practitioner);
  await getClientRow(page).click();
  await page.getByRole('button', { name: 'Client options' }).click();
}

test('a renamed client has the new name on Clients', async ({ page, phone, practitioner, client: _client }) => {
  await openClientMenu(page, phone, practitioner);

  await page.getByRole('button', { name: 'Rename' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Maya Okafor-Lindqvist');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: /^Maya Okafor-Lindqvist/ })).toBeVisible();
});

test('the messaging switch reaches the companion app', async ({ page, phone, practitioner, client }) => {
  await openClientMenu(page, phone, practitioner);

  await page.getByRole('switch', { name: 'Messaging' }).click();

  await expect.poll(client.getLink).toMatchObject({ messagingEnabled: false });
});

test('the record is exported as a ZIP after the password', async ({ page, phone, practitioner, client: _client }) => {
  await openClientMenu(page, phone, practitioner);

  await page.getByRole('button', { name: 'Export record' }).click();
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Continue' }).click(),
  ]);

  expect(await readFile(await download.path(), 'latin1')).toMatch(/^PK.*record\.html/s);
});

test('an archived client leaves Clients, after a warning about the open help request', async ({
  page,
  phone,
  practitioner,
  client,
}) => {
  await practitioner.assignTemplate(client, 'Daily mood check-in');
  await client.answerSlot({ needHelp: 'Can we talk?' });
  await openClientMenu(page, phone, practitioner);

  await page.getByRole('button', { name: 'Archive client' }).click();
  await expect(page.getByText('Maya has a request for help')).toBeVisible();
  await page.getByRole('button', { name: 'Archive', exact: true }).click();

  await expect(page.getByText('No clients yet')).toBeVisible();
  expect((await practitioner.http.get('/links/archived')).items).toMatchObject([{ linkId: client.linkId }]);
});

test('a client who is archived on another device is replaced by a button to Clients', async ({
  page,
  phone,
  practitioner,
  client,
}) => {
  await phone.launchAs(practitioner);
  await getClientRow(page).click();
  await page.getByRole('button', { name: /^Next session/ }).waitFor();

  await practitioner.http.patch(`/links/${client.linkId}`, { status: 'archived' });
  await page.getByRole('button', { name: 'Back to Clients' }).click();

  await expect(page.getByText('No clients yet')).toBeVisible();
});
