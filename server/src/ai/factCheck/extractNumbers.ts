export interface NumberFact {
  /** As written, for messages. */
  text: string;
  value: number;
  /** `percent`, `multiple`, `ordinal`, `approximate`, `figure`, a singular time unit, or null for a count or an amount. */
  unit: string | null;
  currency: string | null;
}

const SMALL_NUMBER_WORDS = (
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen ' +
  'fifteen sixteen seventeen eighteen nineteen'
).split(' ');
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const FACTOR_BY_MAGNITUDE: Record<string, number> = {
  dozen: 12,
  hundred: 100,
  k: 1e3,
  thousand: 1e3,
  lakh: 1e5,
  m: 1e6,
  mm: 1e6,
  million: 1e6,
  crore: 1e7,
  b: 1e9,
  bn: 1e9,
  billion: 1e9,
};

const SYMBOL_BY_CURRENCY_NAME: Record<string, string> = {
  usd: '$',
  dollars: '$',
  eur: '€',
  euros: '€',
  gbp: '£',
  pounds: '£',
};

/** Words that state a quantity without a numeral. */
const QUANTITY_WORDS: [pattern: RegExp, value: number, unit: string][] = [
  [/\b(?:doubl(?:ed|ing|es)|double(?![- ](?:digit|entry|check|blind))|twice)\b/gi, 2, 'multiple'],
  [/\btripl(?:ed|ing|es?)\b/gi, 3, 'multiple'],
  [/\bquadrupl(?:ed|ing|es?)\b/gi, 4, 'multiple'],
  [/\b(?:halv(?:ed|ing)|half)\b/gi, 50, 'percent'],
  [/\b(?:a third|thirds)\b(?![- ]party)/gi, 33, 'percent'],
  [/\b(?:by a quarter|a quarter of)\b/gi, 25, 'percent'],
  [/\b(?:(?:rank|plac|finish)(?:ed|ing) first|first[- ]place|top[- ]ranked)\b/gi, 1, 'ordinal'],
  [/\b(?:(?:rank|plac|finish)(?:ed|ing) second|second[- ]place)\b/gi, 2, 'ordinal'],
  [/\b(?:(?:rank|plac|finish)(?:ed|ing) third|third[- ]place)\b/gi, 3, 'ordinal'],
  [/\b(?:a fifth|fifths)\b(?![- ]grade)/gi, 20, 'percent'],
  [/\b(?:a tenth|tenths)\b(?![- ]grade)/gi, 10, 'percent'],
  [/\b(?:double|triple)[- ]digits?\b/gi, 10, 'approximate'],
  [/\bdozens\b/gi, 12, 'approximate'],
  [/\bhundreds\b/gi, 100, 'approximate'],
  [/\bthousands\b/gi, 1e3, 'approximate'],
  [/\b(?:millions|multi-?million)\b/gi, 1e6, 'approximate'],
  [/\b(?:billions|multi-?billion)\b/gi, 1e9, 'approximate'],
];

const NON_NUMERIC_IDIOMS = /\b(?:one[- ](?:on|to)[- ]ones?|one of|one another|no one|1:1s?)\b/gi;

const NON_ASCII_DIGITS = /[^\P{Nd}0-9]+/gu;
const DECADES = /\b(?:(two|three|four|five|[2-5])[- ])?decade(s?)\b/gi;

const CURRENCY_NAME = Object.keys(SYMBOL_BY_CURRENCY_NAME).join('|');
const MAGNITUDE = Object.keys(FACTOR_BY_MAGNITUDE).join('|');
const GROUPED_DIGITS = String.raw`[1-9]\d{0,2}(?:(?:,\d\d)*[,.'’ ]\d{3}(?!\d))+`;
const DIGITS = String.raw`(?<integer>${GROUPED_DIGITS}|\d+)(?:[.,](?<fraction>\d+))?`;
const WORDS = String.raw`(?:(?<tens>${TENS_WORDS.join('|')})(?:[- ](?=(?:${SMALL_NUMBER_WORDS.join('|')})\b))?)?(?<small>${SMALL_NUMBER_WORDS.join('|')})?`;
const NUMBER = new RegExp(
  String.raw`(?:(?<prefix>\p{Sc}|\b(?:${CURRENCY_NAME})) ?|(?<![a-z\d]))` +
    String.raw`(?:${DIGITS}|(?:(?=(?:dozen|hundred|thousand|million|billion)\b)|${WORDS}(?<=\p{L})(?=fold|\b)))` +
    String.raw`(?<magnitudes>(?:[- ]?(?:${MAGNITUDE})(?![\p{L}\d]))*)\+?` +
    String.raw`(?: ?(?<suffix>\p{Sc}(?!\d)|(?:${CURRENCY_NAME})\b))?`,
  'giu',
);

/** Each pattern matches at the start of the text that follows a number. */
const UNIT_PATTERNS: [unit: string, pattern: RegExp][] = [
  ['percent', /^[- ]?(?:%|per ?cent\b|pct\b)/i],
  ['multiple', /^(?: ?[x×](?!\p{L}|-ray)|-?fold\b| times\b)/iu],
  ['ordinal', /^(?:st|nd|rd|th)\b/i],
  ['figure', /^[- ]figures?\b/i],
  ...['year|yr', 'month', 'week', 'day', 'hour|hr', 'minute|min'].map((names): [string, RegExp] => [
    names.replace(/\|.*/, ''),
    new RegExp(`^[- ]?(?:consecutive |straight |business |working )?(?:${names})s?\\b`, 'i'),
  ]),
];

const RANGE_SEPARATOR = /^(?:%|[- ]\p{L}+)?(?: (?:down )?to | ?\p{Pd} ?)$/u;

function parseValue(groups: Record<string, string | undefined>): number {
  const { integer, fraction = '0', tens, small, magnitudes = '' } = groups;
  const tensValue = tens ? 20 + 10 * TENS_WORDS.indexOf(tens.toLowerCase()) : 0;
  const smallValue = small ? SMALL_NUMBER_WORDS.indexOf(small.toLowerCase()) : 0;
  const wordValue = tens || small ? tensValue + smallValue : 1;
  let value = integer ? Number(`${integer.replace(/\D/g, '')}.${fraction}`) : wordValue;
  for (const magnitude of magnitudes.toLowerCase().match(/\w+/g) ?? []) {
    value *= FACTOR_BY_MAGNITUDE[magnitude] ?? 1;
  }
  // Rounding removes the binary error of a product such as 1.1 × 100.
  return Number(value.toPrecision(15));
}

/** Whether `number` continues `previous`, as "fifty" does in "two hundred and fifty". */
function isRemainderOf(previous: NumberFact, separator: string, number: NumberFact): boolean {
  const isSpelledOut = /(?:hundred|thousand)$/i.test(previous.text) && /^\p{L}/u.test(number.text);
  return isSpelledOut && /^ (?:and )?$/.test(separator) && number.value < previous.value;
}

function extractNumerals(text: string): NumberFact[] {
  const numbers: NumberFact[] = [];
  let previousEndIndex = 0;
  let isPreviousAfterFrom = false;
  for (const { 0: matchedText, index, groups = {} } of text.matchAll(NUMBER)) {
    const endIndex = index + matchedText.length;
    const currency = (groups.prefix ?? groups.suffix)?.toLowerCase();
    const number: NumberFact = {
      text: matchedText,
      value: parseValue(groups),
      unit: UNIT_PATTERNS.find(([, pattern]) => pattern.test(text.slice(endIndex)))?.[0] ?? null,
      currency: currency ? (SYMBOL_BY_CURRENCY_NAME[currency] ?? currency) : null,
    };
    const previous = numbers.at(-1);
    const separator = text.slice(previousEndIndex, index);
    if (previous && isRemainderOf(previous, separator, number)) {
      numbers.pop();
      number.text = `${previous.text}${separator}${number.text}`;
      number.value += previous.value;
    }
    // Both ends of "from 10 to 6 days" and of "from 10 days to 6" have the unit,
    // but "grew 50% to 900" is no range.
    if (previous && RANGE_SEPARATOR.test(separator)) {
      previous.unit ??= number.unit;
      if (isPreviousAfterFrom) number.unit ??= previous.unit;
    }
    numbers.push(number);
    previousEndIndex = endIndex;
    isPreviousAfterFrom = /from $/i.test(text.slice(0, index));
  }
  return numbers;
}

function convertDecadesToYears(_phrase: string, count: string | undefined, plural: string): string {
  const impliedCount = plural ? 2 : 1;
  return `${10 * (extractNumerals(count ?? '')[0]?.value ?? impliedCount)} years`;
}

/** Finds quantities in digits or English words. Digits inside a name, as in `S3`, belong to the name. */
export function extractNumbers(text: string): NumberFact[] {
  const normalizedText = text
    .normalize('NFKC')
    .replace(NON_NUMERIC_IDIOMS, '')
    .replace(DECADES, convertDecadesToYears);
  const wordQuantities = QUANTITY_WORDS.flatMap(([pattern, value, unit]) =>
    (normalizedText.match(pattern) ?? []).map(word => ({
      text: word,
      value,
      unit,
      currency: null,
    })),
  );
  // Digits of other scripts are not parsed: as their own unit, they equal only the same digits.
  const otherDigits = (normalizedText.match(NON_ASCII_DIGITS) ?? []).map(digits => ({
    text: digits,
    value: 0,
    unit: digits,
    currency: null,
  }));
  return [...extractNumerals(normalizedText), ...wordQuantities, ...otherDigits];
}
