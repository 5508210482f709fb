import { useEffect, useState } from 'react';
import type { Resume } from '../../../api/generated';
import { useServices } from '../../../context/ServicesContext';
import { renderDocument } from '../../../domain/resume/render/renderDocument';

/** Prints `resume` as the export does. Undefined while it prints, and null when printing fails. */
export function usePageCount(resume: Resume): number | null | undefined {
  const { pdfExporter } = useServices();
  const [result, setResult] = useState<{ resume: Resume; pageCount: number | null }>();

  useEffect(() => {
    void pdfExporter
      .createPdf(renderDocument(resume))
      .then(pdf => pdf.pageCount)
      .catch(() => null)
      .then(pageCount => setResult({ resume, pageCount }));
  }, [pdfExporter, resume]);

  return result?.resume === resume ? result.pageCount : undefined;
}
