import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { City } from '../../api/generated';
import { findCity, searchCities } from '../../domain/city/cities';
import { useDataset } from '../../hooks/useDataset';
import { SearchSheet } from '../modal/SearchSheet';
import { SelectField } from './SelectField';

interface CityFieldProps {
  cityId: string;
  onChange: (city: City) => void;
  label?: string;
  hint?: string;
  error?: string;
}

export function CityField({ cityId, onChange, label, ...fieldProps }: CityFieldProps): ReactNode {
  const { t } = useTranslation();
  const dataset = useDataset();
  const [isOpen, setIsOpen] = useState(false);
  const city = findCity(dataset, cityId);
  const fieldLabel = label ?? t('fields.city.label');
  return (
    <>
      <SelectField
        {...fieldProps}
        label={fieldLabel}
        icon="map-marker-outline"
        placeholder={t('fields.city.placeholder')}
        valueText={city && `${city.name}, ${city.countryName}`}
        onPress={() => setIsOpen(true)}
      />
      <SearchSheet
        title={fieldLabel}
        searchLabel={t('fields.city.search')}
        noResultsText={t('fields.city.noResults')}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        selectedValue={cityId}
        findOptions={query =>
          searchCities(dataset, query).map(({ id, name, regionName, countryName }) => ({
            value: id,
            title: name,
            subtitle: [regionName, countryName].filter(Boolean).join(', '),
          }))
        }
        onSelect={id => {
          const selectedCity = findCity(dataset, id);
          if (selectedCity) onChange(selectedCity);
        }}
      />
    </>
  );
}
