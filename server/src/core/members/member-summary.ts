import { z } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';
import { users } from '../../platform/database/schema/users.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { Id } from '../../platform/http/schemas.ts';
import { getThumbnailUrl } from '../media/photo.ts';

export const MemberSummary = z
  .object({ id: Id, handle: z.string(), avatarUrl: z.string().nullable() })
  .openapi('MemberSummary');

export type MemberSummary = z.infer<typeof MemberSummary>;

/** Select these only for registered members, whose handle is never null. */
export const memberColumns = {
  id: users.id,
  handle: sql<string>`${users.handle}`,
  avatarId: users.avatarId,
};

export function toMemberSummary(
  dependencies: Dependencies,
  { id, handle, avatarId }: { id: string; handle: string; avatarId: string | null }
): MemberSummary {
  return { id, handle, avatarUrl: avatarId && getThumbnailUrl(dependencies, avatarId) };
}
