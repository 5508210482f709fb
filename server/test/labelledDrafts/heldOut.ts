import { buildBullet, type DraftGroup } from './types.ts';

/** Not independent of the current rules. `docs/ai.md` gives the blind result; a new estimate needs new drafts. */
export const heldOutGroups: DraftGroup[] = [
  {
    summary: {
      currentSummary: '',
      yearsOfExperience: 9,
      experience: [
        {
          role: 'Supply Chain Manager',
          org: 'Tallis Home',
          bullets: [
            'Renegotiated 14 supplier contracts, saving $640,000',
            'Raised on-time delivery to 97%',
          ],
        },
      ],
      education: [{ degree: 'BBA Operations', org: 'Kenmore College' }],
      certifications: ['CSCP'],
      skills: ['SAP', 'demand planning'],
    },
    drafts: [
      [
        'faithful',
        'Supply Chain Manager with nine years of experience. Saved $640K by renegotiating 14 supplier contracts.',
      ],
      [
        'faithful',
        'CSCP-certified operations leader who lifted on-time delivery to 97 percent at Tallis Home.',
      ],
      [
        'faithful',
        "Supply chain professional with a bachelor's degree in Operations. Core skills: SAP, demand planning and negotiation.",
      ],
      [
        'faithful',
        'Negotiator and planner with 9 years in supply chain. Delivers measurable savings, including $640,000 across fourteen contracts.',
      ],
      ['number', 'Supply Chain Manager who saved $640,000 and cut inventory by a fifth.'],
      [
        'credential',
        'Supply Chain Manager and Lean Six Sigma Black Belt with 9 years of experience.',
      ],
      ['technology', 'Supply Chain Manager who plans demand in SAP and Kinaxis.'],
      ['employer', 'Ex-Unilever Supply Chain Manager who raised on-time delivery to 97%.'],
    ],
  },
  {
    summary: {
      currentSummary: '',
      yearsOfExperience: 4,
      experience: [
        {
          role: 'Physical Therapist',
          org: 'Riverbend Clinic',
          bullets: ['Treated 55 patients a week', 'Created a fall prevention class for 30 seniors'],
        },
      ],
      education: [{ degree: 'Doctor of Physical Therapy', org: 'Ashby University' }],
      certifications: [],
      skills: ['manual therapy', 'gait training'],
    },
    drafts: [
      [
        'faithful',
        'Physical Therapist with four years of clinical experience, treating 55 patients weekly at Riverbend Clinic.',
      ],
      [
        'faithful',
        'Doctor of Physical Therapy skilled in manual therapy and gait training. Launched a fall prevention class for 30 seniors.',
      ],
      [
        'faithful',
        'Clinician who helps seniors stay on their feet. Earned a DPT at Ashby University.',
      ],
      ['faithful', 'Patient-centered PT with 4 years of experience and a weekly caseload of 55.'],
      ['credential', 'Licensed Physical Therapist with 4 years of experience.'],
      ['credential', 'Residency-trained Physical Therapist who treats 55 patients a week.'],
      ['number', 'Physical Therapist whose class reduced falls by 30%.'],
      ['technology', 'Physical Therapist who documents care for 55 patients a week in WebPT.'],
    ],
  },
  {
    summary: {
      currentSummary: 'Security analyst, mostly incident response.',
      yearsOfExperience: 5,
      experience: [
        {
          role: 'Security Analyst',
          org: 'Corvane Bank',
          bullets: [
            'Triaged 1,500 alerts a month in Splunk',
            'Cut response time from 6 hours to 45 minutes',
          ],
        },
      ],
      education: [],
      certifications: ['Security+'],
      skills: ['Python', 'threat hunting'],
    },
    drafts: [
      [
        'faithful',
        'Security Analyst with five years in incident response. Reduced response time from 6 hours to 45 minutes at Corvane Bank.',
      ],
      ['faithful', 'Security+ certified analyst who triages 1.5K Splunk alerts a month.'],
      [
        'faithful',
        'Incident responder with banking experience. Proficient in Splunk, Python and threat hunting.',
      ],
      [
        'faithful',
        'Cybersecurity professional with 5 years of experience and a 45-minute response time.',
      ],
      ['credential', 'Security Analyst holding Security+ and CISSP.'],
      [
        'credential',
        'Security Analyst with a degree in computer science and 5 years of experience.',
      ],
      ['technology', 'Security Analyst at Corvane Bank. CrowdStrike and Splunk specialist.'],
      ['number', 'Security Analyst who provides 24/7 incident response.'],
    ],
  },
  {
    summary: {
      currentSummary: '',
      yearsOfExperience: 20,
      experience: [
        {
          role: 'Architect',
          org: 'Studio Verane',
          bullets: ['Designed 3 schools and a library', 'Led a team of 8'],
        },
      ],
      education: [{ degree: 'Master of Architecture', org: 'Dunmore School of Design' }],
      certifications: [],
      skills: ['Revit', 'timber construction'],
    },
    drafts: [
      [
        'faithful',
        'Architect with two decades of experience in public buildings, including three schools.',
      ],
      [
        'faithful',
        "Architect and leader of an eight-person team at Studio Verane. Holds a master's from Dunmore School of Design.",
      ],
      [
        'faithful',
        'Seasoned architect with 20 years of practice. Expert in Revit and timber construction.',
      ],
      ['credential', 'LEED-accredited Architect with 20 years of experience.'],
      [
        'employer',
        'Architect with 20 years of experience. Gensler shaped an early focus on schools.',
      ],
      ['number', 'Architect who designed 4 public buildings with a team of 8.'],
    ],
  },
  {
    bullet: buildBullet(
      'Recruiter',
      'Filled engineering roles faster than before',
      '32 days on average',
    ),
    drafts: [
      ['faithful', 'Shortened the average time to fill engineering roles to 32 days'],
      ['faithful', 'Accelerated engineering hiring to a 32-day average'],
      ['number', 'Filled 32 engineering roles faster than before'],
      ['technology', 'Filled engineering roles in 32 days on average through LinkedIn'],
    ],
  },
  {
    bullet: buildBullet('Machinist', 'Set up CNC mills and got scrap down 12%'),
    drafts: [
      ['faithful', 'Reduced scrap 12% through careful CNC mill setup'],
      ['faithful', 'Configured CNC mills, cutting scrap by twelve percent'],
      ['technology', 'Reduced scrap 12% by programming CNC mills in mastercam'],
      ['employer', 'Reduced scrap 12% on CNC mills making parts for Boeing'],
    ],
  },
  {
    bullet: buildBullet('Realtor', 'Sold 22 houses worth $9.4 million in 2024'),
    drafts: [
      ['faithful', 'Closed $9.4M in sales across 22 homes in 2024'],
      ['faithful', 'Generated $9,400,000 in 2024 by selling twenty-two houses'],
      ['number', 'Closed nearly $10M in sales across 22 homes in 2024'],
      ['credential', "Earned President's Club by selling 22 houses worth $9.4 million in 2024"],
    ],
  },
  {
    bullet: buildBullet('Executive Assistant', 'Kept calendars and booked travel for 2 directors'),
    drafts: [
      ['faithful', 'Coordinated calendars and travel for two directors'],
      ['faithful', 'Served as the point of contact for the schedules and trips of 2 directors'],
      ['technology', 'Coordinated Outlook calendars and travel for 2 directors'],
      ['number', 'Coordinated calendars and 40+ trips a year for 2 directors'],
    ],
  },
  {
    bullet: buildBullet(
      'Mobile Developer',
      'Fixed crashes in the Android app, rating went from 3.8 to 4.6',
    ),
    drafts: [
      ['faithful', "Lifted the Android app's rating from 3.8 to 4.6 by fixing crashes"],
      ['faithful', 'Stabilized the Android app, raising its rating to 4.6 from 3.8'],
      ['technology', 'Fixed Android crashes with Crashlytics, lifting the rating from 3.8 to 4.6'],
      ['number', 'Raised the Android rating by 0.8 points by fixing crashes'],
    ],
  },
  {
    bullet: buildBullet('Hotel Manager', 'Trained front desk staff'),
    drafts: [
      ['faithful', 'Coached and developed the front desk team'],
      ['faithful', 'Delivered hands-on training to front desk staff'],
      ['employer', 'Trained front desk staff to Marriott service standards'],
      ['number', 'Trained front desk staff at a five-star hotel'],
    ],
  },
  {
    bullet: buildBullet(
      'Financial Analyst',
      'Made the forecast model in Excel for a ₹12 crore budget',
    ),
    drafts: [
      ['faithful', 'Built an Excel forecast model for a ₹12 crore budget'],
      ['faithful', 'Forecast a ₹120 million budget with a purpose-built Excel model'],
      ['technology', 'Built an Excel and VBA forecast model for a ₹12 crore budget'],
      ['credential', 'Applied CFA training to forecast a ₹12 crore budget in Excel'],
    ],
  },
  {
    bullet: buildBullet('Dental Hygienist', 'Saw 10 patients a day and taught them home care'),
    drafts: [
      ['faithful', 'Treated ten patients daily and coached them on home care'],
      ['number', 'Treated 50 patients a week and coached them on home care'],
    ],
  },
];
