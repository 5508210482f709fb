export const radius = { button: 8, input: 10, card: 12, sheet: 20, header: 28, pill: 999 } as const;
