// UNBUILT
import type { StaticScreenProps } from '@react-navigation/native';

export function GiveawayDetailScreen(_props: StaticScreenProps<{ giveawayId: string }>): null {
  return null;
}
