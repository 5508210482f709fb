import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { vSkillName } from '../../api/generated/valibot.gen';
import {
  isSameSkill,
  MAX_SKILL_COUNT,
  resolveSkillName,
  searchSkills,
  suggestSkills,
} from '../../domain/skill/skills';
import { useDataset } from '../../hooks/useDataset';
import { Chip, ChipGroup } from '../Chip';
import { Field } from '../form/Field';
import type { Option } from '../modal/OptionSheet';
import { SearchSheet } from '../modal/SearchSheet';
import type { JobForm } from './useJobForm';

const MAX_INLINE_SUGGESTION_COUNT = 3;

export function SkillsField({ form }: { form: JobForm }): ReactNode {
  const { t } = useTranslation();
  const dataset = useDataset();
  const { field } = useController({ control: form.control, name: 'skills' });
  const occupationCode = useWatch({ control: form.control, name: 'occupationCode' });
  const [isOpen, setIsOpen] = useState(false);
  const skills = field.value;
  const isFull = skills.length >= MAX_SKILL_COUNT;
  const selectedNames = skills.map(skill => resolveSkillName(dataset, skill));
  const isUnselected = (name: string): boolean =>
    !selectedNames.some(selected => isSameSkill(selected, name));
  const suggestions = suggestSkills(dataset, occupationCode).filter(isUnselected);

  function addSkill(name: string): void {
    if (!isFull && isUnselected(name)) field.onChange([...skills, name]);
  }

  function findOptions(query: string): Option<string>[] {
    const typedName = query.trim();
    const names = typedName ? searchSkills(dataset, typedName) : suggestions;
    const options = names.filter(isUnselected).map(name => ({ value: name, title: name }));
    const resolvedName = resolveSkillName(dataset, typedName);
    const isCustom =
      v.is(vSkillName, typedName) &&
      isUnselected(resolvedName) &&
      !names.some(name => isSameSkill(name, resolvedName));
    return isCustom
      ? [
          ...options,
          {
            value: typedName,
            title: t('fields.skills.addCustom', { name: typedName }),
            icon: 'plus',
          },
        ]
      : options;
  }

  return (
    <Field
      label={t('fields.skills.label')}
      counter={t('fields.skills.count', { count: skills.length, max: MAX_SKILL_COUNT })}
    >
      <ChipGroup>
        {skills.map(name => (
          <Chip
            key={name}
            isSelected
            label={name}
            accessibilityLabel={t('common.removeItem', { name })}
            onPress={() => field.onChange(skills.filter(skill => skill !== name))}
          />
        ))}
        {!isFull &&
          suggestions
            .slice(0, MAX_INLINE_SUGGESTION_COUNT)
            .map(name => (
              <Chip
                key={name}
                icon="plus"
                label={name}
                accessibilityLabel={t('fields.skills.addNamed', { name })}
                onPress={() => addSkill(name)}
              />
            ))}
        {!isFull && (
          <Chip icon="magnify" label={t('fields.skills.add')} onPress={() => setIsOpen(true)} />
        )}
      </ChipGroup>
      <SearchSheet
        title={t('fields.skills.add')}
        searchLabel={t('fields.skills.search')}
        noResultsText={t('fields.skills.noResults')}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        findOptions={findOptions}
        onSelect={addSkill}
      />
    </Field>
  );
}
