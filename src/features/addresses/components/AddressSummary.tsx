import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { formatPhone } from '@/components/form/formatPhone';
import { Text } from '@/components/Text';
import { formatLocation } from '../formatAddress';

/** Fills the remaining width of a row. */
export function AddressSummary({ address }: { address: Schemas['DeliveryAddress'] }): ReactElement {
  return (
    <View className="flex-1 gap-0.5">
      <View className="flex-row flex-wrap gap-x-2">
        <Text variant="bodyStrong" className="shrink">
          {address.recipient}
        </Text>
        <Text>{formatPhone(address.phone)}</Text>
      </View>
      <Text variant="caption" color="textMuted">
        {formatLocation(address)}
      </Text>
    </View>
  );
}
