import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LEVELS } from '../../domain/levels';
import { Field } from '../form/Field';
import { SegmentedControl } from '../form/SegmentedControl';
import type { JobForm } from './useJobForm';

export function LevelField({ form }: { form: JobForm }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'level' });
  return (
    <Field label={t('fields.level.label')} hint={t(`fields.level.hints.${field.value}`)}>
      <SegmentedControl
        accessibilityLabel={t('fields.level.label')}
        values={LEVELS}
        selectedValue={field.value}
        getLabel={level => t(`common.levels.${level}`)}
        onSelect={field.onChange}
      />
    </Field>
  );
}
