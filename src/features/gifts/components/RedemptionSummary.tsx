import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { RemotePhoto } from '@/components/RemotePhoto';
import { Text } from '@/components/Text';
import { AddressSummary } from '@/features/addresses/components/AddressSummary';
import { PointsAmount } from './PointsAmount';

interface RedemptionSummaryProps {
  gift: Schemas['Gift'];
  cost: number;
  address: Schemas['DeliveryAddress'] | null;
  /** A further row. */
  children?: ReactNode;
}

export function RedemptionSummary({
  gift,
  cost,
  address,
  children,
}: RedemptionSummaryProps): ReactElement {
  return (
    <Card className="gap-3 p-3">
      <View className="flex-row items-center gap-3">
        <RemotePhoto photo={gift.image} size="thumbnail" className="size-11 rounded-field" />
        <Text variant="bodyStrong" className="flex-1">
          {gift.name}
        </Text>
        <PointsAmount points={cost} />
      </View>
      {address && (
        <View className="flex-row items-center gap-3">
          <IconTile icon={MapPin} />
          <AddressSummary address={address} />
        </View>
      )}
      {children}
    </Card>
  );
}
