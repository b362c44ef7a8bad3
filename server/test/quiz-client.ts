import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { createApp } from '../src/app.ts';
import { startHttpServer } from '../src/platform/http/server.ts';

const waitUntil = check => vi.waitFor(check, { timeout: 20_000, interval: 10 });

/** A server instance that shares only the database and clock with others. Closed after the test. */
export async function startInstance(dependencies, options) {
  const { fetch } = createApp({ ...dependencies });
  const server = await startHttpServer({ fetch, hostname: '127.0.0.1', port: 0, ...options });
  let pendingClose;
  const closeServer = () => (pendingClose ??= server.close());
  onTestFinished(closeServer);
  return { port: server.port, close: closeServer };
}

export async function openSocket({ port }, options) {
  const socket = new WebSocket(`ws://127.0.0.1:${port}/quiz/live`, options);
  const messages = [];
  const unreadMessages = [];
  socket.on('message', frame => {
    messages.push(JSON.parse(frame));
    unreadMessages.push(messages.at(-1));
  });
  const closure = once(socket, 'close').then(([code, reason]) => ({
    code,
    reason: String(reason),
  }));
  await once(socket, 'open');

  const sendMessage = message => socket.send(JSON.stringify(message));
  /** Resolves to the first message whose type starts with `typePrefix` and that is not yet read. */
  const readMessage = typePrefix =>
    waitUntil(() => {
      const index = unreadMessages.findIndex(({ type }) => type.startsWith(typePrefix));
      if (index < 0) throw new Error(`No ${typePrefix} message in ${JSON.stringify(messages)}.`);
      return unreadMessages.splice(index, 1)[0];
    });
  const submitAnswer = (question, choice) => {
    sendMessage({ type: 'answer', questionId: question.id, choice });
    return readMessage('answer_');
  };
  return { socket, messages, closure, sendMessage, readMessage, submitAnswer };
}

export async function connectPlayer(instance, quiz, { accessToken }) {
  const client = await openSocket(instance);
  client.sendMessage({ type: 'authenticate', accessToken, quizId: quiz.id });
  return { ...client, joined: await client.readMessage('joined') };
}
