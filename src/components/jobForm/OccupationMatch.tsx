import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findOccupation, matchTitle, searchOccupations } from '../../domain/title/matchTitle';
import { useDataset } from '../../hooks/useDataset';
import { FIXED_AREA_MAX_FONT_SCALE, spacing } from '../../theme';
import { AppText, MaxFontScaleContext } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { SearchSheet } from '../modal/SearchSheet';
import type { JobForm } from './useJobForm';

const MAX_OPTION_COUNT = 30;
/** The end of an official name such as "Architects, Except Landscape and Naval". */
const EXCLUSION_CLAUSE = /, Except .*/;

interface OccupationMatchProps {
  form: JobForm;
  title: string;
  /** A title that still has completions is unfinished, so it is not reported as unknown. */
  hasCompletions: boolean;
}

/** Shows the occupation that `title` matched, and lets the user choose another. */
export function OccupationMatch({ form, title, hasCompletions }: OccupationMatchProps): ReactNode {
  const { t } = useTranslation();
  const dataset = useDataset();
  const { field } = useController({ control: form.control, name: 'occupationCode' });
  const [isOpen, setIsOpen] = useState(false);
  const occupation = findOccupation(dataset, field.value ?? '');

  function describeMatch(): { message: string; actionLabel: string } {
    if (occupation) {
      return {
        message: t('fields.title.matched', {
          occupation: occupation.title.replace(EXCLUSION_CLAUSE, ''),
        }),
        actionLabel: t('fields.title.change'),
      };
    }
    if (matchTitle(dataset, title).status === 'vague') {
      return { message: t('fields.title.vague'), actionLabel: t('fields.title.choose') };
    }
    return {
      message: t(hasCompletions ? 'fields.title.unfinished' : 'fields.title.unknown'),
      actionLabel: t('fields.title.seeNearMatches'),
    };
  }
  const { message, actionLabel } = describeMatch();
  const unmatchedColor = hasCompletions ? 'secondaryText' : 'warning';

  return (
    <View style={styles.row}>
      <Icon
        name={occupation ? 'check-circle' : 'help-circle-outline'}
        size={16}
        color={occupation ? 'success' : unmatchedColor}
      />
      <AppText
        variant="caption"
        color={occupation ? 'secondaryText' : unmatchedColor}
        style={styles.message}
      >
        {message}
      </AppText>
      <MaxFontScaleContext value={FIXED_AREA_MAX_FONT_SCALE}>
        <Button variant="link" label={actionLabel} onPress={() => setIsOpen(true)} />
      </MaxFontScaleContext>
      <SearchSheet
        title={t('fields.title.sheetTitle')}
        searchLabel={t('fields.title.search')}
        noResultsText={t('fields.title.noResults')}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        selectedValue={field.value}
        findOptions={query =>
          searchOccupations(dataset, query.trim() || title)
            .slice(0, MAX_OPTION_COUNT)
            .map(option => ({ value: option.code, title: option.title }))
        }
        onSelect={field.onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: -spacing.xs,
    marginBottom: -spacing.xs,
    marginRight: -spacing.xs,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
});
