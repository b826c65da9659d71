import { describe, expect, test } from 'vitest';
import i18n from '.';

const SOURCES = import.meta.glob(['../**/*.{js,jsx}', '!../**/*.test.*'], {
  eager: true,
  query: '?raw',
  import: 'default',
});
const NAMESPACES = new Set(Object.values(i18n.store.data).flatMap(Object.keys));

/** Returns the sorted placeholder names of each text, by its dotted key. */
function listPlaceholders(node, prefix = '') {
  if (typeof node === 'string') {
    const names = [...node.matchAll(/{{(\w+)/g)].map(([, name]) => name);
    return { [prefix]: [...new Set(names)].filter((name) => name !== 'count').sort() };
  }
  const children = Object.entries(node ?? {}).map(([key, child]) =>
    listPlaceholders(child, `${prefix}.${key}`),
  );
  return Object.assign({}, ...children);
}

function findMissingKeys(source) {
  const namespaces = [...source.matchAll(/useTranslation\((?:\[?'(\w+)')?/g)].map(
    ([, name]) => name ?? 'common',
  );
  // A function that receives `t` as an argument does not state its namespace.
  const ns = namespaces.length > 0 ? namespaces : [...NAMESPACES];
  const keys = [...source.matchAll(/\bt\(\s*'([\w.:]+)'(?!, { ns)/g)].map(([, key]) => key);
  return keys.filter((key) => !i18n.exists(key, { ns }) && !i18n.exists(key, { ns, count: 2 }));
}

describe('translations', () => {
  test.each([...NAMESPACES])(
    '%s has the same keys and placeholders in both languages',
    (namespace) => {
      const [english, french] = ['en', 'fr'].map((language) =>
        listPlaceholders(i18n.getResourceBundle(language, namespace)),
      );

      expect(french).toEqual(english);
    },
  );

  test('every literal key in the source has a text', () => {
    const missingKeys = Object.entries(SOURCES).flatMap(([path, source]) =>
      findMissingKeys(source).map((key) => `${path}: ${key}`),
    );

    expect(missingKeys).toEqual([]);
  });
});
