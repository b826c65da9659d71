// Exports the production Hermes bundles, prints their size, and fails if one holds a dev file.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { EXPO_ENVIRONMENT, ROOT_DIRECTORY } from './environment.mjs';

const MOBILE_DIRECTORY = `${ROOT_DIRECTORY}mobile`;
const DEV_FILE_PATTERN = /(^|\/)mobile\/(dev|test)\//;
const PRODUCTION_FILE_PATTERN = /(^|\/)mobile\/src\/App\.js$/;

execFileSync('expo', ['export', '--platform', 'android', '--platform', 'ios', '--source-maps'], {
  cwd: MOBILE_DIRECTORY,
  env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: 'https://reinette.example.com' },
  stdio: ['ignore', 'ignore', 'inherit'],
});

const readExport = (path) => JSON.parse(readFileSync(`${MOBILE_DIRECTORY}/dist/${path}`, 'utf8'));

for (const [platform, { bundle }] of Object.entries(readExport('metadata.json').fileMetadata)) {
  const { sources } = readExport(`${bundle}.map`);
  if (!sources.some((source) => PRODUCTION_FILE_PATTERN.test(source))) {
    throw new Error(`The ${platform} source map does not list mobile/src/App.js`);
  }
  const devFiles = sources.filter((source) => DEV_FILE_PATTERN.test(source));
  if (devFiles.length > 0) throw new Error(`The ${platform} bundle holds ${devFiles.join(', ')}`);
  const sizeMb = statSync(`${MOBILE_DIRECTORY}/dist/${bundle}`).size / 1e6;
  console.log(
    `${platform}: ${sizeMb.toFixed(1)} MB from ${sources.length} modules, none from dev/`,
  );
}
