import { useState } from 'react';
import {
  get,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';

import { ApiError } from '@/types/errors';
import { describeError, describeFieldError } from '@/utils/describeError';

/** Puts each server field error under its field. Returns false if no field of the form has one. */
function applyFieldErrors<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown
): boolean {
  if (!(error instanceof ApiError)) return false;

  const formErrors = Object.entries(error.fieldErrors)
    .map(([path, fieldError]) => ({
      name: path.replace(/\[(\d+)\]/g, '.$1') as FieldPath<Values>,
      // A conflict's error code says more than its field's `taken`.
      message:
        fieldError.code === 'taken'
          ? describeError(error)
          : describeFieldError(fieldError),
    }))
    .filter(({ name }) => get(form.getValues(), name) !== undefined);

  formErrors.forEach(({ name, message }, index) =>
    form.setError(name, { message }, { shouldFocus: index === 0 })
  );
  return formErrors.length > 0;
}

/**
 * Validates the form and calls `save`. If `save` rejects, the input stays, and
 * the cause shows under its field or in `submitError`.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => Promise<void>
) {
  const [submitError, setSubmitError] = useState<string | null>(null);
  const { isSubmitting } = form.formState;

  async function submit(): Promise<void> {
    if (isSubmitting) return;
    setSubmitError(null);
    await form.handleSubmit(async values => {
      try {
        await save(values);
      } catch (error) {
        if (!applyFieldErrors(form, error))
          setSubmitError(describeError(error));
      }
    })();
  }

  return { submit, isSubmitting, submitError };
}
