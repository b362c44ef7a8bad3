import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Icon } from '@/components/Icon';
import { Hero } from '@/components/layout/HeroScreen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { GearRow } from './GearRow';
import { HeartButton } from './HeartButton';
import { OwnerCard } from './OwnerCard';
import { PhotoCarousel } from './PhotoCarousel';

export function SetupOverview({ setup }: { setup: Schemas['SetupDetail'] }): ReactElement {
  const { t } = useTranslation('setups');
  const navigation = useNavigation();
  return (
    <Hero photo={<PhotoCarousel photos={setup.photos} />}>
      <View className="gap-3">
        <View className="flex-row flex-wrap items-center gap-3">
          {' '}
          <Text variant="heading" role="heading" className="grow basis-3/5">
            {setup.title}
          </Text>
          <HeartButton setup={setup} variant="filled" />
        </View>
        <OwnerCard owner={setup.member} />
      </View>
      <Section
        title={t('gear.title')}
        accessory={
          <Text variant="caption" color="textMuted">
            {t('gearCount', { count: setup.gearCount })}
          </Text>
        }
      >
        {setup.gearItems.map((item, index) => (
          <GearRow
            key={index}
            item={item}
            onPress={() =>
              navigation.navigate('GearSetups', { brand: item.brand, model: item.model })
            }
          >
            <Icon icon={ChevronRight} size={18} color="textMuted" />
          </GearRow>
        ))}
        {setup.gearCount === 0 && <Text color="textMuted">{t('detail.noGear')}</Text>}
      </Section>
    </Hero>
  );
}
