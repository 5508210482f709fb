import dayjs from 'dayjs';

/** The `YYYY-MM` month of `date` in the device's time zone. */
export function getLocalMonth(date: Date): string {
  return `${date.getFullYear()}-${String(date.getMonth() + 1).padStart(2, '0')}`;
}

export function getStartOfNextMonth(date: Date): Date {
  return dayjs(date).startOf('month').add(1, 'month').toDate();
}

export function formatMonth(yearMonth: string): string {
  return dayjs(`${yearMonth}-01`).format('MMMM YYYY');
}

export function formatDate(date: string | Date): string {
  return dayjs(date).format('D MMM YYYY');
}

export function formatDayOfMonth(date: Date): string {
  return dayjs(date).format('D\u00a0MMMM');
}
