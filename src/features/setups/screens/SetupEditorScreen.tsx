// UNBUILT
import type { StaticScreenProps } from '@react-navigation/native';

export function SetupEditorScreen(_props: StaticScreenProps<{ setupId?: string }>): null {
  return null;
}
