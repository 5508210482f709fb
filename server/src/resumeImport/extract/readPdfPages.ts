import { getDocumentProxy, getResolvedPDFJS } from 'unpdf';
import { ApiError } from '../../http/errors.ts';
import { MAX_PAGE_COUNT } from '../limits.ts';
import './polyfillArrayBuffer.ts';

/** Text in one font. Coordinates are points from the top left corner of the page. */
export interface TextRun {
  text: string;
  left: number;
  right: number;
  baseline: number;
  fontName: string;
  fontSize: number;
  isBold: boolean;
}

export interface Point {
  x: number;
  y: number;
}

export interface PdfPage {
  width: number;
  height: number;
  runs: TextRun[];
  /** The centres of small shapes. Browsers draw list markers as shapes, not as text. */
  dots: Point[];
}

type DocumentProxy = Awaited<ReturnType<typeof getDocumentProxy>>;
type PageProxy = Awaited<ReturnType<DocumentProxy['getPage']>>;
type PdfJs = Awaited<ReturnType<typeof getResolvedPDFJS>>;
type Matrix = [number, number, number, number, number, number];

const MIN_DOT_SIZE = 1.5;
const MAX_DOT_SIZE = 6.5;

async function findDots(page: PageProxy, pageMatrix: Matrix, pdfJs: PdfJs): Promise<Point[]> {
  const { OPS, Util } = pdfJs;
  const { fnArray, argsArray } = await page.getOperatorList();
  const dots: Point[] = [];
  const savedMatrices: Matrix[] = [];
  let matrix = pageMatrix;
  for (const [index, operator] of fnArray.entries()) {
    const operands = argsArray[index] as unknown[];
    if (operator === OPS.save) savedMatrices.push(matrix);
    if (operator === OPS.restore) matrix = savedMatrices.pop() ?? pageMatrix;
    if (operator === OPS.transform) matrix = Util.transform(matrix, operands) as Matrix;
    if (operator !== OPS.constructPath || operands[0] === OPS.endPath || !operands[2]) continue;

    const [minX = 0, minY = 0, maxX = 0, maxY = 0] = operands[2] as Float32Array;
    const boxMatrix = [maxX - minX, 0, 0, maxY - minY, (minX + maxX) / 2, (minY + maxY) / 2];
    const [width, , , height, x, y] = Util.transform(matrix, boxMatrix) as Matrix;
    const sizes = [Math.abs(width), Math.abs(height)];
    if (sizes.every(size => size >= MIN_DOT_SIZE && size <= MAX_DOT_SIZE)) dots.push({ x, y });
  }
  return dots;
}

/** A font is known only after the page's operator list has been built. */
function getFontName({ commonObjs }: PageProxy, fontId: string): string {
  const font = commonObjs.has(fontId) ? (commonObjs.get(fontId) as { name?: string }) : {};
  return font.name?.replace(/^[A-Z]{6}\+/, '') ?? fontId;
}

/** pdf.js reads wide letter-spacing as spaces: `P R E S E N T`. */
function removeLetterSpacing(text: string): string {
  return /^[\p{L}\d]( [\p{L}\d])+$/u.test(text) ? text.replaceAll(' ', '') : text;
}

async function readPage(page: PageProxy, pdfJs: PdfJs): Promise<PdfPage> {
  const { width, height, transform } = page.getViewport({ scale: 1 });
  const dots = await findDots(page, transform as Matrix, pdfJs);
  const { items } = await page.getTextContent();
  const runs: TextRun[] = [];
  for (const item of items) {
    if (!('str' in item) || item.str.trim() === '') continue;
    const [, , , scaleY, left, baseline] = pdfJs.Util.transform(
      transform,
      item.transform,
    ) as Matrix;
    const fontName = getFontName(page, item.fontName);
    runs.push({
      text: removeLetterSpacing(item.str),
      left,
      right: left + item.width,
      baseline,
      fontName,
      fontSize: Math.round((Math.abs(scaleY) || item.height) * 10) / 10,
      isBold: /bold|black|heavy|demi|CMBX/i.test(fontName),
    });
  }
  return { width, height, runs, dots };
}

function convertPdfError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  return error instanceof Error && error.name === 'PasswordException'
    ? new ApiError('file_encrypted', 'The PDF is password-protected')
    : new ApiError('file_corrupt', 'The PDF cannot be read');
}

export async function readPdfPages(file: Buffer): Promise<PdfPage[]> {
  const pdfJs = await getResolvedPDFJS();
  let document: DocumentProxy | undefined;
  try {
    // With `maxImageSize: 0`, no image is decoded.
    document = await getDocumentProxy(new Uint8Array(file), { maxImageSize: 0, verbosity: 0 });
    if (document.numPages > MAX_PAGE_COUNT) {
      const message = `The PDF has ${document.numPages} pages; the limit is ${MAX_PAGE_COUNT}`;
      throw new ApiError('file_too_many_pages', message);
    }
    const pages: PdfPage[] = [];
    for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++)
      pages.push(await readPage(await document.getPage(pageNumber), pdfJs));
    return pages;
  } catch (error) {
    throw convertPdfError(error);
  } finally {
    await document?.loadingTask.destroy();
  }
}
