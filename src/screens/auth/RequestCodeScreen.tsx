import { useTranslation } from 'react-i18next';
import { EmailField } from '../../components/auth/EmailField';
import { useCodeRequestForm } from '../../components/auth/useCodeRequestForm';
import { Screen, SubmitButton } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';

export function RequestCodeScreen({ route }: ScreenProps<'RequestCode'>) {
  const { email, purpose } = route.params;
  const { t } = useTranslation();
  const form = useCodeRequestForm(purpose, email);

  return (
    <Screen
      back
      eyebrow={t(`auth.purposes.${purpose}.eyebrow`)}
      title={t(`auth.purposes.${purpose}.title`)}
      subtitle={t(`auth.purposes.${purpose}.body`)}
      footer={<SubmitButton form={form} label={t('auth.sendCode')} />}
    >
      <EmailField form={form} autoFocus />
    </Screen>
  );
}
