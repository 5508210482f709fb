import * as v from 'valibot';
import { ApiError } from '../http/errors.ts';
import { isOngoingWord, parseDate } from './parse/dates.ts';
import { JsonResume, type ParsedResume, type UnplacedText } from './schemas.ts';

/** The parts of a valibot schema that decide how a value is converted. */
interface SchemaNode {
  type: string;
  wrapped?: SchemaNode;
  item?: SchemaNode;
  entries?: Record<string, SchemaNode>;
}

/** Keys from before version 1.0.0 of JSON Resume, and common substitutes. */
const KEY_ALIASES = new Map([
  ['company', 'name'],
  ['website', 'url'],
  ['gpa', 'score'],
  ['title', 'position'],
  ['summary', 'description'],
  ['experience', 'work'],
  ['certifications', 'certificates'],
]);
const DATE_KEYS = ['startDate', 'endDate', 'date', 'releaseDate'];
const MAX_NESTING_DEPTH = 16;

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function createNestingError(): ApiError {
  return new ApiError('file_too_complex', `The JSON is nested over ${MAX_NESTING_DEPTH} levels`);
}

function listTexts(value: unknown, depth = 0): string[] {
  if (depth > MAX_NESTING_DEPTH) throw createNestingError();
  if (typeof value === 'string') return value.trim() ? [value.trim()] : [];
  if (typeof value === 'number' || typeof value === 'boolean') return [String(value)];
  return Object.values(value ?? {}).flatMap(child => listTexts(child, depth + 1));
}

/** Converts JSON to the JsonResume schema, and collects each value that the schema has no key for. */
class JsonResumeConverter {
  readonly unplacedTexts: UnplacedText[] = [];

  convertValue(value: unknown, { wrapped, ...node }: SchemaNode, path: string[]): unknown {
    if (wrapped) return this.convertValue(value, wrapped, path);
    if (listTexts(value).length === 0) return undefined;
    if (node.entries) return this.convertObject(value, node.entries, path);
    if (node.item) return this.convertList(value, node.item, path);
    if (node.type === 'boolean') return value === true || value === 'true';
    const text = listTexts(value).join(', ');
    return DATE_KEYS.includes(path.at(-1) ?? '') ? this.convertDate(text, path) : text;
  }

  private convertList(value: unknown, item: SchemaNode, path: string[]): unknown[] {
    return [value]
      .flat()
      .map(element => this.convertValue(element, item, path))
      .filter(element => element !== undefined);
  }

  /** Text in place of an object is the value of its first key, such as a skill's name. */
  private convertObject(
    value: unknown,
    entries: Record<string, SchemaNode>,
    path: string[],
  ): Record<string, unknown> {
    const nodeByKey = new Map(Object.entries(entries));
    const [firstKey = ''] = nodeByKey.keys();
    const source = isObject(value) ? value : { [firstKey]: value };
    const result: Record<string, unknown> = {};
    for (const [sourceKey, child] of Object.entries(source)) {
      const key = nodeByKey.has(sourceKey) ? sourceKey : (KEY_ALIASES.get(sourceKey) ?? '');
      const node = nodeByKey.get(key);
      const isShadowedAlias = key !== sourceKey && listTexts(source[key]).length > 0;
      if (!node || isShadowedAlias) this.reportUnplaced(child, [...path, sourceKey]);
      else result[key] ??= this.convertValue(child, node, [...path, key]);
    }
    const endText = listTexts(source.endDate).join();
    if (endText && !result.endDate) {
      if (!isOngoingWord(endText)) result.isCurrent = false;
      else if (!result.startDate) result.isCurrent = true;
    }
    return result;
  }

  private convertDate(text: string, path: string[]): string | undefined {
    if (path.at(-1) === 'endDate' && isOngoingWord(text)) return undefined;
    const date = parseDate(text);
    if (!date || date.isAmbiguous) this.reportUnplaced(text, path);
    return date?.value;
  }

  private reportUnplaced(value: unknown, path: string[]): void {
    for (const element of [value].flat()) {
      const text = listTexts(element).join(', ');
      if (text) this.unplacedTexts.push({ heading: path.join(' › '), text });
    }
  }
}

function removeUnstorableCharacters(text: string): string {
  return text.replace(/[\0\p{Surrogate}]/gu, '');
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text, (_key, value: unknown) =>
      typeof value === 'string' ? removeUnstorableCharacters(value).normalize() : value,
    );
  } catch (error) {
    if (error instanceof RangeError) throw createNestingError();
    const position = /position \d+/.exec(String(error))?.[0] ?? 'an unknown position';
    throw new ApiError('file_corrupt', `The JSON has a syntax error at ${position}`);
  }
}

export function normalizeJsonResume(text: string): ParsedResume {
  const source = parseJson(text);
  if (!isObject(source) || !Object.keys(JsonResume.entries).some(key => key in source))
    throw new ApiError('file_unsupported', 'The JSON has no JSON Resume key, such as "basics"');

  const converter = new JsonResumeConverter();
  const content = { ...source, $schema: undefined, meta: undefined };
  const sections = converter.convertValue(content, JsonResume, []);
  const meta = v.safeParse(JsonResume.entries.meta, source.meta);
  return {
    resume: {
      ...v.parse(JsonResume, sections ?? {}),
      meta: meta.success ? meta.output : undefined,
    },
    unplacedTexts: converter.unplacedTexts.map(unplacedText => ({
      ...unplacedText,
      heading: removeUnstorableCharacters(unplacedText.heading),
    })),
  };
}
