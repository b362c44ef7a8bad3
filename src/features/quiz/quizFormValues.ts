import { addDays } from 'date-fns/addDays';
import { startOfHour } from 'date-fns/startOfHour';
import { array, date, number, object } from 'yup';
import { limits } from '@/api/generated/limits';
import { getServerTime } from '@/api/serverClock';
import type { Schemas } from '@/api/types';
import { createRequiredTextSchema } from '@/components/form/validators';
import { i18n } from '@/i18n/i18n';
import { OPTION_LETTERS } from './optionLetters';

const DEFAULT_QUESTION_SECONDS = 15;

export interface QuizFormValues {
  title: string;
  rulesMd: string;
  startsAt: Date;
  questionSeconds: number;
  questions: Schemas['QuizQuestionInput'][];
}

/** No option is preselected, so that a forgotten one fails validation instead of being wrong. */
export const emptyQuestion: Schemas['QuizQuestionInput'] = {
  text: '',
  options: OPTION_LETTERS.map(() => ''),
  correctOptionIndex: -1,
};

export const quizSchema = object({
  title: createRequiredTextSchema(limits.QuizInput.title),
  rulesMd: createRequiredTextSchema(limits.QuizInput.rulesMd),
  startsAt: date().test(
    'isFuture',
    () => i18n.t('quiz:errors.invalid_quiz_start'),
    startsAt => Number(startsAt) > getServerTime()
  ),
  questions: array(
    object({
      text: createRequiredTextSchema(limits.QuizQuestionInput.text),
      options: array(createRequiredTextSchema(limits.QuizOptionInput.text)),
      correctOptionIndex: number().min(0, () => i18n.t('quiz:form.correctOptionRequired')),
    })
  ),
});

export function getInitialQuizValues(quiz: Schemas['StaffQuiz'] | undefined): QuizFormValues {
  return {
    title: quiz?.title ?? '',
    rulesMd: quiz?.rulesMd ?? '',
    startsAt: quiz ? new Date(quiz.startsAt) : startOfHour(addDays(getServerTime(), 1)),
    questionSeconds: quiz?.questionSeconds ?? DEFAULT_QUESTION_SECONDS,
    questions: quiz?.questions ?? [emptyQuestion],
  };
}
