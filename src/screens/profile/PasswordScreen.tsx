import { routes } from '@liftkin/domain';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { NewPasswordField } from '../../components/auth/NewPasswordField';
import { FormField, Screen, SubmitButton } from '../../components/ui';
import { useMember } from '../../context';
import { useLeaveSaved } from '../../navigation/useLeaveSaved';
import { useSetPassword } from '../../queries/me';
import { useForm } from '../../utils';

export function PasswordScreen() {
  const { t } = useTranslation();
  const { hasPassword } = useMember();
  const setPassword = useSetPassword();
  const leave = useLeaveSaved(t('profile.password.saved'));

  const form = useForm({
    schema: routes.setPassword.input,
    initialValues: { currentPassword: hasPassword ? '' : undefined, password: '' },
    onSubmit: passwords => setPassword.mutateAsync(passwords).then(leave),
  });

  return (
    <Screen
      back
      gap="xl"
      title={t(hasPassword ? 'profile.password.change' : 'profile.password.set')}
      subtitle={t('profile.password.body')}
      footer={<SubmitButton form={form} label={t('profile.password.save')} />}
    >
      {hasPassword && (
        <FormField
          password
          form={form}
          name="currentPassword"
          label={t('profile.password.current')}
          hint={t('profile.password.forgotten')}
          icon={Lock}
          autoComplete="current-password"
        />
      )}
      <NewPasswordField form={form} />
    </Screen>
  );
}
