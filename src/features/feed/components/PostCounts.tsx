import MessageCircle from 'lucide-react-native/icons/message-circle';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { type Counts, describeCounts, formatCompactCount, listKnownCounts } from '../postCounts';

const iconByCountName = { likes: ThumbsUp, comments: MessageCircle, shares: Repeat2 };

export function PostCounts({ counts }: { counts: Counts }): ReactElement | null {
  const knownCounts = listKnownCounts(counts);
  if (knownCounts.length === 0) return null;
  return (
    <View
      accessible
      aria-label={describeCounts(counts)}
      className="shrink flex-row flex-wrap gap-x-4 gap-y-1"
    >
      {knownCounts.map(({ name, count }) => (
        <View key={name} className="flex-row items-center gap-1.5">
          <Icon icon={iconByCountName[name]} size={16} color="textMuted" />
          <Text variant="label" color="textMuted">
            {formatCompactCount(count)}
          </Text>
        </View>
      ))}
    </View>
  );
}
