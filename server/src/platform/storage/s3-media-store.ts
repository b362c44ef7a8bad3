import { AwsClient } from 'aws4fetch';
import { type MediaStore, throwStorageError } from './media-store.ts';

const REQUEST_TIMEOUT_MS = 10_000;

export interface S3Bucket {
  /** Path style or virtual-hosted style, without a trailing slash. */
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function createS3MediaStore({ url, ...credentials }: S3Bucket): MediaStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });

  /** Resolves to the response body, or to null when `key` does not exist. */
  async function sendRequest(
    method: 'GET' | 'PUT' | 'DELETE',
    key: string,
    content?: Buffer
  ): Promise<Buffer | null> {
    const response = await client.fetch(`${url}/${key}`, {
      method,
      body: content && new Uint8Array(content),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const body = Buffer.from(await response.arrayBuffer());
    if (response.ok) return body;
    // A missing bucket is also a 404, and must not pass for a missing or deleted photo.
    if (response.status === 404 && !body.includes('NoSuchBucket') && method !== 'PUT') return null;
    throw Object.assign(new Error(`S3 ${method} returned ${response.status}.`), {
      code: `S3_${response.status}`,
    });
  }

  return {
    async write(key, content) {
      await sendRequest('PUT', key, content).catch(throwStorageError);
    },
    read: key => sendRequest('GET', key).catch(throwStorageError),
    async delete(key) {
      await sendRequest('DELETE', key).catch(throwStorageError);
    },
  };
}
