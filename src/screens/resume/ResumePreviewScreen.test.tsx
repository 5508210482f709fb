import { act, fireEvent, screen } from '@testing-library/react-native';
import { createSignedInDevice } from '../../../test/createTestDevice';
import { renderApp } from '../../../test/renderApp';
import { buildJob, buildResume } from '../../../test/resumeFactories';
import { resumeRoutes } from '../../navigation/routes/resumeRoutes';
import { saveRecord } from '../../redux/records/writeRecords';

const TWO_PAGE_PDF = { base64: btoa('%PDF-1.7'), pageCount: 2 };

const withBullet = length => ({ experience: [buildJob({ bullets: ['x'.repeat(length)] })] });
const pressButton = label => act(async () => fireEvent.press(screen.getByLabelText(label)));

async function openPreview(overrides = {}, createPdf = async () => TWO_PAGE_PDF) {
  const shareFile = jest.fn();
  const device = await createSignedInDevice({
    DocumentView: () => null,
    pdfExporter: { createPdf },
    fileSharer: { shareFile },
  });
  device.store.dispatch(saveRecord('resume', 'a', buildResume(overrides)));
  await device.sync.syncNow();
  renderApp(device, resumeRoutes, { name: 'ResumePreview', params: { resumeId: 'a' } });
  await act(device.flushStorage);
  return { shareFile };
}

it('shows the page count of the printed PDF', async () => {
  await openPreview();
  expect(screen.getByText('2-page PDF')).toBeTruthy();
});

it('shows no page count when printing fails', async () => {
  await openPreview({}, () => Promise.reject(new Error('print failed')));
  expect(screen.getByText('Couldn’t count the pages')).toBeTruthy();
});

it('exports a bullet of 200 characters', async () => {
  const { shareFile } = await openPreview(withBullet(200));
  await pressButton('Export PDF');
  expect(shareFile).toHaveBeenCalledTimes(1);
});

it('refuses to export a bullet of 201 characters', async () => {
  const { shareFile } = await openPreview(withBullet(201));
  await pressButton('Export PDF');
  expect(screen.getByText('Shorten 1 bullet first')).toBeTruthy();
  expect(shareFile).not.toHaveBeenCalled();
});

it('exports a read-only resume with a bullet of 201 characters', async () => {
  const { shareFile } = await openPreview({ ...withBullet(201), templateId: 'modern' });
  await pressButton('Export PDF');
  expect(shareFile).toHaveBeenCalledTimes(1);
});
