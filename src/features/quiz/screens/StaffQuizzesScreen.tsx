import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Zap from 'lucide-react-native/icons/zap';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/Button';
import { Header } from '@/components/layout/Header';
import { Screen, ScreenFooter } from '@/components/layout/Screen';
import { PaginatedList } from '@/components/states/PaginatedList';
import { RowSkeleton } from '@/components/states/Skeleton';
import { useStaffQuizzes } from '../api/staffHooks';
import { CancelQuizSheet } from '../components/CancelQuizSheet';
import { QuizRow } from '../components/QuizRow';

export function StaffQuizzesScreen(): ReactElement {
  const { t } = useTranslation(['quiz', 'common']);
  const navigation = useNavigation();
  const [quizIdToCancel, setQuizIdToCancel] = useState<string | null>(null);

  function renderActions({ id, state }: Schemas['QuizSummary']): ReactElement | null {
    if (state === 'done' || state === 'cancelled') return null;
    return (
      <View className="flex-row gap-2 px-3 pb-3">
        {state === 'scheduled' && (
          <Button
            variant="secondary"
            isCompact
            className="flex-1"
            label={t('common:actions.edit')}
            onPress={() => navigation.navigate('QuizForm', { quizId: id })}
          />
        )}
        <Button
          variant="danger"
          isCompact
          className="flex-1"
          label={t('cancel.action')}
          requiresConnection
          onPress={() => setQuizIdToCancel(id)}
        />
      </View>
    );
  }

  return (
    <Screen>
      <Header title={t('title')} />
      <PaginatedList
        query={useStaffQuizzes()}
        renderItem={quiz => <QuizRow quiz={quiz}>{renderActions(quiz)}</QuizRow>}
        skeleton={<RowSkeleton />}
        empty={{ icon: Zap, title: t('staff.emptyTitle'), message: t('staff.emptyMessage') }}
      />
      <ScreenFooter>
        <Button
          icon={Plus}
          label={t('form.createTitle')}
          onPress={() => navigation.navigate('QuizForm', {})}
        />
      </ScreenFooter>
      {quizIdToCancel && (
        <CancelQuizSheet quizId={quizIdToCancel} onClose={() => setQuizIdToCancel(null)} />
      )}
    </Screen>
  );
}
