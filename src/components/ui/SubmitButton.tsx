import type { FormikValues } from 'formik';
import { useTranslation } from 'react-i18next';
import type { Form } from '../../utils';
import { Button } from './Button';
import { ErrorText } from './ErrorText';

interface Props<Values extends FormikValues> {
  form: Form<Values>;
  label: string;
  /** For a form whose faulty field may have scrolled out of view. */
  long?: boolean;
  disabled?: boolean;
  variant?: 'danger';
}

export function SubmitButton<Values extends FormikValues>({
  form,
  long,
  ...button
}: Props<Values>) {
  const { t } = useTranslation();
  const incomplete = long && form.submitCount > 0 && !form.isValid;

  return (
    <>
      <ErrorText message={incomplete ? t('common.incomplete') : form.status} />
      <Button {...button} busy={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
