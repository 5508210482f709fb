import { expect, it } from 'vitest';
import { findDateRange } from './dates.ts';

it.each([
  ['Jan 2021 – Mar 2022', '2021-01', '2022-03'],
  ['September, 2019 to Sept. 2020', '2019-09', '2020-09'],
  ['01/2021-3/2022', '2021-01', '2022-03'],
  ['01.2021 – 03.2022', '2021-01', '2022-03'],
  ['01/21 - 03/22', '2021-01', '2022-03'],
  ['2021-01-15 — 2022-03-01', '2021-01', '2022-03'],
  ['25/01/2021 - 03/25/2022', '2021-01', '2022-03'],
  ["Jan '98 - Mar ’02", '1998-01', '2002-03'],
  ['Jun – Aug 2020', '2020-06', '2020-08'],
  ['2015-2017', '2015', '2017'],
  ['2015–17', '2015', '2017'],
  ['Summer 2018', '2018', '2018'],
  ['2019 – present', '2019', undefined],
  ['MAY 2019 - CURRENT', '2019-05', undefined],
  ['Since 2019', '2019', undefined],
  ['2021-03-01 —', '2021-03', undefined],
])('reads %s', (text, start, end) => {
  const range = findDateRange(text);
  expect([range?.start?.value, range?.end?.value]).toEqual([start, end]);
});

it('keeps only the year when the day and the month could be swapped', () => {
  expect(findDateRange('01/02/2021')?.start).toEqual({ value: '2021', isAmbiguous: true });
});

it('removes a duration together with its range', () => {
  expect(findDateRange('Jan 2021 - Present · 2 yrs 3 mos')?.remainder.trim()).toBe('');
});

it.each(['Saved $2019 a month', 'Served 2000+ clients', 'Room 12019'])(
  'finds no date in %s',
  text => {
    expect(findDateRange(text)).toBeUndefined();
  },
);
