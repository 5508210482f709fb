export const DEV_PORTS = { api: 4000, preview: 5173, metro: 8081 } as const;
