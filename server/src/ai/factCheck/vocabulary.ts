const createWordSet = (words: string): Set<string> => new Set(words.trim().split(/\s+/));

/** Words that claim a credential or an honor in any letter case. */
export const CREDENTIAL_WORDS = createWordSet(`
  accredited alum alumna alumnus award awarded bachelor bilingual certificate certification
  certified chartered clearance credentialed degree diploma doctoral doctorate fellowship fluent
  graduate journeyman licence license licensed master's mba patent patented phd postgraduate registered
`);

/** Technologies, methods and employers that are names even in lower case or at the start of a sentence. */
export const KNOWN_NAMES = createWordSet(`
  accenture adobe agile airflow amazon android angular ansible asana autocad aws azure blockchain
  canva cerner databricks dbt deloitte django docker elasticsearch facebook figma git github gitlab
  golang google grafana graphql hadoop harvard hubspot illustrator java javascript jenkins jira
  kafka kanban kotlin kubernetes linux looker marketo matlab mckinsey microservice microsoft mongodb
  mysql netsuite nginx numpy oracle pandas photoshop postgres postgresql powerpoint procore
  prometheus python pytorch quickbooks redis revit salesforce scala scrum selenium shopify sigma
  snowflake solidworks splunk sql stanford tableau tensorflow terraform typescript wordpress xero
  zendesk
`);

/** Capitalized words that name no employer, credential or technology. */
export const GENERIC_CAPITALIZED_WORDS = createWordSet(`
  i i'd i'll i'm i've eur gbp hr kpi ok pto roi ui usd ux monday tuesday wednesday thursday friday
`);

/** Technologies that are also English words. Only the capitalized form is a name. */
export const AMBIGUOUS_NAMES = createWordSet(`
  Dart Epic Excel Flask Flutter Go Notion Puppet React Ruby Rust Sketch Slack Spark Swift Unity Workday
`);

/** A source that matches the pattern also supports these words. */
export const IMPLIED_WORDS: [pattern: RegExp, words: string][] = [
  [/\bB\.?(?:A|S|Sc|SN|BA|FA|Eng|Com|Tech|Ed)\b/, 'bachelor degree'],
  [
    /\bM\.?(?:A|Sc|SN|SW|BA|FA|PH|Eng|Tech|Ed)\b|\bM\.?S\b(?! (?:Office|Excel|Word|Project|SQL|Teams))/,
    'master degree',
  ],
  [/\b(?:Ph\.?D|Ed\.?D|DPhil)\b/, 'doctorate doctoral degree'],
  [/\b(?:bachelor|master|associate|doctor)/i, 'degree'],
  [/\bRN\b/, 'registered nurse'],
  [/\bpostgres(?:ql)?\b/i, 'Postgres PostgreSQL'],
  [/\b(?:k8s|kubernetes)\b/i, 'K8s Kubernetes'],
  [/\b(?:Excel|PowerPoint|Outlook|Power BI|Azure)\b/, 'Microsoft'],
  [/\b(?:Photoshop|Illustrator|InDesign)\b/, 'Adobe'],
];
