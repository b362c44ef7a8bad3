import { clsx } from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { limits } from '@/api/generated/limits';
import { Button } from '@/components/Button';
import { CARD_CLASS_NAME } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { BottomSheet, type SheetProps } from '@/components/sheets/BottomSheet';
import { QueryFallback } from '@/components/states/QueryBoundary';
import { Skeleton } from '@/components/states/Skeleton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatAddress } from '../formatAddress';
import type { AddressChoice } from '../hooks/useAddressChoice';
import { AddressSummary } from './AddressSummary';

const ROW_CLASS_NAME = 'flex-row items-center gap-3 p-3';

function AddressSheet({ choice, onClose }: SheetProps & { choice: AddressChoice }): ReactElement {
  const { t } = useTranslation('addresses');
  const addresses = choice.query.data ?? [];
  return (
    <BottomSheet title={t('picker.title')} onClose={onClose}>
      <View role="radiogroup" className="gap-2">
        {addresses.map(address => {
          const isSelected = address.id === choice.address?.id;
          return (
            <Touchable
              key={address.id}
              role="radio"
              label={formatAddress(address)}
              aria-checked={isSelected}
              className={clsx(
                ROW_CLASS_NAME,
                'rounded-card border',
                isSelected ? 'border-progress' : 'border-border'
              )}
              onPress={() => {
                choice.selectAddress(address.id);
                onClose();
              }}
            >
              <AddressSummary address={address} />
              <Icon
                icon={isSelected ? CircleCheck : Circle}
                color={isSelected ? 'accent' : 'textMuted'}
              />
            </Touchable>
          );
        })}
      </View>
      {addresses.length < limits.AddressBook.items && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('add')}
          requiresConnection
          onPress={() => {
            onClose();
            choice.addAddress();
          }}
        />
      )}
    </BottomSheet>
  );
}

/** Shows where a gift or prize will go, and lets a signed-in member change that. */
export function AddressPicker({ choice }: { choice: AddressChoice }): ReactElement {
  const { t } = useTranslation('addresses');
  const [isOpen, setIsOpen] = useState(false);
  const { query, address } = choice;

  if (!query.data)
    return (
      <QueryFallback query={query} skeleton={<Skeleton className="h-[70px] rounded-card" />} />
    );
  return (
    <>
      <Touchable
        label={t('picker.title')}
        aria-valuetext={address ? formatAddress(address) : t('picker.empty')}
        onPress={address ? () => setIsOpen(true) : choice.addAddress}
        className={clsx(CARD_CLASS_NAME, ROW_CLASS_NAME)}
      >
        <IconTile icon={MapPin} />
        {address ? (
          <AddressSummary address={address} />
        ) : (
          <View className="flex-1 gap-0.5">
            <Text variant="bodyStrong">{t('picker.title')}</Text>
            <Text variant="caption" color="textMuted">
              {t('picker.empty')}
            </Text>
          </View>
        )}
        <Icon icon={ChevronRight} size={18} color="textMuted" />
      </Touchable>
      {isOpen && <AddressSheet choice={choice} onClose={() => setIsOpen(false)} />}
    </>
  );
}
