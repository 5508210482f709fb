import { expect, it } from 'vitest';
import { removeContactDetails } from './contactDetails.ts';

it.each([
  "o'brien+cv@example.co.uk",
  'zoë@exämple.de',
  '+1 (312) 555-0142',
  '(312) 555-0100',
  '312.555.1000',
  '3125550142',
  '555-0142',
  '555-2000',
  '+44 20 7946 0958',
  '020 7946 0000',
  '06 12 34 56 78',
  '612 345 678',
  '98765 43210',
  '030/1234567',
  'https://example.com/jo',
  'linkedin.com/in/jo',
])('removes %s', contactDetail => {
  expect(removeContactDetails(`Write to ${contactDetail} today`)).toBe('Write to today');
});

it.each([
  'Saved $1,200,000',
  'Saved 1200000',
  'Saved €1.234.567.891',
  'Served 1 234 567 users',
  'Managed IDR 1.200.000.000',
  'Led the team 2018-2020',
  'Led the team (2018 – 2020)',
  'Led the team 03/2018 - 05/2020',
  'Launched on 2020-03-15',
  'Packed 800-1200 orders',
  'Sold 450 (2021)',
  'Passed ISO 27001',
  'Grew sales 18% in 2021. 450 stores joined',
])('keeps "%s"', text => {
  expect(removeContactDetails(text)).toBe(text);
});
