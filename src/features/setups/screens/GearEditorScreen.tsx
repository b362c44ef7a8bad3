import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { limits } from '@/api/generated/limits';
import { Button } from '@/components/Button';
import { DiscardPrompt } from '@/components/form/DiscardPrompt';
import { FormScrollView } from '@/components/form/FormScrollView';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/components/form/useForm';
import { createOptionalTextSchema, createRequiredTextSchema } from '@/components/form/validators';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { CategoryField } from '../components/editor/CategoryField';
import { GearNameField } from '../components/editor/GearNameField';
import type { GearChange } from '../setupFormValues';

const gearSchema = object({
  brand: createRequiredTextSchema(limits.GearItemInput.brand),
  model: createOptionalTextSchema(limits.GearItemInput.model),
  notes: createOptionalTextSchema(limits.GearItemInput.notes),
});

/** Returns the item to the setup editor and sends nothing, so it also works offline. */
export function GearEditorScreen({ route }: StaticScreenProps<GearChange>): ReactElement {
  const { t } = useTranslation(['setups', 'common']);
  const navigation = useNavigation();
  const { index, item: initialItem } = route.params;
  const form = useForm({
    initialValues: initialItem,
    schema: gearSchema,
    onSubmit: async item => {
      const gearChange: GearChange = { index, item };
      navigation.dispatch(StackActions.popTo('SetupEditor', { gearChange }, { merge: true }));
    },
  });

  return (
    <Screen>
      <Header isModal title={t(initialItem.brand ? 'gear.edit' : 'gear.add')}>
        <Button
          isCompact
          label={t('common:actions.done')}
          onPress={() => void form.submitForm()}
          className="mr-2"
        />
      </Header>
      <FormScrollView>
        <CategoryField form={form} />
        <GearNameField form={form} name="brand" />
        <GearNameField form={form} name="model" />
        <TextField
          form={form}
          name="notes"
          label={t('gear.notes')}
          placeholder={t('gear.notesPlaceholder')}
          characterLimit={limits.GearItemInput.notes}
          multiline
        />
      </FormScrollView>
      <DiscardPrompt hasUnsavedEdits={form.dirty && !form.isSubmitting} />
    </Screen>
  );
}
