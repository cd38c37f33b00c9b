import { z } from 'zod';

const MIN_JWT_SECRET_LENGTH = 32;
const LOOPBACK_HOST_PATTERN = /^(localhost|::1|127(\.\d{1,3}){3})$/;

const databaseUrlSchema = z
  .url({
    protocol: /^mysql$/,
    abort: true,
    error: 'Expected mysql://user:password@host:port/database',
  })
  .refine((url) => new URL(url).pathname.length > 1, 'Expected a database name after the host');

function parseTrustProxy(text) {
  if (text === undefined || text === 'false') return false;
  if (text === 'true') return true;
  return /^\d+$/.test(text) ? Number(text) : text;
}

const environmentSchema = z
  .object({
    DATABASE_URL: databaseUrlSchema,
    JWT_SECRET: z.string().min(MIN_JWT_SECRET_LENGTH),
    MEDIA_DIRECTORY: z.string(),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TRUST_PROXY: z.string().optional().transform(parseTrustProxy),
  })
  .refine((values) => Boolean(values.TLS_CERT_FILE) === Boolean(values.TLS_KEY_FILE), {
    path: ['TLS_CERT_FILE'],
    message: 'Set both TLS_CERT_FILE and TLS_KEY_FILE, or neither',
  })
  .refine(
    (values) =>
      LOOPBACK_HOST_PATTERN.test(values.HOST) || values.TLS_CERT_FILE || values.TRUST_PROXY,
    {
      path: ['HOST'],
      message: 'A non-loopback HOST requires TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY',
    },
  );

function parseEnvironment(schema, environment) {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;
  const messages = result.error.issues.map((issue) => `${issue.path[0]}: ${issue.message}`);
  throw new Error(`Invalid configuration. ${messages.join('. ')}.`);
}

export function loadDatabaseUrl(environment) {
  return parseEnvironment(z.object({ DATABASE_URL: databaseUrlSchema }), environment).DATABASE_URL;
}

/** Returns the server's configuration, or throws an error that names each invalid variable. */
export function loadConfig(environment) {
  const values = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: values.DATABASE_URL,
    jwtSecret: values.JWT_SECRET,
    mediaDirectory: values.MEDIA_DIRECTORY,
    host: values.HOST,
    port: values.PORT,
    tlsCertFile: values.TLS_CERT_FILE,
    tlsKeyFile: values.TLS_KEY_FILE,
    trustProxy: values.TRUST_PROXY,
  };
}
