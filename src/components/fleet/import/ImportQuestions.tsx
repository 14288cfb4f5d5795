import { View } from 'react-native';
import { formatCount, type ImportOptions, type ImportQuestion } from '@/domain';
import { ChipGroup, Notice, Section, SelectField, Text } from '@/src/components/ui';

const MAX_OPEN_QUESTION_COUNT = 3;

interface QuestionProps {
  questions: readonly ImportQuestion[];
  answers: ImportOptions['answers'];
  onAnswer: (questionId: string, value: string) => void;
}

function toChoiceProps(
  { id, title, choices }: ImportQuestion,
  { answers, onAnswer }: QuestionProps,
) {
  return {
    label: title,
    options: choices,
    value: answers[id] ?? null,
    onChange: (value: string) => onAnswer(id, value),
  };
}

export function OpenQuestions(props: QuestionProps) {
  const questions = props.questions.filter(({ id }) => props.answers[id] === undefined);
  if (questions.length === 0) return null;
  const laterCount = questions.length - MAX_OPEN_QUESTION_COUNT;
  return (
    <View className="gap-2">
      {questions.slice(0, MAX_OPEN_QUESTION_COUNT).map((question) => (
        <Notice key={question.id} color="warning" icon="help-circle" title={question.title}>
          <ChipGroup {...toChoiceProps(question, props)} />
        </Notice>
      ))}
      {laterCount > 0 && (
        <Text variant="caption" color="textMuted" className="px-1">
          {formatCount(laterCount, 'more question')} after these.
        </Text>
      )}
    </View>
  );
}

export function AnsweredQuestions(props: QuestionProps) {
  const questions = props.questions.filter(({ id }) => props.answers[id] !== undefined);
  if (questions.length === 0) return null;
  return (
    <Section title="Your answers">
      {questions.map((question) => (
        <SelectField key={question.id} {...toChoiceProps(question, props)} />
      ))}
    </Section>
  );
}
