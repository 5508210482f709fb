import { createCcByTerms, PUBLIC_DOMAIN, type SourceAttribution } from '../licences.ts';
import { BEA_YEAR, readRegionalRents, readRentSources } from '../sources/regionalPrices.ts';

export const cityAttributions: SourceAttribution[] = [
  {
    name: 'GeoNames',
    publisher: 'GeoNames',
    vintage: 'undated extracts',
    ...createCcByTerms('GeoNames'),
    url: 'https://www.geonames.org/',
    usedFor: 'Names, regions and sizes of cities',
  },
  {
    name: 'Metropolitan area delineation files',
    publisher: 'US Census Bureau',
    vintage: 'July 2023',
    licence: PUBLIC_DOMAIN,
    url: 'https://www.census.gov/geographies/reference-files/time-series/demo/metro-micro/delineation-files.html',
    notice: '',
    usedFor: 'The metro area of each US city and town',
  },
  {
    name: 'City regions and two-bedroom rents (richenough)',
    publisher: 'joshp123, from GeoNames, Eurostat GISCO, ONS and public rent statistics',
    vintage: 'November 2026',
    licence: 'CC BY 4.0 inputs, MIT compilation',
    url: 'https://github.com/joshp123/richenough',
    notice:
      'A third party compiled these tables from official data. They are estimates, not official figures.',
    usedFor: 'The statistical region of cities outside the US, and comparable rents',
  },
];

const priceAttributions: SourceAttribution[] = [
  {
    name: 'World Development Indicators: purchasing power parities',
    publisher: 'World Bank',
    vintage: '2025',
    ...createCcByTerms(
      'World Bank, World Development Indicators, through Gapminder’s Open Numbers',
    ),
    url: 'https://data.worldbank.org/indicator/PA.NUS.PRVT.PP',
    usedFor: 'The price level of each country',
  },
  {
    name: 'Regional Price Parities',
    publisher: 'US Bureau of Economic Analysis',
    vintage: String(BEA_YEAR),
    licence: PUBLIC_DOMAIN,
    url: 'https://www.bea.gov/data/prices-inflation/regional-price-parities-state-and-metro-area',
    notice: '',
    usedFor: 'Prices in US metro areas and states',
  },
  {
    name: 'Inter-city indexes of price differentials',
    publisher: 'Statistics Canada',
    vintage: '2019',
    licence: 'Statistics Canada Open Licence',
    url: 'https://www150.statcan.gc.ca/t1/tbl1/en/tv.action?pid=1810000301',
    notice:
      'Adapted from Statistics Canada, table 18-10-0003-01, 2019. This does not constitute an endorsement by Statistics Canada of this product.',
    usedFor: 'Prices in Canadian cities',
  },
  {
    name: 'Regional difference index of consumer prices',
    publisher: 'Statistics Bureau of Japan',
    vintage: '2025',
    licence: 'Government of Japan Standard Terms of Use 2.0',
    url: 'https://www.e-stat.go.jp/stat-search/file-download?statInfId=000040506879&fileKind=0',
    notice: 'Created by editing data of the Statistics Bureau of Japan, from e-Stat.',
    usedFor: 'Prices in Japanese prefectures',
  },
];

/** The credit lines that rent publishers prescribe, by source id. */
const RENT_NOTICES: Record<string, string> = {
  'ade-it-locazioni': 'Agenzia delle Entrate - OMI.',
  'anil-carte-loyers-2025':
    'Estimations ANIL, à partir des données du Groupe SeLoger et de leboncoin.',
  'ons-pipr': 'Contains public sector information licensed under the Open Government Licence v3.0.',
};

export function listPriceAttributions(sourceDirectory: string): SourceAttribution[] {
  const rents = readRegionalRents(sourceDirectory);
  const countryNames = new Intl.DisplayNames('en', { type: 'region' });
  const rentAttributions = readRentSources(sourceDirectory).flatMap(source => {
    const prefix = rents
      .find(({ sourceId }) => sourceId === source.source_id)
      ?.nutsCode.slice(0, 2);
    if (!prefix) return [];
    return {
      // The rest of the title and licence columns describes the compiler's method.
      name: source.title.replace(/[:(].*/, '').trim(),
      publisher: source.publisher,
      vintage: source.period,
      licence: source.licence.replace(/\s*[(;].*/, ''),
      url: source.url,
      notice: RENT_NOTICES[source.source_id] ?? '',
      usedFor: `Local rents: ${countryNames.of(prefix === 'TL' ? 'GB' : prefix) ?? prefix}`,
    };
  });
  return [...priceAttributions, ...rentAttributions];
}
