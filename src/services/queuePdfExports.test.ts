import { queuePdfExports } from './queuePdfExports';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createHangingExporter() {
  const startedDocuments = [];
  const exporter = queuePdfExports({
    createPdf(document) {
      startedDocuments.push(document);
      return document === 'hanging' ? new Promise(() => undefined) : Promise.resolve('pdf');
    },
  });
  return { exporter, startedDocuments };
}

it('starts no export while another is running', async () => {
  const { exporter, startedDocuments } = createHangingExporter();
  exporter.createPdf('hanging');
  exporter.createPdf('next');
  await jest.advanceTimersByTimeAsync(1000);
  expect(startedDocuments).toEqual(['hanging']);
});

it('rejects a hanging export after 30 seconds and runs the next', async () => {
  const { exporter } = createHangingExporter();
  const results = Promise.allSettled([exporter.createPdf('hanging'), exporter.createPdf('next')]);
  await jest.advanceTimersByTimeAsync(30_000);
  expect((await results).map(result => result.status)).toEqual(['rejected', 'fulfilled']);
});
