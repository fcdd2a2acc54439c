import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { createDeferredReply } from '../support/deferred-reply';
import { createMessagingEnvironment, getComposer, openMessages, typeMessage } from '../support/environments/messaging';
import { buildLink, LINK_ID, LINK_PATH } from '../support/fixtures/clients';
import { SHARED_PDF } from '../support/fixtures/files';
import { navigateToClientTab } from '../support/navigation';
import { setOnline } from '../support/phone';

async function openWithAttachment() {
  const environment = createMessagingEnvironment();
  environment.api.onPost(`${LINK_PATH}/files`).reply(201, SHARED_PDF);
  environment.services.filePicker.enqueueFile({ name: SHARED_PDF.name });
  await openMessages(environment);
  await pressButton('Attach a file');
  await pressButton(/Choose a PDF/);
  await screen.findByText('Plan.pdf');
  return environment;
}

test('a draft survives a relaunch', async () => {
  const { relaunch } = await openMessages(createMessagingEnvironment());
  await typeMessage('Unfinished');

  await relaunch();
  await navigateToClientTab('Messages');

  await waitFor(() => expect(getComposer()).toHaveDisplayValue('Unfinished'));
});

test('a burst of keystrokes sends one typing event', async () => {
  const environment = createMessagingEnvironment();
  await openMessages(environment);

  for (const text of ['H', 'He', 'Hel']) {
    await typeMessage(text);
  }

  expect(environment.socketServer.getPayloads('typing')).toHaveLength(1);
});

test('an attachment can be sent without text', async () => {
  const { socketServer } = await openWithAttachment();

  await pressButton('Send message');

  expect(socketServer.getPayloads('message:send')).toMatchObject([{ text: '', attachmentKey: 'key-1' }]);
});

test('removing an attachment from the draft deletes the shared file', async () => {
  const { api } = await openWithAttachment();
  api.onDelete('/files/file-1').reply(204);

  await pressButton('Remove Plan.pdf');

  await waitFor(() => expect(api.history.delete.map(({ url }) => url)).toEqual(['/files/file-1']));
});

test('removing an attachment offline says that the file is still shared', async () => {
  const environment = await openWithAttachment();
  await setOnline(environment.services, false);

  await pressButton('Remove Plan.pdf');

  expect(await screen.findByText('Plan.pdf is still shared. You can delete it under Files.')).toBeOnTheScreen();
});

test('a file that is deleted elsewhere leaves the draft', async () => {
  const { socketServer } = await openWithAttachment();

  await act(async () => socketServer.emit('file:changed', { linkId: LINK_ID, fileId: SHARED_PDF.id, isDeleted: true }));

  expect(screen.queryByText('Plan.pdf')).toBeNull();
});

test('leaving the client during an upload says that the file was not shared', async () => {
  const environment = createMessagingEnvironment();
  environment.api.onPost(`${LINK_PATH}/files`).reply(createDeferredReply().handler);
  environment.services.filePicker.enqueueFile({ name: SHARED_PDF.name });
  await openMessages(environment);
  await pressButton('Attach a file');
  await pressButton(/Choose a PDF/);
  await screen.findByText('Uploading Plan.pdf');

  await pressButton('Back');

  expect(await screen.findByText(/^Plan.pdf wasn’t shared/)).toBeOnTheScreen();
  expect(environment.api.history.post.at(-1).signal.aborted).toBe(true);
});

test("with the practitioner's switch off, there is no composer", async () => {
  await openMessages(createMessagingEnvironment({ practitioner: { messagingEnabled: false } }));
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test("with the practitioner's switch off, the note opens Settings", async () => {
  await openMessages(createMessagingEnvironment({ practitioner: { messagingEnabled: false } }));

  await pressButton('Open Settings');

  expect(await screen.findByRole('tab', { name: 'Settings', selected: true })).toBeOnTheScreen();
});

test("with the link's switch off, the note turns messaging on", async () => {
  const environment = createMessagingEnvironment({ link: { messagingEnabled: false } });
  environment.api.onPatch(LINK_PATH, { messagingEnabled: true }).reply(200, buildLink());
  await openMessages(environment);
  expect(screen.getByText('Messaging is off for Maya')).toBeOnTheScreen();

  await pressButton('Turn on messaging');

  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});
