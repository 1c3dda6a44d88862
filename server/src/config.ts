import { existsSync } from 'node:fs';
import { z } from 'zod';

const MIN_HMAC_SECRET_LENGTH = 32;

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' });
export const databaseUrlSchema = z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' });

/** The variables that production and development read alike. */
export const sharedVariablesSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace']).default('info'),
  SIGN_UPS_PER_IP_PER_HOUR: z.coerce.number().int().min(1).default(60),
  TRANSCRIPTION_URL: httpUrlSchema.optional(),
  TRANSCRIPTION_MODEL: z.string().default('whisper-1'),
  ROUTING_URL: httpUrlSchema.optional(),
});

export const productionVariablesSchema = sharedVariablesSchema.extend({
  DATABASE_URL: databaseUrlSchema,
  HMAC_SECRET: z.string().min(MIN_HMAC_SECRET_LENGTH, `must have at least ${MIN_HMAC_SECRET_LENGTH} characters`),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'must contain an e-mail address'),
  S3_ENDPOINT: httpUrlSchema,
  S3_REGION: z.string().default('us-east-1'),
  S3_BUCKET: z.string(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
  TRANSCRIPTION_URL: httpUrlSchema,
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
});

export type ProductionConfig = z.infer<typeof productionVariablesSchema>;

/** Gives the process's variables, completed from `.env` in the working directory when that file exists. */
export function loadEnvironment(): NodeJS.ProcessEnv {
  if (existsSync('.env')) process.loadEnvFile('.env');
  return process.env;
}

/** Treats a blank variable as unset. Throws one error that names every missing or invalid variable, without values. */
export function parseConfig<Schema extends z.ZodObject>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `  ${name}: ${name in variables ? message : 'is not set'}`;
  });
  throw new Error(['Invalid configuration:', ...problems].join('\n'));
}
