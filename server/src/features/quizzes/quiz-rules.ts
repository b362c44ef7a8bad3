export const OPTION_COUNT = 4;
export const CHAMPION_REWARD = 50;
export const TOP_SCORE_COUNT = 10;

const MAX_QUESTION_SCORE = 1000;
/** Lets every process commit the answers that it received just before `endsAt`. */
export const RESULT_DELAY_MS = 1000;
const RESULT_DURATION_MS = 5000;

interface Schedule {
  startsAt: Date;
  questionSeconds: number;
  questionCount: number;
}

interface QuestionTimes {
  startsAt: Date;
  endsAt: Date;
  resultAt: Date;
  /** When the next question starts, or the quiz ends. */
  nextAt: Date;
}

export type Phase =
  | { name: 'waiting'; changesAt: Date }
  | { name: 'question' | 'result'; questionIndex: number; changesAt: Date }
  | { name: 'ended'; changesAt: null };

function getRoundDurationMs({ questionSeconds }: Schedule): number {
  return questionSeconds * 1000 + RESULT_DELAY_MS + RESULT_DURATION_MS;
}

export function getQuestionTimes(schedule: Schedule, questionIndex: number): QuestionTimes {
  const startMs = schedule.startsAt.getTime() + questionIndex * getRoundDurationMs(schedule);
  const endMs = startMs + schedule.questionSeconds * 1000;
  return {
    startsAt: new Date(startMs),
    endsAt: new Date(endMs),
    resultAt: new Date(endMs + RESULT_DELAY_MS),
    nextAt: new Date(startMs + getRoundDurationMs(schedule)),
  };
}

/** Depends on nothing but its arguments, so every process agrees and a restart resumes the quiz. */
export function getPhase(schedule: Schedule, now: Date): Phase {
  const elapsedMs = now.getTime() - schedule.startsAt.getTime();
  if (elapsedMs < 0) return { name: 'waiting', changesAt: schedule.startsAt };

  const questionIndex = Math.floor(elapsedMs / getRoundDurationMs(schedule));
  if (questionIndex >= schedule.questionCount) return { name: 'ended', changesAt: null };

  const { resultAt, nextAt } = getQuestionTimes(schedule, questionIndex);
  return now < resultAt
    ? { name: 'question', questionIndex, changesAt: resultAt }
    : { name: 'result', questionIndex, changesAt: nextAt };
}

/** Positive for every `responseTimeMs` inside the window, so a score above 0 means "correct". */
export function getCorrectAnswerScore(responseTimeMs: number, questionSeconds: number): number {
  return MAX_QUESTION_SCORE - Math.floor(responseTimeMs / questionSeconds);
}
