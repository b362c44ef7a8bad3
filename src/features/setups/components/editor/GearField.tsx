import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { limits } from '@/api/generated/limits';
import { Button } from '@/components/Button';
import type { Form } from '@/components/form/useForm';
import { IconButton } from '@/components/IconButton';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { GEAR_CATEGORIES, getGearName } from '../../gear';
import type { GearChange, SetupFormValues } from '../../setupFormValues';
import { GearRow } from '../GearRow';

interface GearFieldProps {
  form: Form<SetupFormValues>;
  gearChange: GearChange | undefined;
}

export function GearField({ form, gearChange }: GearFieldProps): ReactElement {
  const { t } = useTranslation('setups');
  const navigation = useNavigation();
  const { setFieldValue } = form;
  const { gearItems } = form.values;

  useEffect(() => {
    if (gearChange) void setFieldValue(`gearItems.${gearChange.index}`, gearChange.item);
  }, [gearChange, setFieldValue]);

  function addItem(): void {
    const category =
      GEAR_CATEGORIES.find(candidate => !gearItems.some(item => item.category === candidate)) ??
      'other';
    navigation.navigate('GearEditor', {
      index: gearItems.length,
      item: { category, brand: '', model: '', notes: '' },
    });
  }

  function removeItem(removedIndex: number): void {
    void setFieldValue(
      'gearItems',
      gearItems.filter((_item, index) => index !== removedIndex)
    );
  }

  return (
    <Section
      title={t('gear.title')}
      accessory={
        <Text variant="caption" color="textMuted">
          {gearItems.length}/{limits.SetupInput.gearItems}
        </Text>
      }
    >
      {gearItems.map((item, index) => (
        <View key={index} className="-mr-2 flex-row items-center">
          <View className="flex-1">
            <GearRow
              item={item}
              onPress={() => navigation.navigate('GearEditor', { index, item })}
            />
          </View>
          <IconButton
            icon={X}
            label={t('gear.remove', { name: getGearName(item) })}
            onPress={() => removeItem(index)}
          />
        </View>
      ))}
      {gearItems.length === 0 && <Text color="textMuted">{t('gear.hint')}</Text>}
      <Button
        variant="secondary"
        icon={Plus}
        label={t('gear.add')}
        isDisabled={gearItems.length >= limits.SetupInput.gearItems}
        onPress={addItem}
        className="mt-1"
      />
    </Section>
  );
}
