import { LIMITS, routes } from '@liftkin/domain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeField } from '../../components/auth/CodeField';
import { NewPasswordField } from '../../components/auth/NewPasswordField';
import { ResendCode } from '../../components/auth/ResendCode';
import { Screen, SubmitButton } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { useSignIn } from '../../queries/auth';
import { fieldError, useForm } from '../../utils';

export function EnterCodeScreen({ route }: ScreenProps<'EnterCode'>) {
  const { email, purpose } = route.params;
  const { t } = useTranslation();
  const { withCode } = useSignIn();
  const setsPassword = purpose !== 'signIn';

  const form = useForm({
    schema: routes.verifyCode.input,
    initialValues: { email, code: '', password: setsPassword ? '' : undefined },
    onSubmit: withCode,
  });

  const { submitForm } = form;
  const { code } = form.values;

  useEffect(() => {
    if (!setsPassword && code.length === LIMITS.signInCode.digits) void submitForm();
  }, [code, setsPassword, submitForm]);

  return (
    <Screen
      back
      gap="xl"
      eyebrow={t(`auth.purposes.${purpose}.eyebrow`)}
      title={t('auth.code.title')}
      subtitle={t('auth.code.body', { email, minutes: LIMITS.signInCode.minutes })}
      footer={<SubmitButton form={form} label={t(`auth.purposes.${purpose}.submit`)} />}
    >
      <CodeField
        value={code}
        error={fieldError(form, 'code')}
        onChange={next => form.setFieldValue('code', next)}
      />
      {setsPassword && <NewPasswordField form={form} />}
      <ResendCode email={email} />
    </Screen>
  );
}
