import type { ResumeSectionKind } from '../../../api/generated';
import { getHeading, type ResumeSection } from '../sections';

const STANDARD_HEADINGS: Record<ResumeSectionKind, RegExp> = {
  summary: /^((professional|career|executive|personal) )?(summary|profile|objective|statement)$/,
  experience:
    /^((work|professional|relevant|clinical|teaching|research) )?experience$|^(work|employment|career) history$|^employment$/,
  education: /^education( and (training|qualifications))?$|^academic background$/,
  skills: /^((technical|key|core|professional|clinical) )?(skills|competencies)$/,
  certifications: /^(licen[cs]es and )?certifica(tions|tes)( and licen[cs]es)?$|^licen[cs]es$/,
  projects: /^((personal|selected|key|academic) )?projects$/,
  languages: /^languages$|^language skills$/,
  volunteering: /^volunteering$|^volunteer (experience|work)$/,
  awards: /^(honou?rs and )?awards( and honou?rs)?$|^honou?rs$/,
  publications: /^(selected )?publications$/,
};

export function hasStandardHeading(section: ResumeSection): boolean {
  const heading = getHeading(section).toLowerCase().replace('&', 'and').replace(/\s+/g, ' ');
  return STANDARD_HEADINGS[section.kind].test(heading);
}
