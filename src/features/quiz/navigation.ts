import { modalOptions } from '@/components/layout/screenOptions';
import { renderWithAccount } from '@/features/auth/components/AccountRequired';
import { QuizFormScreen } from './screens/QuizFormScreen';
import { QuizLiveScreen } from './screens/QuizLiveScreen';
import { QuizLobbyScreen } from './screens/QuizLobbyScreen';
import { QuizResultScreen } from './screens/QuizResultScreen';
import { StaffQuizzesScreen } from './screens/StaffQuizzesScreen';

export const quizScreens = {
  QuizLobby: { screen: QuizLobbyScreen, linking: 'quiz' },
  QuizLive: {
    screen: QuizLiveScreen,
    layout: renderWithAccount,
    options: modalOptions,
    linking: 'quizzes/:quizId/live',
  },
  QuizResult: { screen: QuizResultScreen, linking: 'quizzes/:quizId' },
  StaffQuizzes: { screen: StaffQuizzesScreen, layout: renderWithAccount, linking: 'staff/quizzes' },
  QuizForm: { screen: QuizFormScreen, layout: renderWithAccount, options: modalOptions },
};
