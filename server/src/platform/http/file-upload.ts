import { z } from '@hono/zod-openapi';

const FileForm = z.object({
  file: z
    .instanceof(File, { error: 'must be a file' })
    .openapi({ type: 'string', format: 'binary' }),
});

/** Room for the multipart boundaries and headers around the file. */
export const MULTIPART_OVERHEAD_BYTES = 4096;

/** A multipart body with one `file` field. Its route must add `limitBodySize`. */
export const fileBody = {
  required: true,
  content: { 'multipart/form-data': { schema: FileForm } },
};
