import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SelectField } from '../../../components/form/SelectField';
import { formatResumeDate, isEndBeforeStart, type DateRange } from '../../../domain/resume/dates';
import { findItem, type ItemAddress } from '../../../domain/resume/edits';
import { spacing } from '../../../theme';
import { useEditResume, useResumeValue } from '../hooks/useResume';
import { MonthPicker, type PickedDate } from './MonthPicker';

interface DateFieldProps {
  label: string;
  value: PickedDate;
  isPresent?: boolean;
  error?: string;
  onSelect: (date: PickedDate) => void;
  onSelectPresent?: () => void;
}

function DateField({
  label,
  value,
  isPresent = false,
  error,
  ...pickerProps
}: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const dateText = value === null ? undefined : formatResumeDate(value);
  return (
    <View style={styles.field}>
      <SelectField
        label={label}
        valueText={isPresent ? t('resume.dates.present') : dateText}
        placeholder={t('resume.dates.placeholder')}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <MonthPicker
        {...pickerProps}
        title={label}
        value={value}
        isPresent={isPresent}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}

export function DateFields({
  address,
  isRange,
}: {
  address: ItemAddress;
  isRange: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const edit = useEditResume();
  const range = useResumeValue((resume): DateRange => {
    const { start = null, end = null, isCurrent = false } = findItem(resume, address) ?? {};
    return { start, end, isCurrent };
  });
  const setDates = (dates: Partial<DateRange>): void =>
    void edit(draft => void Object.assign(findItem(draft, address) ?? {}, dates));
  return (
    <View style={styles.row}>
      {isRange && (
        <DateField
          label={t('resume.dates.start')}
          value={range.start}
          onSelect={start => setDates({ start })}
        />
      )}
      <DateField
        label={t(isRange ? 'resume.dates.end' : 'resume.fields.date')}
        value={range.end}
        isPresent={range.isCurrent}
        error={isEndBeforeStart(range) ? t('resume.dates.endBeforeStart') : undefined}
        onSelect={end => setDates({ end, isCurrent: false })}
        onSelectPresent={isRange ? () => setDates({ end: null, isCurrent: true }) : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  // The basis is the field's content, so large text stacks the fields.
  field: { flexGrow: 1, minWidth: '47.5%' },
});
