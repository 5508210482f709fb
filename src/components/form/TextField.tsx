import type { ReactNode } from 'react';
import { Field, type FieldProps } from './Field';
import { InputBox, type InputBoxProps } from './InputBox';

export type TextFieldProps = FieldProps & InputBoxProps;

export function TextField({
  label,
  isOptional,
  counter,
  hint,
  error,
  isInvalid = false,
  ...inputProps
}: TextFieldProps): ReactNode {
  return (
    <Field label={label} isOptional={isOptional} counter={counter} hint={hint} error={error}>
      <InputBox aria-label={label} isInvalid={isInvalid || error !== undefined} {...inputProps} />
    </Field>
  );
}
