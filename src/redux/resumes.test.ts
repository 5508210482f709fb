import { createSignedInDevice } from '../../test/createTestDevice';
import { buildItem, buildJob, buildLongResume, buildResume } from '../../test/resumeFactories';
import { deleteRecord, saveRecord } from './records/writeRecords';
import {
  addResume,
  changeTemplate,
  editResume,
  selectIsResumeEditable,
  selectResume,
  selectResumes,
} from './resumes';
import { entitlementReceived } from './slice/entitlementSlice';

/** A free user's device with one resume per template, edited in that order and with it as id. */
async function createDeviceWithResumes(...templateIds) {
  const device = await createSignedInDevice();
  const { store, clock } = device;
  for (const templateId of templateIds) {
    store.dispatch(saveRecord('resume', templateId, buildResume({ templateId })));
    clock.now = new Date(clock.now.getTime() + 1000);
  }
  const listEditableIds = () =>
    templateIds.filter(id => selectIsResumeEditable(store.getState(), id, clock.now));
  return { ...device, listEditableIds };
}

const proEntitlement = entitlementReceived({
  tier: 'pro',
  plan: 'annual',
  expiresAt: '2028-01-01T00:00:00.000Z',
  lastVerifiedAt: '2027-01-10T12:00:00.000Z',
});
const setSummary = draft => void (draft.summary = 'Edited');

describe('adding', () => {
  it('refuses a free user’s second resume', async () => {
    const { store } = await createDeviceWithResumes('classic');
    expect(store.dispatch(addResume('b', buildResume()))).toBe('resumeLimit');
  });

  it('refuses an advanced template for a free user', async () => {
    const { store } = await createDeviceWithResumes();
    expect(store.dispatch(addResume('a', buildResume({ templateId: 'modern' })))).toBe(
      'templateLocked',
    );
  });

  it('numbers the name of a duplicate', async () => {
    const { store } = await createDeviceWithResumes('classic');
    store.dispatch(proEntitlement);
    store.dispatch(addResume('copy', buildResume()));
    expect(selectResume(store.getState(), 'copy').name).toBe('Nurse resume 2');
  });
});

describe('editing', () => {
  it('refuses a 16th job', async () => {
    const { store } = await createDeviceWithResumes();
    store.dispatch(addResume('a', buildLongResume(15, 1)));
    expect(store.dispatch(editResume('a', draft => void draft.experience.push(buildJob())))).toBe(
      'tooLarge',
    );
  });

  it('refuses an edit that makes the resume too large to sync', async () => {
    const { store } = await createDeviceWithResumes('classic');
    const project = buildItem('project', { bullets: Array(20).fill('語'.repeat(10_000)) });
    expect(store.dispatch(editResume('classic', draft => void draft.projects.push(project)))).toBe(
      'tooLarge',
    );
  });

  it('keeps nested fields that a newer version added', async () => {
    const { store } = await createDeviceWithResumes();
    store.dispatch(addResume('a', buildResume({ experience: [buildJob({ teamSize: 4 })] })));
    store.dispatch(editResume('a', draft => void (draft.experience[0].title = 'Lead')));
    expect(selectResume(store.getState(), 'a').experience[0].teamSize).toBe(4);
  });

  it('does not restore a deleted resume', async () => {
    const { store } = await createDeviceWithResumes('classic');
    store.dispatch(deleteRecord('resume', 'classic'));
    store.dispatch(editResume('classic', setSummary));
    expect(selectResumes(store.getState())).toEqual([]);
  });
});

describe('after a downgrade', () => {
  it('keeps the most recently edited basic-template resume editable', async () => {
    const { listEditableIds } = await createDeviceWithResumes('classic', 'clean', 'modern');
    expect(listEditableIds()).toEqual(['clean']);
  });

  it('refuses an edit of a read-only resume', async () => {
    const { store } = await createDeviceWithResumes('classic', 'clean');
    expect(store.dispatch(editResume('classic', setSummary))).toBe('readOnly');
  });

  it('unlocks the only resume when it switches to a basic template', async () => {
    const { store, listEditableIds } = await createDeviceWithResumes('modern');
    store.dispatch(changeTemplate('modern', 'classic'));
    expect(listEditableIds()).toEqual(['modern']);
  });

  it('refuses a template switch that would lock the editable resume', async () => {
    const { store } = await createDeviceWithResumes('classic', 'modern');
    expect(store.dispatch(changeTemplate('modern', 'clean'))).toBe('readOnly');
  });

  it('unlocks every resume when Pro returns', async () => {
    const { store, listEditableIds } = await createDeviceWithResumes('classic', 'clean', 'modern');
    store.dispatch(proEntitlement);
    expect(listEditableIds()).toEqual(['classic', 'clean', 'modern']);
  });
});
