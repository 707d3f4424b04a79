import { z } from 'zod';

import { countCharacters } from '../format';
import { i18n } from '../i18n';

interface TextLimits {
  minLength: number;
  maxLength: number;
}

/** Applies one entry of `TEXT_LIMITS`. Pass `shouldTrim: false` for a password. */
export function textSchema(
  { minLength, maxLength }: TextLimits,
  { shouldTrim = true } = {},
) {
  return (shouldTrim ? z.string().trim() : z.string())
    .refine(text => countCharacters(text) >= minLength, {
      error: () =>
        minLength > 1
          ? i18n.t('validation.tooShort', { limit: minLength })
          : i18n.t('validation.required'),
    })
    .refine(text => countCharacters(text) <= maxLength, {
      error: () =>
        i18n.t('validation.tooLong', {
          limit: maxLength.toLocaleString('en-US'),
        }),
    });
}

export function emailSchema() {
  return z
    .string()
    .trim()
    .pipe(
      z.email({
        pattern: z.regexes.unicodeEmail,
        error: () => i18n.t('validation.email'),
      }),
    );
}
