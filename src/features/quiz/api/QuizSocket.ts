import type { ApiClient } from '@/api/apiClient';
import { ApiError, hasErrorCode } from '@/api/ApiError';
import { getServerTime, syncServerClock } from '@/api/serverClock';
import type { Schemas } from '@/api/types';
import { getSession } from '@/store/session';
import type { Choice, LiveEvent } from '../liveState';

const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 5000;
/** The server sends a heartbeat every five seconds. */
const SILENCE_TIMEOUT_MS = 8000;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 4000;
/** 4000 plus the HTTP status, for the refusals that another attempt cannot change. */
const PERMANENT_CLOSE_CODES = [4403, 4404];

interface QuizSocketOptions {
  api: ApiClient;
  apiUrl: string;
  quizId: string;
  onEvent: (event: LiveEvent) => void;
}

/** Stays connected to one quiz until it ends, and delivers the member's answer across reconnects. */
export class QuizSocket {
  private socket: WebSocket | null = null;
  /** Either the delay before the next attempt, or the timeout of the current one. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  /** Changes on every disconnect, so that the request of an abandoned attempt is ignored. */
  private attemptId = 0;
  private failureCount = 0;
  private hasJoined = false;
  private isClosed = false;
  private pendingChoice: Choice | null = null;

  constructor(private readonly options: QuizSocketOptions) {}

  /** Replaces the current connection, if there is one. */
  async connect(): Promise<void> {
    if (this.isClosed) return;
    this.disconnect();
    this.retryAfterSilence(SILENCE_TIMEOUT_MS);
    const { attemptId } = this;
    const { api, quizId, onEvent } = this.options;
    try {
      // Also refreshes an expired access token and synchronizes the clock.
      const quiz = await api.get('/quizzes/{id}', { path: { id: quizId } });
      if (attemptId !== this.attemptId) return;
      onEvent({ type: 'loaded', quiz });
      this.openSocket();
    } catch (error) {
      if (attemptId !== this.attemptId) return;
      if (hasErrorCode(error, 'not_found') || hasErrorCode(error, 'validation_failed'))
        this.fail(error);
      else this.scheduleRetry();
    }
  }

  submitChoice(choice: Choice): void {
    this.pendingChoice = choice;
    this.options.onEvent({ type: 'answer_chosen', ...choice });
    this.sendPendingChoice();
  }

  close(): void {
    this.isClosed = true;
    this.disconnect();
  }

  private openSocket(): void {
    const { apiUrl, quizId } = this.options;
    const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/quiz/live`);
    this.socket = socket;
    this.retryAfterSilence(SILENCE_TIMEOUT_MS);
    socket.onopen = () =>
      this.sendMessage({
        type: 'authenticate',
        accessToken: getSession()?.accessToken ?? '',
        quizId,
      });
    socket.onmessage = ({ data }: { data: string }) =>
      this.handleMessage(JSON.parse(data) as Schemas['QuizServerMessage']);
    // A close event follows every error.
    socket.onerror = () => undefined;
    socket.onclose = ({ code, reason }) => {
      if (PERMANENT_CLOSE_CODES.includes(code)) this.fail(new ApiError(reason, reason));
      else this.scheduleRetry();
    };
  }

  private handleMessage(message: Schemas['QuizServerMessage']): void {
    this.retryAfterSilence(SILENCE_TIMEOUT_MS);
    this.options.onEvent(message);
    switch (message.type) {
      case 'joined':
        this.hasJoined = true;
        return this.sendPendingChoice();
      case 'heartbeat':
        this.failureCount = 0;
        // A delayed frame carries an old time, so only a later one improves the estimate.
        return syncServerClock(Math.max(Date.parse(message.serverTime), getServerTime()));
      case 'answer_accepted':
      case 'answer_refused':
        if (message.questionId === this.pendingChoice?.questionId) this.pendingChoice = null;
        return;
      case 'champion':
      case 'cancelled':
        return this.close();
    }
  }

  private sendMessage(message: Schemas['QuizClientMessage']): void {
    this.socket?.send(JSON.stringify(message));
  }

  /** Repeating an answer is safe, because the server keeps the first. */
  private sendPendingChoice(): void {
    if (!this.hasJoined || !this.pendingChoice) return;
    this.sendMessage({ type: 'answer', ...this.pendingChoice });
    this.retryAfterSilence(ACKNOWLEDGEMENT_TIMEOUT_MS);
  }

  /** A mobile connection often stops delivering without closing. */
  private retryAfterSilence(timeoutMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.scheduleRetry(), timeoutMs);
  }

  private scheduleRetry(): void {
    this.disconnect();
    this.options.onEvent({ type: 'disconnected' });
    const maxDelayMs = Math.min(
      FIRST_RETRY_DELAY_MS * 2 ** this.failureCount++,
      MAX_RETRY_DELAY_MS
    );
    // The jitter spreads the players' reconnects after a server restart.
    this.timer = setTimeout(() => void this.connect(), maxDelayMs * (0.5 + Math.random() / 2));
  }

  private fail(error: unknown): void {
    this.close();
    this.options.onEvent({ type: 'failed', error });
  }

  private disconnect(): void {
    clearTimeout(this.timer);
    this.attemptId++;
    this.hasJoined = false;
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }
}
