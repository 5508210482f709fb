import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import { Op, type Transaction } from 'sequelize';
import type { Database } from '../database/openDatabase.ts';
import type { Dependencies } from '../dependencies.ts';
import { findEntitlement } from '../entitlement/findEntitlement.ts';
import type { AiQuota } from './schemas.ts';

dayjs.extend(utc);
dayjs.extend(timezone);

const DATE_FORMAT = 'YYYY-MM-DD';
const ALLOWANCE_BY_TIER = {
  free: { period: 'month', limit: 5 },
  pro: { period: 'day', limit: 100 },
} as const;

/** The user's current quota period. Its dates are local to the profile's time zone. */
export interface QuotaWindow extends Omit<AiQuota, 'remaining'> {
  userId: string;
  currentDate: string;
  firstDate: string;
  lastDate: string;
}

export async function findQuotaWindow(
  userId: string,
  dependencies: Dependencies,
): Promise<QuotaWindow> {
  const [{ tier }, profile] = await Promise.all([
    findEntitlement(userId, dependencies),
    dependencies.database.records.findOne({ where: { userId, type: 'profile', id: 'me' } }),
  ]);
  const timeZone = typeof profile?.data?.timeZone === 'string' ? profile.data.timeZone : 'UTC';
  const { period, limit } = ALLOWANCE_BY_TIER[tier];
  const currentDate = dayjs(dependencies.getCurrentTime()).tz(timeZone).format(DATE_FORMAT);
  // Calendar arithmetic runs in UTC, which has no daylight saving time.
  const start = dayjs.utc(currentDate).startOf(period);
  return {
    userId,
    period,
    limit,
    currentDate,
    firstDate: start.format(DATE_FORMAT),
    lastDate: start.endOf(period).format(DATE_FORMAT),
    resetsAt: dayjs.tz(start.add(1, period).format(DATE_FORMAT), timeZone).toISOString(),
  };
}

export async function countUsage(
  { userId, firstDate, lastDate }: QuotaWindow,
  database: Database,
  transaction?: Transaction,
): Promise<{ deliveredCount: number; reservedCount: number }> {
  const rows = await database.aiRequests.findAll({
    attributes: ['deliveryCount'],
    where: {
      userId,
      localDate: { [Op.between]: [firstDate, lastDate] },
      [Op.or]: [{ deliveryCount: { [Op.gt]: 0 } }, { status: 'pending' }],
    },
    transaction,
  });
  const deliveredCount = rows.filter(row => row.deliveryCount > 0).length;
  return { deliveredCount, reservedCount: rows.length - deliveredCount };
}

export async function findQuota(userId: string, dependencies: Dependencies): Promise<AiQuota> {
  const window = await findQuotaWindow(userId, dependencies);
  const { deliveredCount } = await countUsage(window, dependencies.database);
  const { period, limit, resetsAt } = window;
  return { period, limit, remaining: Math.max(0, limit - deliveredCount), resetsAt };
}
