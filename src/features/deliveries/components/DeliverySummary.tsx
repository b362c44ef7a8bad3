import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Coin } from '@/components/Coin';
import { GradientCard } from '@/components/GradientCard';
import { RemotePhoto } from '@/components/RemotePhoto';
import { Text } from '@/components/Text';

interface DeliverySummaryProps {
  delivery: Schemas['Delivery'];
  /** The row below the name and the source. */
  children: ReactNode;
}

export function DeliverySummary({ delivery, children }: DeliverySummaryProps): ReactElement {
  const { t } = useTranslation('deliveries');
  const { image, name, source, sourceTitle, cost } = delivery;
  return (
    <View className="flex-row items-center gap-3">
      {image ? (
        <RemotePhoto photo={image} size="thumbnail" className="size-[72px] rounded-photo" />
      ) : (
        <GradientCard gradient="prize" className="size-[72px] items-center justify-center">
          <View>
            <Coin icon={Trophy} metal="gold" size={44} />
          </View>
        </GradientCard>
      )}
      <View className="flex-1 gap-0.5">
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {source === 'gift'
            ? t('sources.gift', { count: cost ?? 0 })
            : t(`sources.${source}`, { title: sourceTitle })}
        </Text>
        <View className="mt-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          {children}
        </View>
      </View>
    </View>
  );
}
