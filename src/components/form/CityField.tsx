import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { City } from '../../api/generated';
import { findCity } from '../../domain/city/cities';
import { useDataset } from '../../hooks/useDataset';
import { CitySheet, getCityTitle } from './CitySheet';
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
  const [isOpen, setIsOpen] = useState(false);
  const city = findCity(useDataset(), cityId);
  const fieldLabel = label ?? t('fields.city.label');
  return (
    <>
      <SelectField
        {...fieldProps}
        label={fieldLabel}
        icon="map-marker-outline"
        placeholder={t('fields.city.placeholder')}
        valueText={
          city && (city.areaKind ? getCityTitle(city, t) : `${city.name}, ${city.countryName}`)
        }
        onPress={() => setIsOpen(true)}
      />
      <CitySheet
        title={fieldLabel}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        selectedCity={city}
        onSelect={onChange}
      />
    </>
  );
}
