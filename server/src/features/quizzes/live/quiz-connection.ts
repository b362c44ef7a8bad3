import type { WSContext } from 'hono/ws';
import { WebSocket } from 'ws';
import type { Dependencies } from '../../../platform/dependencies.ts';
import { AppError } from '../../../platform/errors.ts';
import { authenticateToken } from '../../../platform/http/access-tokens.ts';
import { assertMember } from '../../../platform/http/access.ts';
import { joinQuiz } from '../join-quiz.ts';
import { loadQuiz } from '../load-quiz.ts';
import { MAX_QUESTION_COUNT } from '../schemas.ts';
import { loadJoinedMessage } from './joined-message.ts';
import { ClientMessage, encodeMessage, type ServerMessage } from './messages.ts';
import { enterRoom, type RoomMembership } from './room-registry.ts';

const AUTHENTICATION_TIMEOUT_MS = 5_000;
const HEARTBEAT_INTERVAL_MS = 5_000;
const MAX_FRAME_COUNT = 5 * MAX_QUESTION_COUNT;
const INTERNAL_ERROR_CODE = 1011;
/** A refusal closes the socket with this plus its HTTP status, and its error code as the reason. */
const REFUSAL_CODE_OFFSET = 4000;

function parseFrame(frame: unknown): ClientMessage {
  try {
    return ClientMessage.parse(JSON.parse(typeof frame === 'string' ? frame : ''));
  } catch {
    throw new AppError(400, 'validation_failed', 'The frame is not a QuizClientMessage.');
  }
}

function createUnauthenticatedError(): AppError {
  return new AppError(401, 'unauthorized', 'The first message must be of type authenticate.');
}

/** The protocol of one socket. Any failure closes this socket and affects no other. */
export class QuizConnection {
  private player?: RoomMembership & { userId: string };
  private frameCount = 0;
  /** Frames are handled one at a time, in their order of arrival. */
  private queue = Promise.resolve();
  private readonly authenticationTimer = setTimeout(
    () => this.closeWithError(createUnauthenticatedError()),
    AUTHENTICATION_TIMEOUT_MS
  );
  private heartbeatTimer?: NodeJS.Timeout;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly socket: WSContext
  ) {}

  receiveFrame(frame: unknown): void {
    const receivedAt = this.dependencies.clock.now();
    clearTimeout(this.authenticationTimer);
    if (!this.isOpen()) return;
    if (++this.frameCount > MAX_FRAME_COUNT) {
      return this.closeWithError(
        new AppError(429, 'rate_limited', `More than ${MAX_FRAME_COUNT} frames.`)
      );
    }
    this.queue = this.queue
      .then(() => this.handleMessage(parseFrame(frame), receivedAt))
      .catch((error: unknown) => this.closeWithError(error));
  }

  /** Call it when the socket has closed. */
  dispose(): void {
    clearTimeout(this.authenticationTimer);
    clearInterval(this.heartbeatTimer);
    this.player?.leave();
  }

  private isOpen(): boolean {
    return this.socket.readyState === WebSocket.OPEN;
  }

  private sendMessage(message: ServerMessage): void {
    this.socket.send(encodeMessage(message));
  }

  private closeWithError(error: unknown): void {
    if (error instanceof AppError)
      return this.socket.close(REFUSAL_CODE_OFFSET + error.status, error.code);
    this.dependencies.logger.error({ err: error }, 'Quiz socket failed');
    this.socket.close(INTERNAL_ERROR_CODE);
  }

  private async handleMessage(message: ClientMessage, receivedAt: Date): Promise<void> {
    if (message.type === 'authenticate')
      return this.authenticate(message.accessToken, message.quizId);
    if (!this.player) throw createUnauthenticatedError();

    const { room, userId } = this.player;
    const { questionId } = message;
    const choice = await room.submitAnswer(
      { userId, questionId, choice: message.choice },
      receivedAt
    );
    this.sendMessage(
      choice === null
        ? { type: 'answer_refused', questionId, score: 0 }
        : { type: 'answer_accepted', questionId, choice }
    );
  }

  private async authenticate(accessToken: string, quizId: string): Promise<void> {
    if (!this.isOpen()) return;
    if (this.player)
      throw new AppError(400, 'validation_failed', 'The socket is already authenticated.');
    const { dependencies, socket } = this;
    const viewer = await authenticateToken(dependencies, accessToken);
    assertMember(viewer);
    await joinQuiz(dependencies, viewer.id, quizId);
    const quiz = await loadQuiz(dependencies.database, quizId);
    this.sendMessage(await loadJoinedMessage(dependencies, quiz, viewer.id));
    if (!this.isOpen()) return;

    const userId = viewer.id;
    this.player = { userId, ...enterRoom(dependencies, quiz, { userId, socket }) };
    this.heartbeatTimer = setInterval(this.sendHeartbeat.bind(this), HEARTBEAT_INTERVAL_MS);
  }

  /** A phone's WebSocket does not expose pings, so the app detects a dead connection by these. */
  private sendHeartbeat(): void {
    this.sendMessage({
      type: 'heartbeat',
      serverTime: this.dependencies.clock.now(),
      playerCount: this.player?.room.playerCount ?? 0,
    });
  }
}
