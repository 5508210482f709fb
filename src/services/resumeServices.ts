import type { ComponentType } from 'react';
import type { PrintDocument } from '../domain/resume/render/renderDocument';

export interface PdfExporter {
  /** Resolves to the PDF's bytes in Base64. */
  createPdf(document: PrintDocument): Promise<string>;
}

export interface DocumentViewProps {
  document: PrintDocument;
  accessibilityLabel: string;
  /** A thumbnail shows the top of the document, and neither scrolls nor zooms. */
  isThumbnail?: boolean;
}

export interface ResumeServices {
  pdfExporter: PdfExporter;
  /** Fills its parent, and scales the document to the parent's width. */
  DocumentView: ComponentType<DocumentViewProps>;
}
