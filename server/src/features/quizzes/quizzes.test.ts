import { describe, expect, it } from 'vitest';
import { suspendMember } from '../../../dev/factories/moderation.ts';
import { createFinishedQuiz, createQuiz } from '../../../dev/factories/quizzes.ts';
import { createMember, createStaff } from '../../../dev/factories/users.ts';
import { createTestApp, HOUR_MS } from '../../../test/test-app.ts';
import { userBadges } from '../../platform/database/schema/points.ts';
import { blocks } from '../../platform/database/schema/users.ts';
import { scoreSubmission, storeAnswers } from './answers.ts';
import { finishDueQuizzes } from './finish-due-quizzes.ts';
import { joinQuiz } from './join-quiz.ts';
import { getQuestionTimes } from './quiz-rules.ts';

const { dependencies, database, clock, guest, actAs } = await createTestApp();

const createMembers = count =>
  Promise.all(Array.from({ length: count }, () => createMember(dependencies)));

/** `responses` holds a `[choice, responseTimeMs]` pair per question. */
async function playQuiz(quiz, { id: userId }, responses) {
  await joinQuiz(dependencies, userId, quiz.id);
  const answers = responses.map(([choice, responseTimeMs], index) =>
    scoreSubmission(
      quiz,
      { userId, questionId: quiz.questions[index].id, choice },
      new Date(getQuestionTimes(quiz, index).startsAt.getTime() + responseTimeMs)
    )
  );
  await storeAnswers(database, quiz.id, answers);
}

async function finishAndGetTopScores(quiz) {
  clock.advance(2 * HOUR_MS);
  await finishDueQuizzes(dependencies);
  return (await guest.get(`/quizzes/${quiz.id}`)).body.topScores;
}

describe('finishing', () => {
  it('gives the champion points, the badge and a notification', async () => {
    const member = await createMember(dependencies);
    const quiz = await createFinishedQuiz(dependencies, { playerIds: [member.id] });

    expect((await actAs(member).get('/me')).body).toMatchObject({ points: 80, walletBalance: 80 });
    expect(await database.select().from(userBadges)).toMatchObject([
      { badgeKey: 'arena_champion' },
    ]);
    expect((await actAs(member).get('/notifications')).body.items).toMatchObject([
      { type: 'quiz_won', targetId: quiz.id },
    ]);
    expect((await actAs(member).get('/quizzes')).body.items).toMatchObject([
      { state: 'done', playerCount: 1, ownResult: { rank: 1, score: 1600, correctCount: 2 } },
    ]);
  });

  it('pays the mission once a week, and only for an answer', async () => {
    const [respondent, spectator] = await createMembers(2);
    for (const quiz of [await createQuiz(dependencies), await createQuiz(dependencies)]) {
      await playQuiz(quiz, respondent, [[0, 1000]]);
      await playQuiz(quiz, spectator, []);
    }
    clock.advance(2 * HOUR_MS);

    await finishDueQuizzes(dependencies);

    expect((await actAs(respondent).get('/me')).body.points).toBe(30);
    expect((await actAs(spectator).get('/me')).body.points).toBe(0);
  });

  it('breaks a tie by time, counting a wrong answer as the full window', async () => {
    const quiz = await createQuiz(dependencies);
    const [faster, slower] = await createMembers(2);
    await playQuiz(quiz, faster, [[1, 3000]]);
    await playQuiz(quiz, slower, [
      [1, 3014],
      [0, 1],
    ]);

    expect(await finishAndGetTopScores(quiz)).toMatchObject([
      { score: 800, member: { id: faster.id } },
      { score: 800, member: { id: slower.id } },
    ]);
  });

  it('has no champion when nobody scores', async () => {
    const quiz = await createQuiz(dependencies);
    await playQuiz(quiz, await createMember(dependencies), [[0, 1000]]);

    expect(await finishAndGetTopScores(quiz)).toEqual([]);
    expect(await database.$count(userBadges)).toBe(0);
  });

  it('passes over a leader who was suspended before the end', async () => {
    const quiz = await createQuiz(dependencies);
    const [leader, runnerUp] = await createMembers(2);
    await playQuiz(quiz, leader, [[1, 1000]]);
    await playQuiz(quiz, runnerUp, [[1, 9000]]);
    await suspendMember(dependencies, { userId: leader.id });

    expect(await finishAndGetTopScores(quiz)).toMatchObject([
      { rank: 1, member: { id: runnerUp.id } },
    ]);
  });

  it('leaves a quiz live until its last result has been shown', async () => {
    await createQuiz(dependencies, { startsAt: clock.now() });
    clock.advance(41_999);

    await finishDueQuizzes(dependencies);

    expect((await guest.get('/quiz/next')).body.quiz.state).toBe('live');
  });

  it('keeps the ranks of blocked, suspended and deleted members without naming them', async () => {
    const members = await createMembers(4);
    const [blocked, suspended, deleted, viewer] = members;
    const quiz = await createFinishedQuiz(dependencies, { playerIds: members.map(({ id }) => id) });
    await database
      .insert(blocks)
      .values({ blockerId: viewer.id, blockedId: blocked.id, createdAt: clock.now() });
    await suspendMember(dependencies, { userId: suspended.id });
    await actAs(deleted).delete('/me');

    const { topScores } = (await actAs(viewer).get(`/quizzes/${quiz.id}`)).body;

    expect(topScores.map(({ member }) => member?.id)).toEqual([
      undefined,
      undefined,
      undefined,
      viewer.id,
    ]);
  });
});

describe('joining', () => {
  it('counts a member once', async () => {
    const quiz = await createQuiz(dependencies);
    const client = actAs(await createMember(dependencies));

    await Promise.all([1, 2].map(() => client.post(`/quizzes/${quiz.id}/players`)));

    expect((await client.get('/quiz/next')).body.quiz).toMatchObject({
      playerCount: 1,
      hasJoined: true,
    });
    expect((await guest.get('/quiz/next')).body.quiz).toMatchObject({
      playerCount: 1,
      hasJoined: false,
    });
  });

  it.each([
    ['staff', createStaff, createQuiz, 'staff_not_eligible'],
    ['a finished quiz', createMember, createFinishedQuiz, 'quiz_closed'],
  ])('refuses %s', async (_name, createUser, createTarget, code) => {
    const quiz = await createTarget(dependencies);

    const response = await actAs(await createUser(dependencies)).post(
      `/quizzes/${quiz.id}/players`
    );

    expect(response.body.code).toBe(code);
  });
});

describe('staff', () => {
  const question = { text: 'Edited?', options: ['A', 'B', 'C', 'D'], correctOptionIndex: 3 };
  const getInput = () => ({
    title: 'Edited',
    rulesMd: 'Rules',
    startsAt: new Date(clock.now().getTime() + HOUR_MS),
    questions: [question],
  });

  it('edits the questions until the start', async () => {
    const staff = actAs(await createStaff(dependencies));
    const path = `/staff/quizzes/${(await createQuiz(dependencies)).id}`;

    await staff.put(path, getInput());
    clock.advance(HOUR_MS);

    expect((await staff.get(path)).body.questions).toEqual([question]);
    expect((await staff.put(path, getInput())).body.code).toBe('quiz_started');
  });

  it.each([
    ['a past start', { startsAt: new Date(0) }, 'invalid_quiz_start'],
    ['no questions', { questions: [] }, 'validation_failed'],
    [
      'three options',
      { questions: [{ ...question, options: ['A', 'B', 'C'] }] },
      'validation_failed',
    ],
  ])('cannot schedule a quiz with %s', async (_name, overrides, code) => {
    const response = await actAs(await createStaff(dependencies)).post('/staff/quizzes', {
      ...getInput(),
      ...overrides,
    });

    expect(response.body.code).toBe(code);
  });

  it('sends the players the reason for a cancellation, once', async () => {
    const quiz = await createQuiz(dependencies);
    const member = await createMember(dependencies);
    await joinQuiz(dependencies, member.id, quiz.id);
    const staff = actAs(await createStaff(dependencies));

    await Promise.all(
      [1, 2].map(() => staff.post(`/staff/quizzes/${quiz.id}/cancellation`, { reason: 'Holiday' }))
    );

    expect((await actAs(member).get('/notifications')).body.items).toMatchObject([
      { type: 'quiz_cancelled', detail: 'Holiday' },
    ]);
    expect((await staff.get('/staff/quizzes')).body.items).toMatchObject([{ state: 'cancelled' }]);
  });
});
