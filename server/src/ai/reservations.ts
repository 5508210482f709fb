import { randomUUID } from 'node:crypto';
import { Op, type Transaction } from 'sequelize';
import { computeKeyedHash } from '../auth/keyedHash.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/errors.ts';
import { AI_TIMEOUT_MS, type DraftKind } from './aiClient.ts';
import type { AiRequestRow } from './model.ts';
import { countUsage, findQuotaWindow, type QuotaWindow } from './quota.ts';

const RESERVATION_LIFETIME_MS = AI_TIMEOUT_MS + 5000;
const RETRY_AFTER_SECONDS = 5;

/** Drafts are not stored, so a reply that was lost in transit is generated again, once. */
const MAX_DELIVERY_COUNT = 2;

export interface DraftRequest {
  userId: string;
  id: string;
  kind: DraftKind;
  facts: object;
}

export type Reservation = Pick<AiRequestRow, 'userId' | 'id' | 'attemptId'>;

async function assertQuotaAvailable(
  window: QuotaWindow,
  { database, getCurrentTime }: Dependencies,
  transaction: Transaction,
): Promise<void> {
  const { deliveredCount, reservedCount } = await countUsage(window, database, transaction);
  if (deliveredCount >= window.limit) {
    const remainingMs = Date.parse(window.resetsAt) - getCurrentTime().getTime();
    throw new ApiError(
      'ai_quota_exceeded',
      `The quota of ${window.limit} drafts per ${window.period} is exhausted`,
      { retryAfterSeconds: Math.ceil(remainingMs / 1000) },
    );
  }
  if (deliveredCount + reservedCount >= window.limit) {
    throw new ApiError('rate_limited', 'Pending requests have reserved the remaining quota', {
      retryAfterSeconds: RETRY_AFTER_SECONDS,
    });
  }
}

function assertRedeliverable(row: AiRequestRow, factsHash: string): void {
  if (row.factsHash !== factsHash) {
    throw new ApiError('ai_request_conflict', 'requestId was delivered for different facts');
  }
  if (row.deliveryCount >= MAX_DELIVERY_COUNT) {
    throw new ApiError('ai_request_conflict', `requestId was delivered ${row.deliveryCount} times`);
  }
}

/** Reserves one draft. A pending attempt with the same id is superseded and can no longer deliver. */
export async function reserveDraft(
  { userId, id, kind, facts }: DraftRequest,
  dependencies: Dependencies,
): Promise<Reservation> {
  const { config, database, getCurrentTime } = dependencies;
  const window = await findQuotaWindow(userId, dependencies);
  const factsHash = computeKeyedHash(config.TOKEN_SECRET, `ai-${kind}`, JSON.stringify(facts));
  const reservation = { userId, id, attemptId: randomUUID() };

  await database.sequelize.transaction(async transaction => {
    // The row lock serializes the reservations of one user across all server processes.
    const user = await database.users.findByPk(userId, { transaction, lock: true });
    if (!user) throw new ApiError('account_deleted', 'The account was deleted');

    const now = getCurrentTime();
    await database.aiRequests.update(
      { status: 'failed', error: 'abandoned' },
      {
        where: { userId, status: 'pending', [Op.or]: [{ id }, { expiresAt: { [Op.lte]: now } }] },
        transaction,
      },
    );

    const previous = await database.aiRequests.findOne({ where: { userId, id }, transaction });
    const delivered = previous?.deliveryCount ? previous : null;
    if (delivered) assertRedeliverable(delivered, factsHash);
    else await assertQuotaAvailable(window, dependencies, transaction);

    await database.aiRequests.upsert(
      {
        ...reservation,
        kind,
        status: 'pending',
        error: null,
        factsHash,
        deliveryCount: delivered?.deliveryCount ?? 0,
        localDate: delivered?.localDate ?? window.currentDate,
        expiresAt: new Date(now.getTime() + RESERVATION_LIFETIME_MS),
      },
      { transaction },
    );
  });
  return reservation;
}

/** Counts the draft, or throws if the reservation has expired or was superseded. */
export async function confirmReservation(
  reservation: Reservation,
  { database }: Dependencies,
): Promise<void> {
  const [rowCount] = await database.aiRequests.update(
    { status: 'done', deliveryCount: database.sequelize.literal('delivery_count + 1') },
    { where: { ...reservation, status: 'pending' } },
  );
  if (rowCount === 0) {
    throw new ApiError('ai_request_conflict', 'The reservation has expired or was superseded');
  }
}

export async function releaseReservation(
  reservation: Reservation,
  error: string,
  { database }: Dependencies,
): Promise<void> {
  await database.aiRequests.update(
    { status: 'failed', error },
    { where: { ...reservation, status: 'pending' } },
  );
}
