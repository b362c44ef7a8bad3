import { addDays, addHours, startOfHour } from 'date-fns';
import { announceOpenedContests } from '../../src/features/contests/announce-opened-contests.ts';
import { publishResults } from '../../src/features/contests/publish-results.ts';
import { createContest, createEntry } from '../factories/contests.ts';
import { seedContestData } from './contest-data.ts';
import { fullNameByHandle, type SeedContext } from './members.ts';

const COMMON_RULES = `1. Một ảnh chụp góc máy **của chính bạn**.
2. Mỗi thành viên gửi một bài dự thi.
3. Ban quản trị duyệt từng bài trước khi hiển thị.
4. Giám khảo chấm theo bố cục, ánh sáng và độ gọn gàng.`;

export async function seedContests({ dependencies, now, userIds }: SeedContext): Promise<void> {
  const { clock } = dependencies;
  const staffId = userIds.mod_ha;

  for (const {
    title,
    demoPhoto,
    theme,
    prizes,
    startDay,
    endDay,
    entries,
    hasResults,
  } of seedContestData) {
    const startsAt = startOfHour(addDays(now, startDay));
    const endsAt = startOfHour(addHours(addDays(now, endDay), 5));
    clock.set(startsAt < now ? startsAt : now);
    const rulesMd = `${theme}\n\n${COMMON_RULES}`;
    const contest = await createContest(dependencies, {
      staffId,
      title,
      demoPhoto,
      rulesMd,
      prizes: prizes.join('\n'),
      startsAt,
      endsAt,
    });
    await announceOpenedContests(dependencies);

    const entryIds: string[] = [];
    for (const [index, [handle, entryTitle, entryPhoto, status]] of entries.entries()) {
      clock.set(addHours(startsAt, 22 * (index + 1)));
      const entry = await createEntry(dependencies, {
        contestId: contest.id,
        userId: userIds[handle],
        staffId,
        title: entryTitle,
        demoPhoto: entryPhoto,
        fullName: fullNameByHandle[handle],
        phone: `+8491234567${index}`,
        note: index % 2 === 0 ? 'Mình tự đi dây và lắp đèn trong hai ngày cuối tuần.' : '',
        status,
        reason: 'Ảnh hơi tối nên chưa thấy rõ mặt bàn. Bạn chụp lại giúp nhé.',
      });
      entryIds.push(entry.id);
    }

    if (hasResults) {
      clock.set(addDays(endsAt, 2));
      await publishResults(dependencies, staffId, contest.id, entryIds.slice(0, prizes.length));
    }
  }
}
