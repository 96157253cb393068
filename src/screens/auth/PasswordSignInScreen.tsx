import { routes } from '@liftkin/domain';
import Lock from 'lucide-react-native/icons/lock';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { EmailField } from '../../components/auth/EmailField';
import { FormField, Screen, SubmitButton, TextLink } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { useSignIn } from '../../queries/auth';
import { useForm } from '../../utils';

export function PasswordSignInScreen({ navigation, route }: ScreenProps<'PasswordSignIn'>) {
  const { email } = route.params;
  const { t } = useTranslation();
  const { withPassword } = useSignIn();
  const passwordInput = useRef<TextInput>(null);

  const form = useForm({
    schema: routes.signInWithPassword.input,
    initialValues: { email, password: '' },
    onSubmit: withPassword,
  });

  return (
    <Screen
      back
      gap="lg"
      eyebrow={t('common.appName')}
      title={t('auth.passwordSignIn.title')}
      footer={<SubmitButton form={form} label={t('auth.signIn')} />}
    >
      <EmailField form={form} autoFocus={!email} onNext={() => passwordInput.current?.focus()} />
      <FormField
        password
        ref={passwordInput}
        form={form}
        name="password"
        label={t('auth.password')}
        icon={Lock}
        autoComplete="current-password"
        autoFocus={Boolean(email)}
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
      />
      <TextLink
        label={t('auth.passwordSignIn.forgot')}
        onPress={() =>
          navigation.navigate('RequestCode', { email: form.values.email, purpose: 'reset' })
        }
      />
    </Screen>
  );
}
