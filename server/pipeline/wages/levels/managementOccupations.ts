/** Model-labelled: the management occupation that directs the occupations with a SOC code prefix. */
const MANAGEMENT_CODE_BY_PREFIX: Record<string, string> = {
  '13-102': '11-3061', // Buyers: purchasing managers
  '13-107': '11-3121', // Human resources workers: human resources managers
  '13-1081': '11-3071', // Logisticians: distribution managers
  '13-113': '11-2033', // Fundraisers: fundraising managers
  '13-114': '11-3111', // Compensation specialists: compensation managers
  '13-115': '11-3131', // Training specialists: training managers
  '13-116': '11-2021', // Marketing specialists: marketing managers
  '13-2': '11-3031', // Financial specialists: financial managers
  '15-1': '11-3021', // Computer occupations: information systems managers
  '15-2051': '11-3021', // Data scientists: information systems managers
  '17-1': '11-9041', // Architects: architectural and engineering managers
  '17-2': '11-9041', // Engineers: architectural and engineering managers
  '19-1': '11-9121', // Life scientists: natural sciences managers
  '19-2': '11-9121', // Physical scientists: natural sciences managers
  '21-1': '11-9151', // Counselors and social workers: community service managers
  '25-201': '11-9031', // Preschool teachers: childcare administrators
  '25-202': '11-9032', // Elementary and middle school teachers: school administrators
  '25-203': '11-9032', // Secondary school teachers: school administrators
  '25-205': '11-9032', // Special education teachers: school administrators
  '27-303': '11-2032', // Public relations specialists: public relations managers
  '29-1': '11-9111', // Healthcare practitioners: health services managers
  '41-3': '11-2022', // Sales representatives of services: sales managers
  '41-4': '11-2022', // Wholesale sales representatives: sales managers
};

export function isManagement(occupationCode: string): boolean {
  return occupationCode.startsWith('11-');
}

/** Religious, art, film and music directors are classified outside management. */
const DIRECTOR_CODES = ['21-2021', '27-1011', '27-2012', '27-2041'];

/** True where the occupation's published pay already includes people with a director's title. */
export function includesDirectors(occupationCode: string): boolean {
  return isManagement(occupationCode) || DIRECTOR_CODES.includes(occupationCode);
}

export function indexManagementCodes(occupationCodes: string[]): Record<string, string> {
  return Object.fromEntries(
    Object.entries(MANAGEMENT_CODE_BY_PREFIX).flatMap(([prefix, managementCode]) =>
      occupationCodes.filter(code => code.startsWith(prefix)).map(code => [code, managementCode]),
    ),
  );
}
