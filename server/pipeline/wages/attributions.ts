type Attribution = Record<
  'name' | 'publisher' | 'vintage' | 'licence' | 'url' | 'notice' | 'usedFor',
  string
>;

const PUBLIC_DOMAIN = 'Public domain';
const CC_BY = 'CC BY 4.0';
const UK_LICENCE = 'Open Government Licence v3.0';
const UK_NOTICE =
  'Source: Office for National Statistics. Contains public sector information licensed under the Open Government Licence v3.0.';

function writeCcByNotice(source: string): string {
  return `Source: ${source}. Adapted by Worthdial under CC BY 4.0, https://creativecommons.org/licenses/by/4.0/. The publisher does not endorse the result.`;
}

export const wageAttributions: Attribution[] = [
  {
    name: 'Occupational Employment and Wage Statistics',
    publisher: 'US Bureau of Labor Statistics',
    vintage: 'May 2025',
    licence: PUBLIC_DOMAIN,
    url: 'https://www.bls.gov/oes/',
    notice: 'Source: US Bureau of Labor Statistics.',
    usedFor: 'US pay by occupation and area',
  },
  {
    name: 'Average hourly earnings, total private',
    publisher: 'US Bureau of Labor Statistics',
    vintage: 'November 2026',
    licence: PUBLIC_DOMAIN,
    url: 'https://download.bls.gov/pub/time.series/ce/',
    notice: 'Source: US Bureau of Labor Statistics.',
    usedFor: 'Bringing US pay up to date',
  },
  {
    name: 'American Community Survey microdata and occupation codes',
    publisher: 'US Census Bureau',
    vintage: '2024',
    licence: PUBLIC_DOMAIN,
    url: 'https://www2.census.gov/programs-surveys/acs/data/pums/2024/1-Year/',
    notice: 'Source: US Census Bureau.',
    usedFor:
      'Pay at the entry, mid and senior levels, and by the job title that people give themselves',
  },
  {
    name: 'Labor Condition Application disclosure data',
    publisher: 'US Department of Labor',
    vintage: 'July to September 2024',
    licence: PUBLIC_DOMAIN,
    url: 'https://www.dol.gov/agencies/eta/foreign-labor/performance',
    notice: 'Source: US Department of Labor, Office of Foreign Labor Certification.',
    usedFor: 'Pay at the lead and executive levels',
  },
  {
    name: 'Annual Survey of Hours and Earnings',
    publisher: 'Office for National Statistics',
    vintage: '2026 and 2025, provisional',
    licence: UK_LICENCE,
    url: 'https://www.ons.gov.uk/employmentandlabourmarket/peopleinwork/earningsandworkinghours/datasets/occupation4digitsoc2010ashetable14',
    notice: UK_NOTICE,
    usedFor: 'UK pay by occupation and region',
  },
  {
    name: 'Job Bank wages',
    publisher: 'Employment and Social Development Canada',
    vintage: 'November 2025 release',
    licence: 'Open Government Licence – Canada',
    url: 'https://open.canada.ca/data/en/dataset/adad580f-76b0-4502-bd05-20c125de9116',
    notice: 'Contains information licensed under the Open Government Licence – Canada.',
    usedFor: 'Canadian pay by occupation and region',
  },
  {
    name: 'Employee Earnings and Hours, and the ANZSCO to ISCO-08 correspondence',
    publisher: 'Australian Bureau of Statistics',
    vintage: 'May 2025; 2021',
    licence: CC_BY,
    url: 'https://www.abs.gov.au/statistics/labour/earnings-and-working-conditions/employee-earnings-and-hours-australia/may-2025',
    notice: writeCcByNotice('Australian Bureau of Statistics'),
    usedFor: 'Australian pay by occupation and state',
  },
  {
    name: 'Salary dispersion by occupation, and the SSYK to ISCO-08 key',
    publisher: 'Statistics Sweden',
    vintage: '2025; 2016',
    licence: 'CC0',
    url: 'https://statistikdatabasen.scb.se/api/v2/tables/TAB5932',
    notice: 'Source: Statistics Sweden.',
    usedFor: 'Swedish pay by occupation',
  },
  {
    name: 'Gross monthly earnings by occupation',
    publisher: 'Statistical Office of the Republic of Slovenia',
    vintage: '2022',
    licence: 'Free reuse with attribution',
    url: 'https://pxweb.stat.si/SiStatData/pxweb/en/Data/-/0711335S.px',
    notice: 'Source: Statistical Office of the Republic of Slovenia.',
    usedFor: 'Slovenian pay by occupation',
  },
  {
    name: 'Structure of Earnings Survey and regional compensation of employees',
    publisher: 'Eurostat',
    vintage: '2022',
    licence: CC_BY,
    url: 'https://ec.europa.eu/eurostat/databrowser/view/earn_ses22_28/default/table',
    notice: writeCcByNotice('Eurostat, with regional pay levels estimated by kalfasyan/eu-civ'),
    usedFor: 'Modelled pay in European countries and regions',
  },
  {
    name: 'Average annual wages',
    publisher: 'OECD',
    vintage: '2025',
    licence: CC_BY,
    url: 'https://sdmx.oecd.org/public/rest/data/OECD.ELS.SAE,DSD_EARNINGS@AV_AN_WAGE/all',
    notice: writeCcByNotice('OECD, Average annual wages'),
    usedFor: 'Modelled pay, and bringing pay outside the US up to date',
  },
  {
    name: 'World Development Indicators: GDP per capita and exchange rates',
    publisher: 'World Bank',
    vintage: '2025',
    licence: CC_BY,
    url: 'https://data.worldbank.org/indicator/NY.GDP.PCAP.CD',
    notice: writeCcByNotice('World Bank, World Development Indicators'),
    usedFor: 'Converting survey pay, and bringing it up to date outside the OECD',
  },
  {
    name: 'Stack Overflow Developer Survey: pay by country',
    publisher: 'Stack Exchange',
    vintage: '2025',
    licence: 'ODbL 1.0',
    url: 'https://survey.stackoverflow.co/',
    notice:
      'Contains information from the Stack Overflow Developer Survey 2025, which is made available here under the Open Database License (ODbL), https://opendatacommons.org/licenses/odbl/1-0/. The pay tables derived from it are offered under the same license.',
    usedFor: 'Modelled pay of technology jobs',
  },
  {
    name: 'Basic Survey on Wage Structure',
    publisher: 'Ministry of Health, Labour and Welfare of Japan',
    vintage: '2025',
    licence: 'Government of Japan Standard Terms of Use 2.0',
    url: 'https://www.e-stat.go.jp/',
    notice:
      'Created by Worthdial by editing the Basic Survey on Wage Structure (Ministry of Health, Labour and Welfare), as compiled by aligator527/career-map.',
    usedFor: 'Regional pay in Japan',
  },
  {
    name: 'Mean pay by province',
    publisher: 'Ministry of Employment and Labor of Korea',
    vintage: '2025',
    licence: 'KOSIS terms of use',
    url: 'https://kosis.kr/',
    notice:
      'Source: Ministry of Employment and Labor of Korea, through KOSIS, as compiled by aligator527/career-map.',
    usedFor: 'Regional pay in South Korea',
  },
  {
    name: 'SOC 2010, SOC 2018 and ISCO-08 crosswalks',
    publisher: 'US Bureau of Labor Statistics',
    vintage: '2012 and 2017',
    licence: PUBLIC_DOMAIN,
    url: 'https://www.bls.gov/soc/ISCO_SOC_Crosswalk.xls',
    notice: 'Source: US Bureau of Labor Statistics.',
    usedFor: 'Matching occupations between countries',
  },
  {
    name: 'O*NET 31.0 Database titles and the ESCO crosswalk',
    publisher: 'U.S. Department of Labor, Employment and Training Administration',
    vintage: '2026',
    licence: CC_BY,
    url: 'https://www.onetcenter.org/crosswalks.html',
    notice:
      'This product includes information from the O*NET 31.0 Database by the U.S. Department of Labor, Employment and Training Administration (USDOL/ETA). Used under the CC BY 4.0 license. O*NET® is a trademark of USDOL/ETA. Worthdial has modified all or some of this information. USDOL/ETA has not approved, endorsed, or tested these modifications.',
    usedFor: 'Matching occupations between countries',
  },
  {
    name: 'SOC 2020 coding index',
    publisher: 'Office for National Statistics',
    vintage: 'August 2026',
    licence: UK_LICENCE,
    url: 'https://www.ons.gov.uk/methodology/classificationsandstandards/standardoccupationalclassificationsoc/soc2020/soc2020volume2codingrulesandconventions',
    notice: UK_NOTICE,
    usedFor: 'Matching UK occupations',
  },
  {
    name: 'NOC 2021 to O*NET crosswalk',
    publisher: 'The Dais',
    vintage: '2022',
    licence: 'MIT',
    url: 'https://github.com/thedaisTMU/NOC_ONet_Crosswalk',
    notice:
      'Copyright (c) 2018 Brookfield Institute for Innovation + Entrepreneurship. Used under the MIT License, https://opensource.org/license/mit.',
    usedFor: 'Matching Canadian occupations',
  },
];
