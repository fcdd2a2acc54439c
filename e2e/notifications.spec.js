import { expect, test } from './support/fixtures';
import { openTab } from './support/steps';

const JOURNAL_TEXT = 'I walked by the river with my sister.';

async function answerJournalInBackground({ phone, practitioner, client }) {
  await practitioner.assignTemplate(client, 'Open journal');
  await phone.sendToBackground();
  const response = await client.answerSlot({ text: JOURNAL_TEXT });
  await expect.poll(phone.getDeliveredPushes).toHaveLength(1);

  return response;
}

async function launchAndRegisterForPushes(page, phone, practitioner) {
  await Promise.all([page.waitForResponse('**/me/push-token'), phone.launchAs(practitioner)]);
}

test('acceptance check 7: a push reads "Activity completed", has no content and opens Entry Detail', async ({
  page,
  phone,
  practitioner,
  client,
}) => {
  await launchAndRegisterForPushes(page, phone, practitioner);

  const response = await answerJournalInBackground({ phone, practitioner, client });
  const [{ title, data }] = await phone.getDeliveredPushes();
  await phone.tapPush('Activity completed');

  expect(title).toBe('Activity completed');
  expect(data).toEqual({
    notificationId: expect.any(String),
    kind: 'completion',
    refId: response.id,
    linkId: client.linkId,
  });
  await expect(page.getByRole('heading', { name: 'Entry', exact: true })).toBeVisible();
  await expect(page.getByText(JOURNAL_TEXT).first()).toBeVisible();
});

test('a push tapped after the auto-lock delay opens Entry Detail only after unlock', async ({
  page,
  phone,
  practitioner,
  client,
}) => {
  await launchAndRegisterForPushes(page, phone, practitioner);
  const response = await answerJournalInBackground({ phone, practitioner, client });
  await phone.setBiometrics('reject');
  await page.clock.setSystemTime(Date.now() + 16 * 60_000);

  await phone.tapPush('Activity completed');

  await expect(page.getByText('Midweek is locked')).toBeVisible();
  await expect(page.getByText(JOURNAL_TEXT)).toHaveCount(0);
  expect((await practitioner.http.get(`/responses/${response.id}`)).seenByPractitioner).toBe(false);

  await phone.setBiometrics('accept');
  await page.getByRole('button', { name: 'Unlock with Face ID' }).click();

  await expect(page.getByRole('heading', { name: 'Entry', exact: true })).toBeVisible();
});

test('the list fills while the permission is denied', async ({ page, phone, practitioner, client }) => {
  await phone.launchAs(practitioner);
  await phone.setNotificationPermission('denied');

  await client.sendMessage('Could we move Thursday?');
  await openTab(page, 'Notifications, 1 new');

  await expect(page.getByRole('button', { name: /New message, Maya Okafor/ })).toBeVisible();
});

test('a message notification opens the conversation', async ({ page, phone, practitioner, client }) => {
  await client.sendMessage('Could we move Thursday?');
  await phone.launchAs(practitioner);

  await openTab(page, 'Notifications');
  await page.getByRole('button', { name: 'New message' }).click();

  await expect(page.getByText('Could we move Thursday?')).toBeVisible();
});

test('marking all as read clears the badge', async ({ page, phone, practitioner, client }) => {
  await client.sendMessage('Could we move Thursday?');
  await phone.launchAs(practitioner);

  await openTab(page, 'Notifications, 1 new');
  await page.getByRole('button', { name: 'Mark all as read' }).click();

  await expect(page.getByRole('tab', { name: 'Notifications', exact: true })).toBeVisible();
});
