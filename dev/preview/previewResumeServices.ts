import axios from 'axios';
import { queuePdfExports } from '../../src/services/queuePdfExports';
import type { PdfExporter, PrintedPdf, ResumeServices } from '../../src/services/resumeServices';
import { getBrowserBehavior } from './browserBehaviors';
import { browserDocumentPicker } from './browserDocumentPicker';
import { BrowserDocumentView } from './BrowserDocumentView';

const SLOW_EXPORT_DELAY_MS = 5000;

/** Posts the HTML to `printPdfPlugin`, which prints it with Chromium. */
const chromiumPdfExporter: PdfExporter = {
  async createPdf({ html }) {
    const behavior = getBrowserBehavior('pdfExport');
    if (behavior === 'fail') throw new Error('pdfExport is set to fail');
    if (behavior === 'slow')
      await new Promise(resolve => setTimeout(resolve, SLOW_EXPORT_DELAY_MS));
    const response = await axios.post<PrintedPdf>('/print-pdf', html, {
      headers: { 'Content-Type': 'text/html' },
    });
    return response.data;
  },
};

export const previewResumeServices: ResumeServices = {
  pdfExporter: queuePdfExports(chromiumPdfExporter),
  documentPicker: browserDocumentPicker,
  DocumentView: BrowserDocumentView,
};
