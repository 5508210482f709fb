import type { ComponentType } from 'react';
import type { PrintDocument } from '../domain/resume/render/renderDocument';

export interface PrintedPdf {
  base64: string;
  pageCount: number;
}

export interface PdfExporter {
  createPdf(document: PrintDocument): Promise<PrintedPdf>;
}

export interface DocumentViewProps {
  document: PrintDocument;
  accessibilityLabel: string;
  /** A thumbnail shows the top of the document, and neither scrolls nor zooms. */
  isThumbnail?: boolean;
}

export interface PickedDocument {
  name: string;
  /** Null when the file's provider does not say. */
  sizeBytes: number | null;
  readBase64(): Promise<string>;
}

export interface DocumentPicker {
  /** Offers PDF, Word, JSON and text files. Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

export interface ResumeServices {
  documentPicker: DocumentPicker;
  pdfExporter: PdfExporter;
  /** Fills its parent, and scales the document to the parent's width. */
  DocumentView: ComponentType<DocumentViewProps>;
}
