import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getServerTime } from '@/api/serverClock';
import { ShortcutTile } from '@/components/ShortcutTile';
import { formatDate, formatWithPattern } from '@/i18n/format';
import { useNextQuiz } from '../api/hooks';
import { useQuizReminderSync } from '../hooks/useQuizReminder';

export function QuizShortcut(): ReactElement {
  const { t } = useTranslation('quiz');
  const navigation = useNavigation();
  const { data } = useNextQuiz();
  useQuizReminderSync(data);

  function getStatus(): string {
    if (!data) return '…';
    if (!data.quiz) return t('shortcut.none');
    const { state, startsAt } = data.quiz;
    if (state === 'live') return t('shortcut.live');
    return isSameDay(startsAt, getServerTime())
      ? formatWithPattern(startsAt, t('shortcut.todayPattern'))
      : formatDate(startsAt);
  }

  return (
    <ShortcutTile
      icon={Radio}
      title={t('shortcut.title')}
      status={getStatus()}
      onPress={() => navigation.navigate('QuizLobby')}
    />
  );
}
