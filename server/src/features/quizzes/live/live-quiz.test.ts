import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { createQuiz } from '../../../../dev/factories/quizzes.ts';
import { createMember, createStaff } from '../../../../dev/factories/users.ts';
import { connectPlayer, startInstance } from '../../../../test/quiz-client.ts';
import { createTestApp } from '../../../../test/test-app.ts';
import { ledgerEntries } from '../../../platform/database/schema/points.ts';
import { quizAnswers } from '../../../platform/database/schema/quizzes.ts';
import { blocks, users } from '../../../platform/database/schema/users.ts';
import { finishDueQuizzes } from '../finish-due-quizzes.ts';

const { dependencies, database, clock, actAs } = await createTestApp();

const RESULT_MS = 16_000;
const ROUND_MS = 21_000;

let quiz, firstQuestion, secondQuestion, member, instance;

const setElapsed = elapsedMs => clock.set(new Date(quiz.startsAt.getTime() + elapsedMs));
const listChampionPayments = () =>
  database.select().from(ledgerEntries).where(eq(ledgerEntries.reason, 'quiz'));

beforeEach(async () => {
  quiz = await createQuiz(dependencies, { startsAt: clock.now() });
  [firstQuestion, secondQuestion] = quiz.questions;
  member = await createMember(dependencies);
  instance = await startInstance(dependencies);
});

describe('answering', () => {
  it('keeps endsAt and the total across two reconnects', async () => {
    const original = await connectPlayer(instance, quiz, member);
    setElapsed(3000);
    await original.submitAnswer(firstQuestion, 1);
    original.socket.terminate();
    await original.closure;

    const endsAtValues = [];
    let player;
    for (const elapsedMs of [1000, 4000]) {
      player?.socket.terminate();
      setElapsed(ROUND_MS + elapsedMs);
      player = await connectPlayer(instance, quiz, member);
      expect(player.joined.totalScore).toBe(800);
      let question;
      do question = await player.readMessage('question');
      while (question.id !== secondQuestion.id);
      endsAtValues.push(Date.parse(question.endsAt) - quiz.startsAt.getTime());
    }
    setElapsed(ROUND_MS + 6000);
    await player.submitAnswer(secondQuestion, 2);
    setElapsed(ROUND_MS + RESULT_MS);

    expect(endsAtValues).toEqual([36_000, 36_000]);
    expect(await player.readMessage('result')).toMatchObject({ score: 600, totalScore: 1400 });
  });

  it('keeps a wrong first answer, and still accepts the next question', async () => {
    const player = await connectPlayer(instance, quiz, member);

    await player.submitAnswer(firstQuestion, 0);
    const acknowledgement = await player.submitAnswer(firstQuestion, 1);

    expect(acknowledgement).toMatchObject({ type: 'answer_accepted', choice: 0 });
    expect(await database.select().from(quizAnswers)).toMatchObject([{ choice: 0, score: 0 }]);
    setElapsed(ROUND_MS);
    expect(await player.submitAnswer(secondQuestion, 2)).toMatchObject({ type: 'answer_accepted' });
  });

  it.each([
    ['before the start', -1, 0, 'answer_refused'],
    ['in the last millisecond', 14_999, 0, 'answer_accepted'],
    ['at endsAt', 15_000, 0, 'answer_refused'],
    ['to a later question', 0, 1, 'answer_refused'],
  ])('decides an answer %s by the server clock', async (_name, elapsedMs, questionIndex, type) => {
    setElapsed(elapsedMs);
    const player = await connectPlayer(instance, quiz, member);

    expect(await player.submitAnswer(quiz.questions[questionIndex], 1)).toMatchObject({ type });
    expect(await database.$count(quizAnswers)).toBe(type === 'answer_accepted' ? 1 : 0);
  });

  it('refuses the answer of a member who was suspended while connected', async () => {
    const player = await connectPlayer(instance, quiz, member);
    await database.update(users).set({ suspendedAt: clock.now() }).where(eq(users.id, member.id));

    expect(await player.submitAnswer(firstQuestion, 1)).toMatchObject({ type: 'answer_refused' });
  });

  it('reveals no correct option, later question or changed total before the result', async () => {
    const player = await connectPlayer(instance, quiz, member);
    await player.submitAnswer(firstQuestion, 1);
    setElapsed(RESULT_MS - 1);
    const reconnected = await connectPlayer(instance, quiz, member);
    await reconnected.readMessage('question');
    const paths = ['/quiz/next', '/quizzes', `/quizzes/${quiz.id}`];
    const responses = await Promise.all(paths.map(path => actAs(member).get(path)));

    const received = JSON.stringify([player.messages, reconnected.messages, responses]);
    expect(received).not.toMatch(/correct|score":[1-9]/i);
    expect(received).not.toContain(secondQuestion.text);
    expect(reconnected.joined.lastAnswer).toEqual({ questionId: firstQuestion.id, choice: 1 });
    expect((await actAs(member).get('/me')).body.points).toBe(0);
  });
});

describe('several processes', () => {
  it('loses no acknowledged answer in a restart, and pays one champion', async () => {
    const player = await connectPlayer(instance, quiz, member);
    setElapsed(3000);
    await player.submitAnswer(firstQuestion, 1);

    await instance.close();
    const reconnected = await connectPlayer(await startInstance(dependencies), quiz, member);
    setElapsed(2 * ROUND_MS);
    await Promise.all([finishDueQuizzes(dependencies), finishDueQuizzes(dependencies)]);

    expect(await player.closure).toMatchObject({ code: 1001 });
    expect(await reconnected.readMessage('champion')).toMatchObject({ totalScore: 800, rank: 1 });
    expect(await listChampionPayments()).toMatchObject([{ userId: member.id, delta: 50 }]);
  });

  it('gives players on two instances the same question and one result', async () => {
    const winner = await connectPlayer(instance, quiz, member);
    const loser = await connectPlayer(
      await startInstance(dependencies),
      quiz,
      await createMember(dependencies)
    );
    expect(await winner.readMessage('question')).toEqual(await loser.readMessage('question'));

    await Promise.all([
      winner.submitAnswer(firstQuestion, 1),
      loser.submitAnswer(firstQuestion, 3),
    ]);
    setElapsed(RESULT_MS);
    const sharedFields = { correctOptionIndex: 1, answerCounts: [0, 1, 0, 1] };
    expect(await winner.readMessage('result')).toMatchObject({
      ...sharedFields,
      rank: 1,
      score: 1000,
    });
    expect(await loser.readMessage('result')).toMatchObject({ ...sharedFields, rank: 2, score: 0 });

    setElapsed(2 * ROUND_MS);
    for (const player of [winner, loser]) {
      expect((await player.readMessage('champion')).champion.member.id).toBe(member.id);
    }
    expect(await listChampionPayments()).toHaveLength(1);
  });

  it('stores one answer when a member answers on two instances at once', async () => {
    const first = await connectPlayer(instance, quiz, member);
    const second = await connectPlayer(await startInstance(dependencies), quiz, member);

    const acknowledgements = await Promise.all([
      first.submitAnswer(firstQuestion, 0),
      second.submitAnswer(firstQuestion, 1),
    ]);

    expect(acknowledgements[0]).toEqual(acknowledgements[1]);
    expect(await database.$count(quizAnswers)).toBe(1);
  });
});

describe('the end', () => {
  it('hides the champion from a player whom the champion blocked', async () => {
    const blocked = await createMember(dependencies);
    await database
      .insert(blocks)
      .values({ blockerId: member.id, blockedId: blocked.id, createdAt: clock.now() });
    const blockedPlayer = await connectPlayer(instance, quiz, blocked);
    await (await connectPlayer(instance, quiz, member)).submitAnswer(firstQuestion, 1);

    setElapsed(2 * ROUND_MS);

    expect((await blockedPlayer.readMessage('champion')).champion).toEqual({
      score: 1000,
      member: null,
    });
  });

  it('tells players about a cancellation, and pays the mission but no champion', async () => {
    const player = await connectPlayer(instance, quiz, member);
    await player.submitAnswer(firstQuestion, 1);

    await actAs(await createStaff(dependencies)).post(`/staff/quizzes/${quiz.id}/cancellation`, {
      reason: 'Wrong key',
    });
    setElapsed(2 * ROUND_MS);
    await finishDueQuizzes(dependencies);

    expect(await player.readMessage('cancelled')).toMatchObject({ reason: 'Wrong key' });
    expect(await database.select().from(ledgerEntries)).toMatchObject([{ reason: 'mission' }]);
  });
});
