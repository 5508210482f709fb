import { useState } from 'react';
import type { TextInput } from 'react-native';
import type { InputBoxProps } from '../../../components/form/InputBox';

type GetInputProps = (field: string, nextField: string | undefined) => InputBoxProps;

/** Returns a function that gives the props with which the return key of `field` focuses `nextField`. */
export function useFocusChain(): GetInputProps {
  const [inputByField] = useState(() => new Map<string, TextInput | null>());
  return (field, nextField) => ({
    ref: input => void inputByField.set(field, input),
    ...(nextField !== undefined && {
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => inputByField.get(nextField)?.focus(),
    }),
  });
}
