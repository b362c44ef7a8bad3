import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import busboy from 'busboy';
import { AppError } from '../errors.ts';

export interface UploadedFile {
  name: string;
  content: Buffer;
}

/** Room for the multipart boundaries and headers around the file. */
const MULTIPART_OVERHEAD_BYTES = 4096;

/** Documents a multipart body with one `file` field. The handler calls `readUploadedFile`. */
export const fileBody = {
  required: true,
  content: {
    'multipart/form-data': {
      schema: {
        type: 'object' as const,
        required: ['file'],
        properties: { file: { type: 'string' as const, format: 'binary' } },
      },
    },
  },
};

/** Streams the body: `Request.formData` copies it several times and blocks the event loop. */
export async function readUploadedFile(
  request: Request,
  maxByteCount: number
): Promise<UploadedFile> {
  const tooLargeError = new AppError(
    413,
    'payload_too_large',
    `file exceeds ${maxByteCount} bytes.`
  );
  if (Number(request.headers.get('Content-Length')) > maxByteCount + MULTIPART_OVERHEAD_BYTES)
    throw tooLargeError;

  // Pages that are never written take no memory, and no chunk outlives its copy.
  const content = Buffer.allocUnsafeSlow(maxByteCount + 1);
  let byteCount = 0;
  let name: string | undefined;
  try {
    const parser = busboy({
      headers: { 'content-type': request.headers.get('Content-Type') ?? '' },
      defParamCharset: 'utf8',
      // busboy reports a file that reaches its limit, even one that ends there.
      limits: { files: 1, fields: 0, fileSize: maxByteCount + 1 },
    });
    parser.on('file', (fieldName, file, { filename = '' }) => {
      if (fieldName === 'file') name = filename;
      file.on('data', (chunk: Buffer) => (byteCount += chunk.copy(content, byteCount)));
      file.on('limit', () => process.nextTick(() => parser.destroy(tooLargeError)));
      // The parser fails with the same error, which rejects the pipeline.
      file.on('error', () => undefined);
    });
    await pipeline(Readable.from((request.body ?? []) as AsyncIterable<Uint8Array>), parser);
  } catch (error) {
    throw error === tooLargeError
      ? error
      : new AppError(400, 'validation_failed', 'The body is not valid multipart/form-data.');
  }

  if (byteCount > maxByteCount) throw tooLargeError;
  if (name === undefined) throw new AppError(400, 'validation_failed', 'file: is required');
  return { name, content: content.subarray(0, byteCount) };
}
