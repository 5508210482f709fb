import JSZip from 'jszip';
import { describe, expect, it } from 'vitest';
import {
  buildCompoundFile,
  buildDocx,
  buildEncryptedPdf,
  buildListItem,
  buildParagraph,
  buildPdf,
  buildRun,
  drawDot,
  drawText,
} from '../../test/resumeImport/buildFiles.ts';
import { parseResumeFile } from './parseResumeFile.ts';

const parseResume = async file => (await parseResumeFile(Buffer.from(await file))).resume;

describe('PDF', () => {
  const heading =
    drawText('Ana Ruiz', { y: 60, size: 20 }) + drawText('Experience', { y: 150, size: 14 });
  const jobHeader =
    drawText('Nurse', { y: 170, isBold: true }) +
    drawText('Acme', { x: 82, y: 170 }) +
    drawText('2019 - 2021', { x: 500, y: 170 });
  const drawBullet = (text, y) => drawDot({ x: 52, y }) + drawText(text, { x: 62, y });

  it('separates a title from an employer by font', async () => {
    const { work } = await parseResume(buildPdf([heading + jobHeader]));
    expect(work).toMatchObject([{ position: 'Nurse', name: 'Acme', startDate: '2019' }]);
  });

  it('recognises a list marker that is drawn as a shape', async () => {
    const { work } = await parseResume(buildPdf([heading + jobHeader + drawBullet('Led 4', 185)]));
    expect(work[0].highlights).toEqual(['Led 4']);
  });

  it('joins a bullet across a footer and a header', async () => {
    const { work } = await parseResume(
      buildPdf([
        heading + jobHeader + drawBullet('Led 4 audits', 660) + drawText('Page 1 of 2', { y: 760 }),
        drawText('Ana Ruiz - Resume', { y: 30 }) + drawText('on two wards', { x: 62, y: 70 }),
      ]),
    );
    expect(work[0].highlights).toEqual(['Led 4 audits on two wards']);
  });

  it('reads two columns one after the other', async () => {
    const drawColumn = (x, texts) =>
      texts.map((text, index) => drawText(text, { x, y: 100 + index * 20 })).join('');
    const sidebar = drawColumn(50, ['SKILLS', 'Triage', 'EMR', 'ACLS', 'Audits']);
    const main = drawColumn(250, ['EXPERIENCE', 'Nurse', 'Acme', '2019 - 2021']);
    const { skills } = await parseResume(buildPdf([sidebar + main]));
    expect(skills).toEqual([{ keywords: ['Triage', 'EMR', 'ACLS', 'Audits'] }]);
  });

  it('puts a letter from a fallback font into its gap', async () => {
    const content =
      drawText('Ren e Ruiz', { y: 200 }) + drawText('e', { x: 68, y: 200, isBold: true });
    expect((await parseResume(buildPdf([content]))).basics.name).toBe('Renee Ruiz');
  });

  it('accepts 20 pages', async () => {
    const { basics } = await parseResume(buildPdf([heading, ...Array(19).fill('')]));
    expect(basics.name).toBe('Ana Ruiz');
  });
});

describe('Word', () => {
  const body =
    buildParagraph(buildRun('Experience')) +
    buildParagraph(buildRun('Acme', { isBold: true }), buildRun(' Nurse, 2019 - 2021')) +
    buildListItem('Led 4 audits');

  it('reads fields by their formatting, and list items as bullets', async () => {
    const { work } = await parseResume(buildDocx(body));
    expect(work).toMatchObject([{ name: 'Acme', position: 'Nurse', highlights: ['Led 4 audits'] }]);
  });

  it('reads contact details from the page header', async () => {
    const headerXml = buildParagraph(buildRun('Ana Ruiz | ana@example.com | Page 1'));
    const { basics } = await parseResume(buildDocx(body, { headerXml }));
    expect(basics).toEqual({ name: 'Ana Ruiz', email: 'ana@example.com' });
  });
});

describe.each([
  ['text', 'Zoë Ruiz\n\nEXPERIENCE\nNurse | Acme | 2019\n• Led 4 audits\n'],
  ['JSON', '{\n"basics": { "name": "Zoë Ruiz" }\n}\n'],
])('%s as people save it', (_format, text) => {
  it.each([
    ['a byte order mark', `\ufeff${text}`],
    ['CRLF line ends', text.replaceAll('\n', '\r\n')],
    ['a code fence', `\`\`\`\n${text}\`\`\`\n`],
    ['decomposed accents', text.normalize('NFD')],
  ])('gives the same result with %s', async (_change, variant) => {
    expect(await parseResume(variant)).toEqual(await parseResume(text));
  });
});

it.each([
  ['a PDF without text', 'file_without_text', buildPdf([drawDot({ x: 50, y: 50 })])],
  ['an empty file', 'file_without_text', ''],
  ['an encrypted PDF', 'file_encrypted', buildEncryptedPdf()],
  ['an encrypted Word file', 'file_encrypted', buildCompoundFile('EncryptedPackage')],
  ['a .doc file', 'file_legacy_word', buildCompoundFile('WordDocument')],
  ['a truncated PDF', 'file_corrupt', buildPdf(['']).subarray(0, 40)],
  ['a truncated Word file', 'file_corrupt', buildDocx('').then(file => file.subarray(0, 200))],
  ['truncated JSON', 'file_corrupt', '{"basics": {'],
  ['a PDF of 21 pages', 'file_too_many_pages', buildPdf(Array(21).fill(''))],
  ['text of over 20 pages', 'file_too_many_pages', 'a'.repeat(120_001)],
  [
    'deeply nested JSON',
    'file_too_complex',
    `{"basics":${'['.repeat(50_000)}${']'.repeat(50_000)}}`,
  ],
  ['JSON that is no resume', 'file_unsupported', '{"version": 1}'],
  [
    'another ZIP archive',
    'file_unsupported',
    new JSZip().file('a', '').generateAsync({ type: 'nodebuffer' }),
  ],
  ['an RTF file', 'file_unsupported', '{\\rtf1 Ana}'],
  ['a JPEG image', 'file_unsupported', Buffer.from('ffd8ffe0', 'hex')],
])('refuses %s with %s', async (_name, code, file) => {
  await expect(parseResume(file)).rejects.toMatchObject({ code });
});
