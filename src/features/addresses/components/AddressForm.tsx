import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { limits } from '@/api/generated/limits';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/Card';
import { formatPhone } from '@/components/form/formatPhone';
import { FormBody } from '@/components/form/FormBody';
import { PhoneField } from '@/components/form/PhoneField';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/components/form/useForm';
import {
  createOptionalTextSchema,
  createPhoneSchema,
  createRequiredTextSchema,
} from '@/components/form/validators';
import { useCloseScreen } from '@/components/layout/useCloseScreen';
import { SwitchRow } from '@/components/SwitchRow';
import { showSuccessToast } from '@/components/toasts';
import { i18n } from '@/i18n/i18n';
import { useSaveAddress } from '../api/hooks';
import { RegionFields } from './RegionFields';

const schema = object({
  recipient: createRequiredTextSchema(limits.AddressInput.recipient),
  phone: createPhoneSchema(),
  province: string().required(() => i18n.t('addresses:form.provinceRequired')),
  ward: string().required(() => i18n.t('addresses:form.wardRequired')),
  line: createRequiredTextSchema(limits.AddressInput.line),
  district: createOptionalTextSchema(limits.AddressInput.district),
});

const emptyValues = { recipient: '', phone: '', province: '', ward: '', line: '', district: '' };

function getInitialValues(
  addresses: Schemas['Address'][],
  addressId: string
): Required<Schemas['AddressInput']> {
  const address = addresses.find(({ id }) => id === addressId);
  if (!address) return { ...emptyValues, isDefault: addresses.length === 0 };
  return { ...address, phone: formatPhone(address.phone), district: address.district ?? '' };
}

interface AddressFormProps {
  addressId: string;
  addresses: Schemas['Address'][];
  provinces: string[];
}

export function AddressForm({ addressId, addresses, provinces }: AddressFormProps): ReactElement {
  const { t } = useTranslation(['addresses', 'common']);
  const saveAddress = useSaveAddress(addressId);
  const closeScreen = useCloseScreen();
  const [initialValues] = useState(() => getInitialValues(addresses, addressId));
  const form = useForm({
    initialValues,
    schema,
    onSubmit: async values => {
      await saveAddress.mutateAsync(values);
      showSuccessToast(t('form.saved'));
      closeScreen();
    },
  });

  return (
    <FormBody form={form} submitLabel={t('form.submit')}>
      <TextField
        form={form}
        name="recipient"
        label={t('form.recipient')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <PhoneField form={form} name="phone" label={t('common:fields.phone')} />
      <RegionFields form={form} provinces={provinces} />
      <TextField
        form={form}
        name="line"
        label={t('form.line')}
        placeholder="12 Lê Lợi"
        autoComplete="address-line1"
      />
      <TextField
        form={form}
        name="district"
        label={t('form.district')}
        hint={t('form.optional')}
        autoCapitalize="words"
      />
      <Card>
        <SwitchRow
          label={t('form.isDefault')}
          description={t('form.isDefaultDescription')}
          isOn={form.values.isDefault}
          // One address is always the default, so it changes only by choosing another.
          isDisabled={initialValues.isDefault}
          onChange={isOn => void form.setFieldValue('isDefault', isOn)}
        />
      </Card>
    </FormBody>
  );
}
