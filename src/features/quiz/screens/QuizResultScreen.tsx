// UNBUILT
import type { StaticScreenProps } from '@react-navigation/native';

export function QuizResultScreen(_props: StaticScreenProps<{ quizId: string }>): null {
  return null;
}
