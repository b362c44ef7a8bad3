import { readdirSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { resources } from './resources';

/** Plural forms differ between languages, so their suffixes are dropped. */
function listKeys(translations, prefix = '') {
  const keys = Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string'
      ? prefix + key.replace(/_(one|two|few|other)$/, '')
      : listKeys(value, `${prefix}${key}.`)
  );
  return [...new Set(keys)].sort();
}

function readSourceFiles(relativeDirectory) {
  const directory = resolve(__dirname, relativeDirectory);
  return readdirSync(directory, { recursive: true })
    .filter(fileName => /\.tsx?$/.test(fileName))
    .map(fileName => ({ fileName, source: readFileSync(resolve(directory, fileName), 'utf8') }));
}

function listMatches(source, pattern) {
  return [...source.matchAll(pattern)].map(match => match[1]);
}

function listServerErrorCodes() {
  return readSourceFiles('../../server/src').flatMap(({ source }) =>
    listMatches(source, /new AppError\(\s*\d+,\s*'(\w+)'/g)
  );
}

/** A key is used as a string literal, or through the prefix of a template or of `returnObjects`. */
function listUnusedKeys(namespace, appFiles) {
  const source = appFiles
    .filter(
      ({ fileName, source }) =>
        namespace === 'common' ||
        fileName.startsWith(`features/${namespace}/`) ||
        new RegExp(`['\`]${namespace}[':]`).test(source)
    )
    .map(file => file.source.replaceAll(`${namespace}:`, ''))
    .join('\n');
  const literals = new Set(listMatches(source, /['"]([\w.-]+)(?=['"])/g));
  const prefixes = [
    // `getErrorMessage` reads these by the server's error code.
    'errors.',
    ...listMatches(source, /`([\w.]+\.)\$\{/g),
    ...listMatches(source, /'([\w.]+)', \{\s*returnObjects/g).map(key => `${key}.`),
  ];
  return listKeys(resources.en[namespace])
    .map(key => key.replace(/_ordinal$/, ''))
    .filter(key => !literals.has(key) && !prefixes.some(prefix => key.startsWith(prefix)))
    .map(key => `${namespace}:${key}`);
}

it('has the same keys in Vietnamese and English', () => {
  expect(listKeys(resources.vi)).toEqual(listKeys(resources.en));
});

it('translates every error code of the server', () => {
  const translatedCodes = Object.values(resources.en).flatMap(namespace =>
    Object.keys(namespace.errors ?? {})
  );

  expect(translatedCodes).toEqual(expect.arrayContaining([...new Set(listServerErrorCodes())]));
});

it('has no unused key', () => {
  const appFiles = readSourceFiles('..').filter(
    ({ fileName }) => !/\.test\.|generated/.test(fileName)
  );

  expect(
    Object.keys(resources.en).flatMap(namespace => listUnusedKeys(namespace, appFiles))
  ).toEqual([]);
});
