// UNBUILT
import type { StaticScreenProps } from '@react-navigation/native';

export function GiftDetailScreen(_props: StaticScreenProps<{ giftId: string }>): null {
  return null;
}
