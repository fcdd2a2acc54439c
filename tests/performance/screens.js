import { act, fireEvent, screen } from '@testing-library/react-native';

import { LINK_ID } from '../support/fixtures/clients';
import { finishPendingWork } from './clock';

const createPressStep = (role, name) => () => fireEvent.press(screen.getByRole(role, { name }));
const openClient = createPressStep('button', /^Maya Okafor/);
const openEntries = createPressStep('tab', /^Entries/);
const openMessagePush = ({ services }) =>
  act(async () => services.push.openPush({ data: { notificationId: 'push-1', kind: 'message', linkId: LINK_ID } }));

/** `steps` lead from Clients to the screen. `text` is on it once its data has loaded. */
export const SCREENS = {
  Clients: { steps: [], text: 'Client 1' },
  Library: { steps: [createPressStep('tab', /^Library/)], text: 'Gratitude journal' },
  Notifications: { steps: [createPressStep('tab', /^Notifications/)], text: 'You’re all caught up' },
  Overview: { steps: [openClient], text: 'See history' },
  Messages: { steps: [openClient, createPressStep('tab', /^Messages/)], text: 'Message 20' },
  'Messages, from a push': { steps: [openMessagePush], text: 'Message 20' },
  Activities: { steps: [openClient, createPressStep('tab', /^Activities/)], text: 'Evening walk' },
  Entries: { steps: [openClient, openEntries], text: 'Entry 0' },
  Entry: {
    steps: [openClient, openEntries, createPressStep('button', /Entry 0$/)],
    text: 'What are you grateful for?',
  },
  Files: { steps: [openClient, createPressStep('tab', /^Files/)], text: 'No files yet' },
};

export async function runSteps(environment, steps) {
  await finishPendingWork();
  for (const runStep of steps) {
    await runStep(environment);
    await finishPendingWork();
  }
}
