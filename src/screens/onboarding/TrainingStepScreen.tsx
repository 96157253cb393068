import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { OnboardingStep } from '../../components/profile/OnboardingStep';
import { ProfileFields } from '../../components/profile/ProfileFields';
import { draftOf, useProfileForm } from '../../components/profile/useProfileForm';
import { SubmitButton } from '../../components/ui';
import { useAccount } from '../../context';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store';
import { stepEdited } from '../../store/onboarding';

export function TrainingStepScreen({ navigation }: ScreenProps<'TrainingStep'>) {
  const { t } = useTranslation();
  const me = useAccount();
  const draft = useAppSelector(state => state.onboarding.profile);
  const dispatch = useAppDispatch();
  const form = useProfileForm(draft ?? draftOf(me), () => navigation.navigate('PrivacyStep'));

  useEffect(() => {
    dispatch(stepEdited({ profile: form.values }));
  }, [dispatch, form.values]);

  return (
    <OnboardingStep
      step={2}
      title={t('onboarding.training.title')}
      back={() => navigation.popTo('BirthDateStep')}
      footer={<SubmitButton long form={form} label={t('common.continue')} />}
    >
      <ProfileFields form={form} />
    </OnboardingStep>
  );
}
