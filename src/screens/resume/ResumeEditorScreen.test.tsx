import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import { createSignedInDevice } from '../../../test/createTestDevice';
import { buildPage } from '../../../test/httpStub';
import { renderApp } from '../../../test/renderApp';
import { buildJob, buildLongResume, buildResume } from '../../../test/resumeFactories';
import { resumeRoutes } from '../../navigation/routes/resumeRoutes';
import { deleteRecord, saveRecord } from '../../redux/records/writeRecords';
import { selectResume } from '../../redux/resumes';
import { DraftSheet } from './ai/DraftSheet';
import { BulletField } from './editor/BulletField';

async function openEditor(resume = buildResume(), name = 'ResumeEditor', params = {}) {
  const device = await createSignedInDevice();
  device.store.dispatch(saveRecord('resume', 'a', resume));
  await device.sync.syncNow();
  renderApp(device, resumeRoutes, { name, params: { resumeId: 'a', ...params } });
  await act(device.flushStorage);
  return { ...device, getResume: () => selectResume(device.store.getState(), 'a') };
}

const typeText = (input, text) => act(async () => fireEvent.changeText(input, text));
const waitForClosedDraftSheet = () =>
  waitFor(() => expect(screen.UNSAFE_queryByType(DraftSheet) === null).toBe(true), {
    timeout: 10_000,
  });
const listElements = root => root.findAll(element => typeof element.type === 'string');

it('re-renders only the typed field, with 15 jobs of 10 bullets', async () => {
  await openEditor(buildLongResume(15, 10));
  const field = screen.UNSAFE_getAllByType(BulletField)[75];
  const [input] = field.findAll(element => element.type === 'TextInput');
  // A component that renders gives each of its elements a new props object.
  const previousProps = new Set(listElements(screen.UNSAFE_root).map(element => element.props));

  await typeText(input, `${input.props.value}!`);

  const renderedElements = listElements(screen.UNSAFE_root).filter(
    element => !previousProps.has(element.props),
  );
  const fieldElements = listElements(field);
  expect(renderedElements.includes(input)).toBe(true);
  expect(renderedElements.filter(element => !fieldElements.includes(element)).length).toBe(0);
});

it('saves a pasted bullet of 230 characters whole and shows its excess', async () => {
  const { getResume } = await openEditor();
  const text = `${'1'.repeat(200)}${'x'.repeat(30)}`;
  await typeText(screen.getByLabelText('Bullet 1'), text);
  expect(getResume().experience[0].bullets[0].text).toBe(text);
  expect(screen.getByText('30 characters too long')).toBeTruthy();
  expect(screen.getByText(`Past the limit: …${'x'.repeat(30)}`)).toBeTruthy();
});

it('splits a long bullet into its sentences', async () => {
  const sentences = [`Led ${'a'.repeat(120)}.`, `Cut ${'b'.repeat(120)}.`];
  const experience = [buildJob({ bullets: [sentences.join(' ')] })];
  const { getResume } = await openEditor(buildResume({ experience }));
  await act(async () => fireEvent.press(screen.getByLabelText('Split into 2 bullets')));
  expect(getResume().experience[0].bullets.map(bullet => bullet.text)).toEqual(sentences);
});

it('offers to split a bullet that is too long to improve', async () => {
  const sentences = [`Led ${'a'.repeat(350)}.`, `Cut ${'b'.repeat(350)}.`];
  const experience = [buildJob({ bullets: [sentences.join(' ')] })];
  const { getResume } = await openEditor(buildResume({ experience }));
  await act(async () => fireEvent.press(screen.getByLabelText('Improve Bullet 1')));
  fireEvent.press(screen.getByText('Split into 2 bullets'));
  await waitForClosedDraftSheet();
  expect(getResume().experience[0].bullets.map(bullet => bullet.text)).toEqual(sentences);
});

it('opens the job form from a summary that has no job title to write from', async () => {
  await openEditor(buildResume({ experience: [buildJob({ title: '' })], education: [] }));
  await act(async () => fireEvent.press(screen.getByLabelText('Write summary')));
  fireEvent.press(screen.getByText('Add a job title'));
  await waitForClosedDraftSheet();
  expect(screen.getByLabelText('Job title').props.autoFocus).toBe(true);
});

it('restores a cleared job posting with Undo', async () => {
  const showToast = jest.spyOn(Toast, 'show');
  const { getResume } = await openEditor(buildResume(), 'JobMatch');
  await typeText(screen.getByLabelText('Job posting'), 'Nurse wanted');
  await act(async () => fireEvent.press(screen.getByLabelText('Clear posting')));
  await act(async () => showToast.mock.lastCall[0].props.action.onPress());
  expect(getResume().jobPosting).toBe('Nurse wanted');
});

it('keeps text beyond the storage limit in its input, with an error', async () => {
  await openEditor();
  await typeText(screen.getByLabelText('Summary'), 'x'.repeat(10_005));
  expect(screen.getByLabelText('Summary').props.value).toHaveLength(10_005);
  expect(screen.getByText('Too long to save. Remove 5 characters.')).toBeTruthy();
});

it('writes nothing when a resume is opened and closed', async () => {
  const { store } = await openEditor();
  screen.unmount();
  expect(store.getState().records.unsynced).toEqual({});
});

it('keeps an edit pulled from another device while the editor is open', async () => {
  const { handlers, sync, getResume } = await openEditor();
  const data = buildResume({ summary: 'Edited elsewhere' });
  handlers['GET /sync'] = () =>
    buildPage(
      [{ type: 'resume', id: 'a', data, updatedAt: '2027-01-10T13:00:00.000Z', revision: 2 }],
      2,
    );
  await act(() => sync.syncNow());
  await typeText(screen.getByLabelText('Bullet 1'), 'Led 4 nurses');
  expect(getResume().summary).toBe('Edited elsewhere');
});

it('keeps a summary that changed while its draft was being written', async () => {
  const { handlers, store, getResume } = await openEditor();
  const quota = { period: 'month', limit: 5, remaining: 4, resetsAt: '2027-02-01T00:00:00.000Z' };
  handlers['POST /ai/summary'] = () => {
    store.dispatch(saveRecord('resume', 'a', buildResume({ summary: 'Newer text' })));
    return { data: { draft: { text: 'Late draft' }, quota } };
  };
  await act(async () => fireEvent.press(screen.getByLabelText('Write summary')));
  fireEvent.press(await screen.findByLabelText('Use draft'));
  await waitForClosedDraftSheet();
  expect(getResume().summary).toBe('Newer text');
});

it('shows no AI button on a read-only resume', async () => {
  await openEditor(buildResume({ templateId: 'modern' }));
  expect(screen.getByText('This resume is read-only')).toBeTruthy();
  expect(screen.queryByLabelText(/Write summary|Improve/)).toBeNull();
});

it('says so when the open resume is deleted', async () => {
  const { store } = await openEditor();
  await act(async () => store.dispatch(deleteRecord('resume', 'a')));
  expect(screen.getByText('This resume was deleted')).toBeTruthy();
});

it('keeps a trailing comma in the skills input while it stores the list', async () => {
  const { getResume } = await openEditor(buildResume(), 'ResumeSection', { kind: 'skills' });
  await typeText(screen.getByLabelText('Skills'), 'C++,C#, ');
  expect(screen.getByLabelText('Skills').props.value).toBe('C++,C#, ');
  expect(getResume().skills[0].keywords).toEqual(['C++', 'C#']);
});
