import { chromium, type Browser } from '@playwright/test';
import { CHROMIUM_ARGS, findChromium } from './findChromium';

export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium(), args: CHROMIUM_ARGS });
}

/** Prints with the page size and margins of the document's `@page` rule, as Android's WebView does. */
export async function printPdf(browser: Browser, html: string): Promise<Buffer> {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(html);
    return await page.pdf({ preferCSSPageSize: true, printBackground: true });
  } finally {
    await page.close();
  }
}
