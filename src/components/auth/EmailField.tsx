import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import type { Form } from '../../utils';
import { FormField } from '../ui';

interface Props<Values extends { email: string }> {
  form: Form<Values>;
  hideLabel?: boolean;
  autoFocus?: boolean;
  /** Makes the return key move on, instead of submitting. */
  onNext?: () => void;
}

export function EmailField<Values extends { email: string }>({ onNext, ...field }: Props<Values>) {
  const { t } = useTranslation();

  return (
    <FormField
      name="email"
      label={t('auth.email')}
      icon={Mail}
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      inputMode="email"
      returnKeyType={onNext ? 'next' : 'send'}
      onSubmitEditing={onNext ?? field.form.submitForm}
      {...field}
    />
  );
}
