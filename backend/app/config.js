import path from 'node:path';
import * as z from 'zod';
import { SetupError } from './errors.js';

const urlOf = (protocol, example) => z.url({ protocol, error: `must look like ${example}` });
const keysUrl = (usual) => urlOf(/^https?$/, usual).default(usual);
const wholeNumber = (max) => {
  const error = `must be a whole number from 0 to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(0, { error }).max(max, { error });
};

const settings = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(65535).default(4000),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database')
    .optional(),
  SMTP_URL: urlOf(/^smtps?$/, 'smtps://user:password@host:465').optional(),
  MAIL_FROM: z.string().default('Personality Dating <no-reply@localhost>'),
  CONTACT: z.string().optional(),
  APPLE_IOS_CLIENT_ID: z.string().optional(),
  APPLE_WEB_CLIENT_ID: z.string().optional(),
  GOOGLE_IOS_CLIENT_ID: z.string().optional(),
  GOOGLE_ANDROID_CLIENT_ID: z.string().optional(),
  GOOGLE_WEB_CLIENT_ID: z.string().optional(),
  APPLE_KEYS_URL: keysUrl('https://appleid.apple.com/auth/keys'),
  GOOGLE_KEYS_URL: keysUrl('https://www.googleapis.com/oauth2/v3/certs'),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent',
    )
    .optional(),
  AUTH_STAND_IN: z.stringbool({ error: 'must be 1 or 0' }).default(false),
  NODE_ENV: z.string().optional(),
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
