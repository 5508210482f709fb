import { fork, type ChildProcess } from 'node:child_process';
import { dirname, extname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { ApiError, type ErrorCode } from '../http/errors.ts';
import type { ResumeImportResult } from './schemas.ts';

export type ParserReply =
  { result: ResumeImportResult } | { error: { code: ErrorCode; message: string } };

const modulePath = fileURLToPath(import.meta.url);
const ENTRY_PATH = join(dirname(modulePath), `parserMain${extname(modulePath)}`);
const LOADER_ARGUMENTS = extname(modulePath) === '.ts' ? ['--import', 'tsx'] : [];

/** A child process that parses one file at a time. It never keeps the server process alive. */
export class ParserProcess {
  private readonly child: ChildProcess;
  private readonly readyPromise: Promise<unknown>;

  constructor(maxMemoryBytes: number) {
    // It gets none of the server's secrets, and its output, which may quote the file, is discarded.
    this.child = fork(ENTRY_PATH, [String(maxMemoryBytes)], {
      cwd: dirname(modulePath),
      env: {},
      execArgv: LOADER_ARGUMENTS,
      serialization: 'advanced',
      stdio: 'ignore',
    });
    this.child.on('error', () => {
      this.stop();
    });
    this.readyPromise = this.waitForMessage();
  }

  get isRunning(): boolean {
    return this.child.connected && !this.child.killed;
  }

  async parseFile(file: Buffer, timeoutMs: number): Promise<ResumeImportResult> {
    if (!(await this.readyPromise)) throw new Error(`${ENTRY_PATH} exited during startup`);
    const timer = setTimeout(() => {
      this.stop();
    }, timeoutMs);
    this.child.send(file);
    const reply = (await this.waitForMessage()) as ParserReply | undefined;
    clearTimeout(timer);
    this.child.unref();
    this.child.channel?.unref();
    if (!reply) throw new ApiError('file_too_complex', 'Parsing exceeded the time or memory limit');
    if ('error' in reply) throw new ApiError(reply.error.code, reply.error.message);
    return reply.result;
  }

  private stop(): void {
    this.child.kill('SIGKILL');
  }

  /** Resolves with undefined when the process ends first. */
  private waitForMessage(): Promise<unknown> {
    return new Promise(resolve => {
      const settle = (message?: unknown): void => {
        this.child.off('message', settle).off('disconnect', settle);
        resolve(message);
      };
      this.child.on('message', settle).on('disconnect', settle);
    });
  }
}
