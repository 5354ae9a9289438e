import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import { useWords } from '../../i18n/useWords';
import { NumberField, type NumberFieldProps } from '../ui/NumberField';
import { TextField, type TextFieldProps } from '../ui/TextField';
import { fieldErrorText } from './useSchemaForm';

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

function useBoundField<Values extends FieldValues, Output>(
  binding: Binding<Values, Output>,
): ControllerRenderProps<Values> & { error: string | undefined } {
  const { field, fieldState } = useController(binding);
  return { ...field, error: fieldErrorText(useWords(), fieldState.error) };
}

export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & TextFieldProps): ReactElement {
  const { ref, value, onChange, onBlur, error } = useBoundField({ control, name });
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
  const { ref, value, onChange, onBlur, error } = useBoundField({ control, name });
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
