import { isIP } from 'node:net';

import { BUNDLED_FEATURE_FLAGS, type FeatureFlags } from '@relais/contracts';
import { object, string } from 'yup';

import {
  createIntegerVariable,
  parseEnvironment,
  requiredVariable,
  type Environment,
} from './environment';

export interface Config {
  databaseUrl: string;
  databasePoolSize: number;
  host: string;
  port: number;
  /** The origin that links in emails point to, without a trailing slash. */
  publicUrl: string;
  corsOrigins: string[];
  /** Addresses or CIDR ranges whose X-Forwarded-For header is believed. */
  trustedProxies: string[];
  tokenSecret: string;
  encryptionKey: Buffer;
  isStaffTotpRequired: boolean;
  featureFlags: FeatureFlags;
  minimumWageCents: number;
  advanceSharePercent: number;
  minimumAppVersion: string;
  logLevel: string;
}

const FLAG_NAMES = Object.keys(BUNDLED_FEATURE_FLAGS);
const FLAG_ASSIGNMENT_PATTERN = new RegExp(`^(${FLAG_NAMES.join('|')})=(true|false)$`);
const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'];

function splitList(list = ''): string[] {
  return list.split(/[\s,]+/).filter(Boolean);
}

const environmentSchema = object({
  DATABASE_URL: requiredVariable.matches(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL_SIZE: createIntegerVariable(1, 500).default(10),
  HOST: string().default('0.0.0.0'),
  PORT: createIntegerVariable(0, 65_535).default(3000),
  PUBLIC_URL: requiredVariable.matches(/^https?:\/\/./, 'must start with https:// or http://'),
  CORS_ORIGINS: string(),
  TRUSTED_PROXIES: string().test('proxies', 'must list IP addresses or CIDR ranges', (list) =>
    splitList(list).every((range) => isIP(range.replace(/\/\d+$/, ''))),
  ),
  TOKEN_SECRET: requiredVariable,
  FILE_ENCRYPTION_KEY: requiredVariable.matches(
    /^[A-Za-z0-9+/]{43}=$/,
    'must be 32 bytes in base64',
  ),
  STAFF_TOTP_REQUIRED: string().oneOf(['true', 'false'], 'must be true or false').default('true'),
  FEATURE_FLAGS: string().test(
    'flags',
    `must list NAME=true or NAME=false, with NAME among ${FLAG_NAMES.join(', ')}`,
    (list) => splitList(list).every((assignment) => FLAG_ASSIGNMENT_PATTERN.test(assignment)),
  ),
  MINIMUM_WAGE_CENTS: createIntegerVariable(100, 10_000).default(1251),
  ADVANCE_SHARE_PERCENT: createIntegerVariable(1, 100).default(50),
  MINIMUM_APP_VERSION: string()
    .matches(/^\d+\.\d+\.\d+$/, 'must have the form 1.2.3')
    .default('1.0.0'),
  LOG_LEVEL: string()
    .oneOf(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`)
    .default('info'),
});

function parseFeatureFlags(list: string | undefined): FeatureFlags {
  const overrides = splitList(list).map((assignment) => {
    const [name = '', value] = assignment.split('=');
    return [name, value === 'true'] as const;
  });
  return { ...BUNDLED_FEATURE_FLAGS, ...Object.fromEntries(overrides) };
}

export function loadConfig(environment: Environment): Config {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL.replace(/\/$/, ''),
    corsOrigins: splitList(variables.CORS_ORIGINS),
    trustedProxies: splitList(variables.TRUSTED_PROXIES),
    tokenSecret: variables.TOKEN_SECRET,
    encryptionKey: Buffer.from(variables.FILE_ENCRYPTION_KEY, 'base64'),
    isStaffTotpRequired: variables.STAFF_TOTP_REQUIRED === 'true',
    featureFlags: parseFeatureFlags(variables.FEATURE_FLAGS),
    minimumWageCents: variables.MINIMUM_WAGE_CENTS,
    advanceSharePercent: variables.ADVANCE_SHARE_PERCENT,
    minimumAppVersion: variables.MINIMUM_APP_VERSION,
    logLevel: variables.LOG_LEVEL,
  };
}
