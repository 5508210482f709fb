import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Currency } from '../../api/generated';
import { getCurrency } from '../../domain/money/currency';
import { normalizeText } from '../../domain/text/normalizeText';
import { useDataset } from '../../hooks/useDataset';
import { SearchSheet } from '../modal/SearchSheet';
import { SelectField } from './SelectField';

interface CurrencyFieldProps {
  currency: string;
  onChange: (currency: string) => void;
}

const COMMON_CODES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'INR', 'JPY', 'CHF', 'SGD', 'CNY'];
const MAX_RESULT_COUNT = 30;

/** An exact code comes first, then the selected and the common currencies. */
function searchCurrencies(currencies: Currency[], query: string, selectedCode: string): Currency[] {
  const text = normalizeText(query);
  const leadingCodes = [text.toUpperCase(), selectedCode, ...COMMON_CODES];
  const getRank = ({ code }: Currency): number =>
    leadingCodes.includes(code) ? leadingCodes.indexOf(code) : leadingCodes.length;
  return currencies
    .filter(({ code, name, symbol }) => normalizeText(`${code} ${name} ${symbol}`).includes(text))
    .sort((left, right) => getRank(left) - getRank(right))
    .slice(0, MAX_RESULT_COUNT);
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
          searchCurrencies(dataset.currencies, query, currency).map(({ code, name }) => ({
            value: code,
            title: name,
            subtitle: code,
          }))
        }
        onSelect={onChange}
      />
    </>
  );
}
