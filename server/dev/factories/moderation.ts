import type { Dependencies } from '../../src/platform/dependencies.ts';
import { blockMember } from '../../src/workflows/blocking/block-member.ts';
import type { ReportInput, VisibilityInput } from '../../src/workflows/moderation/schemas.ts';
import { setContentVisibility } from '../../src/workflows/moderation/set-content-visibility.ts';
import { setSuspension } from '../../src/workflows/moderation/set-suspension.ts';
import { submitReport } from '../../src/workflows/moderation/submit-report.ts';
import { createMember, createStaff } from './users.ts';

interface StaffActionOptions {
  staffId?: string;
  reason?: string;
}

export function createBlock(
  dependencies: Dependencies,
  { blockerId, blockedId }: { blockerId: string; blockedId: string }
): Promise<void> {
  return blockMember(dependencies, blockerId, blockedId);
}

export async function suspendMember(
  dependencies: Dependencies,
  { userId, staffId, reason = 'Spam' }: StaffActionOptions & { userId: string }
): Promise<void> {
  const moderatorId = staffId ?? (await createStaff(dependencies)).id;
  await setSuspension(dependencies, moderatorId, userId, { isSuspended: true, reason });
}

export async function hideContent(
  dependencies: Dependencies,
  {
    type,
    id,
    staffId,
    reason = 'Off topic',
  }: StaffActionOptions & { type: VisibilityInput['type']; id: string }
): Promise<void> {
  const moderatorId = staffId ?? (await createStaff(dependencies)).id;
  await setContentVisibility(dependencies, moderatorId, id, { type, isHidden: true, reason });
}

type ReportOptions = Pick<ReportInput, 'targetType' | 'targetId'> &
  Partial<ReportInput> & { reporterId?: string };

export async function createReport(
  dependencies: Dependencies,
  { reporterId, ...options }: ReportOptions
): Promise<void> {
  const userId = reporterId ?? (await createMember(dependencies)).id;
  await submitReport(dependencies, userId, { category: 'spam', reason: '', ...options });
}
