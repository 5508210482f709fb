export type SectionKind = 'required' | 'description' | 'preferred' | 'boilerplate';

export interface Sentence {
  text: string;
  section: SectionKind;
}

/** A period after a single letter belongs to an abbreviation ("e.g.") or an initial. */
const SENTENCE_END = /[.;] (?<=[\w)]{2}..)/g;
const MAX_HEADING_LENGTH = 50;
const MAX_HEADING_WORD_COUNT = 8;

/** Tested in order, since "Preferred qualifications" and "About you" each match two patterns. */
const HEADING_PATTERNS: [SectionKind, RegExp][] = [
  [
    'preferred',
    /^(?:preferred|desirable|desired|nice.to.have|good to have|bonus (?:points|if|skills)|pluses)/,
  ],
  [
    'required',
    /^(?:(?:minimum|basic|key|job|essential|your) )?(?:require(?:d|ments)|qualifications|must.have|skills|experience$|essential(?: criteria)?$|about you$|who you are|competencies|education|you will be a (?:great|good) fit|what you(?:'ll| will)? (?:need|bring|have)|wh(?:at|o) we(?:'re| are)? look|ideal candidate|you (?:have|bring)$|person specification)/,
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
  /\b(?:equal (?:employment )?opportunit|without regard to|reasonable (?:accommodation|adjustment)|affirmative action|e-verify|401\(?k|paid time off|dental,? (?:and )?vision|we offer|benefits include|privacy (?:notice|policy)|recruit(?:ment|ing) (?:process|type|pool|agenc|team|firm|compan|services)|(?:is|are) (?:currently |actively |now )?recruiting|flsa status|follow us|log ?in ?to|apply (?:through|via))/;
const PREFERRED_SENTENCE =
  /\b(?:preferred|a plus|a bonus|nice.to.have|desirable|an advantage|an asset)/;
const REQUIRED_SENTENCE = /\b(?:required|must (?:have|hold|be))/;
/** Ends a boilerplate section that no known heading ends. */
const ROLE_SENTENCE =
  /\b(?:we(?:'re| are) (?:looking|seeking|hiring)|is (?:looking for|seeking|hiring)|responsible for|ideal candidate|years(?: of)? experience (?:in|with|as))/;

/** Reads a heading that fills `line` or precedes its colon. */
function findHeadingKind(line: string): SectionKind | undefined {
  const colonIndex = line.indexOf(':');
  const label = colonIndex < 0 ? line : line.slice(0, colonIndex);
  if (label.length > MAX_HEADING_LENGTH || /^[-•·*] /.test(label)) return undefined;
  const heading = label.replace(/[#*_?]/g, '').trim();
  if (heading.split(' ').length > MAX_HEADING_WORD_COUNT) return undefined;
  return HEADING_PATTERNS.find(([, pattern]) => pattern.test(heading))?.[0];
}

function normalizeCase(text: string): string {
  return text.toLowerCase().replace(/’/g, "'");
}

/** Splits `posting` into sentences, each with the section that its heading opens. */
export function splitPosting(posting: string): Sentence[] {
  let section: SectionKind = 'description';
  return posting.split('\n').flatMap(line => {
    const normalizedLine = normalizeCase(line.trim());
    if (!normalizedLine) return [];
    if (section === 'boilerplate' && ROLE_SENTENCE.test(normalizedLine)) section = 'description';
    section = findHeadingKind(normalizedLine) ?? section;
    return line
      .replace(SENTENCE_END, '\n')
      .split('\n')
      .map(text => ({ text, section }));
  });
}

/** A sentence's own words ("is a plus") override its section. */
export function classifySentence({ text, section }: Sentence): SectionKind {
  const normalizedText = normalizeCase(text);
  if (BOILERPLATE_SENTENCE.test(normalizedText)) return 'boilerplate';
  if (REQUIRED_SENTENCE.test(normalizedText)) return 'required';
  return PREFERRED_SENTENCE.test(normalizedText) ? 'preferred' : section;
}
