import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createQuiz } from '../../../../dev/factories/quizzes.ts';
import { createMember } from '../../../../dev/factories/users.ts';
import { connectPlayer, openSocket, startInstance } from '../../../../test/quiz-client.ts';
import { createTestApp } from '../../../../test/test-app.ts';

const { dependencies, clock } = await createTestApp();

let quiz, instance;

const encodeAnswer = choice => JSON.stringify({ type: 'answer', questionId: randomUUID(), choice });

beforeEach(async () => {
  quiz = await createQuiz(dependencies, { startsAt: clock.now() });
  instance = await startInstance(dependencies);
});

describe('an invalid frame', () => {
  it.each([
    ['text that is not JSON', ['{'], 4400],
    ['JSON null', ['null'], 4400],
    ['binary data', [Buffer.from('{}')], 4400],
    ['a choice out of range', [encodeAnswer(4)], 4400],
    ['an oversized frame', ['x'.repeat(2000)], 1009],
    ['too many frames', Array(101).fill(encodeAnswer(0)), 4429],
  ])('closes only the socket that sends %s', async (_name, frames, code) => {
    const otherPlayer = await connectPlayer(instance, quiz, await createMember(dependencies));
    const sender = await connectPlayer(instance, quiz, await createMember(dependencies));

    for (const frame of frames) sender.socket.send(frame);

    expect(await sender.closure).toMatchObject({ code });
    expect(await otherPlayer.submitAnswer(quiz.questions[0], 1)).toMatchObject({
      type: 'answer_accepted',
    });
  });
});

describe('authentication', () => {
  it.each([
    ['an invalid token', {}, { accessToken: 'invalid' }, 4401, 'unauthorized'],
    ['an answer first', {}, JSON.parse(encodeAnswer(0)), 4401, 'unauthorized'],
    ['staff', { role: 'staff' }, {}, 4403, 'staff_not_eligible'],
    ['a suspended member', { suspendedAt: new Date(0) }, {}, 4403, 'account_suspended'],
    ['an unknown quiz', {}, { quizId: randomUUID() }, 4404, 'not_found'],
  ])('refuses %s without sending anything', async (_name, userOptions, overrides, code, reason) => {
    const { accessToken } = await createMember(dependencies, userOptions);
    const client = await openSocket(instance);

    client.sendMessage({ type: 'authenticate', accessToken, quizId: quiz.id, ...overrides });

    expect(await client.closure).toEqual({ code, reason });
    expect(client.messages).toEqual([]);
  });

  it('closes a socket that sends nothing', async () => {
    const client = await openSocket(instance);

    expect(await client.closure).toMatchObject({ code: 4401 });
  });
});

describe('heartbeats', () => {
  it('terminates a socket that does not answer pings, and keeps one that does', async () => {
    const pingingInstance = await startInstance(dependencies, { pingIntervalMs: 1000 });
    const player = await connectPlayer(pingingInstance, quiz, await createMember(dependencies));

    const unresponsive = await openSocket(pingingInstance, { autoPong: false });

    expect(await unresponsive.closure).toMatchObject({ code: 1006 });
    expect(await player.readMessage('heartbeat')).toEqual({
      type: 'heartbeat',
      serverTime: clock.now().toISOString(),
      playerCount: 1,
    });
  });
});
