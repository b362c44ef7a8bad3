import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { Schemas } from '@/api/types';
import { useMemberAction } from '@/features/auth/hooks/useMemberAction';
import { useServices } from '@/services/services';
import { useAddresses } from '../api/hooks';

export interface AddressChoice {
  query: UseQueryResult<Schemas['Address'][]>;
  /** The chosen address, or else the default. */
  address: Schemas['Address'] | undefined;
  selectAddress: (addressId: string) => void;
  /** Opens the form. The new address is the chosen one once it is saved. */
  addAddress: () => void;
}

export function useAddressChoice(): AddressChoice {
  const navigation = useNavigation();
  const runAsMember = useMemberAction();
  const { crypto } = useServices();
  const query = useAddresses();
  // Most recent first, so that an abandoned form falls back to the previous choice.
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectAddress = (addressId: string): void => setSelectedIds([addressId, ...selectedIds]);
  const addresses = query.data ?? [];

  return {
    query,
    address:
      selectedIds.map(id => addresses.find(address => address.id === id)).find(Boolean) ??
      addresses[0],
    selectAddress,
    addAddress: () =>
      runAsMember(() => {
        const addressId = crypto.generateUuid();
        selectAddress(addressId);
        navigation.navigate('AddressForm', { addressId, isNew: true });
      }),
  };
}
