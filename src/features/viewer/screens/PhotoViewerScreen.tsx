// UNBUILT
import type { StaticScreenProps } from '@react-navigation/native';
import type { Schemas } from '@/api/types';

export function PhotoViewerScreen(
  _props: StaticScreenProps<{ photos: Schemas['Photo'][]; initialIndex: number }>
): null {
  return null;
}
