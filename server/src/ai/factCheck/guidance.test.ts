import { expect, it } from 'vitest';
import { buildGuidanceFacts } from '../../../test/aiFactories.ts';
import { checkGuidance } from './guidance.ts';

const checkStep = step => checkGuidance({ steps: [step] }, buildGuidanceFacts());

it.each([
  'Mentor 2 colleagues within six months.',
  'Study for the ISO 27001 audit.',
  'Cut report errors by 10%.',
  'Ask for $118k to close the gap of $24,400.',
])('accepts "%s"', step => {
  expect(checkStep(step)).toEqual([]);
});

it.each([
  'Aim for $130,000.',
  'Aim for 130k.',
  'Ask for a 15% raise.',
  'Target a six-figure role.',
  'Switch employers to double your pay.',
])('refuses the pay figure in "%s"', step => {
  expect(checkStep(step)).not.toEqual([]);
});
