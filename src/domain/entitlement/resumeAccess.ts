import type { Resume, ResumeTemplateId } from '../../api/generated';
import { TEMPLATES } from '../resume/templates';
import type { Permissions } from './permissions';

interface ResumeRecord {
  id: string;
  data: Pick<Resume, 'templateId'>;
}

export function canUseTemplate(templateId: ResumeTemplateId, permissions: Permissions): boolean {
  return permissions.canUseAdvancedTemplates || !TEMPLATES[templateId].isAdvanced;
}

/** `records` are ordered by last edit, newest first. The other resumes are read-only. */
export function listEditableIds(records: ResumeRecord[], permissions: Permissions): string[] {
  return records
    .filter(record => canUseTemplate(record.data.templateId, permissions))
    .slice(0, permissions.maxResumeCount)
    .map(record => record.id);
}

/** A read-only resume may switch to a basic template when that locks no other resume. */
export function canChangeTemplate(
  resumeId: string,
  records: ResumeRecord[],
  permissions: Permissions,
): boolean {
  const editableIds = listEditableIds(records, permissions);
  return editableIds.includes(resumeId) || editableIds.length < permissions.maxResumeCount;
}
