import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '@/api/generated/limits';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/Button';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormBody } from '@/components/form/FormBody';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/components/form/useForm';
import { useCloseScreen } from '@/components/layout/useCloseScreen';
import { showSuccessToast } from '@/components/toasts';
import { useSaveQuiz } from '../api/staffHooks';
import { emptyQuestion, getInitialQuizValues, quizSchema } from '../quizFormValues';
import { NumberChoiceField } from './NumberChoiceField';
import { QuestionFields } from './QuestionFields';

const QUESTION_SECONDS_CHOICES = [10, 15, 20, 30];

/** Creates a quiz when `quiz` is undefined. */
export function QuizForm({ quiz }: { quiz?: Schemas['StaffQuiz'] }): ReactElement {
  const { t } = useTranslation(['quiz', 'common']);
  const saveQuiz = useSaveQuiz(quiz?.id);
  const closeScreen = useCloseScreen();
  const [initialValues] = useState(() => getInitialQuizValues(quiz));
  const form = useForm({
    initialValues,
    schema: quizSchema,
    onSubmit: async values => {
      await saveQuiz.mutateAsync({ ...values, startsAt: values.startsAt.toISOString() });
      showSuccessToast(t('form.saved'));
      closeScreen();
    },
  });
  const { questions } = form.values;

  return (
    <FormBody form={form} submitLabel={quiz ? t('common:actions.save') : t('form.publish')}>
      <TextField
        form={form}
        name="title"
        label={t('common:fields.title')}
        characterLimit={limits.QuizInput.title}
      />
      <DateTimeField form={form} name="startsAt" label={t('form.startsAt')} />
      <NumberChoiceField
        form={form}
        name="questionSeconds"
        label={t('form.questionSeconds')}
        choices={QUESTION_SECONDS_CHOICES.map(seconds => ({
          value: seconds,
          label: t('seconds', { seconds }),
        }))}
      />
      <TextField
        form={form}
        name="rulesMd"
        label={t('common:rules.title')}
        hint={t('common:rules.markdownHint')}
        multiline
      />
      {questions.map((_question, index) => (
        <QuestionFields key={index} form={form} index={index} />
      ))}
      {questions.length < limits.QuizInput.questions && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('form.addQuestion')}
          onPress={() => void form.setFieldValue('questions', [...questions, emptyQuestion])}
        />
      )}
    </FormBody>
  );
}
