import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createPhoto } from '../dev/factories/photos.ts';
import { signInAs } from '../dev/factories/users.ts';
import { seedEmptyDatabase } from '../dev/seed/seed-database.ts';
import { operations } from './openapi.ts';
import { corruptEachField, createSample } from './request-samples.ts';
import { createTestApp, DAY_MS } from './test-app.ts';

const { dependencies, database, clock, sendRequest } = await createTestApp();

const encodeCursor = key => Buffer.from(JSON.stringify(key)).toString('base64url');
const NIL_ID = '00000000-0000-0000-0000-000000000000';

const MALFORMED_VALUES = [
  ...[undefined, null, [], {}, '', 'a\0b', '\ud800', "%_\\'", 'x'.repeat(6000)],
  ...[-1, 1.5, 2 ** 31 - 1, 2 ** 31, 2 ** 53 - 1, 1e308],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:00', '0000-00', '2027-02-31', NIL_ID],
  ...fc.sample(fc.jsonValue({ maxDepth: 2 }), { seed: 2027, numRuns: 3 }),
];

const MALFORMED_CURSORS = MALFORMED_VALUES.flatMap(value => [
  [value],
  [value, NIL_ID],
  [value, value],
  [value, value, NIL_ID],
]).map(encodeCursor);

const MALFORMED_BODIES = [
  ['application/json', '{"title":'],
  ['application/json', JSON.stringify('x'.repeat(300_000))],
  ['multipart/form-data', 'no boundary'],
  ['multipart/form-data; boundary=a', '--a\r\ntruncated'],
  ['text/plain', 'text'],
];

/** One id from each table, among which is the one that a route's path expects. */
async function listRowIds() {
  const { rows: tables } = await database.execute(
    sql`select table_name from information_schema.columns where table_schema = 'public' and column_name = 'id' and data_type = 'uuid'`
  );
  const results = await Promise.all(
    tables.map(table =>
      database.execute(sql`select id from ${sql.identifier(table.table_name)} limit 1`)
    )
  );
  return results.flatMap(result => result.rows.map(row => row.id));
}

async function createValidInput(operation, user) {
  const samplesByField = [
    [/Urls?$/, (await createPhoto(dependencies, { ownerId: user.userId })).url],
    [/^endsAt$/, new Date(clock.now().getTime() + 2 * DAY_MS).toISOString()],
    [/At$/, new Date(clock.now().getTime() + DAY_MS).toISOString()],
    [/^phone$/, '0912345678'],
    [/^email$/, 'linh@example.com'],
    [/^month$/, '2027-02'],
    [/^permalink$/, 'https://example.com/posts/1'],
    [/^handle$/, 'linh_ng'],
  ];
  const createParameters = location =>
    Object.fromEntries(
      (operation.parameters ?? [])
        .filter(parameter => parameter.in === location && parameter.required)
        .map(({ name, schema }) => [name, createSample(schema, samplesByField, name)])
    );
  const bodySchema = operation.requestBody?.content['application/json']?.schema;
  return {
    path: createParameters('path'),
    query: createParameters('query'),
    body: bodySchema && createSample(bodySchema, samplesByField),
  };
}

function listMalformedInputs(operation, input, rowIds) {
  const parameterInputs = (operation.parameters ?? []).flatMap(({ in: location, name }) => {
    const values = [
      ...MALFORMED_VALUES,
      ...(name === 'cursor' ? MALFORMED_CURSORS : []),
      ...(location === 'path' ? rowIds : []),
    ];
    return values.map(value => ({ ...input, [location]: { ...input[location], [name]: value } }));
  });
  const fieldInputs = input.body
    ? MALFORMED_VALUES.flatMap(value => corruptEachField(input.body, value)).map(body => ({
        ...input,
        body,
      }))
    : [];
  const rawInputs = operation.requestBody
    ? MALFORMED_BODIES.map(([contentType, rawBody]) => ({ ...input, contentType, rawBody }))
    : [];
  return [...parameterInputs, ...fieldInputs, ...rawInputs];
}

function sendInput(
  { method, path: template },
  user,
  { path, query, body, rawBody, contentType = 'application/json' }
) {
  const encodeValue = value =>
    encodeURIComponent(
      (typeof value === 'string' ? value : String(JSON.stringify(value))).toWellFormed()
    );
  const search = Object.entries(query).map(([name, value]) => `${name}=${encodeValue(value)}`);
  const url = `${template.replace(/\{(\w+)\}/g, (_match, name) => encodeValue(path[name]) || '-')}?${search.join('&')}`;
  const headers = { 'Content-Type': contentType, Authorization: `Bearer ${user.accessToken}` };
  return sendRequest(url, { method, headers, body: rawBody ?? JSON.stringify(body) });
}

it(
  'answers no malformed input on any route with a server error',
  { timeout: 300_000 },
  async () => {
    await seedEmptyDatabase(dependencies);
    const rowIds = await listRowIds();
    const failures = [];

    for (const operation of operations) {
      const user = await signInAs(dependencies, {
        handle: operation.path.startsWith('/staff/') ? 'mod_ha' : 'linh_ng',
      });
      for (const input of listMalformedInputs(
        operation,
        await createValidInput(operation, user),
        rowIds
      )) {
        const { status } = await sendInput(operation, user, input);
        if (status >= 500)
          failures.push(
            `${operation.method} ${operation.path} ${JSON.stringify(input).slice(0, 300)}`
          );
      }
    }

    expect(failures).toEqual([]);
  }
);
