import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { City } from '../../api/generated';
import { useServices } from '../../context/ServicesContext';
import { findCity, searchCities, suggestCities } from '../../domain/city/cities';
import { useDataset } from '../../hooks/useDataset';
import type { Option } from '../modal/OptionSheet';
import { SearchSheet } from '../modal/SearchSheet';
import { SelectField } from './SelectField';

interface CityFieldProps {
  cityId: string;
  onChange: (city: City) => void;
  label?: string;
  hint?: string;
  error?: string;
}

function describeArea({ areaKind, name, regionName, countryName }: City): string {
  return areaKind || ['', name].includes(regionName)
    ? countryName
    : `${regionName}, ${countryName}`;
}

export function CityField({ cityId, onChange, label, ...fieldProps }: CityFieldProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useServices();
  const dataset = useDataset();
  const [isOpen, setIsOpen] = useState(false);
  const city = findCity(dataset, cityId);
  const fieldLabel = label ?? t('fields.city.label');

  function getTitle({ areaKind, name }: City): string {
    return areaKind ? t('dataset.city.elsewhere', { name }) : name;
  }

  function toOption(option: City, isTown = false): Option<string> {
    const area =
      option.areaKind === 'country' ? t('dataset.city.countryWide') : describeArea(option);
    return {
      value: option.id,
      title: getTitle(option),
      subtitle: isTown ? t('dataset.city.coversTown', { area }) : area,
    };
  }

  function findOptions(query: string): Option<string>[] {
    return query.trim() === ''
      ? suggestCities(dataset, city, locale.getTimeZone()).map(option => toOption(option))
      : searchCities(dataset, query).map(match => toOption(match.city, match.isTown));
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        label={fieldLabel}
        icon="map-marker-outline"
        placeholder={t('fields.city.placeholder')}
        valueText={city && (city.areaKind ? getTitle(city) : `${city.name}, ${city.countryName}`)}
        onPress={() => setIsOpen(true)}
      />
      <SearchSheet
        title={fieldLabel}
        searchLabel={t('fields.city.search')}
        noResultsText={t('fields.city.noResults')}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        selectedValue={cityId}
        findOptions={findOptions}
        onSelect={id => {
          const selectedCity = findCity(dataset, id);
          if (selectedCity) onChange(selectedCity);
        }}
      />
    </>
  );
}
