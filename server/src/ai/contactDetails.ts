const EMAIL_ADDRESS = /[^\s@(<]+@[^\s@]+\.\p{L}{2,}/gu;
const WEB_ADDRESS = /\b(?:https?:\/\/|www\.|(?:linkedin|github)\.com\/)\S*[^\s.,)]/gi;
const DIGIT_SEQUENCE = /(?<![\p{Sc}\d]|\d[.,])\+?\(?\d(?:(?:\.|[\s/()\p{Pd}]{0,3})\d){6,}/gu;

/** Sequences of seven or more digits that state a quantity or a date. */
const NON_PHONE_FORMATS = [
  /^[1-9]\d{0,8}(\.\d{1,2})?$/, // 1200000.50
  /^[1-9]\d?([\s.]\d{3}){2}$/, // 1.234.567
  /^[1-9][\d\s.]*000$/, // 120 000 000
  /^[1-9]\d*00\s?\p{Pd}\s?\d+00$/u, // 800-1200
  /^((\d\d?[./])?(19|20)\d\d[\s/\p{Pd}]*){2,}$/u, // 2018-2020, 03/2018 - 05/2020
  /^((19|20)\d\d-\d\d-\d\d|\d\d?[./]\d\d?[./](19|20)\d\d)$/, // 2020-03-15, 15.03.2020
  /^[1-9]\d{0,5}(\.\d+)?\s\((19|20)\d\d$/, // 450 (2021)
];
const NORTH_AMERICAN_PHONE_NUMBER = /\d{3}\D\d{3}\D\d{4}$/;

function isPhoneNumber(digitSequence: string): boolean {
  if (NORTH_AMERICAN_PHONE_NUMBER.test(digitSequence)) return true;
  return !NON_PHONE_FORMATS.some(format => format.test(digitSequence.replace(/^\(/, '')));
}

/** Removes email addresses, web addresses and phone numbers, and collapses whitespace. */
export function removeContactDetails(text: string): string {
  return text
    .replace(EMAIL_ADDRESS, '')
    .replace(WEB_ADDRESS, '')
    .replace(DIGIT_SEQUENCE, sequence => (isPhoneNumber(sequence) ? '' : sequence))
    .replace(/\s+/g, ' ')
    .trim();
}
