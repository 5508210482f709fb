import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../../../components/form/TextField';
import { useResumeText, type TextBinding } from '../hooks/useResumeText';
import type { FieldLabel } from './sectionForms';

export type InputOptions = Omit<TextFieldProps, 'label'>;

export const URL_INPUT_OPTIONS: InputOptions = {
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
};

interface BoundTextFieldProps extends InputOptions {
  label: FieldLabel;
  binding: TextBinding;
}

export function BoundTextField({ label, binding, ...options }: BoundTextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { discardPrompt, ...text } = useResumeText(binding);
  return (
    <>
      <TextField
        label={t(`resume.fields.${label}`)}
        autoCapitalize={options.multiline ? 'sentences' : 'words'}
        returnKeyType={options.multiline ? 'default' : 'done'}
        {...options}
        {...text}
      />
      {discardPrompt}
    </>
  );
}
