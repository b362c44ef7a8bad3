import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';

export function AccountCard({ account }: { account: Schemas['Account'] }): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { handle, avatarUrl, email } = account;

  if (!handle)
    return <Button label={t('finishRegistration')} onPress={() => navigation.navigate('SignIn')} />;
  return (
    <Card className="flex-row items-center gap-3 p-3.5">
      <Avatar member={{ handle, avatarUrl }} size={56} />
      <View className="flex-1">
        <Text variant="subheading">@{handle}</Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {email}
        </Text>
      </View>
    </Card>
  );
}
