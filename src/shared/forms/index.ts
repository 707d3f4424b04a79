export { countCharacters } from '../format';
export {
  FormDateTimeField,
  FormSelectField,
  FormSwitchRow,
  FormTextField,
} from './fields';
export { FormScreen } from './FormScreen';
export { emailSchema, textSchema } from './schemas';
export { useFormSubmit } from './useFormSubmit';
export { useZodForm } from './useZodForm';
