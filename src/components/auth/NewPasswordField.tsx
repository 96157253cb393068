import { LIMITS } from '@liftkin/domain';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import type { Form } from '../../utils';
import { FormField } from '../ui';

interface Props<Values extends { password?: string }> {
  form: Form<Values>;
}

export function NewPasswordField<Values extends { password?: string }>({ form }: Props<Values>) {
  const { t } = useTranslation();

  return (
    <FormField
      password
      form={form}
      name="password"
      label={t('auth.newPassword')}
      hint={t('auth.passwordHint', { count: LIMITS.password.min })}
      icon={KeyRound}
      autoComplete="new-password"
      returnKeyType="done"
      onSubmitEditing={form.submitForm}
    />
  );
}
