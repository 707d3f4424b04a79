import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { i18n } from '../i18n';

export function useZodForm<
  Input extends FieldValues,
  Output extends FieldValues,
>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
) {
  return useForm<Input, unknown, Output>({
    // Replaces zod's English default for a rule that has no message of its own.
    resolver: zodResolver(schema, {
      error: () => i18n.t('validation.required'),
    }),
    defaultValues,
  });
}
