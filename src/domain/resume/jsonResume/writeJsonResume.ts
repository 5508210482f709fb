import type { Resume, ResumeItem } from '../../../api/generated';
import { isBlank, isItemEmpty, ITEM_SECTION_KINDS } from '../sections';
import { listTextKeys, SECTION_MAPPINGS, type SectionMapping } from './sectionMappings';

type JsonObject = Record<string, unknown>;

/** The JSON Resume schema rejects an empty string as a date, email or URL. */
function removeEmptyValues(object: JsonObject): JsonObject {
  return Object.fromEntries(Object.entries(object).filter(([, value]) => (value ?? '') !== ''));
}

function writeItem(item: ResumeItem, mapping: SectionMapping): JsonObject {
  const entry: JsonObject = {};
  for (const [field, [key]] of listTextKeys(mapping)) entry[key] = item[field];
  if (mapping.startKey) entry[mapping.startKey] = item.start;
  if (mapping.endKey) entry[mapping.endKey] = item.end;
  const isImpliedCurrent = item.start !== null && item.end === null;
  if (item.isCurrent !== isImpliedCurrent) entry.isCurrent = item.isCurrent;
  if (mapping.bulletsKey)
    entry[mapping.bulletsKey] = item.bullets.map(({ text }) => text).filter(text => !isBlank(text));
  if (mapping.keywordsKey) entry[mapping.keywordsKey] = item.keywords;
  return removeEmptyValues(entry);
}

function writeLocation(location: string): JsonObject {
  const [city, region, ...otherParts] = location.split(', ');
  const isCityAndRegion = city && region !== '' && otherParts.length === 0;
  return removeEmptyValues(isCityAndRegion ? { city, region } : { address: location });
}

export function writeJsonResume(resume: Resume): JsonObject {
  const { name, templateId, paperSize, sections, jobPosting, contact } = resume;
  const website = contact.links[0]?.label === '' ? contact.links[0] : undefined;
  const itemsByKey = ITEM_SECTION_KINDS.map((kind): [string, JsonObject[]] => {
    const mapping = SECTION_MAPPINGS[kind];
    const items = resume[kind].filter(item => !isItemEmpty(item));
    return [mapping.key, items.map(item => writeItem(item, mapping))];
  });
  return {
    basics: removeEmptyValues({
      name: contact.fullName,
      label: contact.headline,
      email: contact.email,
      phone: contact.phone,
      url: website?.url,
      summary: resume.summary,
      location: writeLocation(contact.location),
      profiles: contact.links
        .filter(link => link !== website)
        .map(({ label, url }) => removeEmptyValues({ network: label, url })),
    }),
    ...Object.fromEntries(itemsByKey),
    meta: { worthdial: { name, templateId, paperSize, sections, jobPosting } },
  };
}
