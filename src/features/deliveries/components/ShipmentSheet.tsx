import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { object } from 'yup';
import { limits } from '@/api/generated/limits';
import type { Schemas } from '@/api/types';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/components/form/useForm';
import { createOptionalTextSchema } from '@/components/form/validators';
import { BottomSheet, type SheetProps } from '@/components/sheets/BottomSheet';
import { Text } from '@/components/Text';
import { showSuccessToast } from '@/components/toasts';
import { useShipDelivery } from '../api/staffHooks';

const schema = object({
  trackingCode: createOptionalTextSchema(limits.ShipmentInput.trackingCode),
});

interface ShipmentSheetProps extends SheetProps {
  delivery: Schemas['PendingDelivery'];
}

function ShipmentForm({ delivery, onClose }: ShipmentSheetProps): ReactElement {
  const { t } = useTranslation(['deliveries', 'addresses']);
  const shipDelivery = useShipDelivery(delivery.id);
  const form = useForm({
    initialValues: { trackingCode: '' },
    schema,
    onSubmit: async values => {
      await shipDelivery.mutateAsync(values);
      showSuccessToast(t('queue.ship.done'));
      onClose();
    },
  });

  return (
    <>
      <Text color="textMuted" className="text-center">
        {t('queue.ship.message', { name: delivery.name, handle: delivery.member.handle })}
      </Text>
      <TextField
        form={form}
        name="trackingCode"
        label={t('trackingCode')}
        hint={t('addresses:form.optional')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => Keyboard.dismiss()}
      />
      <SubmitButton form={form} label={t('queue.ship.confirm')} />
    </>
  );
}

export function ShipmentSheet(props: ShipmentSheetProps): ReactElement {
  const { t } = useTranslation('deliveries');
  return (
    <BottomSheet title={t('queue.ship.title')} onClose={props.onClose}>
      <ShipmentForm {...props} />
    </BottomSheet>
  );
}
