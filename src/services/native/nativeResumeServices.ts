import { unlink } from '@dr.pogodin/react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import { queuePdfExports } from '../queuePdfExports';
import type { PdfExporter, ResumeServices } from '../resumeServices';
import { nativeDocumentPicker } from './nativeDocumentPicker';
import { NativeDocumentView } from './NativeDocumentView';

const htmlToPdfExporter: PdfExporter = {
  async createPdf({ html, widthPt, heightPt, marginPt }) {
    const { base64, filePath, numberOfPages } = await generatePDF({
      html,
      width: widthPt,
      height: heightPt,
      // iOS takes its margins from `padding`; Android takes them from the `@page` rule.
      padding: marginPt,
      // The default page on iOS is beige.
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
      // Android adds digits to this name and rejects a short one, so the share sheet names the file.
      fileName: 'resume',
      base64: true,
    });
    await unlink(filePath);
    if (!base64) throw new Error('generatePDF returned no base64 content');
    // Both platforms return numberOfPages as a string, although its declared type is number.
    return { base64, pageCount: Number(numberOfPages) };
  },
};

export const nativeResumeServices: ResumeServices = {
  // A concurrent call is rejected on Android, and replaces the pending promise on iOS.
  pdfExporter: queuePdfExports(htmlToPdfExporter),
  documentPicker: nativeDocumentPicker,
  DocumentView: NativeDocumentView,
};
