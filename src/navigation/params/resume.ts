import type { ResumeSectionKind, ResumeTemplateId } from '../../api/generated';
import type { ContactField } from '../../domain/resume/ats/checkResume';
import type { ItemAddress } from '../../domain/resume/edits';

export interface ResumeParams {
  /** Changes the template of `resumeId`, or creates a resume without it. */
  TemplatePicker: { resumeId: string } | undefined;
  TemplatePreview: { templateId: ResumeTemplateId; resumeId: string | undefined };
  ResumeImport: { templateId: ResumeTemplateId };
  ResumeEditor: { resumeId: string };
  ResumePreview: { resumeId: string };
  ResumeCheck: { resumeId: string };
  JobMatch: { resumeId: string };
  ResumeSections: { resumeId: string };
  ResumeContact: { resumeId: string; focusedField?: ContactField };
  ResumeSection: {
    resumeId: string;
    kind: ResumeSectionKind;
    focusedField?: 'heading' | 'content';
  };
  ResumeItem: { resumeId: string; focusedField?: string } & ItemAddress;
}
