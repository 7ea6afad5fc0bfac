import { wallClock } from '@duovink/core';
import * as z from 'zod';
import { OperatorError } from './operator-error';

const webAddress = (advice: string): z.ZodURL =>
  z
    .url({ protocol: /^https?$/, error: advice })
    .refine((url) => !/[?#]|\/\/[^/]*@/.test(url), advice)
    .overwrite((url) => url.replace(/\/+$/, ''));
const list = z
  .string()
  .toLowerCase()
  .transform((text) => text.split(/[\s,;@]+/).filter(Boolean));

function isTimeZone(name: string): boolean {
  try {
    return !!wallClock(0, name);
  } catch {
    return false;
  }
}

const schema = z.object({
  DATABASE_URL: z
    .string('a PostgreSQL address, such as postgres://user:password@host/duovink')
    .regex(/^postgres(ql)?:\/\//),
  CARE_RECORD_URL: webAddress("the care record's FHIR base, such as https://ecd.example.org/fhir"),
  CARE_RECORD_TOKEN: z
    .string('the token alone, without "Bearer"')
    .regex(/^[!-~]+$/)
    .optional(),
  CARE_RECORD_TOKEN_URL: z
    .url({ protocol: /^https?$/, error: 'the OAuth2 token address' })
    .optional(),
  CARE_RECORD_CLIENT_ID: z.string().optional(),
  CARE_RECORD_CLIENT_SECRET: z.string().optional(),
  CARE_RECORD_SCOPE: z.string().optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'a mail server, such as smtps://user:password@host' })
    .optional(),
  MAIL_FROM: z.string('the address that mail comes from').includes('@').optional(),
  MAIL_DOMAINS: list.default([]),
  PUBLIC_URL: webAddress(
    'the address that people open, such as https://duovink.example.org'
  ).optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('a port number').int().min(0).max(65_535).default(3000),
  TRUST_PROXY: list
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])],
          "your proxy's addresses, such as 10.0.0.0/24"
        )
      )
    )
    .default([]),
  TIME_ZONE: z
    .string()
    .refine(isTimeZone, 'a time zone, such as Europe/Amsterdam')
    .default('Europe/Amsterdam'),
  CALLS_PER_MINUTE: z.coerce.number('a whole number of at least 120').int().min(120).default(6000),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'debug, info, warn, error or silent')
    .default('info'),
});

export type Settings = z.infer<typeof schema>;
export type Environment = Record<string, string | undefined>;

const NEEDS: Partial<Record<keyof Settings, (keyof Settings)[]>> = {
  SMTP_URL: ['MAIL_FROM'],
  CARE_RECORD_TOKEN_URL: ['CARE_RECORD_CLIENT_ID', 'CARE_RECORD_CLIENT_SECRET'],
  CARE_RECORD_CLIENT_ID: ['CARE_RECORD_TOKEN_URL'],
};

function parse<Parsed>(wanted: z.ZodType<Parsed>, environment: Environment): Parsed {
  // A compose file passes a setting that was left out as empty text.
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined])
  );
  const result = wanted.safeParse(given);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new OperatorError(`Set ${String(issue?.path[0])} to ${issue?.message}`);
}

export function readSettings(environment: Environment): Settings {
  const settings = parse(schema, environment);
  for (const [name, needed] of Object.entries(NEEDS)) {
    const missing = settings[name as keyof Settings] && needed.find((other) => !settings[other]);
    if (missing) throw new OperatorError(`Set ${missing}, which ${name} needs`);
  }
  if (settings.CARE_RECORD_TOKEN && settings.CARE_RECORD_TOKEN_URL) {
    throw new OperatorError('Set CARE_RECORD_TOKEN or CARE_RECORD_TOKEN_URL, not both');
  }
  return settings;
}

/** For the admin commands that need nothing else. */
export function readStoreSettings(
  environment: Environment
): Pick<Settings, 'DATABASE_URL' | 'TIME_ZONE'> {
  return parse(schema.pick({ DATABASE_URL: true, TIME_ZONE: true }), environment);
}
