import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object, string } from 'yup';
import { limits } from '@/api/generated/limits';
import type { Schemas } from '@/api/types';
import { FieldError } from '@/components/form/Field';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { getFieldError, useForm } from '@/components/form/useForm';
import { createOptionalTextSchema, createRequiredTextSchema } from '@/components/form/validators';
import { BottomSheet, type SheetProps } from '@/components/sheets/BottomSheet';
import { Text } from '@/components/Text';
import { showSuccessToast } from '@/components/toasts';
import { Touchable } from '@/components/Touchable';
import { i18n } from '@/i18n/i18n';
import { useSubmitReport } from '../api/hooks';

type ReportCategory = Schemas['ReportDetail']['category'];

const CATEGORIES: ReportCategory[] = ['spam', 'offensive', 'harassment', 'stolen', 'other'];

const schema = object({
  category: string().required(() => i18n.t('moderation:report.categoryRequired')),
  reason: createOptionalTextSchema(limits.ReportInput.reason).when('category', {
    is: 'other',
    then: () => createRequiredTextSchema(limits.ReportInput.reason),
  }),
});

interface ReportSheetProps extends SheetProps {
  targetType: Schemas['ReportTargetType'];
  targetId: string;
}

function ReportForm({ targetType, targetId, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation('moderation');
  const submitReport = useSubmitReport();
  const form = useForm<{ category: ReportCategory | undefined; reason: string }>({
    initialValues: { category: undefined, reason: '' },
    schema,
    onSubmit: async ({ category = 'other', reason }) => {
      await submitReport.mutateAsync({ targetType, targetId, category, reason });
      showSuccessToast(t('report.sent'));
      onClose();
    },
  });

  return (
    <>
      <Text color="textMuted" className="text-center">
        {t('report.message')}
      </Text>
      <View role="radiogroup" className="flex-row flex-wrap gap-2">
        {CATEGORIES.map(category => {
          const isSelected = category === form.values.category;
          return (
            <Touchable
              key={category}
              role="radio"
              label={t(`categories.${category}`)}
              aria-checked={isSelected}
              onPress={() => void form.setFieldValue('category', category)}
              className={clsx(
                'min-h-11 grow items-center justify-center rounded-field px-3',
                isSelected ? 'bg-primary' : 'bg-surface-muted'
              )}
            >
              <Text variant="label" color={isSelected ? 'onPrimary' : 'text'}>
                {t(`categories.${category}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <FieldError message={getFieldError(form, 'category')} />
      <TextField
        form={form}
        name="reason"
        label={t(form.values.category === 'other' ? 'report.details' : 'report.optionalDetails')}
        characterLimit={limits.ReportInput.reason}
        multiline
      />
      <SubmitButton form={form} label={t('report.submit')} />
    </>
  );
}

export function ReportSheet(props: ReportSheetProps): ReactElement {
  const { t } = useTranslation('moderation');
  return (
    <BottomSheet title={t(`report.titles.${props.targetType}`)} onClose={props.onClose}>
      <ReportForm {...props} />
    </BottomSheet>
  );
}
