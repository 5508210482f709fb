import { describe, expect, test } from 'vitest';
import { writeTemporaryFiles } from '../../test/writeTemporaryFiles.ts';
import { listCuratedTitles, readAliases } from './aliases.ts';
import { buildEntries } from './buildEntries.ts';
import { buildRelatedCodes } from './buildRelatedCodes.ts';
import { buildTitles } from './buildTitles.ts';

const [SMALL, LARGE, SUPERVISORS] = ['51-0001', '51-0002', '51-1011'];
const employmentByCode = new Map([
  [SMALL, 1_000],
  [LARGE, 10_000],
  [SUPERVISORS, 100_000],
]);
const lexicon = { genericWords: [], roles: 'maker\t\n', synonyms: '', vocabulary: '' };

const createRow = (source, code, title = 'Widget Maker') => ({ title, code, source });
const createFilings = (count, code) => Array(count).fill(createRow('filing', code));
const findEntry = (rows, curatedTitles = []) =>
  buildEntries(lexicon, rows, curatedTitles, employmentByCode).get('maker:widget');

describe('buildEntries', () => {
  const listings = [createRow('listing', SMALL), createRow('listing', LARGE)];

  test('ranks occupations with equal evidence by employment', () => {
    expect(findEntry(listings).codes).toEqual([LARGE, SMALL]);
  });

  test('ranks an occupation that job holders reported above a larger one', () => {
    expect(findEntry([...listings, createRow('report', SMALL)]).codes[0]).toBe(SMALL);
  });

  test('ranks an occupation that employers filed above a larger one', () => {
    expect(findEntry([...listings, ...createFilings(20, SMALL)]).codes[0]).toBe(SMALL);
  });

  test('leaves out a title that only a few filings use', () => {
    expect(findEntry(createFilings(3, SMALL))).toBeUndefined();
  });

  test('ignores the occupation of a ranked title when the plain title is listed', () => {
    const rows = [
      createRow('listing', SMALL),
      createRow('report', SUPERVISORS, 'Lead Widget Maker'),
    ];
    expect(findEntry(rows).codes).toEqual([SMALL]);
  });

  test('puts a curated occupation before those of the sources', () => {
    const curated = [{ title: 'Widget Makers', codes: [SMALL], kind: 'title' }];
    expect(findEntry(listings, curated).codes).toEqual([SMALL, LARGE]);
  });

  test('rejects two curated titles with one key and different occupations', () => {
    const curated = [
      { title: 'Widget Maker', codes: [SMALL], kind: 'title' },
      { title: 'Maker, Widget', codes: [LARGE], kind: 'title' },
    ];
    expect(() => findEntry([], curated)).toThrow('share the key "maker:widget"');
  });

  test('rejects a curated code that has no wage data', () => {
    const curated = [{ title: 'Widget Maker', codes: ['99-9999'], kind: 'title' }];
    expect(() => findEntry([], curated)).toThrow('99-9999 is not a detailed OEWS code');
  });
});

test('buildRelatedCodes merges occupations that share an OEWS code, by rank', () => {
  const relations = [
    { socCode: '13-1021', relatedSocCode: '13-1022', rank: 1 },
    { socCode: '13-1021', relatedSocCode: '11-3061', rank: 3 },
    { socCode: '13-1022', relatedSocCode: '13-1081', rank: 2 },
  ];
  expect(buildRelatedCodes(relations, new Set(['13-1020', '11-3061', '13-1081']))).toBe(
    '13-1020\t13-1081 11-3061\n',
  );
});

describe('buildTitles', () => {
  function buildFromListing(listingRow) {
    const directory = writeTemporaryFiles({
      'us/onet_31_0_occupation_data.csv': 'O*NET-SOC Code,Title\n29-1141.00,Registered Nurses',
      'us/onet_31_0_job_titles.csv.gz': `O*NET-SOC Code,Job Title\n${listingRow}`,
      'us/onet_31_0_sample_of_reported_titles.csv': 'O*NET-SOC Code,Reported Job Title',
      'us/onet_31_0_related_occupations.csv.gz': 'O*NET-SOC Code,Related O*NET-SOC Code,Index',
      'us/oflc_lca_fy2024_q4_certified.csv.gz': 'JOB_TITLE,SOC_TITLE',
    });
    const national = listCuratedTitles(readAliases())
      .flatMap(({ codes }) => codes)
      .map(code => ({ OCC_CODE: code, O_GROUP: 'detailed', TOT_EMP: 1000 }));
    return buildTitles(directory, { national });
  }

  test('indexes a listed title under the key that the app computes', () => {
    const { entries } = buildFromListing('29-1141.03,Paediatric Flight RN');
    expect(entries).toContain('\nnurse:flight pediatric registered\tl 29-1141\n');
  });

  test('names the file, row and column of a malformed source', () => {
    expect(() => buildFromListing('291141,Flight Nurse')).toThrow(
      'onet_31_0_job_titles.csv.gz, row 2, column O*NET-SOC Code',
    );
  });
});
