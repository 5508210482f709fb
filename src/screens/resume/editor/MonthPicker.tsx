import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ResumeDate } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Chip, ChipGroup } from '../../../components/Chip';
import { BottomSheet } from '../../../components/modal/BottomSheet';
import { Touchable } from '../../../components/Touchable';
import { useServices } from '../../../context/ServicesContext';
import { createThemedStyles } from '../../../context/ThemeContext';
import { radius, sizes, spacing } from '../../../theme';

/** Future years allow an expected graduation. */
const FUTURE_YEAR_COUNT = 5;
const YEAR_COUNT = 64;
const MONTH_COUNT = 12;

export type PickedDate = ResumeDate | null;

interface MonthPickerProps {
  title: string;
  value: PickedDate;
  isPresent: boolean;
  isVisible: boolean;
  onSelect: (date: PickedDate) => void;
  /** Adds the "Present" choice. */
  onSelectPresent?: () => void;
  onClose: () => void;
}

interface GridProps {
  values: string[];
  selectedValue: string | null | undefined;
  getLabel: (value: string) => string;
  onSelect: (value: string) => void;
}

function Grid({ values, selectedValue, getLabel, onSelect }: GridProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {values.map(value => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          onPress={() => onSelect(value)}
          style={[styles.cell, value === selectedValue && styles.selected]}
        >
          <AppText variant="label" color={value === selectedValue ? 'onBrand' : 'text'}>
            {getLabel(value)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

/** Asks for a year, then for one of its months. */
export function MonthPicker({
  value,
  isPresent,
  onSelect,
  onSelectPresent,
  ...sheetProps
}: MonthPickerProps): ReactNode {
  const { t } = useTranslation();
  const lastYear = useServices().getCurrentTime().getFullYear() + FUTURE_YEAR_COUNT;
  const [year, setYear] = useState<string | null>(null);

  function selectDate(date: PickedDate): void {
    onSelect(date);
    sheetProps.onClose();
  }

  function selectPresent(): void {
    onSelectPresent?.();
    sheetProps.onClose();
  }

  const yearToolbar = (
    <ChipGroup>
      {onSelectPresent && (
        <Chip
          icon={isPresent ? 'check-circle' : 'clock-outline'}
          label={t('resume.dates.present')}
          isSelected={isPresent}
          onPress={selectPresent}
        />
      )}
      <Chip
        icon="calendar-remove-outline"
        label={t('resume.dates.clear')}
        onPress={() => selectDate(null)}
      />
    </ChipGroup>
  );

  return (
    <BottomSheet
      {...sheetProps}
      onHidden={() => setYear(null)}
      toolbar={year === null && yearToolbar}
    >
      {year === null ? (
        <Grid
          values={Array.from({ length: YEAR_COUNT }, (_, index) => String(lastYear - index))}
          selectedValue={value?.slice(0, 4)}
          getLabel={String}
          onSelect={setYear}
        />
      ) : (
        <>
          <ChipGroup>
            <Chip
              icon="chevron-left"
              label={year}
              accessibilityLabel={t('resume.dates.changeYear', { year })}
              onPress={() => setYear(null)}
            />
          </ChipGroup>
          <Grid
            values={Array.from(
              { length: MONTH_COUNT },
              (_, index) => `${year}-${String(index + 1).padStart(2, '0')}`,
            )}
            selectedValue={value}
            getLabel={month => dayjs(`${month}-01`).format('MMM')}
            onSelect={selectDate}
          />
          <Button
            variant="link"
            label={t('resume.dates.yearOnly', { year })}
            onPress={() => selectDate(year)}
          />
        </>
      )}
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: {
    flexBasis: '22%',
    flexGrow: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    backgroundColor: colors.inset,
  },
  selected: { backgroundColor: colors.brand },
}));
