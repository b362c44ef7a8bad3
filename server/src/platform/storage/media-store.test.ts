import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { afterAll, describe, expect, it } from 'vitest';
import { createDirectoryMediaStore } from './directory-media-store.ts';
import { createS3MediaStore } from './s3-media-store.ts';

/** One bucket, `/photos`, which accepts any request signed with the key id `key`. */
async function startFakeS3() {
  const objects = new Map();
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    if (!headers.authorization?.includes('Credential=key/')) return response.writeHead(403).end();
    if (!url.startsWith('/photos/'))
      return response.writeHead(404).end('<Code>NoSuchBucket</Code>');
    if (method === 'PUT') objects.set(url, await buffer(request));
    if (method === 'DELETE') objects.delete(url);
    response.writeHead(method === 'GET' && !objects.has(url) ? 404 : 200).end(objects.get(url));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server;
}

const directory = await mkdtemp(join(tmpdir(), 'deskglow-store-'));
const s3Server = await startFakeS3();
const s3Url = `http://127.0.0.1:${s3Server.address().port}`;
const bucket = {
  url: `${s3Url}/photos`,
  region: 'us-east-1',
  accessKeyId: 'key',
  secretAccessKey: 'secret',
};
const content = Buffer.from([0xff, 0xd8, 0x00]);

afterAll(async () => {
  s3Server.close();
  await rm(directory, { recursive: true });
});

describe.each([
  ['directory', createDirectoryMediaStore(directory)],
  ['S3', createS3MediaStore(bucket)],
])('%s media store', (_name, store) => {
  it('reads what was written', async () => {
    await store.write('written.jpg', content);

    expect(await store.read('written.jpg')).toEqual(content);
  });

  it('reads null after a deletion, which can be repeated', async () => {
    await store.write('deleted.jpg', content);

    await store.delete('deleted.jpg');
    await store.delete('deleted.jpg');

    expect(await store.read('deleted.jpg')).toBeNull();
  });
});

it.each([
  ['wrong credentials', { accessKeyId: 'other' }],
  ['a missing bucket', { url: `${s3Url}/other` }],
])('reports %s as an outage, not as a missing photo', async (_name, overrides) => {
  await expect(
    createS3MediaStore({ ...bucket, ...overrides }).read('photo.jpg')
  ).rejects.toMatchObject({ code: 'storage_unavailable' });
});
