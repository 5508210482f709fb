import {
  createStackOverflowTerms,
  ONET_PUBLISHER,
  ONET_TERMS,
  type SourceAttribution,
} from '../licences.ts';

export const skillAttributions: SourceAttribution[] = [
  {
    name: 'Stack Overflow Developer Survey',
    publisher: 'Stack Exchange',
    vintage: '2025',
    ...createStackOverflowTerms('skill premiums'),
    url: 'https://survey.stackoverflow.co/',
    usedFor: 'Skill premiums for technology jobs',
  },
  {
    name: 'O*NET 31.0 Database: software, knowledge and skills',
    publisher: ONET_PUBLISHER,
    vintage: 'August 2026',
    ...ONET_TERMS,
    url: 'https://www.onetcenter.org/database.html',
    usedFor: 'Skill names and suggestions',
  },
];
