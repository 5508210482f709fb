import { ONET_PUBLISHER, ONET_TERMS, PUBLIC_DOMAIN, type SourceAttribution } from '../licences.ts';

export const titleAttributions: SourceAttribution[] = [
  {
    name: 'O*NET 31.0 Database',
    publisher: ONET_PUBLISHER,
    vintage: 'August 2026',
    ...ONET_TERMS,
    url: 'https://www.onetcenter.org/database.html',
    usedFor: 'Matching job titles to occupations',
  },
  {
    name: 'Labor Condition Application disclosure data (H-1B)',
    publisher: 'US Department of Labor, Office of Foreign Labor Certification',
    vintage: 'July to September 2024',
    licence: PUBLIC_DOMAIN,
    url: 'https://www.dol.gov/agencies/eta/foreign-labor/performance',
    notice: '',
    usedFor: 'Ranking the occupations of an ambiguous title',
  },
];
