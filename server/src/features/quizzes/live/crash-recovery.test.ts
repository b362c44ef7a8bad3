import { eq } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { createQuiz } from '../../../../dev/factories/quizzes.ts';
import { createMember } from '../../../../dev/factories/users.ts';
import { startProductionServer } from '../../../../dev/server-process.ts';
import { connectPlayer } from '../../../../test/quiz-client.ts';
import { createTestApp } from '../../../../test/test-app.ts';
import { ledgerEntries } from '../../../platform/database/schema/points.ts';
import { quizzes } from '../../../platform/database/schema/quizzes.ts';

const { environment, database } = await createTestApp();

async function startProcess() {
  const server = await startProductionServer(environment, { entryPoint: 'source' });
  onTestFinished(() => server.stop('SIGKILL'));
  return { ...server, port: new URL(server.url).port };
}

it('keeps an acknowledged answer when its process is killed, and pays one champion', async () => {
  // Separate processes follow the system clock.
  const { dependencies } = environment;
  const [killedProcess, survivingProcess] = await Promise.all([startProcess(), startProcess()]);
  const quiz = await createQuiz(dependencies, { startsAt: new Date(), questionSeconds: 60 });
  const [winner, loser] = [await createMember(dependencies), await createMember(dependencies)];
  const loserClient = await connectPlayer(survivingProcess, quiz, loser);
  await (await connectPlayer(killedProcess, quiz, winner)).submitAnswer(quiz.questions[0], 1);

  await killedProcess.stop('SIGKILL');
  const restartedProcess = await startProcess();
  const winnerClient = await connectPlayer(restartedProcess, quiz, winner);
  await database.update(quizzes).set({ startsAt: new Date(Date.now() - 132_000) });

  expect(winnerClient.joined.lastAnswer).toMatchObject({ choice: 1 });
  for (const client of [winnerClient, loserClient]) {
    expect((await client.readMessage('champion')).champion.member.id).toBe(winner.id);
  }
  expect(await database.$count(ledgerEntries, eq(ledgerEntries.reason, 'quiz'))).toBe(1);
}, 120_000);

it('closes its sockets and exits cleanly on SIGTERM in mid-quiz', async () => {
  const { dependencies } = environment;
  const server = await startProcess();
  const quiz = await createQuiz(dependencies, { startsAt: new Date(), questionSeconds: 60 });
  const client = await connectPlayer(server, quiz, await createMember(dependencies));
  await client.readMessage('question');

  expect(await server.stop()).toBe(0);
  expect(await client.closure).toMatchObject({ code: 1001 });
});
