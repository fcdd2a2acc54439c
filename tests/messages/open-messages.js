import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../support/render-app';
import { createTestEnvironment, PRACTITIONER } from '../support/test-environment';
import { createFakeChannel } from './fake-channel';
import { CHANNEL_ID, LINK_ID } from './message-fixtures';

const CLIENT = {
  displayName: 'Maya Okafor',
  chatChannelId: CHANNEL_ID,
  clientTimeZone: 'America/New_York',
  nextSessionAt: null,
  unreadMessageCount: 0,
  openHelpRequestCount: 0,
};
export const LINK = { ...CLIENT, id: LINK_ID, status: 'active', messagingEnabled: true, unseenResponseCount: 0 };
export const CLIENT_SUMMARY = {
  ...CLIENT,
  linkId: LINK_ID,
  section: 'all',
  daysWithoutCheckIn: null,
  responseCountSinceLastSession: 0,
};

export function createMessagingEnvironment({ messages = [], link, practitioner } = {}) {
  const environment = createTestEnvironment();
  const { api } = environment;
  api.onGet('/me').reply(200, { ...PRACTITIONER, ...practitioner });
  api.onGet('/clients').reply(200, { items: [CLIENT_SUMMARY], nextCursor: null });
  api.onGet(`/links/${LINK_ID}`).reply(200, { ...LINK, ...link });
  return {
    ...environment,
    channel: createFakeChannel(environment, messages),
    setOnline: (isOnline) => act(async () => environment.services.connectivity.setOnline(isOnline)),
    setAppState: (state) => act(async () => environment.services.appState.setState(state)),
  };
}

export const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
export const pressTab = async (name) => fireEvent.press(await screen.findByRole('tab', { name }));
export const getComposer = () => screen.getByLabelText('Message');
export const typeMessage = (text) => fireEvent.changeText(getComposer(), text);

export async function sendMessage(text) {
  await typeMessage(text);
  await pressButton('Send message');
}

export async function navigateToMessages() {
  await pressButton(/^Maya Okafor/);
  await pressTab(/^Messages/);
}

/** Resolves once the first load has ended. */
export async function openMessages(environment) {
  const app = await renderApp(environment);
  await navigateToMessages();
  await waitFor(() =>
    expect(screen.queryByTestId('message-list') ?? screen.queryByText('No messages yet')).toBeOnTheScreen(),
  );
  return app;
}
