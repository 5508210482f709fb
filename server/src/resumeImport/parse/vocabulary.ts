const createWordPattern = (words: string): RegExp =>
  new RegExp(`(?<!\\p{L})(?:${words.trim().split(/\s+/).join('|')})(?!\\p{L})`, 'iu');

export const JOB_TITLE_WORD = createWordPattern(`
  accountant actuary administrator advis[eo]r agent aide analyst apprentice architect artist
  assistant associate attendant attorney auditor banker barista bartender bookkeeper broker buyer
  captain caregiver carpenter cashier ceo cfo chair chef chief cio clerk cmo coach consultant
  contractor controller coo cook coordinator copywriter counsel(?:l?or)? cto dentist designer
  developer director dispatcher driver editor educator engineer estimator executive fellow foreman
  founder freelancer generalist head inspector instructor intern journalist lawyer lead leader
  lecturer librarian machinist manager marketer mechanic member mentor midwife nurse officer
  operator organi[sz]er owner paralegal (?:para)?medic partner photographer pilot planner plumber practitioner
  president principal producer professor programmer recruiter representative researcher rn server
  solicitor supervisor surgeon surveyor teacher teller tester trainee trainer treasurer tutor
  underwriter volunteer vp waiter waitress welder worker writer senior junior sr jr
  \\p{L}{3,}(?:ician|ologist|apist|acist|alist|entist|egist|onist|omist|ienist)
`);

export const ORGANIZATION_WORD = createWordPattern(`
  inc llc llp ltd limited plc gmbh ag s\\.a b\\.v pty pvt corp corporation company co\\. group holdings
  partners associates agency bank capital centre center clinic hospital healthcare university
  college school academy institute foundation council ministry labs? studios? technologies
  solutions systems services industries consulting logistics airlines hotel restaurant trust
`);

export const SCHOOL_WORD = createWordPattern(`
  univers\\p{L}+ college school academy institut\\p{L}* polytechnic politecnico école escuela
  hochschule conservatory seminary iit mit eth
`);

export const DEGREE_WORD = createWordPattern(`
  bachelor\\S* master\\S* doctor(?:ate)? associate\\S* diploma degree certificate licenciatura ged
  [bm]\\.?(?:a|s|sc|eng|ed|fa|ba|sn|tech|com|e|phil|ph|sw)\\.? ph\\.?d\\.? j\\.?d\\.? m\\.?d\\.? ll\\.?[bm]\\.?
  a\\.?a\\.?s\\.? adn pgce hnd a-levels? apprenticeship
`);

export const PROFICIENCY_WORD = createWordPattern(`
  native fluent bilingual conversational basic beginner elementary intermediate advanced expert
  master proficient proficiency professional working mother [abc][12]
`);

export const EMAIL = /[\p{L}\d][\p{L}\d._%+'’-]{0,63}@[\p{L}\d-]+(?:\.[\p{L}\d-]+)+/u;
const URL_TAIL = /(?:[^\s|,;()]|\([^\s()]*\))/.source;
/** Without a scheme or a path, only common top-level domains count, so that `Node.js` does not. */
export const WEB_ADDRESS = new RegExp(
  `(?:https?://|www\\.)${URL_TAIL}+|(?<![\\w@.-])(?:[a-z\\d-]+\\.)+` +
    `(?:[a-z]{2,}/${URL_TAIL}*|(?:com|org|net|io|dev|me|co|app|ai|edu|design)(?:\\.[a-z]{2})?\\b)`,
);

const regionNames = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
const LETTERS = Array.from({ length: 26 }, (_, index) => String.fromCharCode(65 + index));
const COUNTRY_NAMES = LETTERS.flatMap(first =>
  LETTERS.map(second => regionNames.of(first + second)),
);
const STATE_NAMES =
  'Alabama,Alaska,Arizona,Arkansas,California,Colorado,Connecticut,Delaware,Florida,Hawaii,Idaho,' +
  'Illinois,Indiana,Iowa,Kansas,Kentucky,Louisiana,Maine,Maryland,Massachusetts,Michigan,' +
  'Minnesota,Mississippi,Missouri,Montana,Nebraska,Nevada,New Hampshire,New Jersey,New Mexico,' +
  'New York,North Carolina,North Dakota,Ohio,Oklahoma,Oregon,Pennsylvania,Rhode Island,' +
  'South Carolina,South Dakota,Tennessee,Texas,Utah,Vermont,Virginia,Washington,West Virginia,' +
  'Wisconsin,Wyoming,Ontario,Quebec,Alberta,British Columbia,England,Scotland,Wales,USA,UAE,NSW';
const REGION_NAMES = new Set([...COUNTRY_NAMES, ...STATE_NAMES.split(',')]);
/** Two-letter abbreviations that follow a job title more often than a city. */
const DEPARTMENT_CODES = ['HR', 'QA', 'UX', 'UI', 'ER', 'ML', 'BI', 'RN'];

/** True for `Austin, TX`, `Lyon, France` and `Remote`. A city alone is not recognised. */
export function isLocation(text: string): boolean {
  if (/^(remote|hybrid|on-?site)\b.{0,20}$/i.test(text)) return true;
  const parts = text.replace(/\s*\((remote|hybrid)\)$/i, '').split(/,\s*/);
  const region = parts.at(-1)?.replace(/ [\d-]{4,10}$/, '') ?? '';
  const isRegionCode = /^[A-Z]{2}$/.test(region) && !DEPARTMENT_CODES.includes(region);
  if (parts.length === 1 || parts.length > 3) return REGION_NAMES.has(text);
  const isName = JOB_TITLE_WORD.test(parts[0] ?? '') || ORGANIZATION_WORD.test(parts[0] ?? '');
  return (isRegionCode || REGION_NAMES.has(region)) && !isName && text.split(' ').length <= 6;
}

/** True for running text, as opposed to a name, a title or a date. */
export function isProse(text: string): boolean {
  if (/\t| \| /.test(text)) return false;
  const words = text.split(' ');
  const lowerCaseWordCount = words.filter(word => /^\p{Ll}{3,}/u.test(word)).length;
  const endsSentence =
    /[.!?…]$/.test(text) && !/\b(inc|ltd|co|corp|llc|[a-z]\.[a-z])\.$/i.test(text);
  return endsSentence || (words.length >= 6 && lowerCaseWordCount > words.length / 2);
}

/** Splits at tabs and at the punctuation that separates the fields of one line. */
export function splitFields(text: string): string[] {
  return text
    .split(/\t|\s*[|·•●▪◆♦⋅∙◦]\s*|\s+(?:\/\/|[-–—]+)\s+/)
    .map(field => field.replace(/^[\s,;:–—-]+|[\s,;:–—-]+$/g, ''))
    .filter(field => /[\p{L}\d]/u.test(field));
}
