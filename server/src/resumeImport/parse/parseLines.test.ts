import { describe, expect, it } from 'vitest';
import { extractTextLines } from '../extract/extractTextLines.ts';
import { parseLines } from './parseLines.ts';

const parseText = text => parseLines(extractTextLines(text));
const parseSection = (heading, text) => parseText(`Ana Ruiz\n\n${heading}\n${text}`).resume;
const parseJobs = text => parseSection('EXPERIENCE', text).work;
const JOB_HEADER = 'Nurse | Mercy Hospital | 2019 - 2021';

describe('contact details', () => {
  it.each(['Zoë Müller-Núñez', "Seán O'Brien", 'Nguyễn Thị Hương', '王小明'])(
    'reads the name %s',
    name => {
      expect(parseText(`Curriculum Vitae\n${name}\na@example.com`).resume.basics.name).toBe(name);
    },
  );

  it.each(['(312) 555-0100', '+44 (0)20 7946 0958', '+91 98765 43210', '06.12.34.56.78'])(
    'reads the phone number %s',
    phone => {
      expect(parseText(`Ana Ruiz\nPhone: ${phone}`).resume.basics.phone).toBe(phone);
    },
  );

  it('splits a line of details', () => {
    const text = "Ana Ruiz\nNurse\nAustin, TX • o'neil@example.com • LinkedIn: linkedin.com/in/ana";
    expect(parseText(text).resume.basics).toEqual({
      name: 'Ana Ruiz',
      label: 'Nurse',
      location: { address: 'Austin, TX' },
      email: "o'neil@example.com",
      profiles: [{ network: 'LinkedIn', url: 'linkedin.com/in/ana' }],
    });
  });
});

describe('headings', () => {
  it.each([
    'work history',
    'Professional Experience:',
    'EMPLOYMENT',
    'E X P E R I E N C E',
    '## Clinical experience',
  ])('recognises %s', heading => {
    expect(parseSection(heading, JOB_HEADER).work).toHaveLength(1);
  });

  it('reads a heading with its content on one line', () => {
    expect(parseText('Ana Ruiz\n\nSkills: Triage, EMR').resume.skills).toEqual([
      { keywords: ['Triage', 'EMR'] },
    ]);
  });

  it('keeps a "Languages" group inside Skills', () => {
    expect(parseSection('SKILLS', 'Languages: Go, SQL').skills).toEqual([
      { name: 'Languages', keywords: ['Go', 'SQL'] },
    ]);
  });

  it('reports the text of a section that the app does not have', () => {
    const text = `Ana Ruiz\n\nEXPERIENCE\n${JOB_HEADER}\n\nEDUCATION\nBSN\n\nFUN FACTS\nRan a marathon`;
    expect(parseText(text).unplacedTexts).toEqual([
      { heading: 'FUN FACTS', text: 'Ran a marathon' },
    ]);
  });
});

describe('jobs', () => {
  it.each([
    'Staff Nurse\nAcme, Inc. | Jan 2021 – Present',
    'Acme, Inc.\tJan 2021 – Present\nStaff Nurse',
    'Staff Nurse at Acme, Inc. (01/2021 - now)',
    'Staff Nurse, Acme, Inc., Austin, TX    January 2021 – Present',
    'Acme, Inc. — Staff Nurse — Jan 2021 to date',
    'Jan 2021 – Present\nStaff Nurse\nAcme, Inc.',
    '**Staff Nurse**, Acme, Inc.\n*Jan 2021 – Present*',
  ])('reads two jobs with the header %j', header => {
    const job = {
      position: 'Staff Nurse',
      name: 'Acme, Inc.',
      startDate: '2021-01',
      endDate: undefined,
      highlights: ['Led 4 audits'],
    };
    expect(parseJobs(`${header}\n- Led 4 audits\n${header}\n- Led 4 audits`)).toMatchObject([
      job,
      job,
    ]);
  });

  it.each(['• ', '•', '- ', '* ', '– ', '▪ ', '➢ ', '✓ ', 'o ', '\uf0b7\t', '1. ', '🔹 '])(
    'removes the list marker %j',
    marker => {
      expect(parseJobs(`${JOB_HEADER}\n${marker}Led 4 audits`)[0].highlights).toEqual([
        'Led 4 audits',
      ]);
    },
  );

  it('joins a wrapped bullet', () => {
    const [job] = parseJobs(`${JOB_HEADER}\n• Led 4 audits of post-\nsurgical care with\nMedicare`);
    expect(job.highlights).toEqual(['Led 4 audits of post-surgical care with Medicare']);
  });

  it('does not start a job at a year inside a bullet', () => {
    expect(parseJobs(`${JOB_HEADER}\n• Top seller, 2019 - 2020`)).toHaveLength(1);
  });

  it('gives each role under one employer that employer', () => {
    const text =
      'Mercy Hospital\nCharge Nurse, 2021 - 2023\n• Led 4\nStaff Nurse, 2019 - 2021\n• Led 2';
    expect(parseJobs(text).map(job => job.name)).toEqual(['Mercy Hospital', 'Mercy Hospital']);
  });

  it('keeps "Achievements" inside its job', () => {
    expect(parseJobs(`${JOB_HEADER}\nAchievements:\n• Led 4`)[0].highlights).toEqual(['Led 4']);
  });

  it('reads a title that is emphasized below its date', () => {
    const text = '**Acme**\n2019 - 2021\n\n**Nurse**\n• Led 4';
    expect(parseJobs(text)).toMatchObject([{ name: 'Acme', position: 'Nurse', startDate: '2019' }]);
  });

  it('orders an unknown title like the other jobs', () => {
    const text = 'Acme | Nurse | 2021\n• Led 4\nGlobex | Sommelier | 2019\n• Led 2';
    expect(parseJobs(text)[1]).toMatchObject({ name: 'Globex', position: 'Sommelier' });
  });

  it('reads a job without dates', () => {
    expect(parseJobs(`${JOB_HEADER}\n• Led 4\nCashier | Acme\n• Led 2`)[1].position).toBe(
      'Cashier',
    );
  });

  it('keeps a bullet over 200 characters whole', () => {
    const bullet = 'Led audits '.repeat(30).trim();
    expect(parseJobs(`${JOB_HEADER}\n• ${bullet}`)[0].highlights).toEqual([bullet]);
  });

  it('keeps jobs past the 15th', () => {
    expect(parseJobs(`${JOB_HEADER}\n• Led 4\n`.repeat(17))).toHaveLength(17);
  });

  it('reports a date whose month is ambiguous', () => {
    expect(
      parseText('Ana Ruiz\nEXPERIENCE\nNurse | Acme | 01/02/2019 - 2021').unplacedTexts,
    ).toEqual([{ heading: 'EXPERIENCE', text: '01/02/2019 - 2021' }]);
  });
});

describe('other sections', () => {
  it('reads a degree', () => {
    expect(
      parseSection('Education', 'Rice University, Houston, TX\nB.S. in Biology, May 2018\nGPA: 3.8')
        .education,
    ).toMatchObject([
      {
        institution: 'Rice University',
        studyType: 'B.S.',
        area: 'Biology',
        endDate: '2018-05',
        score: '3.8',
      },
    ]);
  });

  it('reads one certificate per list item', () => {
    expect(
      parseSection('Licenses & Certifications', '• ACLS – AHA, 2023\n• PALS').certificates,
    ).toEqual([{ name: 'ACLS', issuer: 'AHA', date: '2023' }, { name: 'PALS' }]);
  });

  it('reads languages with their levels', () => {
    expect(parseSection('Languages', 'Spanish (native), French - B2').languages).toEqual([
      { language: 'Spanish', fluency: 'native' },
      { language: 'French', fluency: 'B2' },
    ]);
  });
});
