import * as v from 'valibot';
import { aiConfigEntries } from './ai/config.ts';

const PositiveInteger = v.pipe(v.string(), v.digits(), v.toNumber(), v.minValue(1));
const NonNegativeInteger = v.pipe(v.string(), v.digits(), v.toNumber());

const ConfigSchema = v.object({
  DATABASE_URL: v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL')),
  TOKEN_SECRET: v.pipe(v.string(), v.minLength(32, 'must have at least 32 characters')),
  SMTP_URL: v.pipe(v.string(), v.regex(/^smtps?:\/\//, 'must be an smtp:// or smtps:// URL')),
  MAIL_FROM: v.pipe(v.string(), v.includes('@', 'must contain an email address')),
  HOST: v.optional(v.string(), '127.0.0.1'),
  PORT: v.optional(v.pipe(NonNegativeInteger, v.maxValue(65_535)), '4000'),
  TRUSTED_PROXY_COUNT: v.optional(NonNegativeInteger, '0'),
  DATASET_DIRECTORY: v.optional(v.string(), 'data'),
  LOG_LEVEL: v.optional(v.picklist(['silent', 'error', 'warn', 'info']), 'info'),
  ACCESS_TOKEN_LIFETIME_SECONDS: v.optional(PositiveInteger, '900'),
  CODES_PER_EMAIL_PER_HOUR: v.optional(PositiveInteger, '5'),
  SIGN_IN_REQUESTS_PER_IP_PER_HOUR: v.optional(PositiveInteger, '120'),
  PUBLIC_REQUESTS_PER_IP_PER_MINUTE: v.optional(PositiveInteger, '600'),
  REQUESTS_PER_USER_PER_MINUTE: v.optional(PositiveInteger, '6000'),
  ...aiConfigEntries,
});

type Environment = Record<string, string | undefined>;
export type Config = v.InferOutput<typeof ConfigSchema>;

/** Throws an error that names each invalid variable and never includes its value. */
function parseEnvironment<TConfig>(
  schema: v.GenericSchema<unknown, TConfig>,
  environment: Environment,
): TConfig {
  const result = v.safeParse(schema, environment, {
    message: issue => (issue.input === undefined ? 'is required' : 'has an invalid value'),
  });
  if (!result.success) {
    const problems = result.issues.map(issue => `${v.getDotPath(issue) ?? ''} ${issue.message}`);
    throw new Error(`Invalid configuration: ${problems.join('; ')}`);
  }
  return result.output;
}

export function parseConfig(environment: Environment): Config {
  return parseEnvironment(ConfigSchema, environment);
}

/** Operator commands read only the settings that they use, so they need no secrets. */
export function parseSetting<TName extends keyof Config>(
  environment: Environment,
  name: TName,
): Config[TName] {
  return (parseEnvironment(v.pick(ConfigSchema, [name]), environment) as Config)[name];
}
