import { useNavigation } from '@react-navigation/native';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/Card';
import { MenuRow } from '@/components/MenuRow';
import { Rules } from '@/components/Rules';
import { formatNumber } from '@/i18n/format';

/** The ticket list and the rules, which end the screen in every status. */
export function GiveawayReference({
  giveaway,
}: {
  giveaway: Schemas['GiveawayDetail'];
}): ReactElement {
  const { t } = useTranslation('giveaways');
  const navigation = useNavigation();
  return (
    <View className="gap-5">
      <Card>
        <MenuRow
          icon={ListOrdered}
          label={t('tickets.title')}
          value={formatNumber(giveaway.ticketCount)}
          onPress={() => navigation.navigate('GiveawayTickets', { giveawayId: giveaway.id })}
        />
      </Card>
      <Rules markdown={giveaway.rulesMd} />
    </View>
  );
}
