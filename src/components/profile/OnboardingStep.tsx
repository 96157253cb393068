import { ONBOARDED } from '@liftkin/domain';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, StepBar } from '../ui';

interface Props extends ComponentProps<typeof Screen> {
  step: number;
}

export function OnboardingStep({ step, ...screen }: Props) {
  const { t } = useTranslation();
  const progress = { step, total: ONBOARDED };

  return (
    <Screen header={<StepBar {...progress} />} eyebrow={t('common.step', progress)} {...screen} />
  );
}
