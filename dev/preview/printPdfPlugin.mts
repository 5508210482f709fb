import { createRequire } from 'node:module';
import { text as readText } from 'node:stream/consumers';
import type { Connect, Plugin } from 'vite';
import type * as PrintPdfModule from '../../scripts/printPdf';

// Playwright loads `.ts` files as CommonJS, and finds no named exports in them for an `import`.
const { launchChromium, printPdf } = createRequire(import.meta.url)(
  '../../scripts/printPdf.ts',
) as typeof PrintPdfModule;

async function printBase64Pdf(html: string): Promise<string> {
  const browser = await launchChromium();
  try {
    return (await printPdf(browser, html)).toString('base64');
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
      .then(printBase64Pdf)
      .then(base64 => response.end(base64), next);
  });
}

/** `POST /print-pdf` takes HTML and answers with a Base64 PDF. */
export const printPdfPlugin: Plugin = {
  name: 'print-pdf',
  configureServer: addPrintRoute,
  configurePreviewServer: addPrintRoute,
};
