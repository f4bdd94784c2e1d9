import {createPrivateKey} from 'node:crypto';
import {z} from 'zod';

const commaSeparatedList = z.string().transform(text =>
  text
    .split(',')
    .map(item => item.trim())
    .filter(Boolean),
);

// Line breaks may be written as \n, as in a service account's JSON file.
const privateKey = z.string().transform((pem, context) => {
  try {
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue({code: 'custom', message: 'must be a PEM private key'});
    return z.NEVER;
  }
});

const STORE_CREDENTIAL_GROUPS = [
  ['APP_STORE_ISSUER_ID', 'APP_STORE_KEY_ID', 'APP_STORE_PRIVATE_KEY'],
  ['PLAY_CLIENT_EMAIL', 'PLAY_PRIVATE_KEY'],
];

const checkStoreCredentials = (config, context) => {
  for (const names of STORE_CREDENTIAL_GROUPS) {
    const setCount = names.filter(name => config[name]).length;
    if (setCount > 0 && setCount < names.length) {
      context.addIssue({
        code: 'custom',
        message: `${names.join(', ')} must be set together`,
      });
    }
  }
};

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
  APP_ID: z.string().min(1).default('app.ourfold'),
  APP_STORE_ENVIRONMENTS: commaSeparatedList
    .pipe(z.array(z.enum(['Production', 'Sandbox'])))
    .default(['Production']),
  APP_STORE_ISSUER_ID: z.string().optional(),
  APP_STORE_KEY_ID: z.string().optional(),
  APP_STORE_PRIVATE_KEY: privateKey.optional(),
  PLAY_CLIENT_EMAIL: z.email().optional(),
  PLAY_PRIVATE_KEY: privateKey.optional(),
});

/** Validates the environment and returns it with defaults applied. An empty variable counts as unset. */
export const parseConfig = environment => {
  const setVariables = Object.entries(environment).filter(
    ([, value]) => value !== '',
  );
  const result = environmentSchema
    .superRefine(checkStoreCredentials)
    .safeParse(Object.fromEntries(setVariables));
  if (!result.success) {
    throw new Error(`Invalid environment:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
};
