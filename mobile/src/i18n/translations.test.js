import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import * as en from './en';
import * as fr from './fr';

const SOURCE_DIRECTORY = path.join(__dirname, '..');

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listPlaceholdersByKey(messages) {
  const listPlaceholders = (text) => [...new Set(text.match(/\{\{\w+/g))].sort();
  return Object.fromEntries(
    flattenMessages(messages).map(([key, text]) => [key, listPlaceholders(text)]),
  );
}

function listLiteralKeysInSource() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((file) => file.endsWith('.js') && !file.endsWith('.test.js'))
    .map((file) => readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8'))
    .flatMap((source) => [...source.matchAll(/\bt\(\s*'([\w.]+)'/g)].map((match) => match[1]));
}

test('French has the keys and placeholders of English', () => {
  expect(listPlaceholdersByKey(fr)).toEqual(listPlaceholdersByKey(en));
});

test('every key in the source has a translation', () => {
  const keys = new Set(flattenMessages(en).map(([key]) => key.replace(/_(zero|one|other)$/, '')));

  expect(listLiteralKeysInSource().filter((key) => !keys.has(key))).toEqual([]);
});
