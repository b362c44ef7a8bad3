import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Form } from '@/components/form/useForm';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import { PickerField } from './PickerField';
import { WardSheet } from './WardSheet';

interface RegionFieldsProps<Values> {
  form: Form<Values>;
  provinces: string[];
}

export function RegionFields<Values extends { province: string; ward: string }>({
  form,
  provinces,
}: RegionFieldsProps<Values>): ReactElement {
  const { t } = useTranslation('addresses');
  const [openSheet, setOpenSheet] = useState<'province' | 'ward' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { province, ward } = form.values;

  function selectProvince(newProvince: string): void {
    if (newProvince !== province)
      void form.setValues({ ...form.values, province: newProvince, ward: '' });
  }

  return (
    <>
      <PickerField
        form={form}
        name="province"
        label={t('form.province')}
        placeholder={t('form.chooseProvince')}
        onPress={() => setOpenSheet('province')}
      />
      <PickerField
        form={form}
        name="ward"
        label={t('form.ward')}
        placeholder={t(province ? 'form.chooseWard' : 'form.chooseProvinceFirst')}
        onPress={() => setOpenSheet(province ? 'ward' : 'province')}
      />
      {openSheet === 'province' && (
        <OptionSheet
          title={t('form.province')}
          values={provinces}
          selectedValue={province}
          getLabel={name => name}
          onSelect={selectProvince}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'ward' && (
        <WardSheet
          province={province}
          selectedWard={ward}
          onSelect={newWard => void form.setFieldValue('ward', newWard)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
