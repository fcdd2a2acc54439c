import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../actions';
import { createFakeChannel } from '../fake-channel';
import { buildClient, buildLink, LINK_PATH } from '../fixtures/clients';
import { buildPage } from '../mock-api';
import { navigateToClientTab } from '../navigation';
import { renderApp } from '../render-app';
import { createTestEnvironment, PRACTITIONER } from '../test-environment';

export function createMessagingEnvironment({ messages = [], link, practitioner } = {}) {
  const environment = createTestEnvironment();
  const { api } = environment;
  api.onGet('/me').reply(200, { ...PRACTITIONER, ...practitioner });
  api.onGet('/clients').reply(200, buildPage([buildClient()]));
  api.onGet(LINK_PATH).reply(200, buildLink(link));
  return { ...environment, channel: createFakeChannel(environment, messages) };
}

export const getComposer = () => screen.getByLabelText('Message');
export const typeMessage = (text) => fireEvent.changeText(getComposer(), text);

export async function sendMessage(text) {
  await typeMessage(text);
  await pressButton('Send message');
}

/** Resolves once the first load has ended. */
export async function openMessages(environment) {
  const app = await renderApp(environment);
  await navigateToClientTab('Messages');
  await waitFor(() =>
    expect(screen.queryByTestId('message-list') ?? screen.queryByText('No messages yet')).toBeOnTheScreen(),
  );
  return app;
}
