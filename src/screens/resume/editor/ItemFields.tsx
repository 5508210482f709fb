import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findItem, type ItemAddress } from '../../../domain/resume/edits';
import { STORAGE_LIMITS } from '../../../domain/resume/limits';
import { ITEM_TEXT_FIELDS } from '../../../domain/resume/sections';
import { useFocusChain } from '../hooks/useFocusChain';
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
  const { t } = useTranslation();
  const getFocusProps = useFocusChain();
  const { fields } = SECTION_FORMS[address.kind];
  return fields.map(([field, label], index) => {
    if (field === 'dateRange' || field === 'date')
      return <DateFields key={field} address={address} isRange={field === 'dateRange'} />;
    if (field === 'bullets')
      return <BulletCard key={field} address={address} focusedId={focusedField} />;
    const commonProps = { label, autoFocus: field === focusedField };
    if (field === 'keywords')
      return <KeywordsField key={field} {...commonProps} address={address} />;
    const maxLength =
      field === 'description' ? STORAGE_LIMITS.textLength : STORAGE_LIMITS.lineLength;
    const isMultiline = label === 'description';
    const nextTextField = ITEM_TEXT_FIELDS.find(other => other === fields[index + 1]?.[0]);
    return (
      <BoundTextField
        key={field}
        {...commonProps}
        {...(field === 'url' && URL_INPUT_OPTIONS)}
        {...getFocusProps(field, isMultiline ? undefined : nextTextField)}
        placeholder={
          label === 'skillGroup' || label === 'level'
            ? t(`resume.item.examples.${label}`)
            : undefined
        }
        isOptional={OPTIONAL_LABELS.includes(label)}
        multiline={isMultiline}
        binding={bindProperty(resume => findItem(resume, address), field, maxLength)}
      />
    );
  });
}
