export const skillAttributions: {
  name: string;
  publisher: string;
  vintage: string;
  licence: string;
  url: string;
  notice: string;
  usedFor: string;
}[] = [
  {
    name: 'Stack Overflow Developer Survey',
    publisher: 'Stack Exchange',
    vintage: '2025',
    licence: 'ODbL 1.0',
    url: 'https://survey.stackoverflow.co/',
    notice:
      'Contains information from the Stack Overflow Developer Survey 2025, which is made available here under the Open Database License (ODbL), https://opendatacommons.org/licenses/odbl/1-0/. The skill premiums derived from it are offered under the same license.',
    usedFor: 'Skill premiums for technology jobs',
  },
  {
    name: 'O*NET 31.0 Database: software, knowledge and skills',
    publisher: 'U.S. Department of Labor, Employment and Training Administration',
    vintage: 'August 2026',
    licence: 'CC BY 4.0',
    url: 'https://www.onetcenter.org/database.html',
    notice:
      'This app includes information from the O*NET 31.0 Database by the U.S. Department of Labor, Employment and Training Administration (USDOL/ETA). Used under the CC BY 4.0 license, https://creativecommons.org/licenses/by/4.0/. O*NET® is a trademark of USDOL/ETA. Worthdial has modified all or some of this information. USDOL/ETA has not approved, endorsed, or tested these modifications.',
    usedFor: 'Skill names and suggestions',
  },
];
