import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import type { SheetProps } from '@/components/sheets/BottomSheet';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { showSuccessToast } from '@/components/toasts';
import { useMemberAction } from '@/features/auth/hooks/useMemberAction';
import { useDeleteAddress, useSetDefaultAddress } from '../api/hooks';
import { formatLocation } from '../formatAddress';
import { AddressSummary } from './AddressSummary';

interface AddressCardProps {
  address: Schemas['Address'];
}

function DeleteAddressSheet({ address, onClose }: SheetProps & AddressCardProps): ReactElement {
  const { t } = useTranslation('addresses');
  const deleteAddress = useDeleteAddress(address.id);

  function finishDeletion(): void {
    showSuccessToast(t('delete.done'));
    onClose();
  }

  return (
    <ConfirmSheet
      title={t('delete.title')}
      message={t('delete.message', { location: formatLocation(address) })}
      action={{
        label: t('delete.confirm'),
        variant: 'danger',
        isLoading: deleteAddress.isPending,
        requiresConnection: true,
        onPress: () => deleteAddress.mutate(undefined, { onSuccess: finishDeletion }),
      }}
      onClose={onClose}
    />
  );
}

export function AddressCard({ address }: AddressCardProps): ReactElement {
  const { t } = useTranslation(['addresses', 'common']);
  const navigation = useNavigation();
  const runAsMember = useMemberAction();
  const setDefaultAddress = useSetDefaultAddress();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  return (
    <Card>
      <View className="flex-row items-center gap-3 p-3">
        <IconTile icon={MapPin} tone={address.isDefault ? 'accent' : 'neutral'} />
        <AddressSummary address={address} />
      </View>
      <View className="flex-row items-center border-t border-border pr-1">
        <View className="flex-1 flex-row">
          {address.isDefault ? (
            <Chip tone="accent" icon={Check} label={t('default')} className="ml-3" />
          ) : (
            <Button
              variant="text"
              isCompact
              className="shrink"
              label={t('setDefault')}
              isLoading={setDefaultAddress.isPending}
              requiresConnection
              onPress={() => runAsMember(() => setDefaultAddress.mutate(address))}
            />
          )}
        </View>
        <IconButton
          icon={Pencil}
          label={t('common:actions.edit')}
          onPress={() =>
            runAsMember(() =>
              navigation.navigate('AddressForm', { addressId: address.id, isNew: false })
            )
          }
        />
        <IconButton
          icon={Trash}
          label={t('common:actions.delete')}
          onPress={() => runAsMember(() => setIsConfirmingDeletion(true))}
        />
      </View>
      {isConfirmingDeletion && (
        <DeleteAddressSheet address={address} onClose={() => setIsConfirmingDeletion(false)} />
      )}
    </Card>
  );
}
