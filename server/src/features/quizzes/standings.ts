import { inArray, sql } from 'drizzle-orm';
import { isEligibleMember } from '../../core/visibility/predicates.ts';
import type { Queryable } from '../../platform/database/client.ts';
import { quizAnswers, quizPlayers } from '../../platform/database/schema/quizzes.ts';
import { users } from '../../platform/database/schema/users.ts';
import type { Quiz } from './load-quiz.ts';

export interface Standing {
  userId: string;
  rank: number;
  score: number;
  correctCount: number;
}

/** The eligible players after the first `questionCount` questions, rank 1 first. */
export async function listStandings(
  database: Queryable,
  quiz: Quiz,
  questionCount: number
): Promise<Standing[]> {
  const questionIds = quiz.questions.slice(0, questionCount).map(question => question.id);
  // A union instead of a join. The statistics expect one row for a new quiz's ids, and the nested
  // loop that PostgreSQL then picks is quadratic in the number of players.
  const playerRows = sql`(
    select ${quizPlayers.userId}, 0 as score, 0 as response_time_ms
    from ${quizPlayers} where ${quizPlayers.quizId} = ${quiz.id}
    union all
    select ${quizAnswers.userId}, ${quizAnswers.score}, ${quizAnswers.responseTimeMs}
    from ${quizAnswers} where ${inArray(quizAnswers.questionId, questionIds)}
  ) player_row`;
  // Wrong and missing answers count as the full window, so only correct ones leave time unused.
  const unusedTimeMs = sql`coalesce(sum(${quiz.questionSeconds * 1000} - response_time_ms) filter (where score > 0), 0)`;

  const { rows } = await database.execute<Omit<Standing, 'rank'>>(sql`
    select user_id as "userId", sum(score)::int as score,
      (count(*) filter (where score > 0))::int as "correctCount"
    from ${playerRows}
    group by user_id
    having (select ${isEligibleMember} from ${users} where ${users.id} = user_id)
    order by sum(score) desc, ${unusedTimeMs} desc, user_id
  `);
  return rows.map((row, index) => ({ ...row, rank: index + 1 }));
}
