import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatNumber } from '@/i18n/format';
import { useUserId } from '@/store/session';

export function TopScoreRow({ rank, score, member }: Schemas['QuizTopScore']): ReactElement {
  const { t } = useTranslation(['quiz', 'common']);
  const navigation = useNavigation();
  const isViewer = useUserId() === member?.id;
  const name = member ? `@${member.handle}` : t('common:anonymousMember');

  return (
    <Touchable
      label={`${t('rank', { rank })}, ${name}, ${formatNumber(score)}`}
      disabled={!member}
      onPress={() => member && navigation.navigate('Profile', { userId: member.id })}
      className={clsx(
        'min-h-[52px] flex-row items-center gap-3 rounded-card px-2.5',
        isViewer && 'bg-accent-muted'
      )}
    >
      <Text variant="label" color="textMuted" className="min-w-5 text-center">
        {rank}
      </Text>
      <Avatar member={member} size={36} />
      <Text
        variant="bodyStrong"
        color={member ? 'text' : 'textMuted'}
        numberOfLines={1}
        className="flex-1"
      >
        {name}
      </Text>
      <Text variant="bodyStrong">{formatNumber(score)}</Text>
    </Touchable>
  );
}
