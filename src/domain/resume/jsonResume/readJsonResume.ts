import * as v from 'valibot';
import type { Resume, ResumeContact, ResumeItem, ResumeLink } from '../../../api/generated';
import { vResume, vResumeDate } from '../../../api/generated/valibot.gen';
import { createBlankResume } from '../createResume';
import type { DateRange } from '../dates';
import { insertSection } from '../edits';
import { getMaxItemCount, STORAGE_LIMITS } from '../limits';
import { createItem, createSection, ITEM_SECTION_KINDS, type ItemSectionKind } from '../sections';
import { isObject, ObjectReader, type OmittedValue } from './ObjectReader';
import { listTextKeys, SECTION_MAPPINGS, type SectionMapping } from './sectionMappings';

export interface JsonResumeResult {
  resume: Resume;
  omittedValues: OmittedValue[];
}

type CreateId = () => string;

const { lineLength, textLength, linkCount, bulletCount, keywordCount } = STORAGE_LIMITS;
const ONGOING_WORD = /^(present|current|now|ongoing)$/i;
const ISO_DATE = /^(\d{4}(?:-\d{2})?)(?:-(\d{2})(?:T.*)?)?$/;

/** The app's own export stores what JSON Resume has no key for in `meta.worthdial`. */
const MetaSchema = v.object({
  worthdial: v.pick(vResume, ['name', 'templateId', 'paperSize', 'sections', 'jobPosting']),
});

function parseDate(reader: ObjectReader, key: string, text: string): string | null {
  const [, date, day = '01'] = ISO_DATE.exec(text) ?? [];
  if (!v.is(vResumeDate, date)) {
    reader.reportOmitted(key, text, 'invalid');
    return null;
  }
  if (day !== '01') reader.reportOmitted(`${key}.day`, day, 'unsupported');
  return date;
}

/** A start without an end means "Present", unless the entry has a boolean `isCurrent`. */
function readDateRange(reader: ObjectReader, { startKey, endKey }: SectionMapping): DateRange {
  if (!endKey) return { start: null, end: null, isCurrent: false };
  const endText = reader.readText([endKey], lineLength).trim();
  if (!startKey) return { start: null, end: parseDate(reader, endKey, endText), isCurrent: false };

  const start = parseDate(reader, startKey, reader.readText([startKey], lineLength).trim());
  if (ONGOING_WORD.test(endText)) return { start, end: null, isCurrent: true };
  const isCurrent = reader.readValue('isCurrent') ?? start !== null;
  return { start, end: parseDate(reader, endKey, endText), isCurrent: !endText && !!isCurrent };
}

function readItem(reader: ObjectReader, mapping: SectionMapping, createId: CreateId): ResumeItem {
  const item = { ...createItem(createId()), ...readDateRange(reader, mapping) };
  for (const [field, keys] of listTextKeys(mapping)) {
    item[field] =
      field === 'description'
        ? reader.readText(keys, textLength, '\n')
        : reader.readText(keys, lineLength);
  }
  if (mapping.bulletsKey) {
    const texts = reader.readTexts(mapping.bulletsKey, bulletCount, textLength);
    item.bullets = texts.map(text => ({ id: createId(), text }));
  }
  if (mapping.keywordsKey)
    item.keywords = reader.readTexts(mapping.keywordsKey, keywordCount, lineLength);
  return item;
}

/** Moves entries that are only a skill's name into one unnamed group, so that they print as a list. */
function groupSingleSkills(items: ResumeItem[], createId: CreateId): ResumeItem[] {
  const singleSkills = items
    .filter(item => item.keywords.length === 0 && item.description === '' && item.title !== '')
    .slice(0, keywordCount);
  if (singleSkills.length === 0) return items;
  return [
    { ...createItem(createId()), keywords: singleSkills.map(item => item.title) },
    ...items.filter(item => !singleSkills.includes(item)),
  ];
}

function readItems(
  reader: ObjectReader,
  kind: ItemSectionKind,
  {
    createId,
    isOwnExport,
    maxCount,
  }: { createId: CreateId; isOwnExport: boolean; maxCount: number },
): ResumeItem[] {
  const mapping = SECTION_MAPPINGS[kind];
  const shorthandKey = mapping.textKeys.title?.[0] ?? 'name';
  const readEntries = (maxEntryCount: number): ResumeItem[] =>
    reader.readObjects(mapping.key, { maxCount: maxEntryCount, shorthandKey }, entry =>
      readItem(entry, mapping, createId),
    );
  if (kind !== 'skills' || isOwnExport) return readEntries(maxCount);

  const groups = groupSingleSkills(readEntries(keywordCount), createId);
  const excessGroups = groups.slice(maxCount).map(({ title, description, keywords }) => ({
    name: title,
    level: description,
    keywords,
  }));
  reader.reportOmitted(mapping.key, excessGroups, 'overLimit');
  return groups.slice(0, maxCount);
}

function readProfileLink(reader: ObjectReader, id: string): ResumeLink {
  const url = reader.readText(['url'], lineLength);
  const network = reader.readText(['network'], lineLength);
  const username = reader.readText(['username'], lineLength - network.length - 1);
  if (!url) return { id, label: network, url: username };
  const isUsernameInUrl = url.toLowerCase().includes(username.toLowerCase());
  return { id, label: isUsernameInUrl ? network : `${network} ${username}`.trim(), url };
}

function readContact(reader: ObjectReader, createId: CreateId): ResumeContact {
  const url = reader.readText(['url', 'website'], lineLength);
  const websiteLinks = url ? [{ id: createId(), label: '', url }] : [];
  const profileLinks = reader.readObjects(
    'profiles',
    { maxCount: linkCount - websiteLinks.length, shorthandKey: 'url' },
    profile => readProfileLink(profile, createId()),
  );
  const [location = ''] = reader.readObjects(
    'location',
    { maxCount: 1, shorthandKey: 'address' },
    parts => parts.readText(['address', 'city', 'region', 'postalCode', 'countryCode'], lineLength),
  );
  return {
    fullName: reader.readText(['name'], lineLength),
    headline: reader.readText(['label'], lineLength),
    email: reader.readText(['email'], lineLength),
    phone: reader.readText(['phone'], lineLength),
    location,
    links: [...websiteLinks, ...profileLinks],
  };
}

/**
 * Converts a parsed JSON Resume. Each value with content ends up in `resume` or in `omittedValues`.
 * Only the app's own export sets the name, template and paper size; they default otherwise.
 * With a `maxJobCount` above the stored limit, the caller must drop the excess before saving.
 *
 * @throws TypeError when `source` is not an object.
 */
export function readJsonResume(
  source: unknown,
  createId: CreateId,
  { maxJobCount = getMaxItemCount('experience') } = {},
): JsonResumeResult {
  if (!isObject(source)) throw new TypeError('source must be a JSON Resume object');
  const omittedValues: OmittedValue[] = [];
  const reader = new ObjectReader(source, omittedValues);
  reader.readValue('$schema');
  const meta = v.safeParse(MetaSchema, reader.readValue('meta'));
  const resume: Resume = {
    ...createBlankResume(),
    ...(meta.success ? meta.output.worthdial : {}),
    ...reader.readObject('basics', basics => ({
      contact: readContact(basics, createId),
      summary: basics.readText(['summary'], textLength),
    })),
  };
  for (const kind of ITEM_SECTION_KINDS) {
    const maxCount = kind === 'experience' ? maxJobCount : getMaxItemCount(kind);
    resume[kind] = readItems(reader, kind, { createId, maxCount, isOwnExport: meta.success });
    if (resume[kind].length > 0) insertSection(resume, createSection(kind));
  }
  reader.reportUnreadValues();
  return { resume, omittedValues };
}
