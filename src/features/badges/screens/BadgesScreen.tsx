// UNBUILT
import type { StaticScreenProps } from '@react-navigation/native';

export function BadgesScreen(_props: StaticScreenProps<{ userId?: string }>): null {
  return null;
}
