import type { FormikValues } from 'formik';
import { fieldError, type Form } from '../../utils';
import { Field, type FieldProps } from './Field';

interface Props<Values extends FormikValues> extends Omit<
  FieldProps,
  'value' | 'error' | 'onBlur'
> {
  form: Form<Values>;
  name: keyof Values & string;
}

export function FormField<Values extends FormikValues>({
  form,
  name,
  onChangeText,
  ...field
}: Props<Values>) {
  return (
    <Field
      value={form.values[name] ?? ''}
      error={fieldError(form, name)}
      onBlur={() => form.setFieldTouched(name)}
      onChangeText={text => {
        void form.setFieldValue(name, text);
        onChangeText?.(text);
      }}
      {...field}
    />
  );
}
