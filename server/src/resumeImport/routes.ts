import { defineEndpoint, type Resource } from '../http/endpoint.ts';
import { ApiError } from '../http/errors.ts';
import { MAX_BASE64_LENGTH } from './limits.ts';
import { ParserPool } from './ParserPool.ts';
import { JsonResume, ResumeImportRequest, ResumeImportResult, UnplacedText } from './schemas.ts';

/** Room for the JSON keys, and for base64 that is wrapped into lines. */
const MAX_BODY_BYTES = Math.ceil(MAX_BASE64_LENGTH * 1.1);

const parserPool = new ParserPool();

function decodeContent({ encoding, content }: ResumeImportRequest): Buffer {
  if (encoding === 'text') return Buffer.from(content);
  if (/[^A-Za-z0-9+/=\r\n]/.test(content))
    throw new ApiError('invalid_request', 'content: is not base64', { field: 'content' });
  return Buffer.from(content, 'base64');
}

const importResume = defineEndpoint({
  operationId: 'importResume',
  summary: 'Convert a PDF, Word, JSON Resume or text file to JSON Resume, without storing it',
  method: 'post',
  path: '/resume-imports',
  access: 'user',
  body: ResumeImportRequest,
  maxBodyBytes: MAX_BODY_BYTES,
  result: ResumeImportResult,
  handle: ({ caller, body }) => parserPool.parseFile(decodeContent(body), caller.userId),
});

export const resumeImportResource: Resource = {
  endpoints: [importResume],
  schemas: { JsonResume, UnplacedText, ResumeImportRequest, ResumeImportResult },
};
