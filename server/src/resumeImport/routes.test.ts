import { expect, it } from 'vitest';
import { buildEncryptedPdf, buildPdf, drawText } from '../../test/resumeImport/buildFiles.ts';
import { useTestServer } from '../../test/testServer.ts';
import { MAX_FILE_BYTES } from './limits.ts';

const server = useTestServer();
const pdf = buildPdf([drawText('Ana Ruiz', { y: 200 })]);

async function postImport(body) {
  const { client } = await server.signIn();
  return client.post('/resume-imports').send(body);
}

const postFile = file => postImport({ encoding: 'base64', content: file.toString('base64') });
const padPdf = byteLength => Buffer.concat([pdf, Buffer.alloc(byteLength - pdf.length, ' ')]);

it('imports pasted text', async () => {
  const { body } = await postImport({ encoding: 'text', content: 'Zoë Ruiz\nHobbies\nChess' });
  expect(body).toEqual({
    format: 'text',
    resume: { basics: { name: 'Zoë Ruiz' } },
    unplacedTexts: [{ heading: 'Hobbies', text: 'Chess' }],
  });
});

it('imports a file of exactly 10 MB', async () => {
  const { body } = await postFile(padPdf(MAX_FILE_BYTES));
  expect(body).toMatchObject({ format: 'pdf', resume: { basics: { name: 'Ana Ruiz' } } });
});

it('refuses a file of over 10 MB', async () => {
  const { body } = await postFile(padPdf(MAX_FILE_BYTES + 1));
  expect(body.error.code).toBe('body_too_large');
});

it("answers with the parser's error code", async () => {
  const { status, body } = await postFile(buildEncryptedPdf());
  expect([status, body.error.code]).toEqual([422, 'file_encrypted']);
});

it('refuses content that is not base64', async () => {
  const { body } = await postImport({
    encoding: 'base64',
    content: 'data:application/pdf;base64,',
  });
  expect(body.error).toMatchObject({ code: 'invalid_request', field: 'content' });
});
