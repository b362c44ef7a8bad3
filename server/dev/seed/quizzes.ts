import { addDays, addHours, addMinutes, subDays } from 'date-fns';
import { joinQuiz } from '../../src/features/quizzes/join-quiz.ts';
import { getPeriod } from '../../src/platform/vietnam-time.ts';
import { createFinishedQuiz, createQuiz } from '../factories/quizzes.ts';
import type { SeedContext, SeedHandle } from './members.ts';
import { keyboardQuiz, monitorQuiz } from './quiz-data.ts';

const HOURS_BEFORE_MIDNIGHT = 3;

const handlesByRank: SeedHandle[] = [
  'khoa_dev',
  'long_audio',
  'minh_rgb',
  'bao_ngoc',
  'linh_ng',
  'tuan_kb',
  'an_nhien',
  'vy_pastel',
  'quang_huy',
  'duc_retro',
  'thuylinh',
  'trang_wfh',
];

export async function seedQuizzes({ dependencies, now, userIds }: SeedContext): Promise<void> {
  const staffId = userIds.mod_ha;
  const playerIds = handlesByRank.map(handle => userIds[handle]);
  const thisEvening = addHours(getPeriod('day', now).endsAt, -HOURS_BEFORE_MIDNIGHT);

  const pastStartsAt = subDays(thisEvening, 7);
  dependencies.clock.set(addMinutes(pastStartsAt, 2));
  await createFinishedQuiz(dependencies, {
    ...monitorQuiz,
    staffId,
    playerIds,
    startsAt: pastStartsAt,
  });

  dependencies.clock.set(now);
  const startsAt = thisEvening > addHours(now, 1) ? thisEvening : addDays(thisEvening, 1);
  const { id } = await createQuiz(dependencies, { ...keyboardQuiz, staffId, startsAt });
  for (const playerId of playerIds) {
    if (playerId !== userIds.linh_ng) await joinQuiz(dependencies, playerId, id);
  }
}
