import { z } from 'zod';
import { appleKeyVariables } from './apple-key-config.js';

const portSchema = z.coerce.number().int().min(0).max(65_535);
const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http or https URL' });
const explorerUrlSchema = httpUrlSchema.includes('{hash}', { error: 'must contain {hash}' });

function createListVariableSchema(itemSchema: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .default('')
    .transform((text) => text.split(/[\s,]+/).filter((item) => item !== ''))
    .pipe(z.array(itemSchema));
}

/** Requires all of `names` or none, because a partial set would silently disable its feature. */
function createAllOrNoneCheck(names: string[]): z.core.$ZodCheck<Record<string, unknown>> {
  return z.superRefine<Record<string, unknown>>(
    (config, context) => {
      const setName = names.find((name) => config[name] !== undefined);
      if (setName === undefined) {
        return;
      }
      for (const name of names.filter((candidate) => config[candidate] === undefined)) {
        context.addIssue({ code: 'custom', path: [name], message: `must be set with ${setName}` });
      }
    },
    // Also runs when other variables are invalid, so that one error lists them all.
    { when: () => true },
  );
}

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(4).default(10),
  HOST: z.string().default('0.0.0.0'),
  PORT: portSchema.default(3000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  PROCESS_ROLE: z.enum(['all', 'api', 'worker']).default('all'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXIES: createListVariableSchema(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(6000),

  NEWS_FEED_URLS: createListVariableSchema(httpUrlSchema),
  NEWS_POLL_INTERVAL_SECONDS: z.coerce.number().int().min(1).max(3600).default(60),

  COIN_CATALOG_URL: httpUrlSchema.optional(),
  COIN_CATALOG_REQUESTS_PER_MINUTE: z.coerce.number().int().min(4).default(10),
  EXCHANGE_REST_URL: httpUrlSchema.optional(),
  EXCHANGE_REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(600),
  EXCHANGE_STREAM_URL: z.url({ protocol: /^wss?$/, error: 'must be a ws or wss URL' }).optional(),
  FIAT_RATES_URL: httpUrlSchema.optional(),
  DATA_ATTRIBUTION: z.string().max(200).optional(),

  BITCOIN_RPC_URL: httpUrlSchema.optional(),
  ETHEREUM_RPC_URL: httpUrlSchema.optional(),
  EXCHANGE_WALLETS_FILE: z.string().optional(),
  BITCOIN_EXPLORER_URL: explorerUrlSchema.optional(),
  ETHEREUM_EXPLORER_URL: explorerUrlSchema.optional(),

  PUSH_GATEWAY_URL: httpUrlSchema.optional(),
  PUSH_IOS_TOPIC: z.string().default('app.candlewire'),

  GOOGLE_CLIENT_IDS: createListVariableSchema(z.string()),
  GOOGLE_JWKS_URL: httpUrlSchema.default('https://www.googleapis.com/oauth2/v3/certs'),
  APPLE_CLIENT_IDS: createListVariableSchema(z.string()),
  APPLE_JWKS_URL: httpUrlSchema.default('https://appleid.apple.com/auth/keys'),
  APPLE_AUTH_URL: httpUrlSchema.default('https://appleid.apple.com'),
  ...appleKeyVariables,
  STORE_JWKS_URL: httpUrlSchema.optional(),
});

export type AppConfig = z.infer<typeof configSchema>;

/** Treats an empty variable as unset. Throws one error that lists every invalid variable. */
export function parseConfig(environment: Record<string, string | undefined>): AppConfig {
  const setVariables = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const result = configSchema
    .check(createAllOrNoneCheck(Object.keys(appleKeyVariables)))
    .check(createAllOrNoneCheck(['EXCHANGE_REST_URL', 'EXCHANGE_STREAM_URL']))
    .safeParse(Object.fromEntries(setVariables));
  if (!result.success) {
    const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
    throw new Error(['Invalid configuration:', ...lines].join('\n'));
  }
  return result.data;
}
