import { LIMITS } from '@liftkin/domain';
import Sprout from 'lucide-react-native/icons/sprout';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProfileDraft } from '../../store/onboarding';
import { fieldError, type Form } from '../../utils';
import { GoalPicker, LevelPicker, SlotPicker } from '../member';
import { ChoiceSection, FormField, ListCard, Stack, SwitchRow } from '../ui';
import { LevelQuizSheet } from './LevelQuizSheet';
import { PhotoField } from './PhotoField';
import { StylePicker } from './StylePicker';

interface Props {
  form: Form<ProfileDraft>;
}

export function ProfileFields({ form }: Props) {
  const { t } = useTranslation();
  const [quizOpen, setQuizOpen] = useState(false);
  const { displayName, goal, level, preferredSlots, styles, helpsBeginners } = form.values;

  function set<Name extends keyof ProfileDraft>(name: Name) {
    return (value: ProfileDraft[Name]) => form.setFieldValue(name, value);
  }

  return (
    <Stack gap="lg">
      <PhotoField displayName={displayName} />
      <FormField
        form={form}
        name="displayName"
        label={t('profile.form.name')}
        hint={t('profile.form.nameHint')}
        limit={LIMITS.displayName.max}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
      />

      <Stack gap="sm">
        <ChoiceSection
          title={t('training.fields.goal')}
          hint={goal ? t(`training.goals.${goal}.description`) : undefined}
          error={fieldError(form, 'goal')}
        >
          <GoalPicker value={goal} onChange={set('goal')} />
        </ChoiceSection>

        <ChoiceSection
          title={t('training.fields.level')}
          action={{ label: t('profile.quiz.open'), onPress: () => setQuizOpen(true) }}
          error={fieldError(form, 'level')}
        >
          <LevelPicker value={level} onChange={set('level')} />
        </ChoiceSection>

        {level && level !== 'beginner' && (
          <ListCard>
            <SwitchRow
              icon={Sprout}
              title={t('training.helpsBeginners')}
              description={t('profile.form.helpsBeginners')}
              value={helpsBeginners}
              onChange={set('helpsBeginners')}
            />
          </ListCard>
        )}

        <ChoiceSection
          title={t('training.fields.slots')}
          hint={t('profile.form.slotsHint')}
          error={fieldError(form, 'preferredSlots')}
        >
          <SlotPicker value={preferredSlots} onChange={set('preferredSlots')} />
        </ChoiceSection>

        <StylePicker value={styles} onChange={set('styles')} />
      </Stack>

      <FormField
        multiline
        form={form}
        name="bio"
        label={t('profile.form.bio')}
        placeholder={t('profile.form.bioPlaceholder')}
        limit={LIMITS.bio.max}
      />

      <LevelQuizSheet open={quizOpen} onChoose={set('level')} onClose={() => setQuizOpen(false)} />
    </Stack>
  );
}
