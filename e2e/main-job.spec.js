import { createClient, createUniqueEmail } from './support/accounts';
import { signUp } from './support/auth-steps';
import { expect, test } from './support/fixtures';
import { openTab, submitInvitation } from './support/steps';

const JOURNAL_TEXT = 'My sister called just to ask how I was.';

test('a new practitioner signs up, links a client, sends an activity and reads the answer', async ({ page, phone }) => {
  const client = await createClient();
  await phone.launchSignedOut();

  await test.step('sign up', () => signUp(page, { email: createUniqueEmail() }));

  await test.step('invite the client, who redeems the code', async () => {
    await page.getByRole('button', { name: 'Invite a client' }).click();
    await submitInvitation(page, 'Noah Kim', client.email);
    await page.getByRole('button', { name: 'Copy code' }).click();
    await page.getByRole('button', { name: 'Done' }).click();
    await client.redeemCode(await phone.getClipboardText());
  });

  await test.step('send Gratitude journal, which the client answers', async () => {
    await page.getByRole('button', { name: /^Noah Kim/ }).click();
    await openTab(page, 'Activities');
    await page.getByRole('button', { name: 'Send an activity' }).last().click();
    await page.getByRole('button', { name: 'Send Gratitude journal' }).click();
    await expect.poll(client.getSlots).toHaveLength(1);
    await client.answerSlot({ mood: 8, text: JOURNAL_TEXT });
  });

  await test.step('read the overview', async () => {
    await openTab(page, 'Overview');
    await expect(page.getByText('8.0 / 10')).toBeInViewport();
    await expect(page.getByText('100%')).toBeVisible();
  });

  await test.step('open the entry', async () => {
    await page.getByRole('button', { name: JOURNAL_TEXT }).click();
    await expect(page.getByRole('heading', { name: 'Entry', exact: true })).toBeVisible();
    await expect(page.getByText(JOURNAL_TEXT).last()).toBeVisible();
  });
});
