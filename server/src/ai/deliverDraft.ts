import type { Response } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/errors.ts';
import { consumeRateLimit } from '../http/rateLimit.ts';
import { generateDraft, type DraftDefinition } from './generateDraft.ts';
import { confirmReservation, releaseReservation, reserveDraft } from './reservations.ts';

/** Failed requests use no quota but do use the model, so they need a limit of their own. */
const ATTEMPT_RATE_LIMIT = { name: 'ai', maxRequestCount: 200, windowSeconds: 3600 };

class ClientDisconnectedError extends ApiError {
  constructor() {
    super('invalid_request', 'The client closed the connection');
  }
}

/** Aborts at the deadline or when the client disconnects. The abort reason is the error to report. */
function createAbortSignal(response: Response, timeoutMs: number): AbortSignal {
  const controller = new AbortController();
  const timer = setTimeout(() => {
    controller.abort(new ApiError('ai_timeout', `No draft was ready within ${timeoutMs} ms`));
  }, timeoutMs);
  const handleClose = (): void => {
    clearTimeout(timer);
    controller.abort(new ClientDisconnectedError());
  };
  if (response.closed) handleClose();
  else response.once('close', handleClose);
  return controller.signal;
}

function getFailureCode(error: unknown): string {
  if (error instanceof ClientDisconnectedError) return 'client_disconnected';
  return error instanceof ApiError ? error.code : 'internal_error';
}

/** Generates a checked draft and counts it against the quota. Every failure counts nothing. */
export async function deliverDraft<TFacts extends object, TDraft>(
  definition: DraftDefinition<TFacts, TDraft>,
  input: { userId: string; requestId: string; facts: TFacts; response: Response },
  dependencies: Dependencies,
): Promise<TDraft> {
  const { userId, requestId, facts, response } = input;
  const client = dependencies.getAiClient(userId);
  const signal = createAbortSignal(response, client.timeoutMs);
  await consumeRateLimit(dependencies.database.sequelize, ATTEMPT_RATE_LIMIT, userId);
  const reservation = await reserveDraft(
    { userId, id: requestId, kind: definition.prompt.kind, facts },
    dependencies,
  );
  try {
    const draft = await generateDraft(definition, facts, client, signal);
    signal.throwIfAborted();
    await confirmReservation(reservation, dependencies);
    return draft;
  } catch (error) {
    const failure: unknown = signal.aborted ? signal.reason : error;
    await releaseReservation(reservation, getFailureCode(failure), dependencies);
    // The error handler logs no message, and the operator needs the model server's status.
    if (failure instanceof ApiError)
      dependencies.logger.warn(`AI draft failed: ${failure.message}`);
    throw failure;
  }
}
