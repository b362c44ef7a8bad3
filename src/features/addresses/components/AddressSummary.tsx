import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Text } from '@/components/Text';
import { formatContact, formatLocation } from '../formatAddress';

/** Fills the remaining width of a row. */
export function AddressSummary({ address }: { address: Schemas['DeliveryAddress'] }): ReactElement {
  return (
    <View className="flex-1 gap-0.5">
      <Text variant="bodyStrong">{formatContact(address)}</Text>
      <Text variant="caption" color="textMuted">
        {formatLocation(address)}
      </Text>
    </View>
  );
}
