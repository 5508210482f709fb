const lightPalette = {
  brand: '#2563EB',
  brandDeep: '#1E40AF',
  onBrand: '#FFFFFF',
  link: '#2563EB',
  inverseLink: '#93C5FD',
  page: '#F9FAFB',
  card: '#FFFFFF',
  inset: '#F3F4F6',
  selected: '#EFF6FF',
  border: '#E5E7EB',
  text: '#111827',
  secondaryText: '#5B6472',
  success: '#15803D',
  successFill: '#DCFCE7',
  warning: '#B45309',
  warningFill: '#FEF3C7',
  ai: '#C2410C',
  aiFill: '#FFF4E6',
  aiAccent: '#FF9800',
  error: '#B91C1C',
  errorFill: '#FEE2E2',
  destructive: '#B91C1C',
  chartLow: '#93C5FD',
  chartMiddle: '#3B82F6',
  chartHigh: '#1E40AF',
  chartTeal: '#14B8A6',
  chartViolet: '#A78BFA',
  chartAmber: '#F59E0B',
};

export type Colors = typeof lightPalette;
export type ColorName = keyof Colors;

const darkPalette: Colors = {
  ...lightPalette,
  link: '#93C5FD',
  inverseLink: '#1D4ED8',
  page: '#111827',
  card: '#1F2937',
  inset: '#374151',
  selected: '#1E3A5F',
  border: '#374151',
  text: '#F9FAFB',
  secondaryText: '#A9B1BD',
  success: '#4ADE80',
  successFill: '#14532D',
  warning: '#FBBF24',
  warningFill: '#4A2A0C',
  ai: '#FDBA74',
  aiFill: '#43290F',
  error: '#FCA5A5',
  errorFill: '#4C1D1D',
  chartLow: '#1D4ED8',
  chartHigh: '#93C5FD',
};

export const colorsByScheme = { light: lightPalette, dark: darkPalette };
export type ColorScheme = keyof typeof colorsByScheme;

/** Foreground and fill pairs that meet 4.5:1 contrast in both schemes. */
export const tones = {
  brand: { foreground: 'link', fill: 'selected' },
  neutral: { foreground: 'secondaryText', fill: 'inset' },
  success: { foreground: 'success', fill: 'successFill' },
  warning: { foreground: 'warning', fill: 'warningFill' },
  ai: { foreground: 'ai', fill: 'aiFill' },
  error: { foreground: 'error', fill: 'errorFill' },
} as const satisfies Record<string, { foreground: ColorName; fill: ColorName }>;

export type Tone = keyof typeof tones;
