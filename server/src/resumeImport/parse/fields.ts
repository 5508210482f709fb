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
