import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { PrivacyControls } from '../../components/privacy/PrivacyControls';
import { Agreement } from '../../components/profile/Agreement';
import { OnboardingStep } from '../../components/profile/OnboardingStep';
import { PolicyRow } from '../../components/profile/PolicyRow';
import { ListCard, Section, SubmitButton, Text } from '../../components/ui';
import { useAccount, useServices } from '../../context';
import type { ScreenProps } from '../../navigation/types';
import { useSaveProfile } from '../../queries/me';
import { useAppDispatch, useAppSelector } from '../../store';
import { onboardingFinished, stepEdited } from '../../store/onboarding';
import { useForm } from '../../utils';

export function PrivacyStepScreen({ navigation }: ScreenProps<'PrivacyStep'>) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const me = useAccount();
  const privacy = useAppSelector(state => state.onboarding.privacy) ?? me.privacy;
  const dispatch = useAppDispatch();
  const save = useSaveProfile();

  const form = useForm({
    schema: z.object({ accepted: z.literal(true, t('onboarding.privacy.mustAccept')) }),
    initialValues: { accepted: false },
    async onSubmit() {
      await save.mutateAsync({ privacy });
      dispatch(onboardingFinished());
      haptics.success();
    },
  });

  return (
    <OnboardingStep
      step={3}
      title={t('onboarding.privacy.title')}
      subtitle={t('onboarding.privacy.body')}
      back={() => navigation.popTo('TrainingStep')}
      footer={
        <>
          <Agreement form={form} />
          <SubmitButton form={form} label={t('onboarding.privacy.finish')} />
        </>
      }
    >
      <PrivacyControls
        privacy={privacy}
        onChange={change => dispatch(stepEdited({ privacy: { ...privacy, ...change } }))}
      />

      <Section title={t('onboarding.privacy.agreement')}>
        <ListCard>
          <PolicyRow page="rules" />
          <PolicyRow page="privacy" />
        </ListCard>
        <Text variant="small" tone="muted">
          {t('onboarding.privacy.summary')}
        </Text>
      </Section>
    </OnboardingStep>
  );
}
