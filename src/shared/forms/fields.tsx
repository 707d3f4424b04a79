import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';

import {
  DateTimeField,
  SelectField,
  SwitchRow,
  TextField,
  type DateTimeFieldProps,
  type SelectFieldProps,
  type SwitchRowProps,
  type TextFieldProps,
} from '../ui';

/** The props of a field whose value and error come from a form. */
type ControlledProps<Props, Input extends FieldValues, Output> = Omit<
  Props,
  'value' | 'onChange' | 'error'
> & {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
};

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: ControlledProps<TextFieldProps, Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function FormSelectField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: ControlledProps<SelectFieldProps<unknown>, Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormDateTimeField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: ControlledProps<DateTimeFieldProps, Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeField
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormSwitchRow<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: ControlledProps<SwitchRowProps, Input, Output>) {
  const { field } = useController({ control, name });
  return <SwitchRow {...props} value={field.value} onChange={field.onChange} />;
}
