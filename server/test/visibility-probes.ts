import { randomBytes, randomUUID } from 'node:crypto';
import { operations, resolveSchema } from './openapi.ts';
import { createSample } from './request-samples.ts';

const publicOperations = operations.filter(({ path }) => !path.startsWith('/staff/'));

/** An HTML page, and therefore not in the OpenAPI document. */
const setupSharePage = {
  method: 'GET',
  path: '/share/setups/{id}',
  parameters: [{ name: 'id', in: 'path', required: true, schema: {} }],
};

export const reads = [...publicOperations.filter(({ method }) => method === 'GET'), setupSharePage];
const writes = publicOperations.filter(({ method }) => method !== 'GET');

export const getRouteName = ({ method, path }) => `${method} ${path}`;

/** Every combination of the operation's parameter values, with and without the optional ones. */
function listUrls(operation, parameterValues) {
  return (operation.parameters ?? []).reduce(
    (urls, { name, in: location, required, schema }) => {
      const values = resolveSchema(schema).enum ?? parameterValues[name];
      if (!values) {
        throw new Error(`Add ${name} of ${getRouteName(operation)} to parameterValues.`);
      }
      return urls.flatMap(url => [
        ...(required ? [] : [url]),
        ...values.map(value =>
          location === 'path'
            ? url.replace(`{${name}}`, value)
            : `${url}&${name}=${encodeURIComponent(value)}`
        ),
      ]);
    },
    [`${operation.path}?`]
  );
}

function createUnknownAddress(address) {
  return address.endsWith('.jpg') ? `${randomBytes(16).toString('hex')}.jpg` : randomUUID();
}

/** The names of the reads that contain a resource's marker, or tell it from an unknown one. */
export async function findRevealingReads(client, { parameterValues }, { ids, markers, fileNames }) {
  async function isRevealing(url) {
    const { status, body } = await client.get(url);
    if (status >= 500) throw new Error(`GET ${url} returned ${status}.`);
    const text = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
    // An export has the member's own history, such as the ids of the setups that they hearted.
    const secrets = url.startsWith('/me/export') ? markers : [...markers, ...ids];
    // A refusal may repeat what the request itself named.
    const isEchoed = secret => status >= 400 && url.includes(secret);
    if (secrets.some(secret => text.includes(secret) && !isEchoed(secret))) return true;

    const address = [...ids, ...fileNames].find(value => url.includes(value));
    if (!address) return false;
    const control = await client.get(url.replace(address, createUnknownAddress(address)));
    return control.status !== status;
  }

  const routeNames = [];
  for (const operation of reads) {
    const results = await Promise.all(listUrls(operation, parameterValues).map(isRevealing));
    if (results.includes(true)) routeNames.push(getRouteName(operation));
  }
  return routeNames.sort();
}

/** The names of the writes that answer one of `ids`, in the path or body, unlike an unknown id. */
export async function findReachingWrites(client, { viewerPhotoUrl }, ids) {
  function createRequest({ path, requestBody }, id) {
    const schema = requestBody?.content['application/json']?.schema;
    const samplesByField = [
      [/Id$/, id],
      [/Urls?$/, viewerPhotoUrl],
      [/^phone$/, '0912345678'],
    ];
    return [path.replace(/\{\w+\}/g, id), schema && createSample(schema, samplesByField)];
  }

  const routeNames = new Set();
  for (const operation of writes) {
    for (const id of ids) {
      const request = createRequest(operation, id);
      if (!JSON.stringify(request).includes(id)) continue;
      const response = await client.request(operation.method, ...request);
      const control = await client.request(
        operation.method,
        ...createRequest(operation, randomUUID())
      );
      if (response.status !== control.status) routeNames.add(getRouteName(operation));
    }
  }
  return [...routeNames].sort();
}
