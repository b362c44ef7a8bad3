import { randomInt } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { WSContext } from 'hono/ws';
import { quizPlayers } from '../../../platform/database/schema/quizzes.ts';
import type { Dependencies } from '../../../platform/dependencies.ts';
import { type Answer, scoreSubmission, storeAnswers, type Submission } from '../answers.ts';
import { finishQuiz } from '../finish-due-quizzes.ts';
import { isDecided, loadQuiz, type Quiz } from '../load-quiz.ts';
import { getPhase } from '../quiz-rules.ts';
import { type FrameEncoder, getBroadcast } from './broadcasts.ts';
import { createBatcher } from './create-batcher.ts';

/** Bounds how late this process notices an edit or cancellation that another one committed. */
const POLL_INTERVAL_MS = 500;
const NORMAL_CLOSURE_CODE = 1000;

export interface Player {
  userId: string;
  socket: WSContext;
}

/** So that no player is always the last to receive a question. */
function shuffleItems<Item>(items: Iterable<Item>): Item[] {
  return [...items]
    .map(item => ({ item, sortKey: randomInt(2 ** 30) }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

/** One process's sockets for one quiz. It only caches what follows from the database and clock. */
export class QuizRoom {
  /** Across all processes. */
  playerCount = 0;
  readonly players = new Set<Player>();
  private current?: { key: string; encodeFrame: FrameEncoder; isFinal: boolean };
  private timer?: NodeJS.Timeout;
  private readonly storeAnswer = createBatcher((answers: Answer[]) =>
    storeAnswers(this.dependencies.database, this.quiz.id, answers)
  );

  constructor(
    private readonly dependencies: Dependencies,
    private quiz: Quiz
  ) {
    this.scheduleUpdate(0);
  }

  addPlayer(player: Player): void {
    this.players.add(player);
    this.sendCurrentFrame(player);
  }

  /** Call it once the room is empty. */
  stop(): void {
    clearTimeout(this.timer);
  }

  /** Resolves, after the commit, to the player's stored choice, or to null for a refusal. */
  async submitAnswer(submission: Submission, receivedAt: Date): Promise<number | null> {
    const answer = scoreSubmission(this.quiz, submission, receivedAt);
    return answer && ((await this.storeAnswer(answer)) ?? null);
  }

  private sendCurrentFrame({ userId, socket }: Player): void {
    if (!this.current) return;
    socket.send(this.current.encodeFrame(userId));
    if (this.current.isFinal) socket.close(NORMAL_CLOSURE_CODE);
  }

  private scheduleUpdate(delayMs: number): void {
    this.timer = setTimeout(async () => {
      const changesAt = await this.update().catch((error: unknown) => {
        this.dependencies.logger.error({ err: error }, 'Quiz update failed');
        return null;
      });
      if (this.players.size === 0) return;
      const remainingMs =
        (changesAt?.getTime() ?? Infinity) - this.dependencies.clock.now().getTime();
      this.scheduleUpdate(Math.max(0, Math.min(remainingMs, POLL_INTERVAL_MS)));
    }, delayMs);
  }

  /** Broadcasts the state of the quiz if it has changed. Resolves to the time of the next change. */
  private async update(): Promise<Date | null> {
    const { database, clock } = this.dependencies;
    this.quiz = await loadQuiz(database, this.quiz.id);
    const phase = getPhase(this.quiz, clock.now());
    if (phase.name === 'ended' && !isDecided(this.quiz)) {
      await finishQuiz(this.dependencies, this.quiz);
      this.quiz = await loadQuiz(database, this.quiz.id);
    }

    const { key, loadEncoder } = getBroadcast(this.dependencies, this.quiz, phase);
    if (key !== this.current?.key) {
      this.current = { key, encodeFrame: await loadEncoder(), isFinal: isDecided(this.quiz) };
      for (const player of shuffleItems(this.players)) this.sendCurrentFrame(player);
    }
    this.playerCount = await database.$count(quizPlayers, eq(quizPlayers.quizId, this.quiz.id));
    return phase.changesAt;
  }
}
