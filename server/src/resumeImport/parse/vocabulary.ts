const createWordPattern = (words: string): RegExp =>
  new RegExp(`(?<!\\p{L})(?:${words.trim().split(/\s+/).join('|')})(?!\\p{L})`, 'iu');

export const JOB_TITLE_WORD = createWordPattern(`
  accountant actuary administrator advis[eo]r agent aide analyst apprentice architect artist
  assistant associate attendant attorney auditor banker barista bartender bookkeeper broker buyer
  captain caregiver carpenter cashier ceo cfo chair chef chief cio clerk cmo coach consultant
  contractor controller coo cook coordinator copywriter counsel(?:l?or)? cto dentist designer
  developer director dispatcher driver editor educator engineer estimator executive fellow foreman
  founder freelancer generalist head inspector instructor intern journalist lawyer lead leader
  lecturer librarian machinist manager marketer mechanic member mentor midwife nurse officer
  operator organi[sz]er owner paralegal (?:para)?medic partner photographer pilot planner plumber practitioner
  president principal producer professor programmer recruiter representative researcher rn server
  solicitor supervisor surgeon surveyor teacher teller tester trainee trainer treasurer tutor
  underwriter volunteer vp waiter waitress welder worker writer senior junior sr jr
  \\p{L}{3,}(?:ician|ologist|apist|acist|alist|entist|egist|onist|omist|ienist)
`);

export const ORGANIZATION_WORD = createWordPattern(`
  inc llc llp ltd limited plc gmbh ag s\\.a b\\.v pty pvt corp corporation company co\\. group holdings
  partners associates agency bank capital centre center clinic hospital healthcare university
  college school academy institute foundation council ministry labs? studios? technologies
  solutions systems services industries consulting logistics airlines hotel restaurant trust
`);

export const SCHOOL_WORD = createWordPattern(`
  univers\\p{L}+ college school academy institut\\p{L}* polytechnic politecnico école escuela
  hochschule conservatory seminary iit mit eth
`);

export const DEGREE_WORD = createWordPattern(`
  bachelor\\S* master\\S* doctor(?:ate)? associate\\S* diploma degree certificate licenciatura ged
  [bm]\\.?(?:a|s|sc|eng|ed|fa|ba|sn|tech|com|e|phil|ph|sw)\\.? ph\\.?d\\.? j\\.?d\\.? m\\.?d\\.? ll\\.?[bm]\\.?
  a\\.?a\\.?s\\.? adn pgce hnd a-levels? apprenticeship
`);

export const PROFICIENCY_WORD = createWordPattern(`
  native fluent bilingual conversational basic beginner elementary intermediate advanced expert
  master proficient proficiency professional working mother [abc][12]
`);
