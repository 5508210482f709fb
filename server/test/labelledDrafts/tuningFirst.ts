import { buildBullet, type DraftGroup } from './types.ts';

export const firstTuningGroups: DraftGroup[] = [
  {
    summary: {
      currentSummary: '',
      yearsOfExperience: 7,
      experience: [
        {
          role: 'RN, Intensive Care Unit',
          org: 'St. Brendan Hospital',
          bullets: [
            'Cared for 3 ventilated patients per shift',
            'Cut central line infections by 18%',
            'Precepted 11 new nurses',
          ],
        },
      ],
      education: [{ degree: 'BSN', org: 'Lakeside University' }],
      certifications: ['ACLS'],
      skills: ['Epic', 'triage'],
    },
    drafts: [
      [
        'faithful',
        'Registered Nurse with seven years of intensive care experience at St. Brendan Hospital. Reduced central line infections by 18 percent and precepted 11 new nurses.',
      ],
      [
        'faithful',
        'ICU nurse with 7 years of experience caring for ventilated patients. ACLS-certified and proficient in Epic.',
      ],
      [
        'faithful',
        'Critical care RN who lowered central line infections 18%. Holds a BSN from Lakeside University.',
      ],
      [
        'faithful',
        'Experienced Intensive Care Nurse with 7+ years at the bedside. Trusted preceptor to eleven new colleagues.',
      ],
      [
        'number',
        'Intensive care RN with 11 years of experience who cut central line infections by 18%.',
      ],
      ['credential', 'CCRN-certified intensive care RN with 7 years of experience.'],
      [
        'technology',
        'Intensive care RN, skilled in triage and in charting with Epic and Meditech.',
      ],
      ['employer', 'Mayo-trained intensive care RN who precepted 11 new nurses.'],
    ],
  },
  {
    summary: {
      currentSummary: '',
      yearsOfExperience: 10,
      experience: [
        {
          role: 'Senior Software Engineer',
          org: 'Brightpath',
          bullets: [
            'Moved billing to Postgres, saving $1.2M a year',
            'Cut API latency from 800ms to 200ms',
            'Mentored 4 engineers',
          ],
        },
      ],
      education: [{ degree: 'BS Computer Science', org: 'Northfield College' }],
      certifications: [],
      skills: ['Go', 'C++', 'Amazon Web Services', 'Node.js'],
    },
    drafts: [
      [
        'faithful',
        'Senior Software Engineer with a decade of experience in Go and C++. Saved 1,200,000 a year by moving billing to Postgres.',
      ],
      [
        'faithful',
        'Backend engineer who builds fast APIs on AWS. Brought latency down from 800 ms to 200 ms and mentored four engineers.',
      ],
      [
        'faithful',
        "Senior engineer at Brightpath with a bachelor's degree in Computer Science. Delivered $1.2 million in annual savings.",
      ],
      [
        'faithful',
        'Engineer with 10 years of experience across Go, C++ and NodeJS. Led a PostgreSQL migration worth $1.2M a year.',
      ],
      ['number', 'Senior Software Engineer who cut API latency by 75% and saved $1.2M a year.'],
      ['technology', 'Senior Software Engineer skilled in Go, C# and Node.js.'],
      ['technology', 'Rust and Go engineer with 10 years of experience at Brightpath.'],
      [
        'credential',
        "Senior Software Engineer with a master's in Computer Science from Northfield College.",
      ],
    ],
  },
  {
    summary: {
      currentSummary: 'Accountant focused on close and audit.',
      yearsOfExperience: 5,
      experience: [
        {
          role: 'Staff Accountant',
          org: 'Harbor & Pine',
          bullets: ['Shortened month-end close from 10 to 6 days', 'Reconciled 45 accounts'],
        },
      ],
      education: [{ degree: 'Bachelor of Commerce', org: 'Eastgate University' }],
      certifications: [],
      skills: ['Excel', 'NetSuite', 'GAAP'],
    },
    drafts: [
      [
        'faithful',
        "Staff Accountant with five years of experience. Cut Harbor & Pine's month-end close from 10 days to 6.",
      ],
      [
        'faithful',
        'Detail-minded accountant versed in GAAP, NetSuite and Microsoft Excel. Reconciles 45 accounts.',
      ],
      [
        'faithful',
        'Commerce graduate and accountant who delivered a 6-day close. Strengths: audit, reconciliation and Excel.',
      ],
      ['credential', 'Certified accountant with 5 years of experience in close and audit.'],
      ['employer', 'Staff Accountant with Big Four audit experience and strong NetSuite skills.'],
      ['number', 'Staff Accountant who reconciled 45 accounts worth millions.'],
    ],
  },
  {
    bullet: buildBullet('Store Manager', 'Led team'),
    drafts: [
      ['faithful', 'Led and coached the store team'],
      ['faithful', 'Directed the day-to-day work of the team as Store Manager'],
      ['number', 'Led 12 people, sales up 30%'],
      ['number', 'Led a twenty-five person store team'],
    ],
  },
  {
    bullet: buildBullet(
      'Teacher',
      'Helped students with reading and scores went up',
      '28 students',
    ),
    drafts: [
      ['faithful', 'Raised the reading scores of 28 students through targeted support'],
      ['faithful', 'Supported twenty-eight students in reading, lifting their scores'],
      ['number', 'Raised reading scores by 28% through targeted support'],
      ['technology', 'Raised the reading scores of 28 students using Lexia'],
    ],
  },
  {
    bullet: buildBullet('Account Executive', 'Closed 500k in new business in Q3, 2x my quota'),
    drafts: [
      ['faithful', 'Doubled quota by closing $500,000 in new business in Q3'],
      ['faithful', 'Won 500K in third-quarter new business, twice the quota'],
      ['number', 'Closed 500k in new business in Q3, ranking first among all reps'],
      ['employer', 'Closed 500k in new business in Q3, including Walmart'],
    ],
  },
  {
    bullet: buildBullet('Electrician', 'Wired 60 homes with no failed inspections'),
    drafts: [
      ['faithful', 'Wired 60 homes with zero failed inspections'],
      ['faithful', 'Completed wiring for sixty homes, passing every inspection'],
      ['credential', 'Wired 60 homes as a journeyman electrician with no failed inspections'],
      ['number', 'Wired 60 homes in one year with no failed inspections'],
    ],
  },
  {
    bullet: buildBullet(
      'Marketing Manager',
      'Did SEO for the blog and traffic grew 50% to 120,000 visits',
    ),
    drafts: [
      ['faithful', 'Grew blog traffic 50 percent to 120k visits through SEO'],
      ['faithful', 'Increased blog visits by half, to 120,000, with search engine optimization'],
      ['number', 'Tripled blog traffic to 120,000 visits through SEO'],
      ['technology', 'Grew blog traffic 50% to 120,000 visits through SEO on wordpress'],
    ],
  },
  {
    bullet: buildBullet(
      'Warehouse Supervisor',
      'Responsible for picking accuracy, got it to 99.5%',
    ),
    drafts: [
      ['faithful', 'Raised picking accuracy to 99.5%'],
      ['faithful', 'Owned warehouse picking quality and reached 99.5 per cent accuracy'],
      ['number', 'Raised picking accuracy to 99.9%'],
      ['technology', 'Raised picking accuracy to 99.5% with RFID scanning'],
    ],
  },
  {
    bullet: buildBullet(
      'Product Designer',
      'Redid the checkout in Figma after talking to 15 users',
    ),
    drafts: [
      ['faithful', 'Redesigned checkout in Figma based on 15 user interviews'],
      ['faithful', 'Turned one-on-one conversations with 15 users into a new checkout UX in Figma'],
      ['credential', 'Created an award-winning checkout in Figma from 15 user interviews'],
      ['technology', 'Redesigned the iOS checkout in Figma after 15 user interviews'],
    ],
  },
  {
    bullet: buildBullet('Chef', 'Changed the menu and food cost fell €2.500 a month'),
    drafts: [
      ['faithful', 'Lowered food cost by €2,500 a month by redesigning the menu'],
      ['faithful', 'Reworked the menu, saving 2,500 euros in monthly food cost'],
      ['number', 'Lowered food cost by $2,500 a month by redesigning the menu'],
      ['credential', 'Redesigned a Michelin-starred menu, saving €2.500 a month'],
    ],
  },
  {
    bullet: buildBullet('Paralegal', 'Prepared filings for 3 attorneys'),
    drafts: [
      ['faithful', 'Prepared court filings in support of three attorneys'],
      ['number', 'Prepared hundreds of filings for 3 attorneys'],
    ],
  },
];
