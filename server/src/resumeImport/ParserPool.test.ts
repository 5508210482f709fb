import { expect, it } from 'vitest';
import { buildPdf } from '../../test/resumeImport/buildFiles.ts';
import { ParserPool } from './ParserPool.ts';

const MEGABYTE = 1024 * 1024;
const textFile = Buffer.from('Ana Ruiz');
const slowPdf = buildPdf(Array(20).fill(Buffer.alloc(4 * MEGABYTE, 'q Q ')));

it('stops a file at the time limit', async () => {
  const pool = new ParserPool({ timeoutMs: 100 });
  await expect(pool.parseFile(slowPdf, 'a')).rejects.toMatchObject({ code: 'file_too_complex' });
});

it('stops a decompression bomb at the memory limit', async () => {
  const pool = new ParserPool({ timeoutMs: 60_000, maxMemoryBytes: 256 * MEGABYTE });
  const bomb = buildPdf([Buffer.alloc(200 * MEGABYTE, ' ')]);
  await expect(pool.parseFile(bomb, 'a')).rejects.toMatchObject({ code: 'file_too_complex' });
});

it('parses a queued file after the file before it was stopped', async () => {
  const pool = new ParserPool({ processCount: 1, timeoutMs: 2000 });
  const results = await Promise.allSettled([
    pool.parseFile(slowPdf, 'a'),
    pool.parseFile(textFile, 'b'),
  ]);
  expect(results.map(result => result.status)).toEqual(['rejected', 'fulfilled']);
});

it('refuses a second concurrent file from one user', async () => {
  const pool = new ParserPool();
  const firstImport = pool.parseFile(textFile, 'a');
  await expect(pool.parseFile(textFile, 'a')).rejects.toMatchObject({ code: 'import_busy' });
  await firstImport;
});

it('refuses a file when the queue is full', async () => {
  const pool = new ParserPool({ processCount: 1, maxQueueLength: 1 });
  const acceptedImports = [pool.parseFile(textFile, 'a'), pool.parseFile(textFile, 'b')];
  await expect(pool.parseFile(textFile, 'c')).rejects.toMatchObject({ code: 'import_busy' });
  await Promise.all(acceptedImports);
});
