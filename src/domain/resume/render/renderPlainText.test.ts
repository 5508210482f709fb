import { buildResume } from '../../../../test/resumeFactories';
import { renderPlainText } from './renderPlainText';

it('writes each section in order, without markup', () => {
  expect(renderPlainText(buildResume())).toBe(`Sample Nurse
Registered Nurse
nurse@example.com | (312) 555-0100 | Chicago, IL

SUMMARY
Nurse with 7 years in intensive care.

EXPERIENCE
Charge Nurse
Example Hospital | Mar 2021 – Present
• Cut wait times by 20%

EDUCATION
BSN
Example University

SKILLS
Triage, Wound care`);
});
