import { clsx } from 'clsx';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Schemas } from '@/api/types';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';

interface RoundLayoutProps {
  question: Pick<Schemas['QuizQuestionMessage'], 'text' | 'index' | 'questionCount'>;
  ring: ReactNode;
  standing: string;
  status: string;
  isAnswerRefused: boolean;
  /** The options. */
  children: ReactNode;
}

/** Shared by a question and its result, so that nothing moves when the result arrives. */
export function RoundLayout({
  question,
  ring,
  standing,
  status,
  isAnswerRefused,
  children,
}: RoundLayoutProps): ReactElement {
  const { t } = useTranslation('quiz');
  const insets = useSafeAreaInsets();
  return (
    <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom + 16 }}>
      <View className="gap-4 px-4">
        <View aria-hidden className="flex-row gap-1">
          {Array.from({ length: question.questionCount }, (_, index) => (
            <View
              key={index}
              className={clsx(
                'h-1.5 flex-1 rounded-full',
                index <= question.index ? 'bg-progress' : 'bg-surface-muted'
              )}
            />
          ))}
        </View>
        {ring}
        <Text variant="heading" role="heading" className="text-center">
          {question.text}
        </Text>
        <View className="gap-3">{children}</View>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Icon icon={TrendingUp} size={18} color="success" />
          <Text variant="bodyStrong" className="grow">
            {standing}
          </Text>
          <Text variant="caption" color="textMuted">
            {status}
          </Text>
        </View>
        {isAnswerRefused && <Notice tone="danger" icon={CircleAlert} message={t('live.refused')} />}
      </View>
    </ScrollView>
  );
}
