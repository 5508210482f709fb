import { removeUnstorableCharacters } from '../limits';
import { isBlank } from '../sections';

/** A value of the source that the resume does not hold. */
export interface OmittedValue {
  /** Such as `work[15]` or `basics.image`. */
  path: string;
  value: unknown;
  reason: 'unsupported' | 'invalid' | 'overLimit';
}

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function hasContent(value: unknown): boolean {
  if (typeof value === 'string') return !isBlank(value);
  if (typeof value === 'object' && value !== null) return Object.values(value).some(hasContent);
  return value !== undefined && value !== null;
}

/** Reads the keys of one JSON object, and adds each value that it cannot use to `omittedValues`. */
export class ObjectReader {
  private readonly unreadValues: Map<string, unknown>;

  constructor(
    source: Record<string, unknown>,
    private readonly omittedValues: OmittedValue[],
    private readonly pathPrefix = '',
  ) {
    this.unreadValues = new Map(Object.entries(source));
  }

  readValue(key: string): unknown {
    const value = this.unreadValues.get(key);
    this.unreadValues.delete(key);
    return value;
  }

  /** The values of `keys` joined by `separator`. A list of strings reads as comma-separated text. */
  readText(keys: string[], maxLength: number, separator = ', '): string {
    const texts = keys.map(key => this.readTexts(key, Infinity, Infinity).join(', '));
    const text = texts.filter(Boolean).join(separator);
    return this.convertToText(keys.join('+'), text, maxLength);
  }

  readTexts(key: string, maxCount: number, maxLength: number): string[] {
    return this.readElements(key, maxCount)
      .map(([path, value]) => this.convertToText(path, value, maxLength))
      .filter(Boolean);
  }

  readObject<TResult>(key: string, read: (reader: ObjectReader) => TResult): TResult {
    return this.convertObject(key, this.readValue(key), read);
  }

  /** A string in place of an object is read as the value of its `shorthandKey`. */
  readObjects<TResult>(
    key: string,
    { maxCount, shorthandKey }: { maxCount: number; shorthandKey: string },
    read: (reader: ObjectReader) => TResult,
  ): TResult[] {
    return this.readElements(key, maxCount).map(([path, value]) =>
      this.convertObject(path, typeof value === 'string' ? { [shorthandKey]: value } : value, read),
    );
  }

  reportOmitted(key: string, value: unknown, reason: OmittedValue['reason']): void {
    if (hasContent(value)) this.omittedValues.push({ path: this.pathPrefix + key, value, reason });
  }

  reportUnreadValues(): void {
    this.unreadValues.forEach((value, key) => this.reportOmitted(key, value, 'unsupported'));
  }

  /** A single value reads as a list of one. */
  private readElements(key: string, maxCount: number): [path: string, value: unknown][] {
    const value = this.readValue(key);
    const elements: [string, unknown][] = Array.isArray(value)
      ? value.map((element, index) => [`${key}[${index}]`, element])
      : [[key, value]];
    const filledElements = elements.filter(([, element]) => hasContent(element));
    for (const [path, element] of filledElements.slice(maxCount))
      this.reportOmitted(path, element, 'overLimit');
    return filledElements.slice(0, maxCount);
  }

  private convertToText(key: string, value: unknown, maxLength: number): string {
    const text = typeof value === 'number' ? String(value) : value;
    if (typeof text === 'string' && text.length <= maxLength)
      return removeUnstorableCharacters(text);
    this.reportOmitted(key, value, typeof text === 'string' ? 'overLimit' : 'invalid');
    return '';
  }

  private convertObject<TResult>(
    key: string,
    value: unknown,
    read: (reader: ObjectReader) => TResult,
  ): TResult {
    if (!isObject(value)) this.reportOmitted(key, value, 'invalid');
    const source = isObject(value) ? value : {};
    const reader = new ObjectReader(source, this.omittedValues, `${this.pathPrefix}${key}.`);
    const result = read(reader);
    reader.reportUnreadValues();
    return result;
  }
}
