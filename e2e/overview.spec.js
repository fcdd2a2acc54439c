import { createHttpClient } from '../dev/simulator/http-client.mjs';
import { expect, test } from './support/fixtures';
import { serverUrl } from './support/settings';
import { getClientRow, getComposer } from './support/steps';
import { getBackdatingHeaders, getDate, getMoment } from './support/time';

const HELP_TEXT = 'Can we practice what to say?';

const getSessionStart = (dayOffset, hour = 14) => getMoment(dayOffset).hour(hour).startOf('hour');

async function createHelpRequest(practitioner, client) {
  await practitioner.assignTemplate(client, 'Daily mood check-in');
  return client.answerSlot({ needHelp: HELP_TEXT });
}

/** Opens the editor of a weekly session at 2:00 PM, two days from now. */
async function editWeeklySession({ page, phone, practitioner, client }) {
  await practitioner.http.patch(`/links/${client.linkId}`, {
    nextSessionAt: getSessionStart(2).format(),
    sessionIntervalWeeks: 1,
  });
  await phone.launchAs(practitioner);
  await getClientRow(page).click();
  await page.getByRole('button', { name: /^Next session/ }).click();
}

async function moveSessionToFourPm({ page, phone }, scopeLabel) {
  await page.getByRole('button', { name: /^Time/ }).click();
  await phone.pickTime('16:00');
  await page.getByRole('radio', { name: scopeLabel }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: /^Next session.*4:00 PM/ })).toBeVisible();
}

/** The next session as the server reports it `dayOffset` days from now, when today's access token has expired. */
async function getSessionOnDay({ practitioner, client }, dayOffset) {
  const http = createHttpClient(serverUrl, getBackdatingHeaders(-dayOffset));
  const { accessToken } = await http.post('/dev/auth-sessions', { role: 'practitioner', email: practitioner.email });
  const link = await http.get(`/links/${client.linkId}`, { headers: { Authorization: `Bearer ${accessToken}` } });
  return new Date(link.nextSessionAt);
}

test('acceptance check 8: with the session 7 days out, 5 of 7 mood responses show an average of 6.4 and 71% completion', async ({
  page,
  phone,
  practitioner,
  client,
}) => {
  await practitioner.http.patch(`/links/${client.linkId}`, { nextSessionAt: getSessionStart(7).format() });
  await practitioner.assignTemplate(client, 'Daily mood check-in', { recurrence: 'daily', startDate: getDate(-6) });
  for (const [dayOffset, mood] of [
    [-6, 7],
    [-5, 5],
    [-3, 4],
    [-1, 8],
    [0, 8],
  ]) {
    await client.answerSlot({ dueDate: getDate(dayOffset), mood });
  }
  await phone.launchAs(practitioner);

  await getClientRow(page).click();

  await expect(page.getByRole('img', { name: /^Average mood/ })).toContainText('6.4');
  await expect(page.getByRole('img', { name: /^Completion/ })).toContainText('71%');
});

test('a client’s overview is 1 tap from Clients', async ({ page, phone, practitioner, client }) => {
  await createHelpRequest(practitioner, client);
  await phone.launchAs(practitioner);

  await getClientRow(page).click();

  await expect(page.getByRole('tab', { name: 'Overview', selected: true })).toBeVisible();
  await expect(page.getByText(`“${HELP_TEXT}”`)).toBeInViewport();
});

test('replying to a help request is 2 taps from Clients, plus typing and Send', async ({
  page,
  phone,
  practitioner,
  client,
}) => {
  const response = await createHelpRequest(practitioner, client);
  await phone.launchAs(practitioner);

  await getClientRow(page).click();
  await page.getByRole('button', { name: 'Reply' }).click();
  await expect(getComposer(page)).toBeFocused();
  await page.keyboard.type('Of course.');
  await page.getByRole('button', { name: 'Send message' }).click();

  await expect.poll(client.getMessages).toMatchObject([{ text: 'Of course.', responseId: response.id }]);
});

test('addressing a help request takes the client out of Needs attention', async ({
  page,
  phone,
  practitioner,
  client,
}) => {
  await createHelpRequest(practitioner, client);
  await phone.launchAs(practitioner);
  await expect(page.getByRole('heading', { name: 'Needs attention' })).toBeVisible();
  await getClientRow(page).click();

  await page.getByRole('button', { name: 'Mark as addressed' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('heading', { name: 'All clients' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Needs attention' })).toHaveCount(0);
});

test('a session that repeats every 2 weeks is followed by the next one', async ({
  page,
  phone,
  practitioner,
  client,
}) => {
  await phone.launchAs(practitioner);
  await getClientRow(page).click();
  await page.getByRole('button', { name: /^Next session/ }).click();

  await page.getByRole('button', { name: /^Date/ }).click();
  await phone.pickDate(getDate(1));
  await page.getByRole('button', { name: /^Time/ }).click();
  await phone.pickTime('14:00');
  await page.getByRole('radio', { name: 'Every 2 weeks' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Next session tomorrow, 2:00 PM')).toBeVisible();
  expect(await getSessionOnDay({ practitioner, client }, 2)).toEqual(getSessionStart(15).toDate());
});

test('moving one session leaves the series at its time', async ({ page, phone, practitioner, client }) => {
  await editWeeklySession({ page, phone, practitioner, client });

  await moveSessionToFourPm({ page, phone }, 'This session');

  expect(await getSessionOnDay({ practitioner, client }, 3)).toEqual(getSessionStart(9, 14).toDate());
});

test('moving all sessions moves the following one too', async ({ page, phone, practitioner, client }) => {
  await editWeeklySession({ page, phone, practitioner, client });

  await moveSessionToFourPm({ page, phone }, 'All sessions');

  expect(await getSessionOnDay({ practitioner, client }, 3)).toEqual(getSessionStart(9, 16).toDate());
});

test('skipping a session shows the one after it', async ({ page, phone, practitioner, client }) => {
  await editWeeklySession({ page, phone, practitioner, client });

  await page.getByRole('button', { name: 'Skip this session' }).click();
  await page.getByRole('dialog', { name: 'Skip this session?' }).getByRole('button', { name: 'Skip' }).click();

  await expect(page.getByRole('button', { name: /^Next session/ })).toContainText(getMoment(9).format('ddd, MMM D'));
});
