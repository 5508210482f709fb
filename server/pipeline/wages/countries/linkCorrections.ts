export type Classification = 'isco' | 'ukSoc' | 'noc' | 'anzsco' | 'ssyk';

/**
 * Model-labelled from the occupations' titles: the national codes of large occupations that the
 * published crosswalks send mostly to other work, such as data scientists to statistical clerks.
 */
export const LINK_CORRECTIONS: Record<string, Partial<Record<Classification, string[]>>> = {
  // General and Operations Managers
  '11-1021': {
    isco: ['1219', '1321', '1420', '1439'],
    ukSoc: ['1121', '1139', '1150', '1259'],
    noc: ['10029', '60020', '70020', '90010'],
    anzsco: ['1112', '1335', '1421', '1499'],
  },
  // Marketing Managers
  '11-2021': { ukSoc: ['1132', '2432'] },
  // Administrative Services Managers
  '11-3012': { anzsco: ['1321', '5121'] },
  // Financial Managers
  '11-3031': { anzsco: ['1322'] },
  // Human Resources Managers
  '11-3121': { noc: ['10011'] },
  // Construction Managers
  '11-9021': { noc: ['70010'] },
  // Architectural and Engineering Managers
  '11-9041': { anzsco: ['1332'] },
  // Compliance Officers
  '13-1041': { isco: ['2422'], ukSoc: ['2482'] },
  // Project Management Specialists
  '13-1082': {
    isco: ['2421'],
    ukSoc: ['2440'],
    noc: ['11201', '21222', '70010'],
    anzsco: ['2247', '5111'],
  },
  // Fundraisers
  '13-1131': { isco: ['2432'], ukSoc: ['3554'] },
  // Market Research Analysts and Marketing Specialists
  '13-1161': { noc: ['11202', '41402'] },
  // Business Operations Specialists, All Other
  '13-1199': { noc: ['11201', '41402', '41405'] },
  // Accountants and Auditors
  '13-2011': { anzsco: ['2211'] },
  // Financial Specialists, All Other
  '13-2099': { isco: ['2413'] },
  // Computer Systems Analysts
  '15-1211': { noc: ['21221', '21222'] },
  // Computer Network Architects
  '15-1241': { noc: ['21311'] },
  // Software Developers
  '15-1252': { noc: ['21231', '21232'] },
  // Web and Digital Interface Designers
  '15-1255': { ukSoc: ['2141'] },
  // Data Scientists
  '15-2051': {
    isco: ['2120', '2511'],
    ukSoc: ['2133', '2433'],
    noc: ['21211'],
    anzsco: ['2241', '2611'],
  },
  // Electrical Engineers
  '17-2071': { anzsco: ['2333'] },
  // Mechanical Engineers
  '17-2141': { anzsco: ['2335'] },
  // Educational, Guidance, and Career Counselors and Advisors
  '21-1012': { anzsco: ['2721'] },
  // Substance Abuse, Behavioral Disorder, and Mental Health Counselors
  '21-1018': { ukSoc: ['2469', '3224'], anzsco: ['2721'] },
  // Child, Family, and School Social Workers
  '21-1021': { anzsco: ['2725'] },
  // Healthcare Social Workers
  '21-1022': { anzsco: ['2725'] },
  // Mental Health and Substance Abuse Social Workers
  '21-1023': { anzsco: ['2725'] },
  // Social and Human Service Assistants
  '21-1093': { anzsco: ['4117'] },
  // Lawyers
  '23-1011': { ukSoc: ['2412'], anzsco: ['2713'] },
  // Elementary School Teachers, Except Special Education
  '25-2021': { anzsco: ['2412'] },
  // Middle School Teachers, Except Special and Career/Technical Education
  '25-2022': { anzsco: ['2413'] },
  // Secondary School Teachers, Except Special and Career/Technical Education
  '25-2031': { anzsco: ['2414'] },
  // Special Education Teachers, Kindergarten and Elementary School
  '25-2052': { noc: ['41221'] },
  // Special Education Teachers, Secondary School
  '25-2058': { noc: ['41220'] },
  // Librarians and Media Collections Specialists
  '25-4022': { anzsco: ['2246'] },
  // Public Relations Specialists
  '27-3031': { noc: ['11202'], anzsco: ['2253'] },
  // Dentists, General
  '29-1021': { noc: ['31110'] },
  // Occupational Therapists
  '29-1122': { ukSoc: ['2222'], noc: ['31203'], anzsco: ['2524'] },
  // Physical Therapists
  '29-1123': { noc: ['31202'] },
  // Retail Salespersons
  '41-2031': { anzsco: ['6211'] },
  // Sales Representatives of Services, Except Advertising, Insurance, Financial Services, and Travel
  '41-3091': { noc: ['62100', '64101'] },
  // Executive Secretaries and Executive Administrative Assistants
  '43-6011': { anzsco: ['5211'] },
};
