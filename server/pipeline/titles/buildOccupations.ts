import type { Occupation } from '../../src/dataset/files/occupations.ts';
import type { OewsTables } from '../sources/oews.ts';

export function buildOccupations(oews: OewsTables): Occupation[] {
  return oews.national
    .filter(row => row.O_GROUP === 'detailed')
    .map(row => ({ code: row.OCC_CODE, title: row.OCC_TITLE }));
}
