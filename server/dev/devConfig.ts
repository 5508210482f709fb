import { parseConfig, type Config } from '../src/config.ts';

/** The release configuration with local defaults. Sign-in limits are raised, because all clients share one IP. */
export function createDevConfig(environment: Record<string, string | undefined>): Config {
  return parseConfig({
    TOKEN_SECRET: 'development-only-secret-development-only',
    MAIL_FROM: 'Worthdial <sign-in@worthdial.test>',
    LOG_LEVEL: 'warn',
    CODES_PER_EMAIL_PER_HOUR: '1000',
    SIGN_IN_REQUESTS_PER_IP_PER_HOUR: '100000',
    PUBLIC_REQUESTS_PER_IP_PER_MINUTE: '100000',
    ...environment,
  });
}
