import { LEVELS, type Level } from '@liftkin/domain';
import { useTranslation } from 'react-i18next';
import { OptionCard, Stack } from '../ui';
import { LevelBars } from './LevelBars';

interface Props {
  value?: Level | null;
  onChange: (level: Level) => void;
}

export function LevelPicker({ value, onChange }: Props) {
  const { t } = useTranslation();

  return (
    <Stack role="radiogroup" aria-label={t('training.fields.level')} gap="sm">
      {LEVELS.map(level => (
        <OptionCard
          key={level}
          title={t(`training.levels.${level}.label`)}
          description={t(`training.levels.${level}.description`)}
          leading={<LevelBars level={level} tone="accent" />}
          selected={level === value}
          onPress={() => onChange(level)}
        />
      ))}
    </Stack>
  );
}
