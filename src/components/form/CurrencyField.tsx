import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getCurrency } from '../../domain/money/currency';
import { normalizeText } from '../../domain/text/normalizeText';
import { useDataset } from '../../hooks/useDataset';
import { SearchSheet } from '../modal/SearchSheet';
import { SelectField } from './SelectField';

interface CurrencyFieldProps {
  currency: string;
  onChange: (currency: string) => void;
}

export function CurrencyField({ currency, onChange }: CurrencyFieldProps): ReactNode {
  const { t } = useTranslation();
  const dataset = useDataset();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t('fields.currency.label')}
        icon="cash-multiple"
        valueText={`${getCurrency(dataset, currency).name} (${currency})`}
        onPress={() => setIsOpen(true)}
      />
      <SearchSheet
        title={t('fields.currency.label')}
        searchLabel={t('fields.currency.search')}
        noResultsText={t('fields.currency.noResults')}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        selectedValue={currency}
        findOptions={query =>
          dataset.currencies
            .filter(({ code, name }) =>
              normalizeText(`${code} ${name}`).includes(normalizeText(query)),
            )
            .map(({ code, name }) => ({ value: code, title: name, subtitle: code }))
        }
        onSelect={onChange}
      />
    </>
  );
}
