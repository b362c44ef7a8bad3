import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Field } from '@/components/form/Field';
import type { Form } from '@/components/form/useForm';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { categoryIcons, GEAR_CATEGORIES } from '../../gear';

export function CategoryField({ form }: { form: Form<Schemas['GearItem']> }): ReactElement {
  const { t } = useTranslation('setups');
  return (
    <Field label={t('gear.category')}>
      <View role="radiogroup" className="flex-row flex-wrap gap-2">
        {GEAR_CATEGORIES.map(category => {
          const isSelected = category === form.values.category;
          const color = isSelected ? 'onPrimary' : 'text';
          const label = t(`categories.${category}`);
          return (
            <Touchable
              key={category}
              role="radio"
              label={label}
              aria-checked={isSelected}
              onPress={() => void form.setFieldValue('category', category)}
              className={clsx(
                'grow basis-[30%] items-center gap-0.5 rounded-field px-1 py-2',
                isSelected ? 'bg-primary' : 'bg-surface-muted'
              )}
            >
              <Icon icon={categoryIcons[category]} color={color} />
              <Text variant="captionStrong" color={color} numberOfLines={1}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}
