import {
  StackActions,
  type StaticScreenProps,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useKeepAwake } from 'expo-keep-awake';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Chip } from '@/components/Chip';
import { playHaptic } from '@/components/haptics';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Notice } from '@/components/Notice';
import { formatNumber } from '@/i18n/format';
import { LiveStage } from '../components/LiveStage';
import { useLiveQuiz } from '../hooks/useLiveQuiz';

export function QuizLiveScreen({ route }: StaticScreenProps<{ quizId: string }>): ReactElement {
  const { t } = useTranslation('quiz');
  const { quizId } = route.params;
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const insets = useSafeAreaInsets();
  const [state, submitChoice] = useLiveQuiz(quizId);
  const { stage, playerCount, isReconnecting } = state;
  const shouldOpenResult = useIsFocused() && stage?.type === 'champion';
  const isRound = stage?.type === 'question' || stage?.type === 'result';
  // Releasing the lock rejects when it was never granted, which changes nothing for the member.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    if (!shouldOpenResult) return;
    playHaptic('success');
    // The end of a quiz changes points, missions and badges.
    void queryClient.invalidateQueries();
    navigation.dispatch(StackActions.replace('QuizResult', { quizId }));
  }, [shouldOpenResult, navigation, queryClient, quizId]);

  return (
    <Screen>
      <Header
        isModal
        title={
          isRound
            ? t('live.questionTitle', { number: stage.index + 1, total: stage.questionCount })
            : t('title')
        }
      >
        {isRound && (
          <View accessible aria-label={t('playerCount', { count: playerCount })} className="mr-2">
            <Chip icon={Users} label={formatNumber(playerCount)} />
          </View>
        )}
      </Header>
      <LiveStage state={state} onChoose={submitChoice} />
      {/* An overlay, so that the options do not move under the member's finger. */}
      {isReconnecting && (
        <View
          pointerEvents="none"
          className="absolute inset-x-4"
          style={{ bottom: insets.bottom + 12 }}
        >
          <Notice tone="warning" icon={RefreshCw} message={t('live.reconnecting')} />
        </View>
      )}
    </Screen>
  );
}
