import { profileFields } from '@liftkin/domain';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../context';
import { useSaveProfile } from '../../queries/me';
import { fieldError, useForm } from '../../utils';
import { GoalPicker, SlotPicker } from '../member';
import { ChoiceSection, Section, Sheet, SubmitButton, type SheetControl } from '../ui';

const goalAndTimes = profileFields.pick({ goal: true, preferredSlots: true });

function MyTrainingForm({ onSaved }: { onSaved: () => void }) {
  const { t } = useTranslation();
  const { goal, preferredSlots } = useMember();
  const save = useSaveProfile();
  const form = useForm({
    schema: goalAndTimes,
    initialValues: { goal, preferredSlots },
    onSubmit: fields => save.mutateAsync(fields).then(onSaved),
  });

  return (
    <>
      <Section title={t('training.fields.goal')}>
        <GoalPicker value={form.values.goal} onChange={next => form.setFieldValue('goal', next)} />
      </Section>
      <ChoiceSection title={t('training.fields.slots')} error={fieldError(form, 'preferredSlots')}>
        <SlotPicker
          value={form.values.preferredSlots}
          onChange={next => form.setFieldValue('preferredSlots', next)}
        />
      </ChoiceSection>
      <SubmitButton form={form} label={t('discover.mine.save')} />
    </>
  );
}

export function MyTrainingSheet(sheet: SheetControl) {
  const { t } = useTranslation();

  return (
    <Sheet {...sheet} title={t('discover.mine.open')} subtitle={t('discover.mine.body')}>
      <MyTrainingForm onSaved={sheet.onClose} />
    </Sheet>
  );
}
