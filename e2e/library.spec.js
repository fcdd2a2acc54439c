import moment from 'moment-timezone';

import { expect, test } from './support/fixtures';
import { openTab } from './support/steps';

async function openLibrary(page, phone, practitioner) {
  await phone.launchAs(practitioner);
  await openTab(page, 'Library');
}

async function createOwnTemplate(practitioner) {
  await practitioner.http.post('/templates', {
    title: 'Evening walk',
    category: 'open_journal',
    modality: 'general',
    prompts: [{ key: 'noticed', type: 'text', label: 'What did you notice?', required: true }],
  });
}

test('a schedule for several clients starts today in each client’s time zone', async ({
  page,
  phone,
  practitioner,
}) => {
  // These zones are 25 hours apart, so their dates always differ.
  const clients = [
    await practitioner.linkClient({ displayName: 'Lani Tuala', timeZone: 'Pacific/Pago_Pago' }),
    await practitioner.linkClient({ displayName: 'Teuea Ioane', timeZone: 'Pacific/Kiritimati' }),
  ];
  await openLibrary(page, phone, practitioner);

  await page.getByRole('button', { name: 'Preview Daily mood check-in' }).click();
  await page.getByRole('button', { name: 'Schedule' }).click();
  await page.getByRole('checkbox', { name: 'Lani Tuala' }).click();
  await page.getByRole('checkbox', { name: 'Teuea Ioane' }).click();
  await page.getByRole('button', { name: 'Schedule for 2 clients' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  for (const client of clients) {
    await expect
      .poll(client.getSlots)
      .toMatchObject([{ dueDate: moment.tz(client.timeZone).format('YYYY-MM-DD'), timeOfDay: '20:00' }]);
  }
});

test('a sent activity moves to the top of the Library', async ({ page, phone, practitioner, client }) => {
  await openLibrary(page, phone, practitioner);

  await page.getByRole('button', { name: 'Send Thought record' }).click();
  await page.getByRole('checkbox', { name: client.displayName }).click();
  await page.getByRole('button', { name: 'Send to 1 client' }).click();

  await expect(page.getByRole('button', { name: /^Preview/ }).first()).toHaveAccessibleName(/^Preview Thought record/);
});

test('a practitioner’s own activity reaches the client with its prompts', async ({
  page,
  phone,
  practitioner,
  client,
}) => {
  await openLibrary(page, phone, practitioner);

  await page.getByRole('button', { name: 'Create an activity' }).click();
  await page.getByLabel('Title').fill('Evening walk');
  await page.getByLabel('Question 1', { exact: true }).fill('What did you notice?');
  await page.getByRole('button', { name: 'Add a question' }).click();
  await page.getByRole('button', { name: 'Multiple choice' }).click();
  await page.getByLabel('Question 2', { exact: true }).fill('Did you go alone?');
  await page.getByLabel('Options for question 2').fill('Yes\nNo, with someone');
  await page.getByRole('button', { name: 'Move question 2 up' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Send Evening walk' }).click();
  await page.getByRole('checkbox', { name: client.displayName }).click();
  await page.getByRole('button', { name: 'Send to 1 client' }).click();

  await expect.poll(client.getSlots).toMatchObject([
    {
      title: 'Evening walk',
      prompts: [
        { type: 'choice', label: 'Did you go alone?', options: ['Yes', 'No, with someone'] },
        { type: 'text', label: 'What did you notice?' },
        { type: 'need_help' },
      ],
    },
  ]);
});

test('editing an activity leaves a running assignment on its version', async ({
  page,
  phone,
  practitioner,
  client,
}) => {
  await createOwnTemplate(practitioner);
  await practitioner.assignTemplate(client, 'Evening walk');
  await openLibrary(page, phone, practitioner);

  await page.getByRole('button', { name: 'Preview Evening walk' }).click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByLabel('Question 1', { exact: true }).fill('What did you hear?');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Preview Evening walk' }).click();

  await expect(page.getByRole('dialog').getByText('What did you hear?')).toBeVisible();
  expect(await client.getSlots()).toMatchObject([{ prompts: [{ label: 'What did you notice?' }] }]);
});

test('a retired activity leaves the Library', async ({ page, phone, practitioner }) => {
  await createOwnTemplate(practitioner);
  await openLibrary(page, phone, practitioner);

  await page.getByRole('button', { name: 'Preview Evening walk' }).click();
  await page.getByRole('button', { name: 'Retire' }).click();
  await page.getByRole('button', { name: 'Retire activity' }).click();

  await page.getByText('Evening walk retired').waitFor();
  await expect(page.getByText('Evening walk', { exact: true })).toBeHidden();
});
