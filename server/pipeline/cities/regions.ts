import type { Settlement } from '../sources/geonames.ts';

export interface Region {
  code: string;
  name: string;
}

/** GeoNames admin1 codes to ISO 3166-2 suffixes. US admin1 codes are already state codes. */
const REGION_CODES: Record<string, Record<string, string>> = {
  AU: {
    '01': 'ACT',
    '02': 'NSW',
    '03': 'NT',
    '04': 'QLD',
    '05': 'SA',
    '06': 'TAS',
    '07': 'VIC',
    '08': 'WA',
  },
  CA: {
    '01': 'AB',
    '02': 'BC',
    '03': 'MB',
    '04': 'NB',
    '05': 'NL',
    '07': 'NS',
    '08': 'ON',
    '09': 'PE',
    '10': 'QC',
    '11': 'SK',
    '12': 'YT',
    '13': 'NT',
    '14': 'NU',
  },
};

export const LONDON_REGION_CODE = 'TLI';

/** ITL 1 regions, each with its GeoNames admin2 codes (England) or admin1 code. Model-labelled. */
const UK_REGIONS = [
  { code: 'TLC', name: 'North East England', adminCodes: 'D1 D8 E5 F5 I5 I7 J5 J6 K9 M7 N3 N6' },
  {
    code: 'TLD',
    name: 'North West England',
    adminCodes: 'A8 A9 B1 C1 C9 E9 G9 H2 H8 I2 K1 L2 L5 L8 N1 N2 O1 O6 P2 P7 Q1 Z7 Z8',
  },
  {
    code: 'TLE',
    name: 'Yorkshire and the Humber',
    adminCodes: 'A3 B4 C2 D5 E1 G6 G8 H3 J2 J3 J7 L3 L9 O7 Q5',
  },
  { code: 'TLF', name: 'East Midlands', adminCodes: 'D2 D3 H4 H5 H7 J8 J9 L4 NNH WNH' },
  { code: 'TLG', name: 'West Midlands', adminCodes: 'A7 C7 D7 F7 L6 L7 M2 M9 N4 O2 O8 P3 Q3 Q4' },
  { code: 'TLH', name: 'East of England', adminCodes: 'C3 E4 F8 I1 I9 K3 M5 N5 O3 Z5 Z6' },
  { code: LONDON_REGION_CODE, name: 'Greater London', adminCodes: 'GLA' },
  {
    code: 'TLJ',
    name: 'South East England',
    adminCodes: 'B3 B6 B9 E2 F2 G2 G5 I3 I6 K2 K6 K7 M1 M4 N7 P4 P6 P9 Q2',
  },
  {
    code: 'TLK',
    name: 'South West England',
    adminCodes: 'A4 AA B7 C6 D4 D6 E6 J4 K4 M3 M6 N9 O4 P8 Z9',
  },
  { code: 'TLL', name: 'Wales', adminCodes: 'WLS' },
  { code: 'TLM', name: 'Scotland', adminCodes: 'SCT' },
  { code: 'TLN', name: 'Northern Ireland', adminCodes: 'NIR' },
];

/** The code is empty outside the four countries that have region-wide locations. */
export function findRegion(
  { countryIso2, admin1Code, admin2Code }: Settlement,
  admin1Names: Map<string, string>,
): Region {
  const name = admin1Names.get(`${countryIso2}.${admin1Code}`) ?? '';
  if (countryIso2 === 'PR') return { code: 'PR', name: 'Puerto Rico' };
  if (countryIso2 === 'US') return { code: admin1Code, name };
  if (countryIso2 === 'GB') {
    const adminCode = admin1Code === 'ENG' ? admin2Code : admin1Code;
    const region = UK_REGIONS.find(({ adminCodes }) => adminCodes.split(' ').includes(adminCode));
    return region ?? { code: '', name };
  }
  return { code: REGION_CODES[countryIso2]?.[admin1Code] ?? '', name };
}
