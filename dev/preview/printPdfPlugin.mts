import { createRequire } from 'node:module';
import { text as readText } from 'node:stream/consumers';
import { getDocumentProxy } from 'unpdf';
import type { Connect, Plugin } from 'vite';
import type * as PrintPdfModule from '../../scripts/printPdf';
import type { PrintedPdf } from '../../src/services/resumeServices';

// Playwright loads `.ts` files as CommonJS, and finds no named exports in them for an `import`.
const { launchChromium, printPdf } = createRequire(import.meta.url)(
  '../../scripts/printPdf.ts',
) as typeof PrintPdfModule;

async function createPdf(html: string): Promise<PrintedPdf> {
  const browser = await launchChromium();
  try {
    const pdf = await printPdf(browser, html);
    const { numPages } = await getDocumentProxy(new Uint8Array(pdf));
    return { base64: pdf.toString('base64'), pageCount: numPages };
  } finally {
    await browser.close();
  }
}

function addPrintRoute({ middlewares }: { middlewares: Connect.Server }): void {
  middlewares.use('/print-pdf', (request, response, next) => {
    // Another origin cannot send this content type without a CORS preflight.
    if (request.method !== 'POST' || request.headers['content-type'] !== 'text/html') {
      next();
      return;
    }
    readText(request)
      .then(createPdf)
      .then(pdf => response.end(JSON.stringify(pdf)), next);
  });
}

/** `POST /print-pdf` takes HTML and answers with a `PrintedPdf` in JSON. */
export const printPdfPlugin: Plugin = {
  name: 'print-pdf',
  configureServer: addPrintRoute,
  configurePreviewServer: addPrintRoute,
};
