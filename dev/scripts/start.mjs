// `npm run dev`: starts the dev server and the preview, and stops each when the other ends.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer as createTcpServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { createServer as createViteServer } from 'vite';

import { createDevApi } from '../simulator/dev-api.mjs';
import { previewPort, previewUrl, serverPort, serverUrl } from './settings.mjs';

const VENV_BIN_DIRECTORY = `${process.cwd()}/server/.venv/bin`;
const POLL_INTERVAL_MS = 200;

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

async function assertPortIsFree(port, variableName) {
  const probe = createTcpServer().listen(port, '127.0.0.1');
  await once(probe, 'listening').catch(() =>
    exitWithError(`Port ${port} is in use. Stop the program that uses it, or set ${variableName} to another port.`),
  );
  await once(probe.close(), 'close');
}

/** The server creates, migrates and seeds its database before it listens, and reports its own failures. */
function startServer() {
  // Poetry installs this command last.
  if (!existsSync(`${VENV_BIN_DIRECTORY}/midweek`)) {
    exitWithError("The server's packages are missing. Run: (cd server && poetry install)");
  }
  const args = ['-m', 'dev', '--port', String(serverPort), ...process.argv.slice(2)];
  const server = spawn(`${VENV_BIN_DIRECTORY}/python`, args, { cwd: 'server', stdio: 'inherit' });
  server.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('exit', () => server.kill());
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => server.kill());
  }
}

async function waitForLogins() {
  for (;;) {
    try {
      return await createDevApi(serverUrl).getLogins();
    } catch {
      await setTimeout(POLL_INTERVAL_MS);
    }
  }
}

function printInstructions({ practitioners, password }) {
  console.log(`
Midweek is running. Press Ctrl-C to stop it.

  Preview   ${previewUrl}
  API       ${serverUrl}

${practitioners.map(({ email, description }) => `  Sign in   ${email} (${description})`).join('\n')}
  Password  ${password}
  Codes     in the panel beside the phone, or at ${previewUrl}/panel
`);
}

await assertPortIsFree(serverPort, 'SERVER_PORT');
await assertPortIsFree(previewPort, 'PREVIEW_PORT');
startServer();
const preview = await createViteServer({ configFile: 'vite.config.mjs' });
const logins = await waitForLogins();
await preview.listen();
printInstructions(logins);
