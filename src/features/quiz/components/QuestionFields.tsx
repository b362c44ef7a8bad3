import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { limits } from '@/api/generated/limits';
import { Card } from '@/components/Card';
import { TextField } from '@/components/form/TextField';
import type { Form } from '@/components/form/useForm';
import { IconButton } from '@/components/IconButton';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { Text } from '@/components/Text';
import { OPTION_LETTERS } from '../optionLetters';
import type { QuizFormValues } from '../quizFormValues';
import { NumberChoiceField } from './NumberChoiceField';

const optionChoices = OPTION_LETTERS.map((label, value) => ({ value, label }));

interface QuestionFieldsProps {
  form: Form<QuizFormValues>;
  index: number;
}

export function QuestionFields({ form, index }: QuestionFieldsProps): ReactElement {
  const { t } = useTranslation('quiz');
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { questions } = form.values;
  const path = `questions.${index}`;
  const number = index + 1;
  const otherQuestions = questions.filter((_question, otherIndex) => otherIndex !== index);

  function moveQuestionUp(): void {
    const reordered = [...otherQuestions];
    reordered.splice(index - 1, 0, ...questions.slice(index, index + 1));
    void form.setFieldValue('questions', reordered);
  }

  function removeQuestion(): void {
    setIsConfirmingRemoval(false);
    void form.setFieldValue('questions', otherQuestions);
  }

  function requestRemoval(): void {
    const question = questions[index];
    if (question?.text || question?.options.some(Boolean)) setIsConfirmingRemoval(true);
    else removeQuestion();
  }

  return (
    <Card className="gap-3 px-3 pb-3 pt-1">
      <View className="-mb-2 -mr-2 min-h-11 flex-row items-center">
        <Text variant="subheading" role="heading" className="flex-1">
          {t('form.question', { number })}
        </Text>
        {index > 0 && (
          <IconButton
            icon={ArrowUp}
            label={t('form.moveUp', { number })}
            onPress={moveQuestionUp}
          />
        )}
        {questions.length > 1 && (
          <IconButton icon={Trash} label={t('form.remove', { number })} onPress={requestRemoval} />
        )}
      </View>
      <TextField
        form={form}
        name={`${path}.text`}
        label={t('form.questionText')}
        characterLimit={limits.QuizQuestionInput.text}
        multiline
      />
      {OPTION_LETTERS.map((letter, optionIndex) => (
        <TextField
          key={letter}
          form={form}
          name={`${path}.options.${optionIndex}`}
          label={t('form.option', { letter })}
        />
      ))}
      <NumberChoiceField
        form={form}
        name={`${path}.correctOptionIndex`}
        label={t('form.correctOption')}
        choices={optionChoices}
      />
      {isConfirmingRemoval && (
        <ConfirmSheet
          title={t('form.removeTitle', { number })}
          message={t('form.removeMessage')}
          action={{ label: t('form.removeConfirm'), variant: 'danger', onPress: removeQuestion }}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </Card>
  );
}
