import { createPdf } from './support/files';
import { expect, test } from './support/fixtures';
import { getClientRow, getComposer, openClientTab, openTab, sendMessage } from './support/steps';

const getOwnMessage = (page, text, status) =>
  page.getByRole('group', { name: new RegExp(`^You: ${text}, .*${status}$`) });
const getStoredTexts = async (client) => (await client.getMessages()).map(({ text }) => text);

async function openEmptyThread(page) {
  await openClientTab(page, 'Messages');
  await expect(page.getByText('No messages yet')).toBeVisible();
}

test.beforeEach(async ({ client, page, phone, practitioner }) => {
  await phone.launchAs(practitioner);
  await expect(page.getByText(client.displayName)).toBeVisible();
});

test('acceptance check 9: in airplane mode a message is queued, then delivered once', async ({
  client,
  page,
  phone,
}) => {
  await openEmptyThread(page);
  await phone.setAirplaneMode(true);

  await sendMessage(page, 'See you at 2');
  await expect(getOwnMessage(page, 'See you at 2', 'Queued')).toBeVisible();
  expect(await getStoredTexts(client)).toEqual([]);

  await phone.setAirplaneMode(false);
  await expect(getOwnMessage(page, 'See you at 2', 'Sent')).toBeVisible();
  expect(await getStoredTexts(client)).toEqual(['See you at 2']);
});

test('acceptance check 11: with messaging off in Settings, Messages shows a note and no composer', async ({ page }) => {
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: /^Messaging/ }).click();
  await openTab(page, 'Clients');

  await openClientTab(page, 'Messages');

  await expect(page.getByText('Messaging is off', { exact: true })).toBeVisible();
  await expect(getComposer(page)).toHaveCount(0);
});

test('a conversation runs both ways, with live unread counts and read receipts', async ({ client, page }) => {
  await client.sendMessage('Could we talk about work?');
  await expect(getClientRow(page)).toContainText('1 unread');
  await getClientRow(page).click();
  await client.sendMessage('It was a hard week');

  await openTab(page, 'Messages, 2 new');
  await expect(page.getByText('It was a hard week')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Messages', exact: true })).toBeVisible();
  expect((await client.getMessages()).map(({ readBy }) => readBy.length)).toEqual([1, 1]);

  await sendMessage(page, 'Of course');
  await expect(getOwnMessage(page, 'Of course', 'Sent')).toBeVisible();
  await client.readMessages();
  await expect(getOwnMessage(page, 'Of course', 'Read')).toBeVisible();
});

test('the thread shows that the client is typing', async ({ client, page }) => {
  await openEmptyThread(page);

  // The app receives `typing` only after it has joined the channel, so the event is repeated.
  await expect(async () => {
    await client.sendTyping();
    await expect(page.getByText('Maya is typing…')).toBeVisible({ timeout: 2_000 });
  }).toPass();
});

test('queued messages survive a relaunch, and missed ones appear after the reconnect', async ({
  client,
  page,
  phone,
}) => {
  await openEmptyThread(page);
  await phone.setAirplaneMode(true);
  await sendMessage(page, 'First');
  await sendMessage(page, 'Second');
  await client.sendMessage('Sent meanwhile');

  await phone.relaunch();
  await openClientTab(page, 'Messages');
  await expect(getOwnMessage(page, 'Second', 'Queued')).toBeVisible();
  await phone.setAirplaneMode(false);

  await expect(getOwnMessage(page, 'Second', 'Sent')).toBeVisible();
  await expect(page.getByText('Sent meanwhile')).toBeVisible();
  expect(await getStoredTexts(client)).toEqual(['Sent meanwhile', 'First', 'Second']);
});

test('a message whose acknowledgement is lost is sent again and stored once', async ({ client, page, phone }) => {
  let sendCount = 0;
  await page.routeWebSocket(/socket\.io/, (appSide) => {
    const serverSide = appSide.connectToServer();
    appSide.onMessage((frame) => {
      if (frame.includes('message:send') && ++sendCount === 1) {
        // The server replies only after the commit.
        serverSide.onMessage(() => appSide.close());
      }
      serverSide.send(frame);
    });
  });
  await phone.relaunch();
  await openEmptyThread(page);

  await sendMessage(page, 'Hello');

  await expect.poll(() => sendCount).toBe(2);
  await expect(getOwnMessage(page, 'Hello', 'Sent')).toHaveCount(1);
  expect(await getStoredTexts(client)).toEqual(['Hello']);
});

test('a queued message whose link is archived meanwhile fails with the reason', async ({
  client,
  page,
  phone,
  practitioner,
}) => {
  await openEmptyThread(page);
  await phone.setAirplaneMode(true);
  await sendMessage(page, 'Hello');
  await practitioner.http.patch(`/links/${client.linkId}`, { status: 'archived' });

  await phone.setAirplaneMode(false);

  await expect(page.getByText(/wasn’t sent\. This client has been archived\./)).toBeVisible();
});

test('an attachment reaches the client, and becomes "File removed" once deleted', async ({
  client,
  page,
  phone,
  practitioner,
}) => {
  await openEmptyThread(page);
  await page.getByRole('button', { name: 'Attach a file' }).click();
  await phone.pickFile(createPdf('План 测试.pdf'), () => page.getByRole('button', { name: 'Choose a PDF' }).click());

  await sendMessage(page, 'Our plan');
  await expect(getOwnMessage(page, 'Our plan', 'Sent')).toBeVisible();
  const [{ attachment }] = await client.getMessages();
  expect(attachment.name).toBe('План 测试.pdf');

  await practitioner.http.delete(`/files/${attachment.id}`);
  await expect(page.getByText('File removed')).toBeVisible();
});

test('4,000 emoji are delivered', async ({ client, page }) => {
  await openEmptyThread(page);

  await sendMessage(page, '🙂'.repeat(4_000));

  await expect.poll(() => getStoredTexts(client)).toEqual(['🙂'.repeat(4_000)]);
});

test('a reply quotes its entry, and the quote opens that entry', async ({ client, page, practitioner }) => {
  await practitioner.assignTemplate(client, 'Gratitude journal');
  const response = await client.answerSlot({ text: 'A walk with my sister' });
  await openClientTab(page, /^Entries/);
  await page
    .getByRole('button', { name: /Gratitude journal/ })
    .last()
    .click();
  await page.getByRole('button', { name: /^Reply/ }).click();

  await sendMessage(page, 'How lovely');
  await expect(getOwnMessage(page, 'How lovely', 'Sent')).toBeVisible();
  expect(await client.getMessages()).toMatchObject([{ responseId: response.id }]);

  await page.getByRole('button', { name: /^Open entry: Gratitude journal/ }).click();
  await expect(page.getByRole('button', { name: /^Reply/ })).toBeVisible();
});
