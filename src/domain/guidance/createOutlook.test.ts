import { buildProfile } from '../../../test/factories';
import { bundledDataset } from '../../services/bundledDataset';
import { createEstimate } from '../estimate/createEstimate';
import { suggestSkills } from '../skill/skills';
import { buildGuidanceFacts, createOutlook } from './createOutlook';

const [knownSkill] = suggestSkills(bundledDataset, '29-1141');
const profile = buildProfile({ title: 'Junior Registered Nurse', skills: [knownSkill] });
const { estimate } = createEstimate(bundledDataset, profile, new Date());
const outlook = createOutlook(bundledDataset, estimate, (level, title) => `${level}: ${title}`);

test('the next title is built from the title without its seniority word', () => {
  expect(outlook.nextTitle).toBe('mid: Registered Nurse');
});

test('related occupations pay more than the median of the estimate', () => {
  const medians = outlook.relatedOccupations.map(({ median }) => Number(median));
  expect(medians.length).toBeGreaterThan(0);
  expect(Math.min(...medians)).toBeGreaterThan(Number(estimate.p50));
});

test('related occupations omit a median that the user already earns', () => {
  const [{ title, median }] = outlook.relatedOccupations;
  const { relatedOccupations } = createOutlook(
    bundledDataset,
    { ...estimate, currentBase: median },
    () => '',
  );
  expect(relatedOccupations.map(occupation => occupation.title)).not.toContain(title);
});

test('related occupations of a nurse exclude physicians', () => {
  const titles = outlook.relatedOccupations.map(({ title }) => title);
  expect(titles.join()).not.toMatch(/Psychiatrists|Physicians/);
});

test('the facts suggest only skills that the user does not list', () => {
  const facts = buildGuidanceFacts(bundledDataset, estimate, outlook, amount => amount);
  expect(facts.skills).toEqual([knownSkill]);
  expect(facts.suggestedSkills).not.toContain(knownSkill);
});
