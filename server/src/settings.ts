import { z } from 'zod';

const required = (expected: string) => ({
  error: ({ input }: { input: unknown }) =>
    input === undefined ? 'is not set' : `must be ${expected}`,
});

const environment = z.object({
  DATABASE_URL: z
    .string(required('an address'))
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address'),
  TOKEN_SECRET: z.string(required('at least 32 characters')).min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/, ...required('an smtp:// or smtps:// address') }),
  MAIL_FROM: z.string(required('a sender, such as Liftkin <hello@example.com>')).includes('@'),
  SUPPORT_EMAIL: z.email(required('an e-mail address')),
  PUBLIC_URL: z.url({ protocol: /^https?$/, ...required('an https:// address') }),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  TRUST_PROXY: z.coerce.number('must be a count of proxies').int().min(0).default(0),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent',
    )
    .default('info'),
});

/** The settings that the rules need. */
export interface Settings {
  tokenSecret: string;
  /** With no slash at its end. */
  publicUrl: string;
  supportEmail: string;
  trustProxy: number;
}

function read<Schema extends z.ZodType>(schema: Schema, env: NodeJS.ProcessEnv) {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { success, data, error } = schema.safeParse(Object.fromEntries(given));

  if (!success) {
    throw new Error(
      error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join('\n'),
    );
  }

  return data;
}

export function readDatabaseUrl(env: NodeJS.ProcessEnv) {
  return read(environment.pick({ DATABASE_URL: true }), env).DATABASE_URL;
}

export function readSettings(env: NodeJS.ProcessEnv) {
  const data = read(environment, env);

  return {
    databaseUrl: data.DATABASE_URL,
    tokenSecret: data.TOKEN_SECRET,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    supportEmail: data.SUPPORT_EMAIL,
    publicUrl: data.PUBLIC_URL.replace(/\/+$/, ''),
    host: data.HOST,
    port: data.PORT,
    trustProxy: data.TRUST_PROXY,
    logLevel: data.LOG_LEVEL,
  };
}
