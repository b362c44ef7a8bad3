import { subDays, subHours } from 'date-fns';
import { desc, eq } from 'drizzle-orm';
import { setAvatar } from '../../src/features/profiles/set-avatar.ts';
import { entries } from '../../src/platform/database/schema/contests.ts';
import { groupPosts } from '../../src/platform/database/schema/feed.ts';
import { createBlock, createReport, hideContent, suspendMember } from '../factories/moderation.ts';
import { createPhoto } from '../factories/photos.ts';
import { createSetup } from '../factories/setups.ts';
import { createMember } from '../factories/users.ts';
import type { SeedContext, SeedHandle } from './members.ts';

const avatars: [SeedHandle, string][] = [
  ['minh_rgb', 'setup-01-detail'],
  ['tuan_kb', 'gift-keycaps'],
  ['long_audio', 'gift-headphones'],
];

async function seedAvatars({ dependencies, userIds }: SeedContext): Promise<void> {
  for (const [handle, demoPhoto] of avatars) {
    const photo = await createPhoto(dependencies, { ownerId: userIds[handle], demoPhoto });
    await setAvatar(dependencies, userIds[handle], photo.id);
  }
}

/** The offenders are extra accounts, so that the other seeds keep all of their members. */
async function seedRestrictions({ dependencies, now, userIds }: SeedContext): Promise<void> {
  const staffId = userIds.mod_ha;
  dependencies.clock.set(subDays(now, 6));
  const scammer = await createMember(dependencies, { handle: 'nhan_qua_ngay' });
  const copier = await createMember(dependencies, { handle: 'goc_dep_suu_tam' });
  const setup = await createSetup(dependencies, {
    userId: copier.id,
    title: 'Góc máy mơ ước (ảnh sưu tầm)',
    demoPhotos: ['setup-05-wide'],
  });

  dependencies.clock.set(subDays(now, 5));
  await createBlock(dependencies, { blockerId: userIds.linh_ng, blockedId: copier.id });
  await hideContent(dependencies, {
    type: 'setup',
    id: setup.id,
    staffId,
    reason: 'Ảnh lấy từ góc máy của thành viên khác. Bạn hãy đăng ảnh do mình chụp nhé.',
  });
  await suspendMember(dependencies, {
    userId: scammer.id,
    staffId,
    reason: 'Mạo danh ban quản trị để thu phí nhận quà.',
  });
}

async function seedOpenReports({ dependencies, now, userIds }: SeedContext): Promise<void> {
  const { clock, database } = dependencies;
  clock.set(subDays(now, 20));
  const seller = await createMember(dependencies, { handle: 'gear_gia_re' });
  const setup = await createSetup(dependencies, {
    userId: seller.id,
    title: 'Xả kho phím chuột, inbox ngay',
    gearItems: [{ brand: 'Phím cơ', model: 'giá sỉ', notes: 'Cọc trước 50%, ship toàn quốc' }],
    demoPhotos: ['gift-keyboard', 'gift-mouse'],
  });
  const [entry] = await database
    .select({ id: entries.id })
    .from(entries)
    .where(eq(entries.status, 'approved'))
    .orderBy(desc(entries.submittedAt))
    .limit(1);
  const [post] = await database.select().from(groupPosts).orderBy(groupPosts.postedAt).limit(1);

  const reports = [
    ['khoa_dev', 'setup', setup.id, 'spam', 'Đây là bài bán hàng, không phải góc máy.'],
    ['mai_decor', 'setup', setup.id, 'spam', ''],
    ['vy_pastel', 'user', seller.id, 'harassment', 'Liên tục nhắn mời mua hàng trong nhóm.'],
    ['hieu_cable', 'entry', entry?.id, 'stolen', 'Hình như mình đã thấy ảnh này trên mạng.'],
    ['trang_wfh', 'post', post?.id, 'other', 'Bài gốc trong nhóm đã bị xoá.'],
  ] as const;
  for (const [index, [handle, targetType, targetId, category, reason]] of reports.entries()) {
    if (!targetId) continue;
    clock.set(subHours(now, 2 * (reports.length - index)));
    const reporterId = userIds[handle];
    await createReport(dependencies, { reporterId, targetType, targetId, category, reason });
  }
  await createBlock(dependencies, { blockerId: userIds.linh_ng, blockedId: seller.id });
}

export async function seedModeration(context: SeedContext): Promise<void> {
  await seedAvatars(context);
  await seedRestrictions(context);
  await seedOpenReports(context);
}
