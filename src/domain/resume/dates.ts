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
