import { ApiError } from '../../http/errors.ts';
import { splitFields } from '../parse/fields.ts';
import { findHeadingKind } from '../parse/headings.ts';
import { createLine, DEFAULT_FONT_SIZE, isPageNumber, type Line } from './line.ts';
import { readDocxMargins } from './readDocxMargins.ts';

/** A node of the tree that mammoth passes to `transformDocument`. */
interface DocxNode {
  type: string;
  children?: DocxNode[];
  value?: string;
  styleName?: string | null;
  numbering?: object | null;
  isBold?: boolean;
  isItalic?: boolean;
  fontSize?: number | null;
}

function findNodes(node: DocxNode, type: string): DocxNode[] {
  return (node.children ?? []).flatMap(child =>
    child.type === type ? [child] : findNodes(child, type),
  );
}

function getText(node: DocxNode): string {
  if (node.type === 'tab') return '\t';
  if (node.type === 'break') return '\n';
  return node.value ?? (node.children ?? []).map(getText).join('');
}

const getRunStyle = (run: DocxNode | undefined): string =>
  [run?.isBold, run?.isItalic, run?.fontSize, run?.styleName].join();

/** mammoth does not resolve the font size that a paragraph inherits from its style. */
function estimateFontSize(styleName: string): number {
  if (/^title$/i.test(styleName)) return DEFAULT_FONT_SIZE * 2;
  const headingLevel = /^heading (\d)$/i.exec(styleName)?.[1];
  return DEFAULT_FONT_SIZE + (headingLevel ? Math.max(0, 5 - Number(headingLevel)) : 0);
}

/** Splits a paragraph's runs at its line breaks. */
function splitRuns(paragraph: DocxNode): DocxNode[][] {
  const rows: DocxNode[][] = [[]];
  for (const run of findNodes(paragraph, 'run')) {
    for (const [index, value] of getText(run).split('\n').entries()) {
      if (index > 0) rows.push([]);
      if (value !== '') rows.at(-1)?.push({ ...run, value });
    }
  }
  return rows;
}

function convertParagraph(paragraph: DocxNode): Line[] {
  const styleName = paragraph.styleName ?? '';
  const isHeading = /^(heading|title)/i.test(styleName);
  const isBullet = !isHeading && (!!paragraph.numbering || /bullet/i.test(styleName));
  const runsByRow = splitRuns(paragraph);
  const rows = isBullet ? [runsByRow.flatMap(runs => [...runs, { type: 'tab' }])] : runsByRow;
  return rows.map(runs => {
    const firstRun = runs.find(run => getText(run).trim() !== '');
    const fieldTexts = runs.map((run, index) =>
      getRunStyle(run) === getRunStyle(runs[index - 1]) ? getText(run) : `\t${getText(run)}`,
    );
    return createLine({
      text: runs.map(getText).join('').replace(/ {3,}/g, '\t'),
      fieldText: fieldTexts.join('').replace(/ {3,}/g, '\t'),
      style: `${styleName},${getRunStyle(firstRun)}`,
      fontSize: firstRun?.fontSize ?? estimateFontSize(styleName),
      isBold: isHeading || firstRun?.isBold === true,
      isBullet,
    });
  });
}

/** A row of one-line cells is one line, as if its cells were separated by tabs. */
function convertTableRow(row: DocxNode): Line[] {
  const cells = (row.children ?? []).map(cell => convertNode(cell).filter(line => line.text));
  const lines = cells.flat();
  const [firstLine] = lines;
  if (!firstLine || cells.some(cell => cell.length > 1) || firstLine.isBullet) return lines;
  const text = lines.map(line => line.text).join('\t');
  return [{ ...firstLine, text, fieldText: lines.map(line => line.fieldText).join('\t') }];
}

function convertNode(node: DocxNode): Line[] {
  if (node.type === 'paragraph') return convertParagraph(node);
  if (node.type === 'tableRow') return convertTableRow(node);
  return (node.children ?? []).flatMap(convertNode);
}

async function readBodyLines(file: Buffer): Promise<Line[]> {
  const { default: mammoth } = await import('mammoth');
  let lines: Line[] = [];
  const transformDocument = (document: DocxNode): DocxNode => {
    lines = convertNode(document);
    return { ...document, children: [] };
  };
  await mammoth.convertToHtml({ buffer: file }, { transformDocument });
  return lines;
}

/** Puts header and footer text that the body lacks above the first heading, with the contact details. */
function insertMarginTexts(bodyLines: Line[], marginTexts: string[]): Line[] {
  const bodyFields = new Set(bodyLines.flatMap(line => splitFields(line.text.toLowerCase())));
  const marginLines = [...new Set(marginTexts)].map(text => {
    const fields = splitFields(text).filter(
      field => !isPageNumber(field) && !bodyFields.has(field.toLowerCase()),
    );
    return createLine({ text: fields.join('\t') });
  });
  const headingIndex = bodyLines.findIndex(line => findHeadingKind(line.text));
  return bodyLines.toSpliced(Math.max(headingIndex, 0), 0, ...marginLines);
}

export async function extractDocxLines(file: Buffer): Promise<Line[]> {
  const [bodyLines, marginTexts] = await Promise.all([
    readBodyLines(file),
    readDocxMargins(file),
  ]).catch(() => {
    throw new ApiError('file_corrupt', 'The Word file cannot be read');
  });
  const spacedLines = bodyLines.map((line, index) => ({
    ...line,
    hasGapBefore: bodyLines[index - 1]?.text === '',
  }));
  return insertMarginTexts(spacedLines, marginTexts).filter(line => line.text !== '');
}
