import { Fragment, type ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { vPerks } from '../../../api/generated/valibot.gen';
import { Divider } from '../../../components/Card';
import { Chip, ChipGroup } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { spacing } from '../../../theme';
import { SectionCard } from '../components/SectionCard';
import { OfferAmountField, OfferTextField } from './controlledFields';
import type { OfferForm } from './useOfferForm';

const SUGGESTION_KEYS = ['health', 'retirement', 'meals', 'commute', 'learning', 'gym'] as const;
const MAX_PERK_COUNT = vPerks.pipe[1].requirement;

export function PerksSection({ form }: { form: OfferForm }): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'perks' });
  const perks = useWatch({ control: form.control, name: 'perks' });
  const suggestions = SUGGESTION_KEYS.map(key => t(`offer.form.perkSuggestions.${key}`)).filter(
    name => !perks.some(perk => perk.name === name),
  );

  function addPerk(name: string): void {
    append({ name, value: '' }, { focusName: `perks.${fields.length}.${name ? 'value' : 'name'}` });
  }

  return (
    <SectionCard title={t('offer.form.perks')} subtitle={t('offer.form.perksHint')}>
      {fields.map(({ id }, index) => {
        const label = t('offer.form.perkName', { number: index + 1 });
        return (
          <Fragment key={id}>
            <OfferTextField
              form={form}
              name={`perks.${index}.name`}
              label={label}
              returnKeyType="next"
              onSubmitEditing={() => form.setFocus(`perks.${index}.value`)}
              trailing={
                <View style={styles.removeButton}>
                  <IconButton
                    icon="trash-can-outline"
                    color="secondaryText"
                    size={20}
                    accessibilityLabel={t('common.removeItem', { name: label })}
                    onPress={() => remove(index)}
                  />
                </View>
              }
            />
            <OfferAmountField
              form={form}
              name={`perks.${index}.value`}
              label={t('offer.form.perkValue')}
              aria-label={t('offer.form.perkValueLabel', { number: index + 1 })}
            />
            <Divider />
          </Fragment>
        );
      })}
      {fields.length < MAX_PERK_COUNT ? (
        <ChipGroup>
          {suggestions.map(name => (
            <Chip
              key={name}
              icon="plus"
              label={name}
              accessibilityLabel={t('offer.form.addPerk', { name })}
              onPress={() => addPerk(name)}
            />
          ))}
          <Chip
            icon="pencil-outline"
            label={t('offer.form.otherPerk')}
            onPress={() => addPerk('')}
          />
        </ChipGroup>
      ) : (
        <Notice message={t('offer.form.perksFull')} />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({ removeButton: { marginRight: -spacing.gap } });
