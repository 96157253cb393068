import { fieldErrors } from '@liftkin/domain';
import { useFormik, type FormikValues } from 'formik';
import { z } from 'zod';
import { errorMessage } from './text';

const refusalWithFields = z.object({ fields: z.record(z.string(), z.string()) });

/** Formik's `validate` for a zod schema: each field gets its first message. */
function validateWith(schema: z.ZodType) {
  return (values: unknown) => {
    const { error } = schema.safeParse(values);

    return error ? fieldErrors(error) : {};
  };
}

interface FormOptions<Values, Parsed> {
  schema: z.ZodType<Parsed>;
  initialValues: Values;
  /** Gets the values as the schema cleaned them. Whatever it throws is shown on the form. */
  onSubmit: (values: Parsed) => unknown;
}

export type Form<Values extends FormikValues> = ReturnType<typeof useFormik<Values>>;

/** A refusal lands beside the fields that it names, or else in `status`. */
export function useForm<Values extends FormikValues, Parsed>({
  schema,
  initialValues,
  onSubmit,
}: FormOptions<Values, Parsed>): Form<Values> {
  return useFormik<Values>({
    initialValues,
    validate: validateWith(schema),
    // Validating again on blur would wipe a refusal that only the server can make.
    validateOnBlur: false,
    onSubmit: async (values, { setFieldError, setStatus }) => {
      setStatus(undefined);

      try {
        await onSubmit(schema.parse(values));
      } catch (error) {
        const fields = refusalWithFields.safeParse(error).data?.fields ?? {};
        const refused = Object.entries(fields).filter(([field]) => field in values);

        for (const [field, message] of refused) setFieldError(field, message);
        if (refused.length === 0) setStatus(errorMessage(error));
      }
    },
  });
}

/** A field's error, once the member has filled it in and left it, or has tried to submit. */
export function fieldError<Values extends FormikValues>(
  form: Form<Values>,
  name: keyof Values & string,
): string | undefined {
  const { error, touched, value } = form.getFieldMeta(name);

  return form.submitCount > 0 || (touched && value) ? error : undefined;
}
