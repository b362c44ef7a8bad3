import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object } from 'yup';
import { hasErrorCode } from '@/api/ApiError';
import { limits } from '@/api/generated/limits';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/Card';
import { FormBody } from '@/components/form/FormBody';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/components/form/useForm';
import {
  createOptionalTextSchema,
  parseInteger,
  createIntegerSchema,
  createRequiredTextSchema,
} from '@/components/form/validators';
import { useCloseScreen } from '@/components/layout/useCloseScreen';
import { SwitchRow } from '@/components/SwitchRow';
import { showSuccessToast } from '@/components/toasts';
import { usePhotoSubmission } from '@/features/photos/api/hooks';
import { PhotoField } from '@/features/photos/components/PhotoField';
import { createPhotoSchema } from '@/features/photos/createPhotoSchema';
import { useSaveGift } from '../api/staffHooks';

const SQUARE = { width: 1, height: 1 };

const schema = object({
  imageUri: createPhotoSchema(),
  name: createRequiredTextSchema(limits.GiftInput.name),
  description: createOptionalTextSchema(limits.GiftInput.description),
  cost: createIntegerSchema(1, limits.GiftInput.cost),
  stock: createIntegerSchema(0, limits.GiftInput.stock),
});

const emptyValues = {
  imageUri: '',
  name: '',
  description: '',
  cost: '',
  stock: '',
  isActive: true,
};

function getInitialValues(gift: Schemas['Gift'] | undefined): typeof emptyValues {
  if (!gift) return emptyValues;
  const { image, name, description, cost, stock, isActive } = gift;
  return {
    imageUri: image.url,
    name,
    description,
    cost: String(cost),
    stock: String(stock),
    isActive,
  };
}

interface GiftFormProps {
  gift?: Schemas['Gift'];
  fetchStock?: () => Promise<number | undefined>;
}

export function GiftForm({ gift, fetchStock }: GiftFormProps): ReactElement {
  const { t } = useTranslation(['gifts', 'common']);
  const saveGift = useSaveGift(gift?.id);
  const { uploadProgress, saveWithPhoto } = usePhotoSubmission();
  const closeScreen = useCloseScreen();
  const [initialValues] = useState(() => getInitialValues(gift));
  const [previousStock, setPreviousStock] = useState(gift?.stock ?? 0);

  async function reloadStock(): Promise<void> {
    const stock = (await fetchStock?.()) ?? previousStock;
    setPreviousStock(stock);
    await form.setFieldValue('stock', String(stock));
  }

  const form = useForm({
    initialValues,
    schema,
    onSubmit: async ({ imageUri, cost, stock, ...fields }) => {
      const numbers = { cost: parseInteger(cost), stock: parseInteger(stock), previousStock };
      try {
        await saveWithPhoto(imageUri, imageUrl =>
          saveGift.mutateAsync({ ...fields, ...numbers, imageUrl })
        );
      } catch (error) {
        if (hasErrorCode(error, 'stock_changed')) await reloadStock();
        throw error;
      }
      showSuccessToast(t('form.saved'));
      closeScreen();
    },
  });

  return (
    <FormBody form={form} submitLabel={t('common:actions.save')}>
      <View className="w-3/5 self-center">
        <PhotoField form={form} name="imageUri" uploadProgress={uploadProgress} aspect={SQUARE} />
      </View>
      <TextField
        form={form}
        name="name"
        label={t('form.name')}
        characterLimit={limits.GiftInput.name}
      />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <TextField form={form} name="cost" label={t('form.cost')} inputMode="numeric" />
        </View>
        <View className="flex-1">
          <TextField form={form} name="stock" label={t('form.stock')} inputMode="numeric" />
        </View>
      </View>
      <TextField
        form={form}
        name="description"
        label={t('detail.description')}
        characterLimit={limits.GiftInput.description}
        multiline
      />
      <Card>
        <SwitchRow
          label={t('form.isActive')}
          description={t('form.isActiveDescription')}
          isOn={form.values.isActive}
          onChange={isOn => void form.setFieldValue('isActive', isOn)}
        />
      </Card>
    </FormBody>
  );
}
