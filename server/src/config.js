import {isIP} from 'node:net';
import path from 'node:path';
import {z} from 'zod';

export class ConfigError extends Error {}

const createIntegerSchema = ({min, max}) =>
  z.coerce
    .number({error: `must be an integer from ${min} to ${max}`})
    .int()
    .min(min)
    .max(max);

const requestLimitSchema = createIntegerSchema({min: 1, max: 1_000_000_000});

const storeUrlSchema = z
  .url({
    protocol: /^https$/,
    error: "must be the HTTPS URL of the app's listing",
  })
  .optional();

const fingerprintListSchema = z
  .string()
  .transform(text => text.toUpperCase().split(','))
  .pipe(
    z.array(
      z
        .string()
        .trim()
        .regex(
          /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/,
          'must be comma-separated SHA-256 fingerprints such as 14:6D:E9:...',
        ),
    ),
  );

const databaseSchema = z.object({
  DATABASE_URL: z
    .string({
      error: 'must be a URL such as postgres://user:password@host:5432/tilia',
    })
    .regex(/^postgres(ql)?:\/\//),
});

const serverSchema = databaseSchema.extend({
  HOST: z
    .string()
    .refine(isIP, 'must be an IP address such as 127.0.0.1 or 0.0.0.0')
    .default('127.0.0.1'),
  PORT: createIntegerSchema({min: 0, max: 65535}).default(4000),
  PUBLIC_URL: z
    .url({error: 'must be an origin such as https://api.example.com'})
    .regex(/^https?:\/\/[^/?#]+\/?$/),
  MEDIA_DIRECTORY: z.string({error: 'must be a directory path'}).min(1),
  SESSION_SECRET: z
    .string({error: 'must be a random string of at least 32 characters'})
    .min(32),
  TRUST_PROXY: createIntegerSchema({min: 0, max: 10}).default(0),
  RATE_LIMIT_PER_MINUTE: requestLimitSchema.default(6000),
  PROFILE_RATE_LIMIT_PER_MINUTE: requestLimitSchema.default(60),
  APP_STORE_URL: storeUrlSchema,
  PLAY_STORE_URL: storeUrlSchema,
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'must be 10 capital letters or digits')
    .optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: fingerprintListSchema.optional(),
});

const parseEnvironment = (schema, environment) => {
  const setVariables = Object.entries(environment).filter(([, value]) => value);
  const {data, error} = schema.safeParse(Object.fromEntries(setVariables));
  if (error) {
    const messages = error.issues.map(
      issue => `${issue.path[0]} ${issue.message}.`,
    );
    throw new ConfigError([...new Set(messages)].join('\n'));
  }
  return data;
};

/** For commands that need the database only. Throws a ConfigError. */
export const parseDatabaseUrl = environment =>
  parseEnvironment(databaseSchema, environment).DATABASE_URL;

/** Throws a ConfigError that names every invalid variable of `environment`. */
export const parseConfig = environment => {
  const variables = parseEnvironment(serverSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: new URL(variables.PUBLIC_URL).origin,
    mediaDirectory: path.resolve(variables.MEDIA_DIRECTORY),
    sessionSecret: variables.SESSION_SECRET,
    trustedProxyCount: variables.TRUST_PROXY,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    profileRateLimitPerMinute: variables.PROFILE_RATE_LIMIT_PER_MINUTE,
    appStoreUrl: variables.APP_STORE_URL,
    playStoreUrl: variables.PLAY_STORE_URL,
    appleTeamId: variables.APPLE_TEAM_ID,
    androidCertificateFingerprints: variables.ANDROID_CERTIFICATE_FINGERPRINTS,
  };
};
