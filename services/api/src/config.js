import path from 'node:path';
import { cleanEnv, makeValidator, str } from 'envalid';

const DEFAULT_MEDIA_QUOTA_BYTES = 5_000_000_000;
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

function createIntegerValidator(minimum, maximum = Number.MAX_SAFE_INTEGER) {
  return makeValidator(value => {
    if (!/^\d+$/.test(value) || Number(value) < minimum || Number(value) > maximum) {
      throw new Error(`must be an integer from ${minimum} to ${maximum}`);
    }
    return Number(value);
  });
}

function parseHttpUrl(value) {
  if (!/^https?:\/\/[^?#]+$/.test(value) || !URL.canParse(value)) {
    throw new Error('must be an http:// or https:// URL without a query');
  }
  return new URL(value).href.replace(/\/+$/, '');
}

function splitList(value) {
  return value.split(/[\s,]+/).filter(Boolean);
}

const positiveInteger = createIntegerValidator(1);
const portNumber = createIntegerValidator(0, 65535);
const httpUrl = makeValidator(parseHttpUrl);
const httpUrlList = makeValidator(value => splitList(value).map(parseHttpUrl));
const absolutePath = makeValidator(value => path.resolve(value));

const postgresUrl = makeValidator(value => {
  if (!/^postgres(ql)?:\/\/[^/]*\/[^?]/.test(value) || !URL.canParse(value)) {
    throw new Error('must have the form postgres://user:password@host:5432/database');
  }
  return value;
});

const proxySetting = makeValidator(value => {
  // Trusting every hop would let a client choose the address that it is rate-limited by.
  if (value === 'true') throw new Error('must be a hop count or a list of proxy addresses');
  if (value === 'false') return false;
  return /^\d+$/.test(value) ? Number(value) : splitList(value);
});

function reportErrors({ errors }) {
  const messages = Object.entries(errors).map(([name, error]) =>
    error.name === 'EnvMissingError' ? `${name} is not set` : `${name} ${error.message}`
  );
  if (messages.length > 0) throw new Error(`Invalid configuration: ${messages.join('; ')}.`);
}

function readVariables(environment, validators) {
  const nonEmptyVariables = Object.entries(environment).filter(([, value]) => value !== '');
  return cleanEnv(Object.fromEntries(nonEmptyVariables), validators, { reporter: reportErrors });
}

/** Returns DATABASE_URL alone, for the commands that need no other setting. */
export function loadDatabaseUrl(environment) {
  return readVariables(environment, { DATABASE_URL: postgresUrl() }).DATABASE_URL;
}

/**
 * @param {Record<string, string | undefined>} environment
 * @throws {Error} Naming every missing or invalid variable.
 */
export function loadConfig(environment) {
  const variables = readVariables(environment, {
    DATABASE_URL: postgresUrl(),
    DATABASE_POOL_SIZE: positiveInteger({ default: 10 }),
    HOST: str({ default: undefined }),
    PORT: portNumber({ default: 4000 }),
    PUBLIC_URL: httpUrl({ default: undefined }),
    TRUST_PROXY: proxySetting({ default: false }),
    CORS_ORIGINS: httpUrlList({ default: [] }),
    MEDIA_DIRECTORY: absolutePath(),
    MEDIA_QUOTA_BYTES: positiveInteger({ default: DEFAULT_MEDIA_QUOTA_BYTES }),
    RATE_LIMIT_MULTIPLIER: positiveInteger({ default: 1 }),
    LOG_LEVEL: str({ choices: LOG_LEVELS, default: 'info' }),
  });
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL,
    trustProxy: variables.TRUST_PROXY,
    corsOrigins: variables.CORS_ORIGINS,
    mediaDirectory: variables.MEDIA_DIRECTORY,
    mediaQuotaBytes: variables.MEDIA_QUOTA_BYTES,
    rateLimitMultiplier: variables.RATE_LIMIT_MULTIPLIER,
    logLevel: variables.LOG_LEVEL,
  };
}
