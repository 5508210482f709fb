import { buildItem, buildJob, buildResume } from '../../../test/resumeFactories';
import { addSkills, buildMatchContent } from './skills';

it('adds a skill to the group without a name', () => {
  const resume = buildResume();
  addSkills(resume, ['Telemetry'], () => 'new');
  expect(resume.skills.map(group => group.keywords)).toEqual([
    ['Triage', 'Wound care', 'Telemetry'],
  ]);
});

it('adds no skill to a named group', () => {
  const resume = buildResume({
    skills: [buildItem('a', { title: 'Languages', keywords: ['Go'] })],
  });
  addSkills(resume, ['Kafka'], () => 'new');
  expect(resume.skills.map(group => group.keywords)).toEqual([['Go'], ['Kafka']]);
});

it('matches on bullets, and not on the employer', () => {
  const job = buildJob({ organization: 'Salesforce', bullets: ['Wrote SQL reports'] });
  const { text } = buildMatchContent(buildResume({ experience: [job] }));
  expect(text).toContain('Wrote SQL reports');
  expect(text).not.toContain('Salesforce');
});
