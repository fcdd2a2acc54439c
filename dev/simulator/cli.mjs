import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { serverUrl } from '../scripts/settings.mjs';
import { signInClient, signUpClient } from './client-sign-in.mjs';

const USAGE = `Usage: npm run simulate -- CLIENT_EMAIL COMMAND

  sign-up NAME               create the client's account
  invite PRACTITIONER_EMAIL  invite a practitioner
  redeem CODE                redeem a practitioner's invitation code
  slots                      list the slots that can be answered
  answer [MOOD] [NEED_HELP]  answer the newest slot
  send TEXT                  send a message
  read                       mark the messages as read
  attach PATH [TEXT]         send a PDF, JPEG or PNG`;

const COMMANDS = {
  invite: (client, email) => client.invitePractitioner(email),
  redeem: (client, code) => client.redeemCode(code),
  slots: async (client) => (await client.getSlots()).map(({ title, dueDate }) => ({ title, dueDate })),
  answer: (client, mood, needHelp) => client.answerSlot({ mood: mood && Number(mood), needHelp }),
  send: (client, text) => client.sendMessage(text),
  read: (client) => client.readMessages(),
  attach: async (client, filePath, text) =>
    client.sendAttachment(new File([await readFile(filePath)], path.basename(filePath)), text),
};

async function runCommand([email, commandName, ...args]) {
  if (commandName === 'sign-up') {
    await signUpClient(serverUrl, { email, displayName: args[0] });
    return undefined;
  }
  if (!Object.hasOwn(COMMANDS, commandName)) {
    throw new Error(USAGE);
  }
  return COMMANDS[commandName](await signInClient(serverUrl, email), ...args);
}

try {
  console.log((await runCommand(process.argv.slice(2))) ?? 'Done');
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
