export type ResumeServices = object;
