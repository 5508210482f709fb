import type { ReactNode } from 'react';
import { findItem, type ItemAddress } from '../../../domain/resume/edits';
import { STORAGE_LIMITS } from '../../../domain/resume/limits';
import { bindProperty } from '../hooks/useResumeText';
import { BoundTextField, URL_INPUT_OPTIONS } from './BoundTextField';
import { BulletCard } from './BulletList';
import { DateFields } from './DateFields';
import { KeywordsField } from './KeywordsField';
import { SECTION_FORMS, type FieldLabel } from './sectionForms';

const OPTIONAL_LABELS: FieldLabel[] = [
  'location',
  'grade',
  'description',
  'url',
  'skillGroup',
  'level',
];

interface ItemFieldsProps {
  address: ItemAddress;
  focusedField?: string;
}

export function ItemFields({ address, focusedField }: ItemFieldsProps): ReactNode {
  return SECTION_FORMS[address.kind].fields.map(([field, label]) => {
    if (field === 'dateRange' || field === 'date')
      return <DateFields key={field} address={address} isRange={field === 'dateRange'} />;
    if (field === 'bullets')
      return <BulletCard key={field} address={address} focusedId={focusedField} />;
    const commonProps = { label, autoFocus: field === focusedField };
    if (field === 'keywords')
      return <KeywordsField key={field} {...commonProps} address={address} />;
    const maxLength =
      field === 'description' ? STORAGE_LIMITS.textLength : STORAGE_LIMITS.lineLength;
    return (
      <BoundTextField
        key={field}
        {...commonProps}
        {...(field === 'url' && URL_INPUT_OPTIONS)}
        isOptional={OPTIONAL_LABELS.includes(label)}
        multiline={label === 'description'}
        binding={bindProperty(resume => findItem(resume, address), field, maxLength)}
      />
    );
  });
}
