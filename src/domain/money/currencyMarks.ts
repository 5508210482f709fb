import type { Currency } from '../../api/generated';
import { normalizeText } from './parseNumber';

/** The currencies that each lowercase sign stands for. The first is the one to convert from. */
const CODES_BY_SIGN: Record<string, string[]> = {
  $: ['USD'],
  us$: ['USD'],
  a$: ['AUD'],
  au$: ['AUD'],
  c$: ['CAD', 'NIO'],
  ca$: ['CAD'],
  ec$: ['XCD'],
  hk$: ['HKD'],
  mx$: ['MXN'],
  nt$: ['TWD'],
  nz$: ['NZD'],
  r$: ['BRL'],
  rd$: ['DOP'],
  s$: ['SGD'],
  sg$: ['SGD'],
  '€': ['EUR'],
  '£': ['GBP'],
  '¥': ['JPY', 'CNY'],
  'cn¥': ['CNY'],
  'jp¥': ['JPY'],
  '₹': ['INR'],
  '₩': ['KRW', 'KPW'],
  '₪': ['ILS'],
  '₫': ['VND'],
  '₱': ['PHP', 'CUP'],
  '฿': ['THB'],
  '₺': ['TRY'],
  '₽': ['RUB'],
  '₴': ['UAH'],
  '₦': ['NGN'],
  '₵': ['GHS'],
  '₡': ['CRC'],
  '¢': ['GHS', 'CRC'],
  '₲': ['PYG'],
  '₸': ['KZT'],
  '₮': ['MNT'],
  '₭': ['LAK'],
  '₼': ['AZN'],
  '₾': ['GEL'],
};

/** These signs are also written for every currency whose name matches. */
const NAME_PATTERN_BY_SHARED_SIGN: Record<string, RegExp> = {
  $: /dollar|peso|real/i,
  '£': /pound/i,
};

const KNOWN_CODES = Object.values(CODES_BY_SIGN).flat();
/** A code that does not start a word, as `LAK` starts "lakh", or the word "euro". */
const CODE = new RegExp(`(?:${KNOWN_CODES.join('|').toLowerCase()})(?![a-z])|eur(?=o)`);
const SIGN = /[a-z]{0,2}[$¥]|[¢£฿₠-₿]/;
const MARK = new RegExp(`${CODE.source}|${SIGN.source}`, 'g');
const MULTIPLIER_BEFORE_SIGN = /\d[km](?=[$¥])/;

/** True for a sign whose prefix starts `code`, such as `J$` for `JMD`. */
function isCodeAbbreviation(mark: string, code: string): boolean {
  return /.[$¥]$/.test(mark) && code.startsWith(mark.slice(0, -1).toUpperCase());
}

function isOwnMark(mark: string, { code, name }: Currency): boolean {
  if (NAME_PATTERN_BY_SHARED_SIGN[mark]?.test(name)) return true;
  return CODES_BY_SIGN[mark]?.includes(code) ?? isCodeAbbreviation(mark, code);
}

/** The first sign or code in `text`, in lowercase, that does not stand for `currency`. */
export function findOtherCurrencyMark(text: string, currency: Currency): string | undefined {
  return normalizeText(text)
    .replace(new RegExp(`${currency.code}[$¥]?`, 'gi'), '')
    .replace(MULTIPLIER_BEFORE_SIGN, '')
    .match(MARK)
    ?.find(mark => !isOwnMark(mark, currency));
}

/** The currency that `text` is marked as, if that is a known one other than `currency`. */
export function findOtherCurrencyCode(text: string, currency: Currency): string | undefined {
  const mark = findOtherCurrencyMark(text, currency);
  if (!mark) return undefined;
  return CODES_BY_SIGN[mark]?.[0] ?? KNOWN_CODES.find(code => code === mark.toUpperCase());
}
