import { randomUUID } from 'node:crypto';
import { buildProfile } from '../../../test/factories';
import { createResumeFromProfile } from './createResume';

const london = {
  name: 'London',
  regionCode: 'ENG',
  countryIso3: 'GBR',
  countryName: 'United Kingdom',
};
const chicago = {
  name: 'Chicago',
  regionCode: 'IL',
  countryIso3: 'USA',
  countryName: 'United States',
};
const createResumeIn = city =>
  createResumeFromProfile(
    { profile: buildProfile({ skills: ['Triage'] }), email: 'a@example.com', city },
    randomUUID,
  );

it('prefills the contact, current job and skills from the profile', () => {
  expect(createResumeIn(chicago)).toMatchObject({
    contact: { headline: 'Registered Nurse', email: 'a@example.com', location: 'Chicago, IL' },
    experience: [{ title: 'Registered Nurse', isCurrent: true }],
    skills: [{ keywords: ['Triage'] }],
  });
});

it('presets A4 for London and Letter for Chicago', () => {
  expect([london, chicago].map(city => createResumeIn(city).paperSize)).toEqual(['a4', 'letter']);
});

it.each([
  [{ areaKind: 'country', name: 'the United States', regionCode: '' }, 'United States'],
  [{ areaKind: 'region', name: 'Illinois', regionName: 'Illinois' }, 'Illinois, United States'],
])('prefills the location of the area %j', (area, expected) => {
  expect(createResumeIn({ ...chicago, ...area }).contact.location).toBe(expected);
});
