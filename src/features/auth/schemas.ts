import { TEXT_LIMITS } from '../../shared/api';
import { textSchema } from '../../shared/forms';

export const passwordSchema = textSchema(TEXT_LIMITS.Password, {
  shouldTrim: false,
});
export const newPasswordSchema = textSchema(TEXT_LIMITS.NewPassword, {
  shouldTrim: false,
});

export const joinFieldSchemas = {
  joinCode: textSchema(TEXT_LIMITS.JoinCode),
  companyName: textSchema({
    ...TEXT_LIMITS.CompanyName,
    minLength: 0,
  }).transform(name => name || undefined),
};
