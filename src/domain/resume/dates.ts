import dayjs from 'dayjs';
import type { ResumeDate, ResumeItem } from '../../api/generated';

export type DateRange = Pick<ResumeItem, 'start' | 'end' | 'isCurrent'>;

export function formatResumeDate(date: ResumeDate): string {
  return date.includes('-') ? dayjs(`${date}-01`).format('MMM YYYY') : date;
}

export function formatDateRange({ start, end, isCurrent }: DateRange): string {
  const startText = start && formatResumeDate(start);
  const endText = isCurrent ? 'Present' : end && formatResumeDate(end);
  return [...new Set([startText, endText])].filter(Boolean).join(' – ');
}

/** Compares by year alone when either date has no month. */
function compareDates(left: ResumeDate, right: ResumeDate): number {
  const length = Math.min(left.length, right.length);
  const [leftPart, rightPart] = [left.slice(0, length), right.slice(0, length)];
  return Number(leftPart > rightPart) - Number(leftPart < rightPart);
}

export function isEndBeforeStart({ start, end }: DateRange): boolean {
  return start !== null && end !== null && compareDates(end, start) < 0;
}

const PRESENT = '9999-12';

function getLatestDate({ start, end, isCurrent }: DateRange): ResumeDate | null {
  return isCurrent ? PRESENT : (end ?? start);
}

function isNewer(range: DateRange, other: DateRange): boolean {
  const [end, otherEnd] = [getLatestDate(range), getLatestDate(other)];
  if (end === null || otherEnd === null) return false;
  return (
    compareDates(end, otherEnd) > 0 && compareDates(range.start ?? end, other.start ?? otherEnd) > 0
  );
}

/** An item is out of order when it both starts and ends after an earlier one, so overlaps are valid. */
export function isNewestFirst(ranges: DateRange[]): boolean {
  return ranges.every(
    (range, index) => !ranges.slice(0, index).some(other => isNewer(range, other)),
  );
}

/** By end, then by start; undated items go last. */
export function sortNewestFirst<TRange extends DateRange>(ranges: TRange[]): TRange[] {
  const getSortKey = (range: DateRange): string =>
    `${getLatestDate(range) ?? ''} ${range.start ?? ''}`;
  return [...ranges].sort((left, right) => {
    const [leftKey, rightKey] = [getSortKey(left), getSortKey(right)];
    return Number(leftKey < rightKey) - Number(leftKey > rightKey);
  });
}

function getMonthIndex(date: ResumeDate, defaultMonth: number): number {
  return Number(date.slice(0, 4)) * 12 + (Number(date.slice(5)) || defaultMonth);
}

/** Whole years, without gaps or overlaps. A date without a month counts as the shortest it can mean. */
export function countYearsWorked(ranges: DateRange[], now: Date): number {
  const currentMonth = getMonthIndex(dayjs(now).format('YYYY-MM'), 1);
  const months = new Set<number>();
  for (const { start, end, isCurrent } of ranges) {
    if (start === null) continue;
    const lastMonth = isCurrent ? currentMonth : getMonthIndex(end ?? start, 1);
    for (let month = getMonthIndex(start, 12); month <= Math.min(lastMonth, currentMonth); month++)
      months.add(month);
  }
  return Math.floor(months.size / 12);
}
