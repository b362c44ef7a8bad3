import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** Shown at the end of the title row, such as a count or a link. */
  accessory?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, accessory, children }: SectionProps): ReactElement {
  return (
    <View className="gap-2.5">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="subheading" role="heading" className="shrink">
          {title}
        </Text>
        {accessory}
      </View>
      {children}
    </View>
  );
}
