import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { parseEmail } from '../../contract/text';
import type { AppConfig } from './dependencies';
import { describeIssues } from './http/parseBody';
import type { SmtpOptions } from './mail/mailer';
import type { ChatCompletionsOptions } from './model/chatCompletionsClient';
import { serviceAccountSchema } from './premium/googleAccessToken';
import type { StoreCredentials } from './premium/receiptVerifier';
import { DEFAULT_RATE_LIMITS } from './rateLimits/rateLimits';

interface ServerConfig {
  host: string;
  port: number;
  databaseUrl: string;
  app: AppConfig;
  smtp: SmtpOptions;
  model: ChatCompletionsOptions;
  stores: StoreCredentials;
}

function createFileSchema<Content>(description: string, parseFile: (file: Buffer) => Content) {
  return z.string().transform((filePath, context) => {
    try {
      return parseFile(readFileSync(filePath));
    } catch {
      context.addIssue(`must be the path of ${description}, got ${filePath}`);
      return z.NEVER;
    }
  });
}

const emailSchema = z.string().transform(parseEmail).pipe(z.string('must be one email address'));
const countSchema = z.string().pipe(z.coerce.number<string>().int().min(0));
const portSchema = countSchema.pipe(z.number().max(65_535));

const environmentSchema = z.object({
  HOST: z.string().default('0.0.0.0'),
  PORT: portSchema.default(3000),
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  HASH_SECRET: z.string().min(32),
  // It has no default: too low, all clients share one rate limit; too high, they can evade theirs.
  TRUSTED_PROXY_COUNT: countSchema,
  SMTP_HOST: z.string(),
  SMTP_PORT: portSchema.default(587),
  SMTP_USER: z.string().optional(),
  SMTP_PASSWORD: z.string().optional(),
  SMTP_REQUIRE_TLS: z.stringbool().default(true),
  MAIL_FROM: emailSchema,
  SUPPORT_EMAIL: emailSchema,
  MODEL_BASE_URL: z.url({ protocol: /^https?$/ }),
  MODEL_NAME: z.string(),
  MODEL_API_KEY: z.string().optional(),
  MODEL_TOKEN_LIMIT_FIELD: z.enum(['max_tokens', 'max_completion_tokens']).default('max_tokens'),
  FREE_ANALYSES_PER_DAY: countSchema.default(DEFAULT_RATE_LIMITS.freeAnalysesInTotal.maxCount),
  APPLE_ROOT_CERTIFICATE_PATH: createFileSchema(
    'a certificate',
    file => new X509Certificate(file),
  ).optional(),
  GOOGLE_SERVICE_ACCOUNT_PATH: createFileSchema('a service account key in JSON', file =>
    serviceAccountSchema.parse(JSON.parse(file.toString())),
  ).optional(),
  APPLE_TEAM_ID: z.string().length(10).optional(),
  ANDROID_CERTIFICATE_SHA256: z
    .string()
    .toUpperCase()
    .regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, 'must be 32 hexadecimal bytes separated by colons')
    .optional(),
  APP_STORE_URL: z.url({ protocol: /^https$/ }).optional(),
});

/** Throws one error that names every missing or invalid variable. */
export function loadConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  const setVariables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data: variables, error } = environmentSchema.safeParse(setVariables, {
    error: issue => (issue.input === undefined ? 'is required' : undefined),
  });
  if (error) {
    throw new Error(`Invalid configuration. ${describeIssues(error.issues)}`);
  }

  return {
    host: variables.HOST,
    port: variables.PORT,
    databaseUrl: variables.DATABASE_URL,
    app: {
      hashSecret: variables.HASH_SECRET,
      supportEmail: variables.SUPPORT_EMAIL,
      trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
      rateLimits: {
        ...DEFAULT_RATE_LIMITS,
        freeAnalysesInTotal: {
          ...DEFAULT_RATE_LIMITS.freeAnalysesInTotal,
          maxCount: variables.FREE_ANALYSES_PER_DAY,
        },
      },
      appleTeamId: variables.APPLE_TEAM_ID,
      androidCertificateSha256: variables.ANDROID_CERTIFICATE_SHA256,
      appStoreUrl: variables.APP_STORE_URL,
    },
    smtp: {
      host: variables.SMTP_HOST,
      port: variables.SMTP_PORT,
      user: variables.SMTP_USER,
      password: variables.SMTP_PASSWORD,
      isTlsRequired: variables.SMTP_REQUIRE_TLS,
      fromAddress: variables.MAIL_FROM,
    },
    model: {
      baseUrl: variables.MODEL_BASE_URL,
      modelName: variables.MODEL_NAME,
      apiKey: variables.MODEL_API_KEY,
      tokenLimitField: variables.MODEL_TOKEN_LIMIT_FIELD,
    },
    stores: {
      appleRootCertificate: variables.APPLE_ROOT_CERTIFICATE_PATH,
      googleServiceAccount: variables.GOOGLE_SERVICE_ACCOUNT_PATH,
    },
  };
}
