import path from 'node:path';
import * as z from 'zod';
import { SetupError } from './errors.js';

const urlOf = (protocol, example) => z.url({ protocol, error: `must look like ${example}` });
const wholeNumber = (max) => {
  const error = `must be a whole number from 0 to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(0, { error }).max(max, { error });
};
const clientId = (of) => z.string().optional().describe(`client id of ${of}`);
const keysUrl = (of, usual) =>
  urlOf(/^https?$/, usual)
    .default(usual)
    .describe(`where ${of} publishes its keys`);

const proxy = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])])
  // Trusting every address would let any client choose its own.
  .refine((text) => !text.endsWith('/0'));

const settings = z.object({
  HOST: z.string().default('127.0.0.1').describe('address to listen on'),
  PORT: wholeNumber(65535).default(4000).describe('port to listen on'),
  DATA_DIR: z.string().default('data').describe('folder for photos and the SQLite database'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database')
    .optional()
    .describe('PostgreSQL in place of SQLite: postgres://user:password@host/database'),
  SMTP_URL: urlOf(/^smtps?$/, 'smtps://user:password@host:465')
    .optional()
    .describe('mail server for sign-in codes: smtps://user:password@host:465'),
  MAIL_FROM: z
    .string()
    .default('Personality Dating <no-reply@localhost>')
    .describe('sender of that mail'),
  CONTACT: z.string().optional().describe('how members reach you, shown in the app'),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .refine(
      (list) => list.every((entry) => proxy.safeParse(entry).success),
      "must list your proxies' addresses, like 10.0.0.2,10.1.0.0/16, or be loopback",
    )
    .optional()
    .describe('addresses or ranges of your proxies, or loopback'),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent',
    )
    .optional()
    .describe('debug, info, warn, error or silent (default: info; warn for local)'),
  APPLE_IOS_CLIENT_ID: clientId('the iOS app at Apple'),
  APPLE_WEB_CLIENT_ID: clientId('the web app at Apple'),
  GOOGLE_IOS_CLIENT_ID: clientId('the iOS app at Google'),
  GOOGLE_ANDROID_CLIENT_ID: clientId('the Android app at Google'),
  GOOGLE_WEB_CLIENT_ID: clientId('the web app at Google'),
  APPLE_KEYS_URL: keysUrl('Apple', 'https://appleid.apple.com/auth/keys'),
  GOOGLE_KEYS_URL: keysUrl('Google', 'https://www.googleapis.com/oauth2/v3/certs'),
  AUTH_STAND_IN: z
    .stringbool({ error: 'must be 1 or 0' })
    .default(false)
    .describe('1 accepts any sign-in code and lifts rate limits, for tests'),
  NODE_ENV: z.string().optional().describe('production refuses AUTH_STAND_IN'),
});

/** `[name, description]` of every setting. */
export const describeSettings = () =>
  Object.entries(settings.shape).map(([name, schema]) => {
    const usual = schema.parse(undefined);
    return [name, usual ? `${schema.description} (default: ${usual})` : schema.description];
  });

const isLoopback = (host) => /^(localhost|::1|127(\.\d+){3})$/.test(host);

const clientIdsOf = (given, provider) =>
  Object.fromEntries(
    ['ios', 'android', 'web']
      .map((platform) => [platform, given[`${provider}_${platform.toUpperCase()}_CLIENT_ID`]])
      .filter(([, clientId]) => clientId),
  );

function parseSettings(env) {
  const given = Object.entries(env)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const { data, error } = settings.safeParse(Object.fromEntries(given));
  if (error) throw new SetupError(`${error.issues[0].path[0]} ${error.issues[0].message}.`);
  return data;
}

/** `local` keeps to a folder and an SQLite file of its own, so that samples never meet `serve`. */
export function readConfig(env, { local = false } = {}) {
  const given = parseSettings(env);
  const dataDir = path.resolve(given.DATA_DIR, local ? 'local' : '');
  return {
    local,
    host: given.HOST,
    port: given.PORT,
    trustProxy: given.TRUST_PROXY ?? false,
    dataDir,
    photoDir: path.join(dataDir, 'photos'),
    sqliteFile: path.join(dataDir, 'database.sqlite'),
    databaseUrl: local ? undefined : given.DATABASE_URL,
    smtpUrl: given.SMTP_URL,
    mailFrom: given.MAIL_FROM,
    contact: given.CONTACT ?? null,
    clientIds: { apple: clientIdsOf(given, 'APPLE'), google: clientIdsOf(given, 'GOOGLE') },
    keysUrls: { apple: given.APPLE_KEYS_URL, google: given.GOOGLE_KEYS_URL },
    logLevel: given.LOG_LEVEL ?? (local ? 'warn' : 'info'),
    authStandIn: given.AUTH_STAND_IN,
    production: given.NODE_ENV === 'production',
  };
}

export function checkSafeToListen({ host, local, smtpUrl, authStandIn, production }) {
  if (authStandIn && (production || !isLoopback(host))) {
    throw new SetupError(
      'AUTH_STAND_IN lets anyone sign in as anyone: it needs a loopback HOST and is refused under NODE_ENV=production.',
    );
  }
  if (!smtpUrl && !local && !isLoopback(host)) {
    throw new SetupError('SMTP_URL must be set when HOST is not loopback, to mail sign-in codes.');
  }
}
