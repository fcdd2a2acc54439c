import { expect, test } from './support/fixtures';
import { openClientTab } from './support/steps';

function buildTemplate(label) {
  return {
    title: 'Evening review',
    category: 'open_journal',
    modality: 'general',
    prompts: [{ key: 'review', type: 'text', label, required: true }],
  };
}

async function openEntry({ page, phone, practitioner }, title) {
  await phone.launchAs(practitioner);
  await openClientTab(page, 'Entries, 1 new');
  await page.getByRole('button', { name: `${title}, New` }).click();
}

test('an entry shows the old prompts after its template is edited', async ({ page, phone, practitioner, client }) => {
  const template = await practitioner.http.post('/templates', buildTemplate('What went well?'));
  await practitioner.assignTemplate(client, 'Evening review');
  await client.answerSlot();
  await practitioner.http.put(`/templates/${template.id}`, buildTemplate('What was hard?'));

  await openEntry({ page, phone, practitioner }, 'Evening review');

  await expect(page.getByText('What went well?')).toBeVisible();
  await expect(page.getByText('What was hard?')).toHaveCount(0);
});

test('opening an entry clears the count on the Entries tab', async ({ page, phone, practitioner, client }) => {
  await practitioner.assignTemplate(client, 'Open journal');
  await client.answerSlot();

  await openEntry({ page, phone, practitioner }, 'Open journal');
  await page.getByRole('button', { name: 'Send activity' }).waitFor();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('tab', { name: 'Entries', exact: true })).toBeVisible();
});

test('a PHQ-9 with item 9 above 0 shows its band and a help request', async ({ page, phone, practitioner, client }) => {
  await practitioner.assignTemplate(client, 'PHQ-9');
  await client.answerSlot({ answers: { item_9: 'Several days' } });

  await openEntry({ page, phone, practitioner }, 'PHQ-9');

  await expect(page.getByRole('img', { name: 'Total score 1 out of 27, Minimal' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Mark as addressed' })).toBeVisible();
});
