import { subDays } from 'date-fns';
import { registerMember } from '../../src/features/account/register-member.ts';
import { getOnlyRow } from '../../src/platform/database/results.ts';
import { users } from '../../src/platform/database/schema/users.ts';
import type { Dependencies } from '../../src/platform/dependencies.ts';
import type { FakeClock } from '../fake-clock.ts';

/** Fictional people. `linh_ng` and `mod_ha` are the app's one-tap member and staff logins. */
export const fullNameByHandle = {
  mod_ha: 'Trần Thu Hà',
  minh_rgb: 'Phạm Quang Minh',
  thuylinh: 'Lê Thuỳ Linh',
  khoa_dev: 'Võ Đăng Khoa',
  bao_ngoc: 'Đặng Bảo Ngọc',
  an_nhien: 'Hoàng An Nhiên',
  quang_huy: 'Bùi Quang Huy',
  linh_ng: 'Nguyễn Thuỳ Linh',
  tuan_kb: 'Ngô Anh Tuấn',
  mai_decor: 'Dương Ngọc Mai',
  long_audio: 'Đỗ Thành Long',
  vy_pastel: 'Huỳnh Tường Vy',
  duc_retro: 'Vũ Minh Đức',
  trang_wfh: 'Phan Huyền Trang',
  nam_saigon: 'Lý Hoài Nam',
  hieu_cable: 'Trịnh Trung Hiếu',
};

export type SeedHandle = keyof typeof fullNameByHandle;

export const seedHandles = Object.keys(fullNameByHandle) as SeedHandle[];

export interface SeedContext {
  /** Its clock can be set, so that the real operations write a history. */
  dependencies: Dependencies & { clock: FakeClock };
  /** The real time at which seeding started. */
  now: Date;
  userIds: Record<SeedHandle, string>;
}

const getEmail = (handle: SeedHandle): string => `${handle}@example.com`;

export function isSeededEmail(email: string): boolean {
  return seedHandles.map(getEmail).includes(email);
}

export async function seedMembers(
  dependencies: SeedContext['dependencies'],
  now: Date
): Promise<SeedContext['userIds']> {
  const userIds: Partial<SeedContext['userIds']> = {};
  for (const [index, handle] of seedHandles.entries()) {
    const createdAt = subDays(now, 400 - index * 15);
    dependencies.clock.set(createdAt);
    const { id } = getOnlyRow(
      await dependencies.database
        .insert(users)
        .values({
          email: getEmail(handle),
          role: handle === 'mod_ha' ? 'staff' : 'member',
          locale: 'vi',
          createdAt,
        })
        .returning()
    );
    await registerMember(dependencies, id, handle);
    userIds[handle] = id;
  }
  return userIds as SeedContext['userIds'];
}
