import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContactField } from '../../domain/resume/ats/checkResume';
import { STORAGE_LIMITS } from '../../domain/resume/limits';
import type { RootScreenProps } from '../../navigation/types';
import { ResumeLayout } from './components/ResumeLayout';
import { BoundTextField, type InputOptions } from './editor/BoundTextField';
import { LinkList } from './editor/LinkList';
import { useFocusChain } from './hooks/useFocusChain';
import { bindProperty } from './hooks/useResumeText';

const FIELDS: [ContactField, InputOptions][] = [
  ['fullName', { autoComplete: 'name', autoCorrect: false }],
  ['headline', { isOptional: true }],
  [
    'email',
    { autoComplete: 'email', inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  ],
  ['phone', { autoComplete: 'tel', inputMode: 'tel' }],
  ['location', { isOptional: true }],
];

export function ResumeContactScreen({ route }: RootScreenProps<'ResumeContact'>): ReactNode {
  const { t } = useTranslation();
  const { resumeId, focusedField } = route.params;
  const getFocusProps = useFocusChain();
  return (
    <ResumeLayout resumeId={resumeId} title={t('resume.contact.title')}>
      {FIELDS.map(([field, options], index) => (
        <BoundTextField
          key={field}
          {...options}
          {...getFocusProps(field, FIELDS[index + 1]?.[0])}
          label={field}
          autoFocus={field === focusedField}
          binding={bindProperty(resume => resume.contact, field, STORAGE_LIMITS.lineLength)}
        />
      ))}
      <LinkList />
    </ResumeLayout>
  );
}
