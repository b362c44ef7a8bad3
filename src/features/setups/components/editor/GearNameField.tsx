import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Schemas } from '@/api/types';
import { TextField } from '@/components/form/TextField';
import type { Form } from '@/components/form/useForm';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useGearSuggestions } from '../../api/hooks';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

interface GearNameFieldProps {
  form: Form<Schemas['GearItem']>;
  name: 'brand' | 'model';
}

/** A text field above the brands or models that other members entered. */
export function GearNameField({ form, name }: GearNameFieldProps): ReactElement {
  const { t } = useTranslation('setups');
  const text = form.values[name].trim();
  const brand = useDebouncedValue(name === 'model' ? form.values.brand.trim() : undefined);
  const suggestions = useGearSuggestions(useDebouncedValue(text), brand).filter(
    suggestion => suggestion !== text
  );

  return (
    <View className="gap-1">
      <TextField
        form={form}
        name={name}
        label={t(`gear.${name}`)}
        hint={name === 'model' ? t('gear.optional') : undefined}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
      >
        <View className="flex-row gap-2">
          {suggestions.map(suggestion => (
            <Touchable
              key={suggestion}
              label={suggestion}
              onPress={() => void form.setFieldValue(name, suggestion)}
              className="min-h-11 min-w-11 justify-center"
            >
              <View className="rounded-full bg-surface-muted px-3.5 py-2">
                <Text variant="label">{suggestion}</Text>
              </View>
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
