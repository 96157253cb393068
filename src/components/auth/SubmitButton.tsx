import type { FormikValues } from 'formik';
import { useTranslation } from 'react-i18next';
import type { Form } from '../../utils';
import { Button, ErrorText } from '../ui';

interface Props<Values extends FormikValues> {
  form: Form<Values>;
  label: string;
  /** For a form whose faulty field may have scrolled out of view. */
  long?: boolean;
}

export function SubmitButton<Values extends FormikValues>({ form, label, long }: Props<Values>) {
  const { t } = useTranslation();
  const incomplete = long && form.submitCount > 0 && !form.isValid;

  return (
    <>
      <ErrorText message={incomplete ? t('profile.form.incomplete') : form.status} />
      <Button label={label} busy={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
