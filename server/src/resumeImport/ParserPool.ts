import { ApiError } from '../http/errors.ts';
import { MAX_FILE_BYTES } from './limits.ts';
import { ParserProcess } from './ParserProcess.ts';
import type { ResumeImportResult } from './schemas.ts';

const DEFAULT_LIMITS = {
  processCount: 2,
  maxQueueLength: 8,
  timeoutMs: 10_000,
  maxMemoryBytes: 512 * 1024 * 1024,
};

/** Parses files in a bounded number of child processes, which start on demand and are reused. */
export class ParserPool {
  private readonly limits: typeof DEFAULT_LIMITS;
  private readonly idleProcesses: ParserProcess[] = [];
  private readonly queue: (() => void)[] = [];
  /** The users with a running or queued import. One each, so that no user occupies every process. */
  private readonly activeUserIds = new Set<string>();

  constructor(limits: Partial<typeof DEFAULT_LIMITS> = {}) {
    this.limits = { ...DEFAULT_LIMITS, ...limits };
  }

  async parseFile(file: Buffer, userId: string): Promise<ResumeImportResult> {
    const { processCount, maxQueueLength } = this.limits;
    if (file.length > MAX_FILE_BYTES)
      throw new ApiError('body_too_large', `The file exceeds ${MAX_FILE_BYTES} bytes`);
    if (this.activeUserIds.has(userId) || this.queue.length >= maxQueueLength)
      throw new ApiError('import_busy', 'Too many imports are running', { retryAfterSeconds: 5 });

    this.activeUserIds.add(userId);
    try {
      if (this.activeUserIds.size > processCount)
        await new Promise<void>(resolve => this.queue.push(resolve));
      return await this.parseInProcess(file);
    } finally {
      this.activeUserIds.delete(userId);
      this.queue.shift()?.();
    }
  }

  private async parseInProcess(file: Buffer): Promise<ResumeImportResult> {
    const idleProcess = this.idleProcesses.pop();
    const parser = idleProcess?.isRunning
      ? idleProcess
      : new ParserProcess(this.limits.maxMemoryBytes);
    try {
      return await parser.parseFile(file, this.limits.timeoutMs);
    } finally {
      if (parser.isRunning) this.idleProcesses.push(parser);
    }
  }
}
