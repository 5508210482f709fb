import type { SkillsFile } from '../../src/dataset/files/skills.ts';
import { readOnetRatings, readOnetSoftware } from '../sources/onetSkills.ts';
import { readSurveyRespondents } from '../sources/stackOverflowSkills.ts';
import { readCuratedSkills } from './curatedSkills.ts';
import { fitPremiums } from './premiums.ts';
import { getSoftwareName } from './softwareNames.ts';
import { buildSuggestions } from './suggestions.ts';
import { COVERED_OCCUPATIONS, selectSample } from './surveySample.ts';
import { Vocabulary } from './Vocabulary.ts';

export function buildSkills(sourceDirectory: string): SkillsFile {
  const curated = readCuratedSkills();
  const vocabulary = new Vocabulary(curated);
  const premiums = fitPremiums(selectSample(readSurveyRespondents(sourceDirectory), vocabulary));

  const software = readOnetSoftware(sourceDirectory)
    .filter(row => row.isHot || row.isInDemand)
    .flatMap(row => {
      const name = getSoftwareName(row.name, vocabulary, curated.onetSoftwareExclusions);
      return name ? { ...row, name } : [];
    });
  for (const { name } of software) vocabulary.addSkill(name);

  return {
    names: vocabulary.listNames(),
    suggestionsByOccupation: buildSuggestions(curated, software, readOnetRatings(sourceDirectory)),
    premiumsByOccupation: Object.fromEntries(COVERED_OCCUPATIONS.map(code => [code, premiums])),
    lexicon: vocabulary.buildLexicon(),
  };
}
