import { addDays, addHours, addMinutes, startOfHour } from 'date-fns';
import { announceOpenedGiveaways } from '../../src/features/giveaways/announce-opened-giveaways.ts';
import { cancelGiveaway } from '../../src/features/giveaways/cancel-giveaway.ts';
import { drawDueGiveaways } from '../../src/features/giveaways/draw-due-giveaways.ts';
import { getGiveaway } from '../../src/features/giveaways/giveaway-queries.ts';
import { createGiveaway, createTicket } from '../factories/giveaways.ts';
import { type SeedContext, type SeedHandle, seedHandles } from './members.ts';

const RULES = `1. Mỗi thành viên tham gia nhận **một vé**, và có thể nhận thêm tối đa 3 vé từ nhiệm vụ.
2. Đến giờ, hệ thống tự quay ra một vé trúng thưởng.
3. Người trúng có 30 ngày để chọn địa chỉ nhận quà. Miễn phí giao hàng toàn quốc.`;

const memberHandles = seedHandles.filter(handle => handle !== 'mod_ha');

interface SeedGiveaway {
  title: string;
  prize: string;
  demoPhoto: string;
  startDay: number;
  endDay: number;
  handles: SeedHandle[];
  cancelReason?: string;
}

const seedGiveawayData: SeedGiveaway[] = [
  {
    title: 'Quà thử vận may đầu tiên',
    prize: 'Thảm trải bàn 90 × 40 cm',
    demoPhoto: 'gift-desk-mat',
    startDay: -24,
    endDay: -20,
    // The seed is random, so only a sole participant is certain to have a prize to claim.
    handles: ['linh_ng'],
  },
  {
    title: 'Loa để bàn cho mùa lễ hội',
    prize: 'Cặp loa kiểm âm 3,5 inch',
    demoPhoto: 'gift-speakers',
    startDay: -19,
    endDay: -12,
    handles: memberHandles.slice(4, 9),
    cancelReason: 'Nhà tài trợ chưa kịp giao hàng. Tụi mình sẽ mở lại vào tháng sau.',
  },
  {
    title: 'Chuột không dây đón Tết',
    prize: 'Chuột không dây siêu nhẹ 58 g',
    demoPhoto: 'gift-mouse',
    startDay: -9,
    endDay: -2,
    handles: memberHandles,
  },
  {
    title: 'Bàn phím cơ khai xuân',
    prize: 'Bàn phím cơ 75% vỏ nhôm',
    demoPhoto: 'gift-keyboard',
    startDay: -4,
    endDay: 2,
    handles: memberHandles.slice(0, 12),
  },
  {
    title: 'Đèn màn hình cho cú đêm',
    prize: 'Đèn treo màn hình chống chói',
    demoPhoto: 'gift-light-bar',
    startDay: -1,
    endDay: 9,
    handles: memberHandles.slice(8),
  },
];

/** Joins, then claims the setup bonus if the member has a setup. */
async function seedTickets(
  dependencies: SeedContext['dependencies'],
  giveawayId: string,
  userId: string,
  shouldClaimBonus: boolean
): Promise<void> {
  await createTicket(dependencies, { giveawayId, userId });
  if (!shouldClaimBonus) return;
  const { bonusTasks } = await getGiveaway(dependencies, userId, giveawayId);
  if (bonusTasks.some(({ source, status }) => source === 'setup' && status === 'claimable')) {
    await createTicket(dependencies, { giveawayId, userId, source: 'setup' });
  }
}

export async function seedGiveaways({ dependencies, now, userIds }: SeedContext): Promise<void> {
  const { clock } = dependencies;
  const staffId = userIds.mod_ha;

  for (const { startDay, endDay, handles, cancelReason, ...fields } of seedGiveawayData) {
    const openedAt = addDays(now, startDay);
    const endsAt = startOfHour(addHours(addDays(now, endDay), 7));
    clock.set(openedAt);
    const { id } = await createGiveaway(dependencies, {
      ...fields,
      staffId,
      endsAt,
      rulesMd: RULES,
    });
    await announceOpenedGiveaways(dependencies);

    for (const [index, handle] of handles.entries()) {
      clock.set(addMinutes(openedAt, 50 * (index + 1)));
      await seedTickets(dependencies, id, userIds[handle], endsAt < now || index % 2 === 1);
    }

    if (cancelReason) {
      await cancelGiveaway(dependencies, staffId, id, cancelReason);
    } else if (endsAt < now) {
      clock.set(endsAt);
      await drawDueGiveaways(dependencies);
    }
  }
}
