import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { Skeleton } from '@/components/states/Skeleton';
import { useAddresses, useProvinces } from '../api/hooks';
import { AddressForm } from '../components/AddressForm';

const skeleton = (
  <View className="gap-9 px-4 pt-7">
    {['recipient', 'phone', 'province', 'ward'].map(name => (
      <Skeleton key={name} className="h-12 rounded-field" />
    ))}
  </View>
);

/** The caller generates the `addressId` of a new address, so that it can select it afterwards. */
export function AddressFormScreen({
  route,
}: StaticScreenProps<{ addressId: string; isNew: boolean }>): ReactElement {
  const { t } = useTranslation('addresses');
  const { addressId, isNew } = route.params;
  const addressQuery = useAddresses();
  const provinceQuery = useProvinces();

  return (
    <Screen>
      <Header isModal title={t(isNew ? 'form.createTitle' : 'form.editTitle')} />
      <QueryBoundary query={addressQuery} skeleton={skeleton} waitsForFreshData>
        {addresses => (
          <QueryBoundary query={provinceQuery} skeleton={skeleton}>
            {provinces => (
              <AddressForm addressId={addressId} addresses={addresses} provinces={provinces} />
            )}
          </QueryBoundary>
        )}
      </QueryBoundary>
    </Screen>
  );
}
