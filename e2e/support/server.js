import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect } from '@playwright/test';
import { SERVER_DIRECTORY, findPython } from '../../scripts/environment.mjs';

// A Thursday in school term, 10:00 in the valley.
const START_TIME = '2027-01-14T09:00:00Z';
const STARTUP_TIMEOUT_MS = 120_000;

async function findFreePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Returns `get`, `post`, `put`, `patch` and `delete`, which resolve to the body or throw. */
function createClient(serverUrl, token) {
  const createMethod = (method) => async (path, body) => {
    const response = await fetch(serverUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        'Idempotency-Key': randomUUID(),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} gave ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  };
  const methods = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'];
  return Object.fromEntries(methods.map((method) => [method.toLowerCase(), createMethod(method)]));
}

/** Starts the development server on a temporary database, with its clock at `START_TIME`. */
export async function startServer({ hasDemoData }) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const options = hasDemoData ? [] : ['--no-demo'];
  const serverProcess = spawn(
    findPython(),
    ['-m', 'dev', '--temporary', '--now', START_TIME, ...options],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, DEV_HOST: '127.0.0.1', PORT: String(port) },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const exit = once(serverProcess, 'exit');
  const client = createClient(url);
  await Promise.race([
    expect(() => client.get('/health')).toPass({ intervals: [100], timeout: STARTUP_TIMEOUT_MS }),
    exit.then(([code]) => Promise.reject(new Error(`The server exited with code ${code}`))),
  ]).catch((error) => {
    serverProcess.kill('SIGINT');
    throw error;
  });

  /** Returns the profile of `token`, with the token and an API client. */
  async function loadUser(token) {
    const userClient = createClient(url, token);
    return { ...(await userClient.get('/me')), ...userClient, token };
  }

  return {
    ...client,
    url,
    loadUser,
    /** Creates the user unless `email` exists. Other fields: `role`, `name`, `phone`. */
    async signIn({ email = `${randomUUID().slice(0, 8)}@example.com`, ...fields } = {}) {
      return loadUser((await client.post('/dev/sessions', { email, ...fields })).token);
    },
    /** Sets the clock of the server and of the open apps, and runs the due jobs. */
    setClock: (now) => client.post('/dev/clock', { now }),
    async stop() {
      serverProcess.kill('SIGINT');
      await exit;
    },
  };
}
