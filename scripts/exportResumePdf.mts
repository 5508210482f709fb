import { randomUUID } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readJsonResume } from '../src/domain/resume/jsonResume/readJsonResume';
import { renderDocument } from '../src/domain/resume/render/renderDocument';
import { TEMPLATE_IDS } from '../src/domain/resume/templates';
import { launchChromium, printPdf } from './printPdf';
import { runCommand } from './runCommand';

await runCommand(async () => {
  const [inputPath, outputDirectory] = process.argv.slice(2);
  if (!inputPath || !outputDirectory)
    throw new Error('Usage: npm run --silent resume:export-pdf -- RESUME.json OUTPUT_DIRECTORY');

  // TextDecoder removes a byte order mark, which JSON.parse rejects.
  const json = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(inputPath));
  const { resume, omittedValues } = readJsonResume(JSON.parse(json), randomUUID);
  for (const { path, reason } of omittedValues) console.warn(`Not printed (${reason}): ${path}`);

  await mkdir(outputDirectory, { recursive: true });
  const browser = await launchChromium();
  try {
    await Promise.all(
      TEMPLATE_IDS.map(async templateId => {
        const { html } = renderDocument({ ...resume, templateId });
        await writeFile(join(outputDirectory, `${templateId}.pdf`), await printPdf(browser, html));
      }),
    );
  } finally {
    await browser.close();
  }
});
