import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '../../../components/form/Field';
import { SelectField } from '../../../components/form/SelectField';
import type { IconName } from '../../../components/Icon';
import { OptionSheet, type Option } from '../../../components/modal/OptionSheet';
import { findCity } from '../../../domain/city/cities';
import { formatDate } from '../../../domain/dates';
import { useDataset } from '../../../hooks/useDataset';
import { useMoney } from '../../../hooks/useMoney';
import type { AppRecord } from '../../../redux/records/recordTypes';
import type { ScriptChoices } from '../useScriptChoices';

/** No record has an empty id. */
const NO_RECORD = '';

interface RecordFieldProps extends FieldProps {
  icon: IconName;
  placeholder?: string;
  options: Option<string>[];
  selectedId: string | undefined;
  onSelect: (id: string) => void;
}

function RecordField({
  options,
  selectedId = NO_RECORD,
  onSelect,
  ...fieldProps
}: RecordFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        {...fieldProps}
        valueText={options.find(({ value }) => value === selectedId)?.title}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={fieldProps.label}
        isVisible={isOpen}
        options={options}
        selectedValue={selectedId}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

function useOfferOptions(offers: AppRecord<'offer'>[]): Option<string>[] {
  const { t } = useTranslation();
  const dataset = useDataset();
  const money = useMoney();
  return offers.map(({ id, data }) => ({
    value: id,
    title: t(data.isCurrentJob ? 'negotiation.form.raiseAt' : 'negotiation.form.offerFrom', {
      company: data.company,
    }),
    subtitle: [money.formatAmount(data.base, data.currency), findCity(dataset, data.cityId)?.name]
      .filter(Boolean)
      .join(' · '),
  }));
}

export function OfferField({ choices }: { choices: ScriptChoices }): ReactNode {
  const { t } = useTranslation();
  const offerOptions = useOfferOptions(choices.offers);
  return (
    <RecordField
      label={t('negotiation.form.offer')}
      hint={offerOptions.length === 0 ? t('negotiation.form.noOffers') : undefined}
      icon="briefcase-outline"
      options={[{ value: NO_RECORD, title: t('negotiation.form.raise') }, ...offerOptions]}
      selectedId={choices.offer?.id}
      onSelect={choices.chooseOffer}
    />
  );
}

export function EstimateField({ choices }: { choices: ScriptChoices }): ReactNode {
  const { t } = useTranslation();
  const city = findCity(useDataset(), choices.cityId);
  const { estimates, estimate, cityId } = choices;
  if (estimates.length === 0) return null;
  const options: Option<string>[] = estimates.map(({ id, data }) => ({
    value: id,
    title: `${data.title} · ${data.cityName}`,
    subtitle: `${t(`common.levels.${data.level}`)} · ${formatDate(data.createdAt)}`,
  }));
  // Clearing the choice brings back the card that creates this city's estimate.
  if (city && estimate && !estimates.some(({ data }) => data.cityId === cityId))
    options.push({
      value: NO_RECORD,
      title: t('negotiation.form.newEstimate', { city: city.name }),
    });
  return (
    <RecordField
      label={t('negotiation.form.estimate')}
      placeholder={t('negotiation.form.estimatePlaceholder')}
      icon="chart-box-outline"
      options={options}
      selectedId={estimate?.id}
      onSelect={choices.chooseEstimate}
    />
  );
}

export function CompetingOfferField({ choices }: { choices: ScriptChoices }): ReactNode {
  const { t } = useTranslation();
  const offerOptions = useOfferOptions(choices.otherOffers);
  if (offerOptions.length === 0) return null;
  return (
    <RecordField
      label={t('negotiation.form.competingOffer')}
      hint={choices.competingOffer && t('negotiation.form.competingOfferHint')}
      isOptional
      icon="scale-balance"
      options={[
        { value: NO_RECORD, title: t('negotiation.form.noCompetingOffer') },
        ...offerOptions,
      ]}
      selectedId={choices.competingOffer?.id}
      onSelect={choices.chooseCompetingOffer}
    />
  );
}
