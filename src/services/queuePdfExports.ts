import type { PrintDocument } from '../domain/resume/render/renderDocument';
import type { PdfExporter, PrintedPdf } from './resumeServices';

const EXPORT_TIMEOUT_MS = 30_000;

/** Runs one export at a time, and rejects one that hangs so that the next can start. */
export function queuePdfExports(exporter: PdfExporter): PdfExporter {
  let lastExport: Promise<unknown> = Promise.resolve();

  function createPdfWithTimeout(document: PrintDocument): Promise<PrintedPdf> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => reject(new Error(`The PDF export took over ${EXPORT_TIMEOUT_MS} ms`)),
        EXPORT_TIMEOUT_MS,
      );
      exporter
        .createPdf(document)
        .then(resolve, reject)
        .finally(() => clearTimeout(timer));
    });
  }

  return {
    createPdf(document) {
      const result = lastExport.then(() => createPdfWithTimeout(document));
      lastExport = result.catch(() => undefined);
      return result;
    },
  };
}
