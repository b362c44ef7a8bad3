import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../Button';
import { Text } from '../Text';
import { DeskIllustration } from './DeskIllustration';

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-2 px-8 py-12">
      <DeskIllustration icon={icon} />
      <Text variant="heading" role="heading" className="mt-4 text-center">
        {title}
      </Text>
      <Text color="textMuted" className="text-center">
        {message}
      </Text>
      {action && <Button {...action} className="mt-3 min-w-40" />}
    </View>
  );
}
