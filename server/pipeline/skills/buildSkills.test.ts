import { expect, it } from 'vitest';
import { writeTemporaryFiles } from '../../test/writeTemporaryFiles.ts';
import { buildSkills } from './buildSkills.ts';
import { readCuratedSkills } from './curatedSkills.ts';
import { Vocabulary } from './Vocabulary.ts';

const SURVEY_PATH = 'world/surveys/stack_overflow_2025.csv.gz';
const SURVEY_HEADER =
  'Country,DevType,WorkExp,ICorPM,Employment,ConvertedCompYearly,LanguageHaveWorkedWith,DatabaseHaveWorkedWith,PlatformHaveWorkedWith,WebframeHaveWorkedWith,SOTagsHaveWorkedWith';
const RATING_HEADER = 'O*NET-SOC Code,Element Name,Scale ID,Data Value';
const buildSurveyRow = (pay, platform = '') =>
  `Canada,"Developer, back-end",5,Individual contributor,Employed,${pay},Python,,${platform},,`;

const SOURCE_FILES = {
  'us/onet_31_0_software_skills.csv.gz': [
    'O*NET-SOC Code,Workplace Example,Hot Technology,In Demand',
    '29-1141.00,Apache Spark,Y,N',
    '29-1141.00,MEDITECH software,Y,Y',
    '29-1141.03,Atlassian JIRA,Y,Y',
    '29-1141.00,Patient portal software,N,Y',
    '29-1141.00,NurseGrid software,N,Y',
  ],
  'us/onet_31_0_knowledge.csv.gz': [
    RATING_HEADER,
    '29-1141.00,Physics,IM,1.5',
    '29-1141.00,Physics,LV,4',
  ],
  'us/onet_31_0_essential_skills.csv.gz': [RATING_HEADER, '29-1141.00,Active Listening,IM,4'],
  'us/onet_31_0_transferable_skills.csv.gz': [RATING_HEADER],
  [SURVEY_PATH]: [
    SURVEY_HEADER,
    ...Array(900).fill(buildSurveyRow(100_000)),
    ...Array(200).fill(buildSurveyRow(110_000, 'Amazon Web Services (AWS)')),
  ],
};

function writeSources(overrides = {}) {
  const files = Object.entries({ ...SOURCE_FILES, ...overrides });
  return writeTemporaryFiles(
    Object.fromEntries(files.map(([path, lines]) => [path, lines.join('\n')])),
  );
}

it('suggests curated skills, then software in demand, then important skills', () => {
  expect(buildSkills(writeSources()).suggestionsByOccupation['29-1141'].slice(-4)).toEqual([
    'Wound care',
    'Meditech',
    'NurseGrid',
    'Active listening',
  ]);
});

it.each(['Apache Spark', 'Atlassian JIRA', 'Patient portal'])(
  'leaves %j out of the names',
  name => {
    expect(buildSkills(writeSources()).names).not.toContain(name);
  },
);

it('keys premiums by vocabulary name', () => {
  expect(Object.keys(buildSkills(writeSources()).premiumsByOccupation['15-1252'])).toEqual(['AWS']);
});

it('gives no premiums to an occupation outside the survey', () => {
  expect(buildSkills(writeSources()).premiumsByOccupation).not.toHaveProperty('29-1141');
});

it('is deterministic', () => {
  expect(JSON.stringify(buildSkills(writeSources()))).toBe(
    JSON.stringify(buildSkills(writeSources())),
  );
});

it('names the file, row and column of a malformed cell', () => {
  const directory = writeSources({ [SURVEY_PATH]: [SURVEY_HEADER, buildSurveyRow('many')] });
  expect(() => buildSkills(directory)).toThrow(
    'stack_overflow_2025.csv.gz, row 2, column ConvertedCompYearly',
  );
});

it('refuses an alias that refers to two skills', () => {
  const vocabulary = new Vocabulary(readCuratedSkills());
  expect(() => vocabulary.addSkill('Gopher', ['Golang'])).toThrow('"Go" and "Gopher"');
});
