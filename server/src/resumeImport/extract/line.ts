/** One paragraph or list item of any source format, with its wrapped lines joined. */
export interface Line {
  /** Without a list marker. A tab stands for a wide gap, such as before a right-aligned date. */
  text: string;
  /** `text` with a tab at each change of font too, which often separates a title from an employer. */
  fieldText: string;
  /** Equal for lines that start in the same font and size. */
  style: string;
  fontSize: number;
  isBold: boolean;
  isBullet: boolean;
  /** True after an empty line or extra vertical space. */
  hasGapBefore: boolean;
}

/** For sources that state no size. */
export const DEFAULT_FONT_SIZE = 11;

/** Word stores Symbol and Wingdings bullets as these private-use characters. */
const SYMBOL_FONT_BULLETS =
  '\uf02d\uf06c\uf06e\uf071\uf075\uf076\uf09f\uf0a7\uf0a8\uf0b7\uf0d8\uf0fc';
const LIST_MARKER = new RegExp(
  `^(?:[•‣⁃∙·»›\\u2190-\\u21ff\\u25a0-\\u27bf\\u2b00-\\u2bff${SYMBOL_FONT_BULLETS}]\\s*` +
    `|(?:[-–—*+>~§Øü]|\\p{Extended_Pictographic}|\\d{1,2}[.)])(?:\\s+|$)|o\\s+(?=\\p{Lu})|[-*](?=\\p{Lu}))`,
  'u',
);

/** Removes invisible and unstorable characters, and composes accents and ligatures. */
export function cleanText(text: string): string {
  return text
    .replace(/(?![\t\u200c\u200d])[\p{Cc}\p{Cf}\p{Surrogate}]|\ufe0f/gu, '')
    .replace(/[\ufb00-\ufb06]/g, ligature => ligature.normalize('NFKC'))
    .replace(/\p{Zs}/gu, ' ')
    .normalize();
}

export function hasListMarker(text: string): boolean {
  return LIST_MARKER.test(text.trimStart());
}

/** An icon, which is a private-use character, separates the texts on its two sides. */
function removeMarkers(text: string): string {
  return text
    .trim()
    .replace(LIST_MARKER, '')
    .replace(/\p{Private_Use}/gu, '\t')
    .replace(/\s+/g, whitespace => (whitespace.includes('\t') ? '\t' : ' '))
    .trim();
}

export function createLine(properties: Partial<Line> & { text: string }): Line {
  const text = cleanText(properties.text);
  return {
    style: '',
    fontSize: DEFAULT_FONT_SIZE,
    isBold: false,
    hasGapBefore: false,
    ...properties,
    text: removeMarkers(text),
    fieldText: removeMarkers(cleanText(properties.fieldText ?? text)),
    isBullet: properties.isBullet === true || hasListMarker(text),
  };
}

function joinWrappedText(text: string, continuation: string): string {
  const isBrokenInsideWord = /\S[-–—/]/.test(text.slice(-2));
  return `${text}${isBrokenInsideWord ? '' : ' '}${continuation}`;
}

export function appendContinuation(line: Line, continuation: Line): Line {
  return {
    ...line,
    text: joinWrappedText(line.text, continuation.text).trim(),
    fieldText: joinWrappedText(line.fieldText, continuation.fieldText).trim(),
  };
}

export function isPageNumber(text: string): boolean {
  return /^[-–\s]*(page\s*)?\d{1,2}(\s*(of|\/)\s*\d{1,2})?[-–\s]*$/i.test(text);
}

export function replaceTabs(text: string): string {
  return text.replaceAll('\t', ' ');
}
