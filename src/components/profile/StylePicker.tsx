import { LIMITS, TRAINING_STYLES, type TrainingStyle } from '@liftkin/domain';
import { useTranslation } from 'react-i18next';
import { toggled } from '../../utils';
import { styleIcons } from '../member';
import { Chip, ChipRow, ChoiceSection } from '../ui';

interface Props {
  value: TrainingStyle[];
  onChange: (styles: TrainingStyle[]) => void;
}

export function StylePicker({ value, onChange }: Props) {
  const { t } = useTranslation();
  const full = value.length >= LIMITS.styles.max;

  const descriptions = value.map(style =>
    t('profile.form.describedStyle', {
      label: t(`training.styles.${style}.label`),
      description: t(`training.styles.${style}.description`),
    }),
  );

  return (
    <ChoiceSection
      title={t('profile.form.styles')}
      hint={descriptions.join('\n') || t('profile.form.stylesHint', { count: LIMITS.styles.max })}
    >
      <ChipRow role="group" aria-label={t('training.fields.styles')}>
        {TRAINING_STYLES.map(style => (
          <Chip
            key={style}
            label={t(`training.styles.${style}.label`)}
            icon={styleIcons[style]}
            selected={value.includes(style)}
            disabled={full && !value.includes(style)}
            onPress={() => onChange(toggled(value, style))}
          />
        ))}
      </ChipRow>
    </ChoiceSection>
  );
}
