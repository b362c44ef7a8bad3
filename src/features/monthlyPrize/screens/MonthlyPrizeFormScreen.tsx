import type { StaticScreenProps } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { limits } from '@/api/generated/limits';
import type { Schemas } from '@/api/types';
import { FormBody } from '@/components/form/FormBody';
import { FormSkeleton } from '@/components/form/FormSkeleton';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/components/form/useForm';
import {
  parseInteger,
  createIntegerSchema,
  createRequiredTextSchema,
} from '@/components/form/validators';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { useCloseScreen } from '@/components/layout/useCloseScreen';
import { Notice } from '@/components/Notice';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { showSuccessToast } from '@/components/toasts';
import { useMonthSummary, useSaveMonthlyPrize } from '../api/staffHooks';
import { formatMonth } from '../months';

const fieldLimits = limits.MonthlyPrizeInput;

const schema = object({
  sponsor: createRequiredTextSchema(fieldLimits.sponsor),
  name: createRequiredTextSchema(fieldLimits.name),
  quantity: createIntegerSchema(1, fieldLimits.quantity),
});

function MonthlyPrizeForm({ summary }: { summary: Schemas['MonthSummary'] }): ReactElement {
  const { t } = useTranslation(['monthlyPrize', 'common']);
  const { month, prize, threshold } = summary;
  const savePrize = useSaveMonthlyPrize(month);
  const closeScreen = useCloseScreen();
  const [initialValues] = useState({
    sponsor: prize?.sponsor ?? '',
    name: prize?.name ?? '',
    quantity: String(prize?.quantity ?? 1),
  });
  const form = useForm({
    initialValues,
    schema,
    onSubmit: async values => {
      await savePrize.mutateAsync({ ...values, quantity: parseInteger(values.quantity) });
      showSuccessToast(t('form.saved'));
      closeScreen();
    },
  });

  return (
    <FormBody form={form} submitLabel={t('common:actions.save')}>
      <TextField
        form={form}
        name="sponsor"
        label={t('form.sponsor')}
        characterLimit={fieldLimits.sponsor}
      />
      <TextField form={form} name="name" label={t('form.name')} characterLimit={fieldLimits.name} />
      <TextField form={form} name="quantity" label={t('form.quantity')} inputMode="numeric" />
      <Notice icon={Info} message={t('form.rules', { threshold })} />
    </FormBody>
  );
}

export function MonthlyPrizeFormScreen({
  route,
}: StaticScreenProps<{ month: string }>): ReactElement {
  const { month } = route.params;
  return (
    <Screen>
      <Header isModal title={formatMonth(month, 'nameAndYear')} />
      <QueryBoundary query={useMonthSummary(month)} skeleton={<FormSkeleton />} waitsForFreshData>
        {summary => <MonthlyPrizeForm summary={summary} />}
      </QueryBoundary>
    </Screen>
  );
}
