import type { Level, LevelSuggestion } from '@liftkin/domain';
import { useTranslation } from 'react-i18next';
import { LevelBars } from '../member';
import { Button, Card, Row, Text } from '../ui';

interface Props extends LevelSuggestion {
  onChoose: (level: Level) => void;
}

export function SuggestedLevel({ level, reason, onChoose }: Props) {
  const { t } = useTranslation();

  return (
    <>
      <Card variant="hero" gap="sm">
        <Text variant="caps" tone="accent">
          {t('profile.quiz.suggestion')}
        </Text>
        <Row>
          <Text variant="title">{t(`training.levels.${level}.label`)}</Text>
          <LevelBars level={level} tone="accent" />
        </Row>
        <Text tone="soft">{t(`profile.quiz.reasons.${reason}`)}</Text>
      </Card>
      <Button
        label={t('profile.quiz.choose', { level: t(`training.levels.${level}.phrase`) })}
        onPress={() => onChoose(level)}
      />
    </>
  );
}
