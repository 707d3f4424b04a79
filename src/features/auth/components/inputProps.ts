// Keyboard and autofill settings for each kind of account field.

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const CURRENT_PASSWORD_INPUT_PROPS = {
  isPassword: true,
  autoComplete: 'current-password',
} as const;

export const NEW_PASSWORD_INPUT_PROPS = {
  isPassword: true,
  autoComplete: 'new-password',
} as const;

export const JOIN_CODE_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
} as const;
