/** Postings and resumes write "vendor management" as "manage vendors" and "managed vendors". */
const VERBS_BY_NOUN: Record<string, string[]> = {
  administration: ['administer', 'administers', 'administering', 'administered'],
  analysis: ['analyze', 'analyzes', 'analyzing', 'analyzed'],
  assessment: ['assess', 'assesses', 'assessing', 'assessed'],
  coordination: ['coordinate', 'coordinates', 'coordinating', 'coordinated'],
  development: ['develop', 'develops', 'developing', 'developed'],
  education: ['educate', 'educates', 'educating', 'educated'],
  generation: ['generate', 'generates', 'generating', 'generated'],
  improvement: ['improve', 'improves', 'improving', 'improved'],
  management: ['manage', 'manages', 'managing', 'managed'],
  negotiation: ['negotiate', 'negotiates', 'negotiating', 'negotiated'],
  operation: ['operate', 'operates', 'operating', 'operated'],
  planning: ['plan', 'plans', 'planning', 'planned'],
  training: ['train', 'trains', 'training', 'trained'],
};

const SPELLING_VARIANTS: [RegExp, string][] = [
  [/([iy])z(ation|e|ing)/g, '$1s$2'],
  [/(model|counsel)ing/g, '$1ling'],
  [/pediatric/g, 'paediatric'],
  [/behavior/g, 'behaviour'],
  [/license/g, 'licence'],
  [/ and /g, ' & '],
];

function listVerbPhrases(key: string): string[] {
  const [object, noun, ...otherWords] = key.split(' ');
  if (!noun || otherWords.length > 0) return [];
  return (VERBS_BY_NOUN[noun] ?? []).map(verb => `${verb} ${object ?? ''}`);
}

/** Skips most single words, since their plural has another meaning ("words", "excels"). */
function listPlurals(key: string): string[] {
  const isCountable = (key.includes(' ') || key.endsWith('tion')) && !/(?:s|ing)$/.test(key);
  if (!isCountable) return [];
  return [/[^aeo]y$/.test(key) ? `${key.slice(0, -1)}ies` : `${key}s`];
}

/** Gives `key` with its verb phrases, plurals and British spellings. */
export function listTermVariants(key: string): string[] {
  return [key, ...listVerbPhrases(key)]
    .flatMap(form => [form, ...listPlurals(form)])
    .flatMap(form => [
      form,
      SPELLING_VARIANTS.reduce(
        (text, [pattern, replacement]) => text.replace(pattern, replacement),
        form,
      ),
    ]);
}
