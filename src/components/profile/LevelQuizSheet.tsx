import {
  LEVELS,
  QUIZ_QUESTIONS,
  suggestLevel,
  type Level,
  type QuizAnswers,
} from '@liftkin/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionCard, Sheet, Stack, StepBar, Text, TextLink } from '../ui';
import { SuggestedLevel } from './SuggestedLevel';

function isComplete(answers: Partial<QuizAnswers>): answers is QuizAnswers {
  return QUIZ_QUESTIONS.every(question => answers[question]);
}

interface Props {
  open: boolean;
  onChoose: (level: Level) => void;
  onClose: () => void;
}

export function LevelQuizSheet({ open, onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const [answers, setAnswers] = useState<Partial<QuizAnswers>>({});

  const answered = Object.keys(answers).length;
  const question = QUIZ_QUESTIONS[answered];
  const restart = () => setAnswers({});

  function choose(level: Level) {
    onChoose(level);
    onClose();
  }

  return (
    <Sheet open={open} title={t('profile.quiz.title')} onClose={onClose} onClosed={restart}>
      {question && (
        <>
          <StepBar step={answered + 1} total={QUIZ_QUESTIONS.length} />
          <Text variant="name" aria-live="polite">
            {t(`profile.quiz.${question}.question`)}
          </Text>
          <Stack key={question} role="radiogroup" gap="sm">
            {LEVELS.map(answer => (
              <OptionCard
                key={answer}
                title={t(`profile.quiz.${question}.${answer}`)}
                selected={false}
                onPress={() => setAnswers({ ...answers, [question]: answer })}
              />
            ))}
          </Stack>
        </>
      )}
      {isComplete(answers) && <SuggestedLevel {...suggestLevel(answers)} onChoose={choose} />}
      {answered > 0 && <TextLink label={t('profile.quiz.again')} tone="soft" onPress={restart} />}
    </Sheet>
  );
}
