import type { City, Profile, Resume } from '../../api/generated';
import { getPaperSize } from './paperSizes';
import { createItem, createSection, REQUIRED_SECTION_KINDS } from './sections';

export function createBlankResume(): Resume {
  return {
    name: 'Resume',
    templateId: 'classic',
    paperSize: 'letter',
    contact: { fullName: '', headline: '', email: '', phone: '', location: '', links: [] },
    sections: REQUIRED_SECTION_KINDS.map(createSection),
    summary: '',
    experience: [],
    education: [],
    skills: [],
    certifications: [],
    projects: [],
    languages: [],
    volunteering: [],
    awards: [],
    publications: [],
    jobPosting: null,
  };
}

interface ResumeOwner {
  profile: Profile;
  email: string;
  city: City | undefined;
}

function formatLocation(city: City): string {
  if (city.areaKind === 'country') return city.countryName;
  if (city.areaKind === 'region') return `${city.regionName}, ${city.countryName}`;
  return `${city.name}, ${city.countryIso3 === 'USA' ? city.regionCode : city.countryName}`;
}

export function createResumeFromProfile(
  { profile, email, city }: ResumeOwner,
  createId: () => string,
): Resume {
  const resume = createBlankResume();
  return {
    ...resume,
    paperSize: getPaperSize(city?.countryIso3),
    contact: {
      ...resume.contact,
      headline: profile.title,
      email,
      location: city ? formatLocation(city) : '',
    },
    experience: [
      {
        ...createItem(createId()),
        title: profile.title,
        isCurrent: true,
        bullets: [{ id: createId(), text: '' }],
      },
    ],
    skills: [{ ...createItem(createId()), keywords: profile.skills }],
  };
}
