import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { normalizeText } from '../../domain/text/normalizeText';
import { matchTitle, suggestTitles, type TitleMatch } from '../../domain/title/matchTitle';
import { useDataset } from '../../hooks/useDataset';
import { Chip, ChipGroup } from '../Chip';
import { TextField } from '../form/TextField';
import { OccupationMatch } from './OccupationMatch';
import type { JobForm } from './useJobForm';
import { useLevelPreselection } from './useLevelPreselection';

const MAX_COMPLETION_COUNT = 3;
const MIN_TITLE_LENGTH = 2;

export function TitleField({ form }: { form: JobForm }): ReactNode {
  const { t } = useTranslation();
  const dataset = useDataset();
  const {
    field: { ref, value: title, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name: 'title' });
  const [completions, setCompletions] = useState<string[]>([]);
  const preselectLevel = useLevelPreselection(form);

  function changeTitle(text: string): TitleMatch['status'] {
    const { status, occupations, level } = matchTitle(dataset, text);
    onChange(text);
    form.setValue('occupationCode', status === 'matched' ? (occupations[0]?.code ?? null) : null);
    preselectLevel(level);
    return status;
  }

  function handleTyping(text: string): void {
    const status = changeTitle(text);
    const suggestions = text.trim().length < MIN_TITLE_LENGTH ? [] : suggestTitles(dataset, text);
    const isComplete =
      status === 'matched' &&
      suggestions.some(suggestion => normalizeText(suggestion) === normalizeText(text));
    setCompletions(isComplete ? [] : suggestions.slice(0, MAX_COMPLETION_COUNT));
  }

  return (
    <View>
      <TextField
        ref={ref}
        label={t('fields.title.label')}
        placeholder={t('fields.title.placeholder')}
        icon="briefcase-outline"
        autoCapitalize="words"
        autoCorrect={false}
        textContentType="jobTitle"
        returnKeyType="done"
        value={title}
        onChangeText={handleTyping}
        onBlur={onBlur}
        onSubmitEditing={() => setCompletions([])}
        error={fieldState.error?.message}
      />
      <ChipGroup>
        {completions.map(completion => (
          <Chip
            key={completion}
            label={completion}
            onPress={() => {
              changeTitle(completion);
              setCompletions([]);
            }}
          />
        ))}
      </ChipGroup>
      {title.trim().length >= MIN_TITLE_LENGTH && (
        <OccupationMatch form={form} title={title} hasCompletions={completions.length > 0} />
      )}
    </View>
  );
}
