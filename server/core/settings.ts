import { resolve } from 'node:path';
import { RATES, type Rate, type RateName } from '@eme/protocol/core/rates';
import { z } from 'zod';

/** A reason not to start that the operator can mend. It is printed as one line, with no stack. */
export class StartupError extends Error {}

const PORT_HINT = 'must be a whole number from 0 to 65535';
export const portSchema = z.coerce.number(PORT_HINT).int(PORT_HINT).min(0, PORT_HINT).max(65_535, PORT_HINT);

const rateSchema = z
  .string()
  .regex(/^[1-9]\d*\s*\/\s*[1-9]\d{0,5}$/, 'must be points/seconds, such as 200/10')
  .transform((text): Rate => {
    const [points, seconds] = text.split('/').map(Number) as [number, number];
    return { points, seconds };
  });

const URL_HINT = 'must be an address with no path, such as https://chat.example.org';

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(8080),
  DATA_DIR: z
    .string()
    .default('data')
    .transform((path) => resolve(path)),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: URL_HINT, abort: true })
    .refine((url) => new URL(url).pathname === '/', URL_HINT)
    .transform((url) => new URL(url).origin)
    .optional(),
  MAIL_DOMAIN: z.string().toLowerCase().regex(z.regexes.domain, 'must be a domain name').default('eme.test'),
  STORAGE_QUOTA_MB: z.coerce.number('must be a number').positive('must be above 0').default(10_240),
  ARCHIVE_QUOTA_MB: z.coerce.number('must be a number').positive('must be above 0').default(512),
  CAPSULE_QUOTA_MB: z.coerce.number('must be a number').positive('must be above 0').default(512),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  REDIS_URL: z.url({ protocol: /^rediss?$/, error: 'must start with redis:// or rediss://' }).optional(),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: z.url({ protocol: /^https?$/, error: 'must start with https:// or http://' }).optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  METRICS_TOKEN: z
    .string()
    .regex(/^\S{16,}$/, 'must be 16 characters or more, with no spaces')
    .optional(),
  TRUST_PROXY: z.stringbool('must be on or off').default(false),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['silent', 'error', 'warn', 'info'], 'must be silent, error, warn or info'))
    .default('warn'),
});

export type ServerSettings = z.infer<typeof environmentSchema> & { rates: Record<RateName, Rate> };
export type Environment = Record<string, string | undefined>;

/** Reads the variables that `schema` names. Features call it for settings of their own. */
export function readEnvironment<Schema extends z.ZodObject>(schema: Schema, environment: Environment) {
  const given = Object.keys(schema.shape).map((name) => [name, environment[name]?.trim() || undefined]);
  const parsed = schema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  throw new StartupError(parsed.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}.`).join(' '));
}

export function readSettings(environment: Environment): ServerSettings {
  const rates = Object.entries(RATES).map(([name, fallback]) => {
    const variable = `RATE_${name.toUpperCase()}`;
    return [name, readEnvironment(z.object({ [variable]: rateSchema.default(fallback) }), environment)[variable]];
  });
  return {
    ...readEnvironment(environmentSchema, environment),
    rates: Object.fromEntries(rates) as ServerSettings['rates'],
  };
}
