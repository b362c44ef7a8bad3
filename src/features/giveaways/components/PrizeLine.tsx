import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

export function PrizeLine({ prize }: { prize: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Icon icon={Gift} size={16} color="accent" />
      <Text variant="label" className="flex-1">
        {prize}
      </Text>
    </View>
  );
}
