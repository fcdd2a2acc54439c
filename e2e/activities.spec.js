import { expect, test } from './support/fixtures';
import { openClientTab } from './support/steps';
import { getDate } from './support/time';

const MOOD_CHECK_IN = 'Daily mood check-in';

async function sendGratitudeJournal(page) {
  await page.getByRole('button', { name: 'Send an activity' }).click();
  await page.getByRole('button', { name: 'Send Gratitude journal' }).click();
}

async function listAssignments(practitioner, { linkId }) {
  return (await practitioner.http.get(`/links/${linkId}/assignments`)).items;
}

test('acceptance check 5: sending Gratitude journal adds an active once assignment', async ({
  page,
  phone,
  practitioner,
  client,
}) => {
  await phone.launchAs(practitioner);
  await openClientTab(page, 'Activities');

  await sendGratitudeJournal(page);

  await expect(page.getByRole('group', { name: 'Gratitude journal, Active, Once · Sent just now' })).toBeVisible();
  expect(await listAssignments(practitioner, client)).toMatchObject([
    { title: 'Gratitude journal', status: 'active', recurrence: 'once' },
  ]);
});

test('acceptance check 6: a daily assignment paused on day 3 has no slot on day 4', async ({
  page,
  phone,
  practitioner,
  client,
}) => {
  const { id } = await practitioner.backdateByDays(2).assignTemplate(client, MOOD_CHECK_IN, { recurrence: 'daily' });
  await phone.launchAs(practitioner);
  await openClientTab(page, 'Activities');

  await page.getByRole('button', { name: `Options for ${MOOD_CHECK_IN}` }).click();
  await page.getByRole('button', { name: /^Pause/ }).click();

  await expect(page.getByRole('group', { name: `${MOOD_CHECK_IN}, Paused` })).toBeVisible();
  const slots = await practitioner.http.get(`/assignments/${id}/slots`, {
    params: { startDate: getDate(-2), endDate: getDate(1) },
  });
  expect(slots.items.map(({ dueDate }) => dueDate)).toEqual([getDate(-2), getDate(-1), getDate(0)]);
});

test('sending an activity takes 4 taps from Clients', async ({ page, phone, practitioner, client }) => {
  await phone.launchAs(practitioner);

  await page.getByRole('button', { name: client.displayName }).tap();
  await page.getByRole('tab', { name: 'Activities' }).tap();
  await page.getByRole('button', { name: 'Send an activity' }).tap();
  await page.getByRole('button', { name: 'Send Gratitude journal' }).tap();

  await expect.poll(client.getSlots).toMatchObject([{ title: 'Gratitude journal' }]);
});

test('a double tap on Send creates one assignment', async ({ page, phone, practitioner, client }) => {
  await phone.launchAs(practitioner);
  await openClientTab(page, 'Activities');
  await page.getByRole('button', { name: 'Send an activity' }).click();

  await page.getByRole('button', { name: 'Send Gratitude journal' }).dblclick();

  await expect(page.getByRole('group', { name: 'Gratitude journal, Active' })).toBeVisible();
  expect(await listAssignments(practitioner, client)).toHaveLength(1);
});

test('Undo withdraws a sent activity from the client', async ({ page, phone, practitioner, client }) => {
  await phone.launchAs(practitioner);
  await openClientTab(page, 'Activities');
  await sendGratitudeJournal(page);
  await page.getByRole('group', { name: 'Gratitude journal, Active' }).waitFor();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByRole('group', { name: 'Gratitude journal, Cancelled' })).toBeVisible();
  expect(await client.getSlots()).toEqual([]);
});

test('an activity sent offline is queued, then delivered once', async ({ page, phone, practitioner, client }) => {
  await phone.launchAs(practitioner);
  await openClientTab(page, 'Activities');
  await page.getByText('No activities yet').waitFor();
  await phone.setAirplaneMode(true);
  await sendGratitudeJournal(page);
  await page.getByRole('group', { name: 'Gratitude journal, Queued' }).waitFor();

  await phone.setAirplaneMode(false);

  await expect(page.getByRole('group', { name: 'Gratitude journal, Active' })).toBeVisible();
  expect(await listAssignments(practitioner, client)).toHaveLength(1);
});

test('an edited time, end date and note reach the server', async ({ page, phone, practitioner, client }) => {
  await practitioner.assignTemplate(client, MOOD_CHECK_IN, { recurrence: 'daily', timeOfDay: '20:00' });
  await phone.launchAs(practitioner);
  await openClientTab(page, 'Activities');
  await page.getByRole('button', { name: `Options for ${MOOD_CHECK_IN}` }).click();
  await page.getByRole('button', { name: /^Edit, Time of day/ }).click();

  await page.getByRole('button', { name: /^Time of day/ }).click();
  await phone.pickTime('07:30');
  await page.getByRole('button', { name: /^Ends/ }).click();
  await phone.pickDate(getDate(14));
  await page.getByLabel('Note (optional)').fill('Mornings suit you better.');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('group', { name: `${MOOD_CHECK_IN}, Active, Daily at 7:30 AM` })).toBeVisible();
  expect(await listAssignments(practitioner, client)).toMatchObject([
    { timeOfDay: '07:30', endDate: getDate(14), note: 'Mornings suit you better.' },
  ]);
});
