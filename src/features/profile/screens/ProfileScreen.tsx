// UNBUILT
import type { StaticScreenProps } from '@react-navigation/native';

export function ProfileScreen(_props: StaticScreenProps<{ userId: string }>): null {
  return null;
}
