import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Icon } from '@/components/Icon';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

const SORTS = ['hearts', 'newest', 'gear'] as const;

interface SortButtonProps {
  sort: Schemas['SetupSort'];
  onSelect: (sort: Schemas['SetupSort']) => void;
}

export function SortButton({ sort, onSelect }: SortButtonProps): ReactElement {
  const { t } = useTranslation('setups');
  const [isOpen, setIsOpen] = useState(false);
  const getLabel = (value: Schemas['SetupSort']): string => t(`gallery.sorts.${value}`);
  return (
    <>
      <Touchable
        label={t('gallery.sortTitle')}
        aria-valuetext={getLabel(sort)}
        onPress={() => setIsOpen(true)}
        className="min-h-11 justify-center pr-0.5"
      >
        <View className="min-h-10 flex-row items-center gap-1.5 rounded-full bg-surface-muted px-3.5">
          <Text variant="label">{getLabel(sort)}</Text>
          <Icon icon={ChevronDown} size={16} />
        </View>
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={t('gallery.sortTitle')}
          values={SORTS}
          selectedValue={sort}
          getLabel={getLabel}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
