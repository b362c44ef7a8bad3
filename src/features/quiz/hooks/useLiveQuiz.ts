import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useReducer, useRef } from 'react';
import { useApi } from '@/api/apiClient';
import { useServices } from '@/services/services';
import { QuizSocket } from '../api/QuizSocket';
import { type Choice, initialLiveState, type LiveState, reduceLiveState } from '../liveState';

export function useLiveQuiz(quizId: string): [LiveState, (choice: Choice) => void] {
  const api = useApi();
  const { apiUrl } = useServices();
  const [state, dispatch] = useReducer(reduceLiveState, initialLiveState);
  const socketRef = useRef<QuizSocket>(null);

  useEffect(() => {
    const socket = new QuizSocket({ api, apiUrl, quizId, onEvent: dispatch });
    socketRef.current = socket;
    void socket.connect();

    // After the background or a change of network, the old socket may be dead without saying so.
    const reconnectIfAvailable = (isAvailable: boolean): void => {
      if (isAvailable) void socket.connect();
    };
    const unsubscribeFromFocus = focusManager.subscribe(reconnectIfAvailable);
    const unsubscribeFromNetwork = onlineManager.subscribe(reconnectIfAvailable);
    return () => {
      unsubscribeFromFocus();
      unsubscribeFromNetwork();
      socket.close();
    };
  }, [api, apiUrl, quizId]);

  return [state, choice => socketRef.current?.submitChoice(choice)];
}
