import { addSeconds } from 'date-fns';
import { eq } from 'drizzle-orm';
import { Hono } from 'hono';
import { users } from '../src/platform/database/schema/users.ts';
import type { Dependencies } from '../src/platform/dependencies.ts';
import { createQuiz } from './factories/quizzes.ts';
import { keyboardQuiz } from './seed/quiz-data.ts';

/** Long enough to open the lobby and join. */
const START_DELAY_SECONDS = 15;

/** Starts a new copy of the seeded quiz, so that it can be played any number of times. */
export function createQuizStartRoutes(dependencies: Dependencies): Hono {
  return new Hono().post('/dev/quizzes', async context => {
    const [staff] = await dependencies.database
      .select()
      .from(users)
      .where(eq(users.role, 'staff'))
      .limit(1);
    const { id, startsAt } = await createQuiz(dependencies, {
      ...keyboardQuiz,
      staffId: staff?.id,
      startsAt: addSeconds(dependencies.clock.now(), START_DELAY_SECONDS),
    });
    return context.json({ id, startsAt });
  });
}
