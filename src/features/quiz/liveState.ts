import type { Schemas } from '@/api/types';

type ServerMessage = Schemas['QuizServerMessage'];

export interface Choice {
  questionId: string;
  choice: number;
}

export interface LiveAnswer extends Choice {
  status: 'sending' | 'accepted' | 'refused';
}

export type LiveEvent =
  | ServerMessage
  | { type: 'loaded'; quiz: Schemas['QuizDetail'] }
  | ({ type: 'answer_chosen' } & Choice)
  | { type: 'disconnected' }
  | { type: 'failed'; error: unknown };

type StageType = 'waiting' | 'question' | 'result' | 'champion' | 'cancelled' | 'failed';

export interface LiveState {
  /** What the screen shows. Null until the first one arrives. */
  stage: Extract<LiveEvent, { type: StageType }> | null;
  quiz: Schemas['QuizDetail'] | null;
  /** The latest answer, which may belong to an earlier question. */
  answer: LiveAnswer | null;
  totalScore: number;
  playerCount: number;
  isReconnecting: boolean;
}

export const initialLiveState: LiveState = {
  stage: null,
  quiz: null,
  answer: null,
  totalScore: 0,
  playerCount: 0,
  isReconnecting: false,
};

export function reduceLiveState(state: LiveState, event: LiveEvent): LiveState {
  switch (event.type) {
    case 'loaded': {
      const { quiz } = event;
      // The socket that opens next joins the member.
      return { ...state, quiz, playerCount: quiz.playerCount + (quiz.hasJoined ? 0 : 1) };
    }
    case 'joined': {
      const { totalScore, lastAnswer } = event;
      // An unacknowledged answer is sent again, and the reply settles it.
      const keepsAnswer = !lastAnswer || state.answer?.status === 'sending';
      const answer: LiveAnswer | null = keepsAnswer
        ? state.answer
        : { ...lastAnswer, status: 'accepted' };
      return { ...state, totalScore, answer, isReconnecting: false };
    }
    case 'heartbeat':
      return { ...state, playerCount: event.playerCount };
    case 'disconnected':
      return { ...state, isReconnecting: true };
    case 'answer_chosen':
      return {
        ...state,
        answer: { questionId: event.questionId, choice: event.choice, status: 'sending' },
      };
    case 'answer_accepted':
      if (state.answer?.questionId !== event.questionId) return state;
      return { ...state, answer: { ...state.answer, choice: event.choice, status: 'accepted' } };
    case 'answer_refused':
      if (state.answer?.questionId !== event.questionId) return state;
      return { ...state, answer: { ...state.answer, status: 'refused' } };
    case 'result':
      return { ...state, stage: event, totalScore: event.totalScore };
    case 'failed':
      return { ...state, stage: event, isReconnecting: false };
    case 'waiting':
    case 'question':
    case 'champion':
    case 'cancelled':
      return { ...state, stage: event };
    default:
      // A newer server may send a type that this version does not know.
      return state;
  }
}
