import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { onTestFinished } from 'vitest';

/**
 * Writes `files`, keyed by relative path, into a directory that is removed after the calling test.
 * A file whose name ends in `.gz` is compressed.
 */
export function writeTemporaryFiles(files: Record<string, string>) {
  const directory = mkdtempSync(join(tmpdir(), 'worthdial-test-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  for (const [name, text] of Object.entries(files)) {
    mkdirSync(dirname(join(directory, name)), { recursive: true });
    writeFileSync(join(directory, name), name.endsWith('.gz') ? gzipSync(text) : text);
  }
  return directory;
}
