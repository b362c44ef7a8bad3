import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { limits } from '@/api/generated/limits';
import { Button } from '@/components/Button';
import { Header } from '@/components/layout/Header';
import { Screen, ScreenContent, ScreenFooter } from '@/components/layout/Screen';
import { Notice } from '@/components/Notice';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { Skeleton } from '@/components/states/Skeleton';
import { AddressCard } from '../components/AddressCard';
import { useAddressChoice } from '../hooks/useAddressChoice';

const skeleton = (
  <View className="gap-3">
    <Skeleton className="h-[114px] rounded-card" />
    <Skeleton className="h-[114px] rounded-card" />
  </View>
);

export function AddressBookScreen(): ReactElement {
  const { t } = useTranslation('addresses');
  const { query, addAddress } = useAddressChoice();
  const addressCount = query.data?.length ?? 0;
  const addAction = { icon: Plus, label: t('add'), requiresConnection: true, onPress: addAddress };

  return (
    <Screen>
      <Header title={t('title')} />
      <ScreenContent>
        <QueryBoundary query={query} skeleton={skeleton}>
          {addresses =>
            addresses.length === 0 ? (
              <EmptyState
                icon={MapPin}
                title={t('emptyTitle')}
                message={t('emptyMessage')}
                action={addAction}
              />
            ) : (
              addresses.map(address => <AddressCard key={address.id} address={address} />)
            )
          }
        </QueryBoundary>
      </ScreenContent>
      {addressCount > 0 && (
        <ScreenFooter>
          {addressCount < limits.AddressBook.items ? (
            <Button {...addAction} />
          ) : (
            <Notice message={t('errors.address_limit_reached')} />
          )}
        </ScreenFooter>
      )}
    </Screen>
  );
}
