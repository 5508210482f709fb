import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { City } from '../../api/generated';
import { CityField } from '../form/CityField';
import { CurrencyField } from '../form/CurrencyField';
import type { JobForm } from './useJobForm';

export function JobCityField({ form }: { form: JobForm }): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'cityId' });

  function changeCity(city: City): void {
    field.onChange(city.id);
    field.onBlur();
    // A typed amount keeps its currency: changing the unit would change its value.
    const pay = form.getValues('pay');
    if (pay.text.trim() === '') form.setValue('pay', { ...pay, currency: city.currency });
  }

  return <CityField cityId={field.value} onChange={changeCity} error={fieldState.error?.message} />;
}

export function JobCurrencyField({ form }: { form: JobForm }): ReactNode {
  const { field } = useController({ control: form.control, name: 'pay' });
  return (
    <CurrencyField
      currency={field.value.currency}
      onChange={currency => field.onChange({ ...field.value, currency })}
    />
  );
}
