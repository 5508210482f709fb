import type { ResumeServices } from '../../src/services/resumeServices';

export const previewResumeServices: ResumeServices = {};
