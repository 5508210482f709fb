import fc from 'fast-check';
import { bundledDataset } from '../../services/bundledDataset';
import { findRelatedOccupations, matchTitle, searchOccupations, suggestTitles } from './matchTitle';

const ACCOUNTANTS = '13-2011';
const MARKETING_MANAGERS = '11-2021';
const REGISTERED_NURSES = '29-1141';
const SOFTWARE_DEVELOPERS = '15-1252';

function getMatchedCode(title) {
  const { status, occupations } = matchTitle(bundledDataset, title);
  return status === 'matched' ? occupations[0].code : status;
}

const getCodes = occupations => occupations.map(({ code }) => code);

describe('matchTitle', () => {
  test.each([
    ['an abbreviation', 'RN', REGISTERED_NURSES],
    ['an abbreviation with periods', 'C.P.A.', ACCOUNTANTS],
    ['an abbreviation with a grade', 'SWE II', SOFTWARE_DEVELOPERS],
    ['an abbreviated head noun', 'Vet Tech', '29-2056'],
    ['the same abbreviation as a modifier', 'Tech Writer', '27-3042'],
    ['a plural', 'Secretaries', '43-6014'],
    ['a possessive', 'Physician’s Assistant', '29-1071'],
    ['an inverted title', 'Manager, Marketing', MARKETING_MANAGERS],
    ['a title with "of"', 'Head of Marketing', MARKETING_MANAGERS],
    ['missing letters', 'sofware enginer', SOFTWARE_DEVELOPERS],
    ['swapped letters', 'Acocuntant', ACCOUNTANTS],
    ['two typos in a long word', 'Recepsionnist', '43-4171'],
    ['a British spelling', 'Paediatrician', '29-1221'],
    ['a British job name', 'Lorry Driver', '53-3032'],
    ['accents and capitals', ' CAFÉ  MANAGER ', '11-9051'],
    ['a long title', 'Sr. Software Engineer, Payments Platform (Remote)', SOFTWARE_DEVELOPERS],
    ['a job before its workplace', 'Registered Nurse, Clinic', REGISTERED_NURSES],
    ['a lecturer to a university subject', 'Chemistry Lecturer', '25-1052'],
    ['the first job of two', 'Receptionist/Admin Assistant', '43-4171'],
    ['the modifier nearest to the head noun', 'Marketing Project Manager', '13-1082'],
    ['a field without a head noun', 'Accounts Payable', '43-3031'],
    ['an unlisted title by its field', 'Donor Stewardship Associate', '13-1131'],
    ['an assistant, not the person assisted', 'Executive Assistant to the CEO', '43-6011'],
    ['a chief officer', 'CEO', '11-1011'],
    ['a lead to the same occupation, not to its supervisors', 'Lead Cashier', '41-2011'],
  ])('matches %s', (_case, title, expectedCode) => {
    expect(getMatchedCode(title)).toBe(expectedCode);
  });

  test.each(['Manager', 'Senior Analyst', 'Associate Director', 'Engineer II', 'Intern'])(
    'offers choices for the vague title %s',
    title => {
      const { status, occupations } = matchTitle(bundledDataset, title);
      expect(status).toBe('vague');
      expect(occupations.length).toBeGreaterThan(3);
    },
  );

  test.each(['', 'asdfgh', '12345', 'Senior', 'Unicorn Wrangler', 'Xyzzy Manager', '软件工程师'])(
    'reports "%s" as unknown',
    title => {
      expect(getMatchedCode(title)).toBe('unknown');
    },
  );

  test('gives near matches for an unknown title', () => {
    const { status, occupations } = matchTitle(bundledDataset, 'Dragon Tamer');
    expect(status).toBe('unknown');
    expect(occupations[0].title).toBe('Animal Trainers');
  });

  test.each([
    ['Junior Accountant', 'entry'],
    ['Entry-Level Accountant', 'entry'],
    ['Marketing Intern', 'entry'],
    ['Accountant I', 'entry'],
    ['Accountant II', 'mid'],
    ['Accountant III', 'senior'],
    ['Senoir Accountant', 'senior'],
    ['Senior Accountant I', 'senior'],
    ['Staff Software Engineer', 'lead'],
    ['Principal Data Scientist', 'lead'],
    ['Tech Lead', 'lead'],
    ['Senior Director of Sales', 'executive'],
    ['Head of Marketing', 'executive'],
    ['CFO', 'executive'],
  ])('preselects the level of %s as %s', (title, expectedLevel) => {
    expect(matchTitle(bundledDataset, title).level).toBe(expectedLevel);
  });

  test.each([
    ['Staff Nurse', REGISTERED_NURSES],
    ['Staff Accountant', ACCOUNTANTS],
    ['Account Executive', '41-3091'],
    ['Executive Assistant', '43-6011'],
    ['Art Director', '27-1011'],
    ['Funeral Director', '39-4031'],
    ['School Principal', '11-9032'],
    ['Lead Generation Specialist', '41-3091'],
    ['Shift Lead', '35-1012'],
    ['Senior Care Aide', '31-1120'],
    ['Junior High Teacher', '25-2022'],
    ['Teacher, Grade 3', '25-2021'],
  ])('reads no level into %s', (title, expectedCode) => {
    const { occupations, level } = matchTitle(bundledDataset, title);
    expect([occupations[0].code, level]).toEqual([expectedCode, null]);
  });

  test('gives an occupation whenever the status is not unknown, for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), fc.constantFrom('', ' manager'), (text, head) => {
        const { status, occupations } = matchTitle(bundledDataset, text + head);
        return status === 'unknown' || occupations.length > 0;
      }),
    );
  });
});

describe('suggestTitles', () => {
  test.each([
    ['the start of a title', 'soft', 'Software Engineer'],
    ['words in another order', 'nurse reg', 'Registered Nurse'],
    ['an abbreviation', 'rn', 'Registered Nurse'],
    ['text with a typo', 'sofware eng', 'Software Engineer'],
    ['text after a seniority word', 'senior data sc', 'Senior Data Scientist'],
  ])('completes %s', (_case, query, expectedTitle) => {
    expect(suggestTitles(bundledDataset, query)[0]).toBe(expectedTitle);
  });

  test('suggests nothing for text without letters', () => {
    expect(suggestTitles(bundledDataset, ' (* ')).toEqual([]);
  });

  test('suggests only titles that the matcher knows', () => {
    const titles = bundledDataset.titles.completions.trim().split('\n');
    expect(titles.filter(title => getMatchedCode(title) === 'unknown')).toEqual([]);
  });
});

describe('searchOccupations', () => {
  test('lists the matched occupation first', () => {
    expect(searchOccupations(bundledDataset, 'RN')[0].code).toBe(REGISTERED_NURSES);
  });

  test('finds an occupation by parts of its name', () => {
    expect(getCodes(searchOccupations(bundledDataset, 'audit accoun'))).toContain(ACCOUNTANTS);
  });
});

test('findRelatedOccupations lists similar occupations without the occupation itself', () => {
  const codes = getCodes(findRelatedOccupations(bundledDataset, REGISTERED_NURSES));
  expect(codes).toContain('29-1171');
  expect(codes).not.toContain(REGISTERED_NURSES);
});
