import logins from '../../server/dev/logins.json';
import { createClient, createPractitioner } from '../support/accounts';
import { createPdf } from '../support/files';
import { getDate, getMoment } from '../support/time';

/** The practitioner of the dev server's sample data. Scenarios share the account, so they save nothing in it. */
export const [SEEDED_PRACTITIONER] = logins.practitioners;

// The names and the title have 60 characters, the longest name that the app accepts.
export const LONG_NAME = 'Maria-Alexandrina Konstantinopoulou-Featherstonehaugh de Luz';
export const LONG_TITLE = 'Noticing and naming what happens before a tense conversation';
export const LONG_TEXT =
  'I kept going over the conversation with my brother on the train home, and by the time I got in I had convinced ' +
  'myself that the whole family was disappointed in me. I tried the breathing exercise twice, and it helped a little ' +
  'the second time, but I still lay awake until three: https://example.com/articles/why-we-replay-conversations-at-night';
const LONG_EMAIL_PREFIX = 'maria-alexandrina.konstantinopoulou-featherstonehaugh';

/** A new practice with one client, in which every name and text is long. */
export async function createLongTextPractice() {
  const practitioner = await createPractitioner({ displayName: LONG_NAME, timeZone: 'America/Argentina/Buenos_Aires' });
  const client = await practitioner.backdateByDays(20).linkClient({ displayName: LONG_NAME });
  await practitioner.http.patch(`/links/${client.linkId}`, { nextSessionAt: getMoment(1).format() });
  await addLongEntry(practitioner, client);
  await addSelfHarmEntry(practitioner, client);
  await client.sendMessage(LONG_TEXT);
  await client.sendAttachment(new File([createPdf().buffer], `${LONG_TITLE}.pdf`));

  const email = `${LONG_EMAIL_PREFIX}@${practitioner.id.slice(0, 8)}.example.com`;
  await (await createClient({ displayName: LONG_NAME, email })).invitePractitioner(practitioner.email);
  await practitioner.http.post('/invitations', {
    inviteeName: LONG_NAME,
    inviteeEmail: `${LONG_EMAIL_PREFIX}@example.com`,
  });
  return { practitioner, client };
}

async function addLongEntry(practitioner, client) {
  await practitioner.http.post('/templates', {
    title: LONG_TITLE,
    category: 'thought_reframing',
    modality: 'CBT',
    purpose: LONG_TEXT.slice(0, 160),
    durationMinutes: 15,
    introduceInSession: true,
    prompts: [
      { key: 'situation', type: 'text', label: LONG_TEXT.slice(0, 160), required: true },
      { key: 'mood', type: 'mood_scale', label: 'How is your mood right now?', required: true },
      {
        key: 'emotions',
        type: 'emotion_tags',
        label: 'Which emotions came up?',
        required: false,
        options: ['Overwhelmed and disconnected', 'Self-conscious', 'Calm'],
      },
      { key: 'need_help', type: 'need_help', label: 'Would you like help with something?', required: false },
    ],
  });
  const schedule = { recurrence: 'daily', timeOfDay: '20:30', endDate: getDate(60), note: LONG_TEXT };
  await practitioner.backdateByDays(10).assignTemplate(client, LONG_TITLE, schedule);
  await client.backdateByDays(1).answerSlot({ title: LONG_TITLE, mood: 10, text: LONG_TEXT, needHelp: LONG_TEXT });
}

async function addSelfHarmEntry(practitioner, client) {
  await practitioner.assignTemplate(client, 'PHQ-9');
  const { prompts } = (await client.getSlots()).find(({ title }) => title === 'PHQ-9');
  const items = prompts.filter(({ type }) => type === 'choice');
  const answers = Object.fromEntries(items.map(({ key, options }) => [key, options[2]]));
  await client.answerSlot({ title: 'PHQ-9', answers });
}
