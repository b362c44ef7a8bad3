import { z } from '@hono/zod-openapi';
import { Timestamp } from '../../platform/http/schemas.ts';

/** The export is a document for the member to read, so its rows have no fixed schema. */
const Row = z.record(z.string(), z.unknown());

export const DataExport = z
  .object({ exportedAt: Timestamp, account: Row, records: z.record(z.string(), z.array(Row)) })
  .openapi('DataExport');

export type DataExport = z.infer<typeof DataExport>;
