import { and, eq, gt, isNull, or } from 'drizzle-orm';
import { photoColumns, toPhoto } from '../../core/media/photo.ts';
import { getOnlyRow } from '../../platform/database/results.ts';
import { media } from '../../platform/database/schema/media.ts';
import { users } from '../../platform/database/schema/users.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { createRecordQueries } from './record-queries.ts';
import type { DataExport } from './schemas.ts';

/** Reads one snapshot, so that the wallet balance and the ledger agree. */
export function exportMemberData(dependencies: Dependencies, userId: string): Promise<DataExport> {
  const now = dependencies.clock.now();
  return dependencies.database.transaction(
    async transaction => {
      const account = getOnlyRow(
        await transaction.select().from(users).where(eq(users.id, userId))
      );
      const photos = await transaction
        .select(photoColumns)
        .from(media)
        .where(
          and(eq(media.ownerId, userId), or(isNull(media.expiresAt), gt(media.expiresAt, now)))
        );

      const records: DataExport['records'] = {
        photos: photos.map(photo => ({ id: photo.id, ...toPhoto(dependencies, photo) })),
      };
      for (const [name, query] of Object.entries(createRecordQueries(transaction, userId))) {
        records[name] = await query;
      }
      return { exportedAt: now, account, records };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' }
  );
}
