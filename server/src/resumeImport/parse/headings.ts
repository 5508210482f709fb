export type SectionKind =
  | 'contact'
  | 'summary'
  | 'work'
  | 'education'
  | 'skills'
  | 'certificates'
  | 'projects'
  | 'languages'
  | 'volunteer'
  | 'awards'
  | 'publications'
  | 'other';

const MODIFIERS =
  'my|professional|work|working|career|relevant|related|selected|recent|previous|additional|other|' +
  'key|core|technical|personal|executive|clinical|nursing|teaching|research|industry|academic|' +
  'leadership|management|military|sales|legal|engineering|software|computer|it|soft|hard|top|' +
  'side|notable|spoken|foreign|opensource|internship|areasof|summaryof';

/** Letters only, since letter-spacing in a PDF can put spaces anywhere. The first match wins. */
const NOUNS_BY_KIND: [SectionKind, string][] = [
  [
    'contact',
    'contacts?(me|info|information|details)?|personal(details|information)|profiles|links|location',
  ],
  ['summary', 'summary|profile|objectives?|statement|overview|about(me)?|qualificationssummary'],
  ['summary', 'summaryofqualifications|introduction'],
  ['volunteer', 'volunteer(ing|s)?(work|experience)?|voluntarywork|community(service|involvement)'],
  ['work', 'experiences?|employment(history)?|(work|career|job|professional)history|work'],
  ['work', 'professionalbackground|positions(held)?|internships|appointments|career'],
  ['education', 'education(al)?(background|history|qualifications)?|qualifications|academics'],
  ['education', 'academic(background|history)|studies|degrees'],
  ['skills', 'skills?(set|summary)?|competenc(i?es)|expertise|technologies|proficienc(y|ies)'],
  ['skills', 'strengths|tools|techstack|abilities'],
  ['certificates', 'certifica(tions?|tes?)|licen[cs](es?|ure)|credentials|training|registrations?'],
  ['projects', 'projects?(experience)?|portfolio'],
  ['languages', 'languages?(skills)?'],
  ['awards', 'awards?|honou?rs|recognitions?|achievements|accomplishments'],
  ['publications', 'publications?|papers|presentations'],
  ['other', 'interests|hobbies|references|referees|affiliations|memberships|activities|patents'],
  ['other', 'additionalinformation|declaration|development|extracurricular(s|activities)?'],
];

const ANY_NOUN = `${NOUNS_BY_KIND.map(([, nouns]) => nouns).join('|')}|courses`;
const PATTERNS = NOUNS_BY_KIND.map(([kind, nouns]): [SectionKind, RegExp] => [
  kind,
  new RegExp(`^((${MODIFIERS})(and)?){0,2}(${nouns})(and(${MODIFIERS})?(${ANY_NOUN}))?$`),
]);
const MAX_HEADING_LENGTH = 70;

/** The section that `text` names, when all of `text` is a common heading. */
export function findHeadingKind(text: string): SectionKind | undefined {
  if (text.length > MAX_HEADING_LENGTH || /[.,]$|:\s*\S|\d{3}/.test(text)) return undefined;
  const letters = text
    .toLowerCase()
    .replace(/[&/+]/g, 'and')
    .replace(/\(.*\)|\P{L}/gu, '');
  return PATTERNS.find(([, pattern]) => pattern.test(letters))?.[0];
}

/** For a line that is styled as a heading: the section that one of its words names. */
export function guessHeadingKind(text: string): SectionKind {
  const kinds = text.split(/\s+/).map(findHeadingKind);
  return kinds.find(kind => kind !== undefined) ?? 'other';
}
