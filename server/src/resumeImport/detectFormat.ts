import { ApiError } from '../http/errors.ts';

const ZIP_SIGNATURE = 'PK\x03\x04';
/** The container of Word 97–2003 files, and of password-protected .docx files. */
const COMPOUND_FILE_SIGNATURE = '\xd0\xcf\x11\xe0';
/** PDF readers accept a header anywhere in the first 1,024 bytes. */
const HEADER_LENGTH = 1024;

function createCompoundFileError(file: Buffer): ApiError {
  if (file.includes('EncryptedPackage', 0, 'utf16le'))
    return new ApiError('file_encrypted', 'The Word file is password-protected');
  if (file.includes('WordDocument', 0, 'utf16le'))
    return new ApiError('file_legacy_word', 'The file is in the Word 97-2003 (.doc) format');
  return new ApiError('file_unsupported', 'The file is an Office file, but not a Word document');
}

/** `text` includes JSON, which is recognised after decoding. */
export function detectFormat(file: Buffer): 'pdf' | 'docx' | 'text' {
  const header = file.toString('latin1', 0, HEADER_LENGTH);
  if (header.startsWith(COMPOUND_FILE_SIGNATURE)) throw createCompoundFileError(file);
  if (header.startsWith(ZIP_SIGNATURE)) {
    if (file.includes('word/')) return 'docx';
    throw new ApiError('file_unsupported', 'The file is a ZIP archive without a Word document');
  }
  if (/%PDF-\d/.test(header)) return 'pdf';
  if (/^\s*(\{\\rtf|<!doctype|<html|<\?xml)/i.test(header))
    throw new ApiError('file_unsupported', 'RTF, HTML and XML files are not supported');
  return 'text';
}
