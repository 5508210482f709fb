import { ApiError } from '../http/errors.ts';
import { detectFormat } from './detectFormat.ts';
import { extractDocxLines } from './extract/extractDocxLines.ts';
import { extractPdfLines } from './extract/extractPdfLines.ts';
import { extractTextLines } from './extract/extractTextLines.ts';
import type { Line } from './extract/line.ts';
import { MAX_JSON_LENGTH, MAX_PAGE_COUNT, MAX_TEXT_LENGTH } from './limits.ts';
import { normalizeJsonResume } from './normalizeJsonResume.ts';
import { parseLines } from './parse/parseLines.ts';
import type { ParsedResume, ResumeImportResult } from './schemas.ts';

/** JSON that is copied from a chat or an editor comes with these lines. */
const FENCE_OR_COMMENT_LINE = /(?<=^|\n)[ \t]*(```|\/\/).*/g;
const JSON_START = /^\s*(\{|\[\s*[{\]])/;

function assertLength(length: number, maxLength: number): void {
  if (length <= maxLength) return;
  const message = `${length} characters exceed the limit of ${maxLength} (${MAX_PAGE_COUNT} pages)`;
  throw new ApiError('file_too_many_pages', message);
}

function decodeText(file: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(file);
  } catch {
    throw new ApiError('file_unsupported', 'The file is not a PDF, a .docx file or UTF-8 text');
  }
}

function parseDocument(lines: Line[]): ParsedResume {
  const text = lines.map(line => line.text).join('');
  assertLength(text.length, MAX_TEXT_LENGTH);
  if (!/\p{L}/u.test(text))
    throw new ApiError('file_without_text', 'The file has no text; it may be a scan');
  return parseLines(lines);
}

/** Has no time or memory limit of its own: call it through a ParserPool for an uploaded file. */
export async function parseResumeFile(file: Buffer): Promise<ResumeImportResult> {
  const format = detectFormat(file);
  if (format === 'pdf') return { format, ...parseDocument(await extractPdfLines(file)) };
  if (format === 'docx') return { format, ...parseDocument(await extractDocxLines(file)) };

  const text = decodeText(file);
  assertLength(text.length, MAX_JSON_LENGTH);
  const json = text.replace(FENCE_OR_COMMENT_LINE, '');
  if (JSON_START.test(json)) return { format: 'json', ...normalizeJsonResume(json) };
  assertLength(text.length, MAX_TEXT_LENGTH);
  return { format, ...parseDocument(extractTextLines(text)) };
}
