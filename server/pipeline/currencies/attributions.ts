import type { SourceAttribution } from '../licences.ts';

export const rateAttributions: SourceAttribution[] = [
  {
    name: 'Euro foreign exchange reference rates',
    publisher: 'European Central Bank',
    vintage: 'dated with each rate',
    licence: 'Free reuse with attribution',
    url: 'https://www.ecb.europa.eu/stats/policy_and_exchange_rates/euro_reference_exchange_rates/html/index.en.html',
    notice:
      'Source: European Central Bank, where the rates are available free of charge. Converted to a US dollar base.',
    usedFor: 'Rates of the major currencies and those pegged to them',
  },
  {
    name: 'Currency API',
    publisher: 'Fawaz Ahmed',
    vintage: '29 September 2026',
    licence: 'CC0 1.0',
    url: 'https://github.com/fawazahmed0/exchange-api',
    notice: '',
    usedFor: 'Rates of all other currencies',
  },
];
