export interface ParsedDate {
  /** `YYYY-MM`, or `YYYY` when the month is unknown. */
  value: string;
  /** True for a date such as 01/02/2021, of which only the year is certain. */
  isAmbiguous: boolean;
}

export interface DateRange {
  start?: ParsedDate;
  /** Equal to `start` for a single date. */
  end?: ParsedDate;
  /** The matched text, and the input with that text replaced by a tab. */
  text: string;
  remainder: string;
}

const MONTH_KEYS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|' +
  'sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\\.?';
const YEAR = '(?:19|20)\\d{2}';
const DAY = '\\d{1,2}(?:st|nd|rd|th)?';
const DATE = [
  `(?:${DAY}[ -])?${MONTH}[\\s,/-]*(?:${DAY},?\\s+)?${YEAR}`,
  `(?:${DAY}-)?${MONTH}\\s?['’‘-]\\d{2}`,
  `(?:\\d{1,2}[/.-]){1,2}${YEAR}`,
  `${YEAR}[/.-](?:0?[1-9]|1[0-2])(?:[/.-]\\d{1,2})?(?![\\d/])`,
  `(?:(?:spring|summer|fall|autumn|winter)\\s)?${YEAR}`,
].join('|');
const SHORT_DATE = `(?:0[1-9]|1[0-2])/\\d{2}|${MONTH} \\d{2}`;
// Letter-spacing in a PDF puts spaces inside "present" and "to".
const ONGOING = '(?:p ?r ?e ?s ?e ?n ?t|current(?:ly)?|now|today|ongoing|(?:to |till )?date)';
const DASH = '\\s*(?:[-‐‑‒–—−~→]+|\\b(?:t ?o|until|till|through)\\b)\\s*';
const PREFIX = '(?:(?<prefix>since|from|expected|graduated|issued|class of):?\\s+)?';
const DURATION = '(?:\\s*[·(]?\\s*(?:\\d+\\s?(?:yrs?|years?|mos?|months?)\\b,?\\s*){1,2}\\)?)?';

const createPattern = (source: string): RegExp =>
  new RegExp(`(?<![\\p{L}\\d/.$€£#])${PREFIX}${source}(?![\\p{L}\\d%+]|[.,]\\d)${DURATION}`, 'iu');

const RANGE_PATTERNS = [
  createPattern(
    `(?<start>${DATE}|${SHORT_DATE}|${MONTH})${DASH}(?<end>${DATE}|${SHORT_DATE}|${ONGOING})`,
  ),
  createPattern(`(?<start>${YEAR})(?:\\s?[–—]\\s?|-(?=1[3-9]|[2-9]))(?<end>\\d{2})`),
  createPattern(`(?<start>${DATE})(?<openEnd>\\s*[-–—]\\s*(?=$|[\\t|)]))?`),
];
const WHOLE_DATE = new RegExp(`^(?:${DATE}|${SHORT_DATE})$`, 'i');

export function isOngoingWord(text: string): boolean {
  return new RegExp(`^${ONGOING}$`, 'i').test(text.trim());
}

function expandYear(twoDigitYear: number): number {
  return twoDigitYear + (twoDigitYear < 50 ? 2000 : 1900);
}

/** Returns 1 to 12 for the month name in `text`, or 0 without one. */
function findMonthNumber(text: string): number {
  return MONTH_KEYS.indexOf(/[a-z]{3}/i.exec(text)?.[0].toLowerCase() ?? '') + 1;
}

/** The months that the numbers beside a year can stand for. */
function listPossibleMonths(text: string, numbers: number[]): number[] {
  if (findMonthNumber(text)) return [findMonthNumber(text)];
  const isYearFirst = /^\d{4}/.test(text);
  const candidates = isYearFirst ? numbers.slice(1, 2) : numbers.slice(0, -1);
  return [...new Set(candidates)].filter(number => number >= 1 && number <= 12);
}

/** Parses text that is one whole date, with or without a time of day. */
export function parseDate(source: string): ParsedDate | undefined {
  const text = source.trim().replace(/[T ]\d{1,2}:\d{2}.*$/, '');
  if (!WHOLE_DATE.test(text)) return undefined;
  const numbers = (text.match(/\d+/g) ?? []).map(Number);
  const year = numbers.find(number => number >= 1900) ?? expandYear(numbers.at(-1) ?? 0);
  const [month, otherMonth] = listPossibleMonths(text, numbers);
  if (!month || otherMonth) return { value: String(year), isAmbiguous: numbers.length > 1 };
  return { value: `${year}-${String(month).padStart(2, '0')}`, isAmbiguous: false };
}

/** Completes `2015–17` and `Jan – Mar 2020` from the other end of the range. */
function parseRangeEnds(startText: string, endText: string): Pick<DateRange, 'start' | 'end'> {
  const end = parseDate(/^\d{2}$/.test(endText) ? String(expandYear(Number(endText))) : endText);
  return {
    start: parseDate(startText) ?? parseDate(`${startText} ${end?.value.slice(0, 4) ?? ''}`),
    end,
  };
}

export function findDateRange(text: string): DateRange | undefined {
  if (!/\d{2}/.test(text)) return undefined;
  for (const pattern of RANGE_PATTERNS) {
    const match = pattern.exec(text);
    if (!match?.groups) continue;
    const { prefix, start = '', end, openEnd } = match.groups;
    const isOpen = openEnd !== undefined || /since|from/i.test(prefix ?? '');
    const ends = parseRangeEnds(start, end ?? (isOpen ? '' : start));
    if (!ends.start) continue;
    const remainder = text.replace(pattern, '\t').replace(/[([]\s*[)\]]/, '\t');
    return { ...ends, text: match[0], remainder };
  }
  return undefined;
}
