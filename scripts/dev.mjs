// `npm run dev`: starts the API server, then the console and Expo, and stops them together.
import { spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { EXPO_ENVIRONMENT, ROOT_DIRECTORY, SERVER_DIRECTORY, findPython } from './environment.mjs';

const LOOPBACK_HOST = '127.0.0.1';
const POLL_INTERVAL_MS = 250;

const host = process.env.DEV_HOST ?? LOOPBACK_HOST;
const apiUrl = `http://${host}:${process.env.PORT ?? 8000}`;
const consolePort = process.env.CONSOLE_PORT ?? '5173';
const expoPort = process.env.EXPO_PORT ?? '8081';

const children = [];
let isStopping = false;

function stopAll() {
  isStopping = true;
  children.forEach((child) => child.kill('SIGTERM'));
}

/** Starts a process whose exit stops all the others. */
function startProcess(command, commandArguments, { cwd, env }) {
  const child = spawn(command, commandArguments, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  children.push(child);
  child.on('exit', (exitCode) => {
    if (isStopping) return;
    process.exitCode = exitCode ?? 1;
    stopAll();
  });
}

async function waitUntilReachable(url) {
  const isReachable = () =>
    fetch(url).then(
      (response) => response.ok,
      () => false,
    );
  while (!isStopping && !(await isReachable())) await sleep(POLL_INTERVAL_MS);
}

function startClients() {
  startProcess('vite', ['--host', LOOPBACK_HOST, '--port', consolePort, '--strictPort'], {
    cwd: `${ROOT_DIRECTORY}console`,
    env: { API_URL: apiUrl },
  });
  const hostOption = host === LOOPBACK_HOST ? '--localhost' : '--lan';
  startProcess('expo', ['start', 'dev', hostOption, '--port', expoPort], {
    cwd: `${ROOT_DIRECTORY}mobile`,
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host },
  });
}

process.on('SIGINT', stopAll);
process.on('SIGTERM', stopAll);

startProcess(findPython(), ['-m', 'dev', ...process.argv.slice(2)], { cwd: SERVER_DIRECTORY });
await waitUntilReachable(`${apiUrl}/health`);
if (!isStopping) startClients();
await waitUntilReachable(`http://localhost:${expoPort}/status`);
if (!isStopping) {
  console.log(`
  App preview   http://localhost:${expoPort}
  Console       http://${LOOPBACK_HOST}:${consolePort}/console/
  Mailbox       ${apiUrl}/dev/mail

  The handle at the right edge of the app opens the debug panel. Ctrl-C stops everything.
`);
}
