import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { en } from './en/index.js';
import { hi } from './hi/index.js';
import { i18n } from './i18n.js';

const SOURCE_DIRECTORY = path.resolve('mobile/src');

function flattenTexts(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(texts) {
  return Object.fromEntries(
    flattenTexts(texts).map(([key, text]) => [key, [...new Set(text.match(/{{.+?}}/g))].sort()]),
  );
}

function listKeysInSource() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js') && !fileName.endsWith('.test.js'))
    .flatMap((fileName) => [
      ...readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8').matchAll(
        /\bt\(\s*'([\w.]+)'/g,
      ),
    ])
    .map((match) => match[1]);
}

test('Hindi has the keys and placeholders of English', () => {
  expect(listPlaceholders(hi)).toEqual(listPlaceholders(en));
});

test('every literal key in the source has an English text', () => {
  const missingKeys = listKeysInSource().filter((key) => !i18n.exists(key, { count: 2 }));

  expect(missingKeys).toEqual([]);
});
