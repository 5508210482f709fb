export type SectionKind = 'required' | 'description' | 'preferred' | 'boilerplate';

export interface Sentence {
  text: string;
  kind: SectionKind;
}

/** A period after a single letter belongs to an abbreviation ("e.g.") or an initial. */
const SENTENCE_END = /([\w)]{2})[.;] /g;
const MAX_HEADING_LENGTH = 50;
const MAX_HEADING_WORD_COUNT = 6;

/** Tested in order, since "Preferred qualifications" and "About you" each match two patterns. */
const HEADING_PATTERNS: [SectionKind, RegExp][] = [
  [
    'preferred',
    /^(?:preferred|desirable|desired|nice.to.have|good to have|bonus (?:points|if|skills)|pluses)/,
  ],
  [
    'required',
    /^(?:(?:minimum|basic|key|job|essential|your) )?(?:require(?:d|ments)|qualifications|must.have|skills|experience$|essential(?: criteria)?$|about you$|who you are|competencies|education|you will be a (?:great|good) fit|what you(?:'ll| will)? (?:need|bring|have)|what we(?:'re| are) looking for|you (?:have|bring)$|person specification)/,
  ],
  [
    'description',
    /^(?:(?:key|job|main|essential|position|your|the) )?(?:responsibilities|duties|functions|summary|overview|description|role$|about (?:the|this) (?:role|job|position|opportunity)|what you(?:'ll| will) (?:do|be doing)|in this role|day.to.day)/,
  ],
  [
    'boilerplate',
    /^(?:(?:our|the|employee|pay|salary|compensation)(?: and| &)? )?(?:(?:benefits|perks)(?:$| and| &| include| package)|about |who we are|(?:what )?we offer|why (?:join|work)|what's in it for you|equal (?:employment )?opportunit|eeo|ada statement|diversity|how to apply|(?:interview|hiring|application) process)/,
  ],
];

const BOILERPLATE_SENTENCE =
  /equal (?:employment )?opportunit|without regard to|reasonable (?:accommodation|adjustment)|affirmative action|e-verify|401\(?k|paid time off|dental,? (?:and )?vision|we offer|benefits include|privacy (?:notice|policy)|recruit(?:ment|ing) (?:process|type|pool|agenc|team|firm|compan|services)|(?:is|are) (?:currently |actively |now )?recruiting|flsa status|follow us|log ?in ?to|apply (?:through|via)/;
const PREFERRED_SENTENCE = /preferred|a plus|a bonus|nice.to.have|desirable|an advantage|an asset/;
const REQUIRED_SENTENCE = /required|must (?:have|hold|be)/;
/** Ends an introduction of the employer that no heading ends. */
const ROLE_SENTENCE = /we(?:'re| are) (?:looking|seeking|hiring)|is (?:looking for|seeking|hiring)/;

/** Reads a heading that fills `line` or precedes its colon. */
function findHeadingKind(line: string): SectionKind | undefined {
  const colonIndex = line.indexOf(':');
  const label = colonIndex < 0 ? line : line.slice(0, colonIndex);
  if (label.length > MAX_HEADING_LENGTH || /^[-•·*] /.test(label)) return undefined;
  const heading = label.replace(/[#*_?]/g, '').trim();
  if (heading.split(' ').length > MAX_HEADING_WORD_COUNT) return undefined;
  return HEADING_PATTERNS.find(([, pattern]) => pattern.test(heading))?.[0];
}

function getSentenceKind(sentence: string, section: SectionKind): SectionKind {
  if (BOILERPLATE_SENTENCE.test(sentence)) return 'boilerplate';
  if (REQUIRED_SENTENCE.test(sentence)) return 'required';
  return PREFERRED_SENTENCE.test(sentence) ? 'preferred' : section;
}

function normalizeCase(text: string): string {
  return text.toLowerCase().replace(/’/g, "'");
}

/** Splits `posting` into sentences, each labelled by its own words ("is a plus") or else by its heading. */
export function splitPosting(posting: string): Sentence[] {
  let section: SectionKind = 'description';
  return posting.split('\n').flatMap(line => {
    const normalizedLine = normalizeCase(line.trim());
    if (!normalizedLine) return [];
    if (section === 'boilerplate' && ROLE_SENTENCE.test(normalizedLine)) section = 'description';
    section = findHeadingKind(normalizedLine) ?? section;
    return line
      .replace(SENTENCE_END, '$1\n')
      .split('\n')
      .map(text => ({ text, kind: getSentenceKind(normalizeCase(text), section) }));
  });
}
