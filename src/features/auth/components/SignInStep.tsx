import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { FormScrollView } from '@/components/form/FormScrollView';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';

interface SignInStepProps {
  title: string;
  message: ReactNode;
  children: ReactNode;
}

export function SignInStep({ title, message, children }: SignInStepProps): ReactElement {
  return (
    <FormScrollView>
      <View className="mb-2 mt-3 gap-2">
        <Logo size={56} />
        <Text variant="title" role="heading" className="mt-4">
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
      </View>
      {children}
    </FormScrollView>
  );
}
