import { QuizLobbyScreen } from './screens/QuizLobbyScreen';
import { QuizResultScreen } from './screens/QuizResultScreen';
import { StaffQuizzesScreen } from './screens/StaffQuizzesScreen';

export const quizScreens = {
  QuizLobby: { screen: QuizLobbyScreen },
  QuizResult: { screen: QuizResultScreen },
  StaffQuizzes: { screen: StaffQuizzesScreen },
};
