export const shadows = {
  card: '0 1px 3px rgba(17, 24, 39, 0.05)',
  floating: '0 6px 20px rgba(17, 24, 39, 0.16)',
  button: '0 4px 10px rgba(37, 99, 235, 0.25)',
} as const;
