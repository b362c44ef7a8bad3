// UNBUILT
import type { StaticScreenProps } from '@react-navigation/native';

export function SetupDetailScreen(_props: StaticScreenProps<{ setupId: string }>): null {
  return null;
}
