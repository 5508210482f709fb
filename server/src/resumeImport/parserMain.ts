// The entry point of a ParserProcess. Its argument is the memory limit in bytes.
import { Worker } from 'node:worker_threads';
import { ApiError } from '../http/errors.ts';
import { parseResumeFile } from './parseResumeFile.ts';
import type { ParserReply } from './ParserProcess.ts';

// V8's heap limit does not count the buffers that decompression fills, and parsing blocks the main
// thread. So a second thread watches the resident memory, and whether the server is still running.
const WATCHDOG_SOURCE = `
  const { maxMemoryBytes, serverPid } = require('node:worker_threads').workerData;
  setInterval(() => {
    if (process.memoryUsage.rss() > maxMemoryBytes || process.ppid !== serverPid)
      process.kill(process.pid, 'SIGKILL');
  }, 50);`;

async function createReply(file: Buffer): Promise<ParserReply> {
  try {
    return { result: await parseResumeFile(file) };
  } catch (error) {
    if (error instanceof ApiError) return { error: { code: error.code, message: error.message } };
    // The server logs this message, so it has the top stack frame but no text that may quote the file.
    const frames = error instanceof Error ? error.stack?.match(/^ +at .*/gm) : [];
    const message = `The resume parser failed ${frames?.[0]?.trim() ?? ''}`;
    return { error: { code: 'internal_error', message } };
  }
}

new Worker(WATCHDOG_SOURCE, {
  eval: true,
  execArgv: [],
  workerData: { maxMemoryBytes: Number(process.argv[2]), serverPid: process.ppid },
}).unref();

process.on('message', (file: Buffer) => {
  void createReply(file).then(reply => process.send?.(reply));
});
process.send?.('ready');
