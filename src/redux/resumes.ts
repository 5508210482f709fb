import { createNextState, weakMapMemoize } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { Resume, ResumeTemplateId } from '../api/generated';
import type { vResume } from '../api/generated/valibot.gen';
import {
  canChangeTemplate,
  canUseTemplate,
  listEditableIds,
} from '../domain/entitlement/resumeAccess';
import { checkResume } from '../domain/resume/ats/checkResume';
import type { ResumeEdit } from '../domain/resume/edits';
import { isTooLargeToSync } from '../domain/resume/limits';
import { createUniqueName } from '../domain/resume/names';
import { selectPermissions } from './entitlement';
import type { AppRecord } from './records/recordTypes';
import { selectRecord, selectRecords } from './records/selectors';
import { saveRecord } from './records/writeRecords';
import type { AppThunk, RootState } from './store';

export type SaveResult = 'saved' | 'resumeLimit' | 'templateLocked' | 'readOnly' | 'tooLarge';

/** Last edited first. */
export function selectResumes(state: RootState): AppRecord<'resume'>[] {
  return selectRecords(state, 'resume');
}

export function selectResume(state: RootState, id: string): Resume | undefined {
  return selectRecord(state, 'resume', id)?.data;
}

export function selectIsResumeEditable(state: RootState, id: string, now: Date): boolean {
  return listEditableIds(selectResumes(state), selectPermissions(state, now)).includes(id);
}

export function selectCanChangeTemplate(state: RootState, id: string, now: Date): boolean {
  return canChangeTemplate(id, selectResumes(state), selectPermissions(state, now));
}

export function selectCanAddResume(state: RootState, now: Date): boolean {
  return selectResumes(state).length < selectPermissions(state, now).maxResumeCount;
}

/** Runs the ATS check once per version of a resume. */
export const getFindings = weakMapMemoize(checkResume);

function storeResume(id: string, resume: Resume): AppThunk<SaveResult> {
  return dispatch => {
    if (isTooLargeToSync(resume)) return 'tooLarge';
    try {
      dispatch(saveRecord('resume', id, resume));
      return 'saved';
    } catch (error) {
      const isOverLimit =
        v.isValiError<typeof vResume>(error) &&
        error.issues.every(issue => issue.type === 'max_length');
      if (isOverLimit) return 'tooLarge';
      throw error;
    }
  };
}

/** Stores a new, duplicated or imported resume under a name that no other resume has. */
export function addResume(id: string, resume: Resume): AppThunk<SaveResult> {
  return (dispatch, getState, { services }) => {
    const [state, now] = [getState(), services.getCurrentTime()];
    if (!selectCanAddResume(state, now)) return 'resumeLimit';
    if (!canUseTemplate(resume.templateId, selectPermissions(state, now))) return 'templateLocked';
    const takenNames = selectResumes(state).map(record => record.data.name);
    return dispatch(
      storeResume(id, { ...resume, name: createUniqueName(resume.name, takenNames) }),
    );
  };
}

/** Applies `edit` to the latest stored version, so it keeps a change pulled from another device. */
export function editResume(id: string, edit: ResumeEdit): AppThunk<SaveResult> {
  return (dispatch, getState, { services }) => {
    const resume = selectResume(getState(), id);
    if (!resume || !selectIsResumeEditable(getState(), id, services.getCurrentTime()))
      return 'readOnly';
    return dispatch(storeResume(id, createNextState(resume, edit)));
  };
}

export function changeTemplate(id: string, templateId: ResumeTemplateId): AppThunk<SaveResult> {
  return (dispatch, getState, { services }) => {
    const [state, now] = [getState(), services.getCurrentTime()];
    const resume = selectResume(state, id);
    if (!canUseTemplate(templateId, selectPermissions(state, now))) return 'templateLocked';
    if (!resume || !selectCanChangeTemplate(state, id, now)) return 'readOnly';
    return dispatch(storeResume(id, { ...resume, templateId }));
  };
}
