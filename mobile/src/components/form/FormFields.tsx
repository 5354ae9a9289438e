import type { ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useWords } from '../../i18n/useWords';
import { NumberField, type NumberFieldProps } from '../ui/NumberField';
import { TextField, type TextFieldProps } from '../ui/TextField';
import { fieldErrorText } from './useSchemaForm';

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & TextFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const error = fieldErrorText(useWords(), fieldState.error);
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error ?? props.error}
    />
  );
}

/** The form holds a number, or null while the field is empty. */
export function FormNumber<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & Omit<NumberFieldProps, 'value' | 'onChange'>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const error = fieldErrorText(useWords(), fieldState.error);
  return (
    <NumberField
      {...props}
      ref={ref}
      value={value ?? null}
      onChange={onChange}
      onBlur={onBlur}
      error={error ?? props.error}
    />
  );
}
