import type { Attribution } from '../src/dataset/files/attributions.ts';
import { cityAttributions, listPriceAttributions } from './cities/attributions.ts';
import { rateAttributions } from './currencies/attributions.ts';
import { skillAttributions } from './skills/attributions.ts';
import type { SourceAttribution } from './sourceAttribution.ts';
import { groupBy } from './statistics.ts';
import { wageAttributions } from './wages/attributions.ts';

const titleAttributions: SourceAttribution[] = [
  {
    name: 'O*NET 31.0 Database',
    publisher: 'US Department of Labor, Employment and Training Administration',
    vintage: 'August 2026',
    licence: 'CC BY 4.0',
    url: 'https://www.onetcenter.org/database.html',
    notice:
      'This product includes information from the O*NET 31.0 Database by the U.S. Department of Labor, Employment and Training Administration (USDOL/ETA). Used under the CC BY 4.0 license. O*NET® is a trademark of USDOL/ETA. Worthdial has modified some of this information. USDOL/ETA has not approved, endorsed, or tested these modifications.',
    usedFor: 'Matching job titles to occupations',
  },
  {
    name: 'Labor Condition Application disclosure data (H-1B)',
    publisher: 'US Department of Labor, Office of Foreign Labor Certification',
    vintage: 'July to September 2024',
    licence: 'Public domain',
    url: 'https://www.dol.gov/agencies/eta/foreign-labor/performance',
    notice: '',
    usedFor: 'Ranking the occupations of an ambiguous title',
  },
];

const TOPIC_HEADINGS: Record<Attribution['topic'], string> = {
  pay: 'Pay',
  titles: 'Job titles',
  skills: 'Skills',
  prices: 'Prices',
  rates: 'Exchange rates',
  cities: 'Cities',
};

export function buildAttributions(sourceDirectory: string): Attribution[] {
  const sourcesByTopic: [Attribution['topic'], SourceAttribution[]][] = [
    ['pay', wageAttributions],
    ['titles', titleAttributions],
    ['skills', skillAttributions],
    ['prices', listPriceAttributions(sourceDirectory)],
    ['rates', rateAttributions],
    ['cities', cityAttributions],
  ];
  return sourcesByTopic.flatMap(([topic, sources]) =>
    sources.map(source => ({ topic, ...source })),
  );
}

export function formatAttributionPage(attributions: Attribution[]): string {
  const sections = [...groupBy(attributions, ({ topic }) => TOPIC_HEADINGS[topic])].flatMap(
    ([heading, sources]) => [
      `## ${heading}`,
      sources
        .map(({ name, url, publisher, vintage, licence, usedFor, notice }) =>
          `- [${name}](${url}). ${publisher}, ${vintage}. Licence: ${licence}. Used for: ${usedFor.replace(/\.$/, '')}. ${notice}`.trim(),
        )
        .join('\n'),
    ],
  );
  const introduction =
    '`npm run dataset:build` writes this page. The files beside it are adapted from the sources below: Worthdial selected, combined and modelled their figures, and no publisher endorses the result.';
  return `${['# Data sources and licences', introduction, ...sections].join('\n\n')}\n`;
}
