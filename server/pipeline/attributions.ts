import type { Attribution } from '../src/dataset/files/attributions.ts';
import { cityAttributions, listPriceAttributions } from './cities/attributions.ts';
import { rateAttributions } from './currencies/attributions.ts';
import { groupBy } from './groupBy.ts';
import type { SourceAttribution } from './licences.ts';
import { skillAttributions } from './skills/attributions.ts';
import { titleAttributions } from './titles/attributions.ts';
import { wageAttributions } from './wages/attributions.ts';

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
