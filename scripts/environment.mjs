import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
export const SERVER_DIRECTORY = `${ROOT_DIRECTORY}server`;

// Keeps the Expo CLI from calling Expo's servers, which no task here needs.
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export function findPython() {
  const pythonPath = `${SERVER_DIRECTORY}/.venv/bin/python`;
  if (!existsSync(pythonPath)) {
    throw new Error("The server's packages are missing. Run: (cd server && poetry install)");
  }
  return pythonPath;
}
