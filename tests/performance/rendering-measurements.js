import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { buildClientMessage } from '../support/fixtures/messages';
import { buildPage } from '../support/mock-api';
import { renderApp } from '../support/render-app';
import { finishPendingWork } from './clock';
import { layOutList } from './list-layout';
import { createPracticeEnvironment } from './practice';
import { profileRows } from './row-profiler';
import { runSteps, SCREENS } from './screens';

const LISTS = {
  Clients: { rowName: 'ClientRow', countName: 'clientCount' },
  Messages: { rowName: 'MessageRow', countName: 'messageCount' },
  Entries: { rowName: 'EntryRow', countName: 'entryCount' },
};

/** Resolves once the list has filled its window. `measureRendering(action)` gives the cost of one action on it. */
async function openList(screenName, itemCount) {
  const { rowName, countName } = LISTS[screenName];
  const environment = createPracticeEnvironment({ [countName]: itemCount });
  const rowProfiler = profileRows(rowName);
  let durationMs = 0;

  function AppProfiler({ children }) {
    return (
      <Profiler id="app" onRender={(_id, _phase, actualDuration) => (durationMs += actualDuration)}>
        {children}
      </Profiler>
    );
  }

  async function measureRendering(runAction) {
    rowProfiler.takeRenderCounts();
    durationMs = 0;
    await runAction();
    await finishPendingWork();
    return { rowCounts: rowProfiler.takeRenderCounts(), durationMs };
  }

  await renderApp(environment, { wrapper: AppProfiler });
  await runSteps(environment, SCREENS[screenName].steps);
  await layOutList();
  return { environment, measureRendering, mountedRowCount: rowProfiler.getMountedCount(), durationMs };
}

/** `durationMs` is the whole app's render time from the launch on. */
export async function measureListMount(screenName, itemCount) {
  const { mountedRowCount, durationMs } = await openList(screenName, itemCount);
  return { mountedRowCount, durationMs };
}

export async function measureKeystroke(messageCount) {
  const { measureRendering } = await openList('Messages', messageCount);
  return measureRendering(() => fireEvent.changeText(screen.getByLabelText('Message'), 'H'));
}

export async function measureIncomingMessageInThread(messageCount) {
  const { environment, measureRendering } = await openList('Messages', messageCount);
  const message = buildClientMessage(messageCount + 1);
  return measureRendering(() => act(async () => environment.socketServer.emit('message:new', message)));
}

/** The message moves the fifth client to the head of the list, as the server's triage order does. */
export async function measureIncomingMessageInClients(clientCount) {
  const { environment, measureRendering } = await openList('Clients', clientCount);
  const { api, clients, socketServer } = environment;
  const sender = clients[4];
  const message = buildClientMessage(1, { linkId: sender.linkId });
  const updatedSender = { ...sender, section: 'attention', unreadMessageCount: 1, lastActivityAt: message.createdAt };
  api.onGet('/clients').reply(200, buildPage([updatedSender, ...clients.filter((client) => client !== sender)]));

  return measureRendering(() => act(async () => socketServer.emit('message:new', message)));
}
