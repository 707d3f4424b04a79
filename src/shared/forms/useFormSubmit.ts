import { useRef, useState } from 'react';
import {
  get,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';

import { ApiError } from '../api';
import { getErrorMessage } from '../format';

/** Text, select and date fields display their own error. Switches and arrays do not. */
function hasErrorSlot(fieldValue: unknown): boolean {
  return (
    typeof fieldValue === 'string' ||
    fieldValue instanceof Date ||
    fieldValue === null
  );
}

/** Validates and submits `form`, once at a time, and shows a server error beside the field it names. */
export function useFormSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
) {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  // State lags a render behind, which a double tap or a navigation listener can beat.
  const isSubmittingRef = useRef(false);

  function reportError(error: unknown) {
    const serverErrors =
      error instanceof ApiError ? Object.entries(error.fields ?? {}) : [];
    const fieldErrors = serverErrors.filter(([name]) =>
      hasErrorSlot(get(form.getValues(), name)),
    );
    fieldErrors.forEach(([name, message], index) =>
      form.setError(
        name as Path<Input>,
        { message },
        { shouldFocus: index === 0 },
      ),
    );
    if (fieldErrors.length === 0) {
      setErrorMessage(serverErrors[0]?.[1] ?? getErrorMessage(error));
    }
  }

  function createSubmitHandler(onSubmit: (values: Output) => unknown) {
    return async () => {
      if (isSubmittingRef.current) {
        return;
      }
      isSubmittingRef.current = true;
      setIsSubmitting(true);
      setErrorMessage(null);
      try {
        await form.handleSubmit(onSubmit)();
      } catch (error) {
        reportError(error);
      } finally {
        isSubmittingRef.current = false;
        setIsSubmitting(false);
      }
    };
  }

  return { createSubmitHandler, errorMessage, isSubmitting, isSubmittingRef };
}
