export const spacing = { xs: 4, sm: 8, gap: 12, md: 16, lg: 24, xl: 32, xxl: 40 } as const;

export const sizes = { touchTarget: 44, control: 48, tabBar: 64 } as const;
