import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { City } from '../../api/generated';
import { useServices } from '../../context/ServicesContext';
import { findCity, searchCities, suggestCities } from '../../domain/city/cities';
import { useDataset } from '../../hooks/useDataset';
import type { ModalProps } from '../modal/AppModal';
import type { Option } from '../modal/OptionSheet';
import { SearchSheet } from '../modal/SearchSheet';

interface CitySheetProps extends Pick<ModalProps, 'isVisible' | 'onClose'> {
  title: string;
  selectedCity: City | undefined;
  onSelect: (city: City) => void;
}

/** A region or country reads "Elsewhere in Illinois". */
export function getCityTitle({ areaKind, name }: City, t: TFunction): string {
  return areaKind ? t('dataset.city.elsewhere', { name }) : name;
}

function describeArea({ areaKind, name, regionName, countryName }: City, t: TFunction): string {
  if (areaKind === 'country') return t('dataset.city.countryWide');
  return areaKind || ['', name].includes(regionName)
    ? countryName
    : `${regionName}, ${countryName}`;
}

export function CitySheet({ selectedCity, onSelect, ...sheetProps }: CitySheetProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useServices();
  const dataset = useDataset();

  function toOption(city: City, isTown = false): Option<string> {
    const area = describeArea(city, t);
    return {
      value: city.id,
      title: getCityTitle(city, t),
      subtitle: isTown ? t('dataset.city.coversTown', { area }) : area,
    };
  }

  function findOptions(query: string): Option<string>[] {
    return query.trim() === ''
      ? suggestCities(dataset, selectedCity, locale.getTimeZone()).map(city => toOption(city))
      : searchCities(dataset, query).map(match => toOption(match.city, match.isTown));
  }

  return (
    <SearchSheet
      {...sheetProps}
      searchLabel={t('fields.city.search')}
      noResultsText={t('fields.city.noResults')}
      selectedValue={selectedCity?.id}
      findOptions={findOptions}
      onSelect={cityId => {
        const city = findCity(dataset, cityId);
        if (city) onSelect(city);
      }}
    />
  );
}
