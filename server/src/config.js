import {z} from 'zod';

const commaSeparatedList = z.string().transform(text =>
  text
    .split(',')
    .map(item => item.trim())
    .filter(Boolean),
);

const environmentSchema = z.object({
  DATABASE_URL: z.url(),
  PUBLIC_URL: z.url().transform(url => url.replace(/\/$/, '')),
  SERVER_SECRET: z.string().min(32),
  GOOGLE_CLIENT_ID: z.string().min(1),
  GOOGLE_CLIENT_SECRET: z.string().min(1),
  REDIS_URL: z.url().optional(),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(1),
  REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(3000),
  ANONYMOUS_REQUESTS_PER_MINUTE: z.coerce
    .number()
    .int()
    .positive()
    .default(1200),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  MIN_APP_VERSION: z
    .string()
    .regex(/^\d+\.\d+\.\d+$/)
    .default('1.0.0'),
  APP_STORE_URL: z.url().default('itms-apps://apps.apple.com'),
  PLAY_STORE_URL: z.url().default('market://details?id=app.ourfold'),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  APP_REDIRECT_URIS: commaSeparatedList.default(['ourfold://auth']),
  CORS_ORIGINS: commaSeparatedList.default([]),
  DRIVE_WRITES_PER_SECOND: z.coerce.number().int().positive().default(3),
});

/** Validates the environment and returns it with defaults applied. */
export const parseConfig = environment => {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid environment:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
};
