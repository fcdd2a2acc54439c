import { createClient } from './support/accounts';
import { signIn } from './support/auth-steps';
import { expect, test } from './support/fixtures';
import { getComposer, submitInvitation } from './support/steps';
import { getMoment, getTimeHeaders } from './support/time';

// Day 8 is yesterday, so that the access tokens of the fixtures, which expire in real time, hold on every day.
const DAY_0 = getMoment(-9);
const CHECK_IN = 'Daily mood check-in';

/** A time in the practitioner's time zone. At noon, Los Angeles has the same date and Tokyo the next. */
const getTime = (dayNumber, hour = 12, minute = 0) =>
  DAY_0.clone().add(dayNumber, 'days').set({ hour, minute, second: 0 });

test('every count agrees with its screen through a counselor’s week', async ({ page, phone, practitioner }) => {
  test.slow();
  const maya = await createClient({ displayName: 'Maya Okafor' });
  const kenji = await createClient({ displayName: 'Kenji Sato', timeZone: 'Asia/Tokyo' });
  const lucia = await createClient({ displayName: 'Lucía Ortega', timeZone: 'America/Los_Angeles' });

  const getButton = (name) => page.getByRole('button', { name });
  const getRow = ({ displayName }) => getButton(new RegExp(`^${displayName}`));
  const getTab = (title) => page.getByRole('tab', { name: title });
  const getFigure = (title) => page.getByRole('img', { name: new RegExp(`^${title}`) });
  const getActivity = (title) => page.getByRole('group', { name: title });
  const getHeading = (name) => page.getByRole('heading', { name, exact: true });
  const goBack = () => page.getByRole('button', { name: 'Back', exact: true }).last().click();
  const expectBadge = (title, count) =>
    expect(getTab(title)).toHaveAccessibleName(count ? `${title}, ${count} new` : title);

  async function setClocks(time) {
    await page.setExtraHTTPHeaders(getTimeHeaders(time));
    await page.clock.setSystemTime(time.toDate());
  }

  /** The system suspends the app and closes its socket until `time`. `actAsClients` runs meanwhile. */
  async function suspendUntil(time, actAsClients) {
    await phone.sendToBackground();
    await phone.setAirplaneMode(true);
    await actAsClients?.();
    await setClocks(time);
    await phone.setAirplaneMode(false);
    await phone.bringToForeground();
  }

  await test.step('day 1: the practitioner invites one client and accepts two', async () => {
    await page.clock.install();
    await setClocks(getTime(1));
    await phone.launchAs(practitioner);
    await getButton('Invite a client').click();
    await submitInvitation(page, maya.displayName, maya.email);
    await getButton('Copy code').click();
    await getButton('Done').click();
    await expect(getButton('Pending invitations, 1')).toBeVisible();

    await kenji.backdateTo(getTime(1)).invitePractitioner(practitioner.email);
    await lucia.backdateTo(getTime(1)).invitePractitioner(practitioner.email);
    await expect(getButton('Pending invitations, 3')).toBeVisible();
    await expectBadge('Notifications', 2);

    await maya.backdateTo(getTime(1)).redeemCode(await phone.getClipboardText());
    await getButton('Pending invitations, 2').click();
    await getButton(`Accept, ${kenji.displayName}`).click();
    await getButton(`Accept, ${lucia.displayName}`).click();
    await expect(page.getByText('Accepted', { exact: true })).toHaveCount(3);
    await goBack();
    await expect(getButton(/No activity yet$/)).toHaveCount(3);
    await expect(getButton('Pending invitations')).toBeHidden();
    await expectBadge('Notifications', 0);
  });

  await test.step('day 1: everyone gets a daily check-in, and Maya a weekly session', async () => {
    await getTab('Library').click();
    await getButton(`Preview ${CHECK_IN}`).click();
    await getButton('Schedule').click();
    for (const { displayName } of [maya, kenji, lucia]) {
      await page.getByRole('checkbox', { name: displayName }).click();
    }
    await getButton('Schedule for 3 clients').click();
    await getButton('Save').click();

    await getTab('Clients').click();
    await getRow(maya).click();
    await getButton(/^Next session/).click();
    await getButton(/^Date/).click();
    await phone.pickDate(getTime(8).format('YYYY-MM-DD'));
    await getButton(/^Time/).click();
    await phone.pickTime('14:00');
    await page.getByRole('radio', { name: 'Every week' }).click();
    await getButton('Save').click();
    await expect(getButton(/^Next session.*2:00 PM, Every week/)).toBeVisible();
    await expect(getFigure('Completion')).toHaveAccessibleName(/0%, 0 of 1 done, 1 still open/);
  });

  await test.step('day 1: an answer updates the open screens', async () => {
    await maya.backdateTo(getTime(1)).answerSlot({ mood: 6 });
    await expect(getFigure('Completion')).toHaveAccessibleName(/100%, 1 of 1 done$/);
    await expectBadge('Entries', 1);
    await goBack();
    await expect(getRow(maya)).toHaveAccessibleName(/1 done, Average mood 6\.0/);
    await expectBadge('Notifications', 1);
  });

  await test.step('day 2: a help request and two messages arrived overnight', async () => {
    await suspendUntil(getTime(2), async () => {
      await maya.backdateTo(getTime(2, 8)).answerSlot({ mood: 4, needHelp: 'Can we practice what to say?' });
      await kenji.backdateTo(getTime(2, 9)).sendMessage('I can’t sleep.');
      await kenji.backdateTo(getTime(2, 9, 5)).sendMessage('Could we talk about it?');
    });
    await expect(getRow(maya)).toHaveAccessibleName(/Needs help, 2 done, Average mood 5\.0/);
    await expect(getRow(kenji)).toHaveAccessibleName(/2 unread, Active 2 h ago/);
    await expectBadge('Notifications', 3);

    await getRow(maya).click();
    await expectBadge('Entries', 2);
    await getButton('Reply').click();
    await getComposer(page).fill('Of course.');
    await getButton('Send message').click();
    await expect(page.getByRole('group', { name: /^You: Of course\., 12:00 PM · Sent/ })).toBeVisible();
    await getTab('Overview').click();
    await getButton('Mark as addressed').click();
    await getTab('Entries').click();
    await getButton(/New, Mood 4/).click();
    await expect(getHeading('Entry')).toBeVisible();
    await expect(getButton('Reopen').last()).toBeVisible();
    await goBack();
    await expectBadge('Entries', 1);
    await expect(getButton(`${CHECK_IN}, New`)).toHaveCount(1);
    await goBack();
    await expect(getRow(maya)).toHaveAccessibleName(/^Maya Okafor, 2 done/);
    await expectBadge('Notifications', 2);

    await getTab('Notifications').click();
    await expect(getButton(/Unread$/)).toHaveCount(2);
    await getButton(/^2 new messages, Kenji/).click();
    await expect(page.getByText('Could we talk about it?')).toBeVisible();
    await expectBadge('Messages', 0);
    await goBack();
    await expectBadge('Notifications', 1);
    await getTab('Clients').click();
    await expect(getHeading('Needs attention')).toBeHidden();
  });

  await test.step('day 3: Kenji’s check-in is paused, and a journal is sent without a connection', async () => {
    await suspendUntil(getTime(3), () => kenji.backdateTo(getTime(3, 11)).answerSlot({ mood: 5 }));
    await getRow(kenji).click();
    await getTab('Activities').click();
    await expect(getActivity(CHECK_IN)).toHaveAccessibleName(/Active.*1 of 3 done/);
    await getButton(`Options for ${CHECK_IN}`).click();
    await getButton(/^Pause/).click();
    await expect(getActivity(CHECK_IN)).toHaveAccessibleName(/Paused/);

    await phone.setAirplaneMode(true);
    await getButton('Send an activity').last().click();
    await getButton('Send Gratitude journal').click();
    await expect(getActivity('Gratitude journal')).toHaveAccessibleName(/Queued/);
    await phone.setAirplaneMode(false);
    await expect(getActivity('Gratitude journal')).toHaveAccessibleName(/Active/);
  });

  await test.step('day 4: the screen that stayed open shows the night’s answer', async () => {
    await suspendUntil(getTime(4), async () => {
      await kenji.backdateTo(getTime(4, 7)).answerSlot({ title: 'Gratitude journal', mood: 8 });
      await maya.backdateTo(getTime(4, 8)).answerSlot({ mood: 7 });
    });
    await expect(getActivity('Gratitude journal')).toHaveAccessibleName(/Completed/);
    await expectBadge('Entries', 2);
    await getTab('Overview').click();
    await expect(getFigure('Completion')).toHaveAccessibleName(/50%, 2 of 4 done$/);
    await expect(getFigure('Average mood')).toHaveAccessibleName(/6\.5 out of 10/);
  });

  await test.step('day 5: a session expiry keeps a half-written message and a half-set session', async () => {
    await suspendUntil(getTime(5));
    await getTab('Messages').click();
    await getComposer(page).fill('About your sleep:');
    await getTab('Overview').click();
    await getButton(/^Next session/).click();
    await getButton(/^Time/).click();
    await phone.pickTime('19:30');

    await practitioner.revokeOtherAuthSession();
    await signIn(page, practitioner, getTimeHeaders(getTime(5)));

    await getRow(kenji).click();
    await getTab('Messages').click();
    await expect(getComposer(page)).toHaveValue('About your sleep:');
    await getTab('Overview').click();
    await getButton(/^Next session/).click();
    await expect(getButton(/^Time/)).toHaveAccessibleName('Time, 7:30 PM');
    await getButton(/^Date/).click();
    await phone.pickDate(getTime(7).format('YYYY-MM-DD'));
    await getButton('Save').click();
    await expect(getButton(/^Next session.*7:30 PM/)).toBeVisible();
    await goBack();
  });

  await test.step('day 6: Lucía’s missing check-ins are flagged', async () => {
    await expect(getRow(lucia)).toHaveAccessibleName('Lucía Ortega, No activity yet');
    await suspendUntil(getTime(6), () => maya.backdateTo(getTime(6, 8)).answerSlot({ mood: 8 }));
    await expect(getRow(lucia)).toHaveAccessibleName(/No check-in for 5 days/);
    await expectBadge('Notifications', 5);
    await getTab('Notifications').click();
    await expect(getButton(/Unread$/)).toHaveCount(5);
    await getButton('Mark all as read').click();
    await expectBadge('Notifications', 0);
    await getTab('Clients').click();
  });

  await test.step('day 7: midnight passes while Clients is on screen', async () => {
    await suspendUntil(getTime(7, 23, 58), () => maya.backdateTo(getTime(7, 20)).answerSlot({ mood: 7 }));
    await expect(getRow(kenji)).toHaveAccessibleName(/2 done.*Session 7:30 PM/);
    await expect(getRow(maya)).toHaveAccessibleName(/5 done, Average mood 6\.4 out of 10, Active 3 h ago/);
    await expectBadge('Notifications', 1);

    await page.setExtraHTTPHeaders(getTimeHeaders(getTime(8, 0, 1)));
    await page.clock.fastForward('03:00');
    await expect(getButton(/Active|No activity/).first()).toHaveAccessibleName(/^Maya.*Session 2:00 PM/);
    await expect(getRow(kenji)).toHaveAccessibleName(/^Kenji Sato, Average mood/);
    await getTab('Notifications').click();
    await expect(getHeading('Yesterday')).toBeVisible();
    await getTab('Clients').click();
  });

  await test.step('day 8: Maya’s week is reviewed before her session, and Lucía is archived', async () => {
    await suspendUntil(getTime(8, 13, 50));
    await getRow(maya).click();
    await expect(page.getByText('Next session today, 2:00 PM')).toBeVisible();
    await expect(getFigure('Average mood')).toHaveAccessibleName(/6\.4 out of 10/);
    await expect(getFigure('Completion')).toHaveAccessibleName(/71%, 5 of 7 done$/);
    await expectBadge('Entries', 4);
    await getTab('Entries').click();
    await expect(getButton(`${CHECK_IN}, New`)).toHaveCount(4);
    await getTab('Activities').click();
    await expect(getActivity(CHECK_IN)).toHaveAccessibleName(/5 of 8 done/);
    await goBack();

    await getRow(lucia).click();
    await getButton('Client options').click();
    await getButton('Archive client').click();
    await page.getByRole('button', { name: 'Archive', exact: true }).click();
    await expect(getRow(maya)).toBeVisible();
    await expect(getRow(lucia)).toBeHidden();

    await getTab('Settings').click();
    await getButton('Access log').click();
    await expect(getHeading('Today')).toBeVisible();
    await expect(page.getByText('A request was refused')).toHaveCount(0);
  });
});
