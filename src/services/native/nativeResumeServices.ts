import type { ResumeServices } from '../resumeServices';

export const nativeResumeServices: ResumeServices = {};
