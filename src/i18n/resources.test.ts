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

function listServerErrorCodes() {
  const directory = resolve(__dirname, '../../server/src');
  return readdirSync(directory, { recursive: true })
    .filter(fileName => fileName.endsWith('.ts'))
    .flatMap(fileName => [
      ...readFileSync(resolve(directory, fileName), 'utf8').matchAll(
        /new AppError\(\s*\d+,\s*'(\w+)'/g
      ),
    ])
    .map(match => match[1]);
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
