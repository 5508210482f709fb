import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/form/TextField';
import { findItem, parseKeywords, type ItemAddress } from '../../../domain/resume/edits';
import { STORAGE_LIMITS } from '../../../domain/resume/limits';
import { useResumeText } from '../hooks/useResumeText';
import type { FieldLabel } from './sectionForms';

interface KeywordsFieldProps {
  address: ItemAddress;
  label: FieldLabel;
  autoFocus: boolean;
}

export function KeywordsField({ address, label, autoFocus }: KeywordsFieldProps): ReactNode {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const { value, onChangeText, error, discardPrompt } = useResumeText({
    read: resume => findItem(resume, address)?.keywords.join(', '),
    write(draft, text) {
      const item = findItem(draft, address);
      if (item) item.keywords = parseKeywords(text);
    },
    maxLength: STORAGE_LIMITS.textLength,
  });
  // The stored list has no trailing comma or space, which the input needs while the user types.
  const isTypedTextCurrent = parseKeywords(typedText).join(', ') === value;
  return (
    <>
      <TextField
        label={t(`resume.fields.${label}`)}
        hint={t('resume.item.keywordsHint')}
        error={error}
        value={isTypedTextCurrent ? typedText : value}
        onChangeText={text => {
          setTypedText(text);
          onChangeText(text);
        }}
        autoFocus={autoFocus}
        multiline
      />
      {discardPrompt}
    </>
  );
}
