import Check from 'lucide-react-native/icons/check';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { object } from 'yup';
import { limits } from '@/api/generated/limits';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/components/form/useForm';
import { createRequiredTextSchema } from '@/components/form/validators';
import { Icon } from '@/components/Icon';
import { BottomSheet, type SheetProps } from '@/components/sheets/BottomSheet';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { RowSkeleton } from '@/components/states/Skeleton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useWards } from '../api/hooks';

const schema = object({ search: createRequiredTextSchema(limits.AddressInput.ward) });

interface WardSheetProps extends SheetProps {
  province: string;
  selectedWard: string;
  onSelect: (ward: string) => void;
}

function WardSearch({ province, selectedWard, onSelect, onClose }: WardSheetProps): ReactElement {
  const { t } = useTranslation('addresses');
  const { height } = useWindowDimensions();

  function selectWard(ward: string): void {
    onSelect(ward);
    onClose();
  }

  const form = useForm({
    initialValues: { search: '' },
    schema,
    onSubmit: ({ search }) => Promise.resolve(selectWard(search.trim())),
  });
  const typedWard = form.values.search.trim();
  const wards = useWards(province, typedWard);

  return (
    // The minimum height keeps the sheet still while the results shrink.
    <View className="gap-1" style={{ minHeight: height }}>
      <TextField
        form={form}
        name="search"
        label={t('wards.search')}
        hint={province}
        placeholder={t('wards.placeholder')}
        autoCorrect={false}
        returnKeyType="search"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={undefined}
        onBlur={undefined}
      />
      <QueryBoundary query={wards} skeleton={<RowSkeleton />}>
        {names => (
          <View role="radiogroup">
            {names.length === 0 && (
              <Text color="textMuted" className="py-4 text-center">
                {t('wards.noMatch')}
              </Text>
            )}
            {names.map(name => (
              <Touchable
                key={name}
                role="radio"
                label={name}
                aria-checked={name === selectedWard}
                onPress={() => selectWard(name)}
                className="min-h-12 flex-row items-center justify-between px-1"
              >
                <Text className="shrink">{name}</Text>
                {name === selectedWard && <Icon icon={Check} color="accent" />}
              </Touchable>
            ))}
          </View>
        )}
      </QueryBoundary>
      {typedWard !== '' && (
        <Button
          variant="secondary"
          isCompact
          icon={PencilLine}
          label={t('wards.useTyped', { ward: typedWard })}
          onPress={() => void form.submitForm()}
        />
      )}
    </View>
  );
}

export function WardSheet(props: WardSheetProps): ReactElement {
  const { t } = useTranslation('addresses');
  return (
    <BottomSheet title={t('form.ward')} onClose={props.onClose}>
      <WardSearch {...props} />
    </BottomSheet>
  );
}
