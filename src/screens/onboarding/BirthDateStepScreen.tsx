import { birthDate, isAdult, isOldEnough, LIMITS } from '@liftkin/domain';
import { parseISO } from 'date-fns/parseISO';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { BirthDateField } from '../../components/profile/BirthDateField';
import { OnboardingStep } from '../../components/profile/OnboardingStep';
import {
  Callout,
  ConfirmSheet,
  IconLine,
  Stack,
  SubmitButton,
  TextLink,
} from '../../components/ui';
import { useAccount } from '../../context';
import type { ScreenProps } from '../../navigation/types';
import { useSignOut } from '../../queries/auth';
import { useSaveBirthDate } from '../../queries/me';
import { useAppDispatch, useAppSelector } from '../../store';
import { stepEdited } from '../../store/onboarding';
import { fieldError, formatDate, useForm } from '../../utils';

const schema = z.object({ birthDate });
const age = LIMITS.age.minimum;

export function BirthDateStepScreen({ navigation }: ScreenProps<'BirthDateStep'>) {
  const { t } = useTranslation();
  const me = useAccount();
  const draft = useAppSelector(state => state.onboarding.birthDate);
  const dispatch = useAppDispatch();
  const save = useSaveBirthDate();
  const signOut = useSignOut();
  const [readingBack, setReadingBack] = useState(false);

  const form = useForm({
    schema,
    initialValues: { birthDate: draft ?? me.birthDate ?? '' },
    async onSubmit(values) {
      if (!isOldEnough(values.birthDate, new Date())) return setReadingBack(true);

      await save.mutateAsync(values.birthDate);
      navigation.navigate('TrainingStep');
    },
  });

  const born = form.values.birthDate;
  const isMinor = isOldEnough(born, new Date()) && !isAdult(born, new Date());

  function choose(date: string) {
    // The privacy defaults depend on age, so a new date starts that step afresh.
    dispatch(stepEdited({ birthDate: date, privacy: undefined }));
    void form.setFieldValue('birthDate', date);
  }

  return (
    <OnboardingStep
      step={1}
      gap="xl"
      title={t('onboarding.birthDate.title')}
      subtitle={t('onboarding.birthDate.body', { age })}
      actions={<TextLink small tone="soft" label={t('auth.signOut')} onPress={signOut} />}
      footer={<SubmitButton form={form} label={t('common.continue')} />}
    >
      <BirthDateField value={born} error={fieldError(form, 'birthDate')} onChange={choose} />

      {isMinor && (
        <Callout
          icon={Users}
          title={t('onboarding.birthDate.minor.title')}
          body={t('onboarding.birthDate.minor.body')}
        />
      )}

      <Stack>
        <IconLine icon={EyeOff}>{t('onboarding.birthDate.private')}</IconLine>
        <IconLine icon={Lock}>{t('onboarding.birthDate.final')}</IconLine>
      </Stack>

      <ConfirmSheet
        danger
        open={readingBack}
        title={t('onboarding.birthDate.underAge.title', {
          date: born && formatDate(parseISO(born)),
        })}
        body={t('onboarding.birthDate.underAge.body', { age })}
        confirmLabel={t('onboarding.birthDate.underAge.confirm')}
        cancelLabel={t('onboarding.birthDate.underAge.cancel')}
        busy={save.isPending}
        error={save.error}
        onConfirm={() => save.mutate(born)}
        onClose={() => setReadingBack(false)}
      />
    </OnboardingStep>
  );
}
