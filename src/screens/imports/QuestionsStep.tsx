import { useState } from 'react';
import { View } from 'react-native';
import type { ImportQuestion, ImportQuestionOption } from '../../api/generated/api.schemas';
import { CardGrid, Icon, mergeClasses, Section, Text, Touchable, tw } from '../../components';
import { StepLayout } from './StepLayout';
import type { ImportFlow } from './useImportFlow';

interface AnswerCardProps {
  option: ImportQuestionOption;
  examples: string[];
  isSelected: boolean;
  onPress: () => void;
}

function AnswerCard({ option, examples, isSelected, onPress }: AnswerCardProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={mergeClasses(
        'grow flex-row gap-3 rounded-card border p-3',
        isSelected ? 'border-primary bg-primaryTint' : 'border-border bg-surface',
      )}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        size={22}
        color={isSelected ? 'primary' : 'inputBorder'}
      />
      <View style={tw`flex-1 gap-1`}>
        <Text variant="subtitle">{option.label}</Text>
        {examples.map((example, index) => (
          <Text key={example} variant="secondary">
            {`${example} is `}
            <Text color="text" weight="medium">
              {option.readings[index]}
            </Text>
          </Text>
        ))}
      </View>
    </Touchable>
  );
}

export function QuestionsStep({ flow, questions }: { flow: ImportFlow; questions: ImportQuestion[] }) {
  const [answers, setAnswers] = useState<Record<string, string>>({});
  const isComplete = questions.every(question => question.parameter in answers);
  return (
    <StepLayout
      title={questions.length === 1 ? 'One question about your file' : 'Questions about your file'}
      description={`${flow.file?.name} can be read in more than one way, and Ledgerspan doesn't guess.`}
      actions={[
        { label: 'Back', variant: 'secondary', onPress: flow.goBack },
        {
          label: 'Continue',
          needsConnection: true,
          isDisabled: !isComplete,
          onPress: () => flow.answerQuestions(answers),
        },
      ]}
    >
      {questions.map(({ parameter, prompt, explanation, examples, options }) => (
        <Section key={parameter} title={prompt} icon="comment-question-outline">
          <Text variant="secondary">{explanation}</Text>
          <View role="radiogroup" aria-label={prompt}>
            <CardGrid minItemWidth={260}>
              {options.map(option => (
                <AnswerCard
                  key={option.value}
                  option={option}
                  examples={examples}
                  isSelected={answers[parameter] === option.value}
                  onPress={() => setAnswers({ ...answers, [parameter]: option.value })}
                />
              ))}
            </CardGrid>
          </View>
        </Section>
      ))}
    </StepLayout>
  );
}
