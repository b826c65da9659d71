import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)))
      .find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

export default defineConfig({
  fullyParallel: true,
  // The report lists a test that passes only on a retry as flaky.
  retries: process.env.CI ? 2 : 0,
  timeout: 240_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: findChromium(),
      // The map needs WebGL, which SwiftShader provides without a GPU.
      args: ['--enable-unsafe-swiftshader'],
      // Date inputs follow Chromium's own language, if its language pack is installed.
      env: { ...process.env, LANGUAGE: 'en_GB' },
    },
  },
  projects: [
    { name: 'flows', testDir: 'flows' },
    { name: 'screens', testDir: 'screens' },
  ],
});
