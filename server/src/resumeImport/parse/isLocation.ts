import { JOB_TITLE_WORD, ORGANIZATION_WORD } from './vocabulary.ts';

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
