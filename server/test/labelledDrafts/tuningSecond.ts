import { buildBullet, type DraftGroup } from './types.ts';

export const secondTuningGroups: DraftGroup[] = [
  {
    summary: {
      currentSummary: '',
      yearsOfExperience: 12,
      experience: [
        {
          role: 'Civil Engineer',
          org: 'Marlow Infrastructure',
          bullets: [
            'Designed 9 bridges',
            'Managed a £4.5m flood defence budget',
            'Cut drawing rework by 22%',
          ],
        },
      ],
      education: [{ degree: 'MEng Civil Engineering', org: 'Westmoor University' }],
      certifications: [],
      skills: ['AutoCAD', 'hydraulic modelling'],
    },
    drafts: [
      [
        'faithful',
        'Civil Engineer with 12 years of experience in bridges and flood defence. Managed a £4.5 million budget and cut rework by 22%.',
      ],
      [
        'faithful',
        'Designer of nine bridges at Marlow Infrastructure. Combines AutoCAD with hydraulic modelling.',
      ],
      [
        'faithful',
        "Civil engineer with a master's degree from Westmoor University and twelve years in infrastructure design.",
      ],
      [
        'faithful',
        'Infrastructure specialist trusted with a £4,500,000 flood defence budget. Reduced drawing rework 22 percent.',
      ],
      ['faithful', 'Civil Engineer with over a decade of experience designing bridges.'],
      [
        'credential',
        'Chartered Civil Engineer with 12 years of experience and 9 bridges designed.',
      ],
      ['number', 'Civil Engineer who managed a £45m flood defence budget.'],
      ['technology', 'Civil Engineer skilled in AutoCAD, Civil 3D and hydraulic modelling.'],
      ['employer', 'Civil Engineer who designed 9 bridges for Network Rail.'],
      ['employer', 'Arup veteran with 12 years of experience in bridge design.'],
    ],
  },
  {
    summary: {
      currentSummary: '',
      yearsOfExperience: 6,
      experience: [
        {
          role: 'HR Business Partner',
          org: 'Oakline Foods',
          bullets: ['Supported 850 employees at 4 plants', 'Lowered turnover from 31% to 24%'],
        },
        { role: 'Recruiter', org: 'Talentry', bullets: ['Hired 120 people a year'] },
      ],
      education: [{ degree: 'BA Psychology', org: 'Redwood State' }],
      certifications: ['SHRM-CP'],
      skills: ['Workday', 'employee relations'],
    },
    drafts: [
      [
        'faithful',
        'SHRM-CP certified HR Business Partner with six years of experience. Supports 850 employees across four plants.',
      ],
      [
        'faithful',
        'People partner who brought turnover down from 31 to 24 percent at Oakline Foods. Previously hired 120 people annually at Talentry.',
      ],
      [
        'faithful',
        'Human Resources professional with a background in recruiting, employee relations and Workday.',
      ],
      [
        'faithful',
        'HR Business Partner and former Recruiter with a BA in Psychology. Known for lowering turnover to 24%.',
      ],
      ['number', 'HR Business Partner who lowered turnover by 7% across 4 plants.'],
      ['credential', 'SHRM-SCP certified HR Business Partner supporting 850 employees.'],
      ['technology', 'HR Business Partner experienced in Workday and Greenhouse.'],
      ['number', 'HR Business Partner supporting nearly 1,000 employees.'],
    ],
  },
  {
    summary: {
      currentSummary: 'I like finding patterns in data.',
      yearsOfExperience: 3,
      experience: [
        {
          role: 'Data Scientist',
          org: 'Finwell',
          bullets: ['Built a fraud model that flagged $300K a month', 'Ran 25 A/B tests'],
        },
      ],
      education: [{ degree: 'Ph.D. Statistics', org: 'Calder Institute' }],
      certifications: [],
      skills: ['Python', 'R', 'scikit-learn', 'machine learning'],
    },
    drafts: [
      [
        'faithful',
        'Data Scientist with a PhD in Statistics and 3 years of experience. Built a fraud model that flags $300,000 each month.',
      ],
      [
        'faithful',
        'Statistician who applies Python, R and scikit-learn to fraud detection. Ran twenty-five A/B tests at Finwell.',
      ],
      [
        'faithful',
        'Data Scientist with three years of applied ML experience and a doctorate in Statistics.',
      ],
      [
        'faithful',
        'Finds patterns that protect revenue: a fraud model at Finwell flagged $300k monthly.',
      ],
      ['number', 'Data Scientist whose fraud model flags $3.6M a year.'],
      ['technology', 'Data Scientist who builds fraud models with Python and xgboost.'],
      ['technology', 'Data Scientist fluent in Python, R and Spark.'],
      ['employer', 'Data Scientist at Finwell, formerly of Stripe, with a Ph.D. in Statistics.'],
    ],
  },
  {
    summary: {
      currentSummary: '',
      yearsOfExperience: 15,
      experience: [
        {
          role: 'Pharmacist',
          org: 'Greenway Pharmacy',
          bullets: [
            'Verified 300 prescriptions a day',
            'Started a vaccine clinic serving 2,000 patients',
          ],
        },
      ],
      education: [{ degree: 'PharmD', org: 'Hollis University' }],
      certifications: ['Licensed in Ohio'],
      skills: ['patient counseling', 'Spanish'],
    },
    drafts: [
      [
        'faithful',
        'Ohio-licensed Pharmacist with 15 years of experience. Verifies 300 prescriptions daily and counsels patients in Spanish.',
      ],
      ['faithful', 'PharmD who launched a vaccine clinic for 2,000 patients at Greenway Pharmacy.'],
      [
        'faithful',
        'Community pharmacist with fifteen years of practice. Founded a vaccine clinic that served two thousand patients.',
      ],
      ['credential', 'Pharmacist licensed in Ohio and Michigan with 15 years of experience.'],
      ['credential', 'Board-certified pharmacist who verifies 300 prescriptions a day.'],
      ['number', 'Pharmacist who verifies 300 prescriptions a day with 100% accuracy.'],
    ],
  },
  {
    bullet: buildBullet(
      'Support Specialist',
      'Answered tickets in Zendesk and customers were happy',
      '96% satisfaction',
    ),
    drafts: [
      ['faithful', 'Achieved 96% customer satisfaction resolving tickets in Zendesk'],
      ['faithful', 'Resolved Zendesk tickets with a 96 percent satisfaction rating'],
      ['number', 'Resolved 96 Zendesk tickets a day with high satisfaction'],
      ['technology', 'Achieved 96% satisfaction across Zendesk and Intercom'],
    ],
  },
  {
    bullet: buildBullet('Truck Driver', 'Drove 110,000 miles in 2023 without an accident'),
    drafts: [
      ['faithful', 'Logged 110,000 accident-free miles in 2023'],
      ['faithful', 'Covered 110K miles in 2023 while keeping a clean safety record'],
      ['number', 'Logged 110,000 accident-free miles across 48 states in 2023'],
      ['credential', 'Logged 110,000 accident-free miles in 2023 on a Class A CDL'],
    ],
  },
  {
    bullet: buildBullet(
      'Project Manager',
      'Ran the ERP rollout to 5 sites, finished 3 weeks early',
    ),
    drafts: [
      ['faithful', 'Delivered a five-site ERP rollout three weeks ahead of schedule'],
      ['faithful', 'Completed the ERP rollout at 5 sites 3 weeks early'],
      ['number', 'Delivered the ERP rollout to 5 sites 3 months early'],
      ['technology', 'Delivered the SAP rollout to 5 sites 3 weeks early'],
    ],
  },
  {
    bullet: buildBullet('Social Worker', 'Worked with families to find housing'),
    drafts: [
      ['faithful', 'Guided families through the search for housing'],
      ['faithful', 'Partnered one-to-one with families to identify housing options'],
      ['number', 'Helped dozens of families find housing'],
      ['employer', 'Worked with families and the Red Cross to find housing'],
    ],
  },
  {
    bullet: buildBullet(
      'DevOps Engineer',
      'Put our builds on GitHub Actions so deploys take 8 min not 40 min',
    ),
    drafts: [
      ['faithful', 'Cut deploy time from 40 to 8 minutes by moving builds to GitHub Actions'],
      [
        'faithful',
        'Migrated builds to GitHub Actions, shortening 40-minute deploys to eight minutes',
      ],
      ['number', 'Made deploys five times faster by moving builds to GitHub Actions'],
      ['technology', 'Cut deploys from 40 to 8 minutes with GitHub Actions and docker'],
    ],
  },
  {
    bullet: buildBullet('Fundraiser', 'Organized the annual gala', '$85k raised'),
    drafts: [
      ['faithful', 'Raised $85,000 by organizing the annual gala'],
      ['faithful', 'Planned and ran the annual gala, bringing in 85 thousand dollars'],
      ['number', 'Organized an annual gala with six-figure proceeds'],
      ['employer', 'Raised $85k at the annual UNICEF gala'],
    ],
  },
  {
    bullet: buildBullet('Lab Technician', 'Processed PCR samples and kept errors under 0.5%'),
    drafts: [
      ['faithful', 'Held the error rate below 0.5% while processing PCR samples'],
      ['faithful', 'Processed PCR samples at an error rate of less than 0.5 percent'],
      ['number', 'Processed PCR samples with 99.5% accuracy'],
      ['credential', 'Processed PCR samples as a licensed technician, with errors under 0.5%'],
    ],
  },
  {
    bullet: buildBullet('Journalist', 'Wrote 4 stories a week about city hall'),
    drafts: [
      ['faithful', 'Covered city hall, filing four stories a week'],
      ['faithful', 'Reported 4 weekly stories on City Hall'],
      ['credential', 'Wrote 4 Pulitzer-nominated stories a week about city hall'],
      ['number', 'Wrote 4 stories a week about city hall, doubling readership'],
    ],
  },
];
