import { resolve } from 'node:path';
import { getCountries } from 'libphonenumber-js';
import { Client } from 'pg';
import { z } from 'zod';
import { bucketUrlSchema } from './bucketUrlSchema';
import { DEFAULT_LIMITS } from './limits';
import { parseNatsUrl } from './parseNatsUrl';
import {
  httpsUrlSchema,
  policyVariablesSchema,
  toPolicy,
} from './policyVariables';
import {
  type GatewayConfig,
  REGISTRATION_POLICIES,
  type ServerConfig,
} from './serverConfig';

const MIN_SECRET_LENGTH = 32;
/** The job runner holds one connection and runs several jobs at a time. */
const MIN_POOL_SIZE = 4;

const portSchema = z
  .string()
  .refine(
    text => /^\d+$/.test(text) && Number(text) <= 65_535,
    'expected a port from 0 to 65535',
  )
  .transform(Number);

const proxySchema = z
  .union(
    [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
    'expected comma-separated IP addresses or CIDR ranges',
  )
  .refine(
    range => !range.endsWith('/0'),
    'expected no range that matches every address',
  );

const listSchema = z
  .string()
  .transform(text => text.split(/[\s,]+/).filter(Boolean));

const countrySchema = z
  .string()
  .toUpperCase()
  .pipe(z.enum(getCountries(), 'expected ISO 3166 codes, such as GB,IE'));

const smsTemplateSchema = z
  .string()
  .refine(
    template => !/\{(?!(phone|message)\})\w+\}/.test(template),
    'expected no placeholder other than {phone} and {message}',
  )
  .transform(template => template.replaceAll('\\n', '\n'));

const gatewayUrlSchema = z
  .url({ protocol: /^https?$/, error: 'expected an http:// or https:// URL' })
  .refine(
    url => !URL.parse(url)?.username && !URL.parse(url)?.password,
    'expected no user name or password in the URL; put a secret in the path or query',
  );

const pageLimitSchema = z.coerce
  .number('expected an integer of at least 0')
  .int()
  .min(0);

/** The constructor parses the URL and reads its certificate files, without connecting. */
function isAcceptedByDriver(databaseUrl: string): boolean {
  try {
    return Boolean(new Client(databaseUrl));
  } catch {
    return false;
  }
}

const environmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL')
    .refine(
      isAcceptedByDriver,
      'expected a well-formed URL, with a percent-encoded password and readable certificate files',
    ),
  DATABASE_POOL_SIZE: z.coerce
    .number(`expected an integer of at least ${MIN_POOL_SIZE}`)
    .int()
    .min(MIN_POOL_SIZE)
    .default(DEFAULT_LIMITS.databasePoolSize),
  NATS_URL: z
    .string()
    .refine(
      parseNatsUrl,
      'expected comma-separated nats:// or tls:// URLs with one scheme and the same percent-encoded credentials',
    )
    .optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(8080),
  SERVER_SECRET: z
    .string()
    .min(
      MIN_SECRET_LENGTH,
      `expected at least ${MIN_SECRET_LENGTH} characters`,
    ),
  MEDIA_DIRECTORY: z
    .string()
    .transform(path => resolve(path))
    .optional(),
  MEDIA_BUCKET_URL: bucketUrlSchema.optional(),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: 'expected an smtp:// or smtps:// URL',
  }),
  SMTP_FROM: z.string().regex(/^.+@.+$/, 'expected an email address'),
  SMS_GATEWAY_ADDRESS: z
    .string()
    .regex(
      /^[^\s@]+@[^\s@]+$/,
      'expected a template such as {phone}@sms.example.org',
    ),
  SMS_SUBJECT: smsTemplateSchema.optional(),
  SMS_BODY: smsTemplateSchema.default('{message}'),
  SMS_DAILY_BUDGET: z.coerce
    .number('expected a positive integer')
    .int()
    .min(1)
    .default(DEFAULT_LIMITS.codeRequestsPerDay),
  SMS_COUNTRIES: listSchema
    .pipe(z.array(countrySchema).min(1, 'expected at least one country'))
    .optional(),
  REGISTRATION_POLICY: z
    .enum(REGISTRATION_POLICIES, 'expected open, invited or roster')
    .default('open'),
  VOICE_GATEWAY_URL: gatewayUrlSchema.optional(),
  VOICE_PAGING_URL: gatewayUrlSchema.optional(),
  PAGES_PER_SENDER_PER_HOUR: pageLimitSchema.default(
    DEFAULT_LIMITS.pagesPerSenderPerHour,
  ),
  PAGES_PER_RECIPIENT_PER_HOUR: pageLimitSchema.default(
    DEFAULT_LIMITS.pagesPerRecipientPerHour,
  ),
  PAGES_PER_DAY: pageLimitSchema.default(DEFAULT_LIMITS.pagesPerDay),
  LIBRARY_QUOTA_BYTES: z.coerce
    .number('expected an integer of at least 0')
    .int()
    .min(0)
    .default(DEFAULT_LIMITS.libraryQuotaBytes),
  TRUSTED_PROXIES: listSchema.pipe(z.array(proxySchema)).default([]),
  METRICS_PORT: portSchema.optional(),
  DOWNLOAD_URL: httpsUrlSchema.optional(),
  ...policyVariablesSchema.shape,
});

function assertSmsPlaceholders({
  SMS_GATEWAY_ADDRESS: address,
  SMS_SUBJECT: subject = '',
  SMS_BODY: body,
}: z.infer<typeof environmentSchema>): void {
  if (![address, subject, body].some(text => text.includes('{phone}'))) {
    throw new Error(
      'SMS_GATEWAY_ADDRESS is invalid: expected {phone} in it, in SMS_SUBJECT or in SMS_BODY',
    );
  }
  if (![subject, body].some(text => text.includes('{message}'))) {
    throw new Error(
      'SMS_BODY is invalid: expected {message} in it or in SMS_SUBJECT',
    );
  }
}

/** Throws a one-line error that names the first missing or invalid variable, and never its value. */
export function parseEnvironment(
  environment: Readonly<Record<string, string | undefined>>,
): { config: ServerConfig; gateways: GatewayConfig } {
  const variables = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [
      // `--env-file` leaves a byte order mark in the first name.
      name.trim(),
      value?.trim() || undefined,
    ]),
  );
  const { data, error } = environmentSchema.safeParse(variables);
  if (error) {
    const [issue] = error.issues;
    const name = String(issue?.path[0]);
    throw new Error(
      variables[name]
        ? `${name} is invalid: ${issue?.message}`
        : `${name} is not set`,
    );
  }
  assertSmsPlaceholders(data);
  const mediaLocation = data.MEDIA_BUCKET_URL ?? data.MEDIA_DIRECTORY;
  if (!mediaLocation) {
    throw new Error('MEDIA_DIRECTORY is not set');
  }
  return {
    config: {
      databaseUrl: data.DATABASE_URL,
      natsUrl: data.NATS_URL,
      host: data.HOST,
      port: data.PORT,
      serverSecret: data.SERVER_SECRET,
      mediaLocation,
      trustedProxies: data.TRUSTED_PROXIES,
      metricsPort: data.METRICS_PORT ?? null,
      downloadUrl: data.DOWNLOAD_URL,
      policy: toPolicy(data),
      registrationPolicy: data.REGISTRATION_POLICY,
      smsCountries: data.SMS_COUNTRIES ?? null,
      limits: {
        ...DEFAULT_LIMITS,
        databasePoolSize: data.DATABASE_POOL_SIZE,
        pagesPerSenderPerHour: data.PAGES_PER_SENDER_PER_HOUR,
        pagesPerRecipientPerHour: data.PAGES_PER_RECIPIENT_PER_HOUR,
        pagesPerDay: data.PAGES_PER_DAY,
        libraryQuotaBytes: data.LIBRARY_QUOTA_BYTES,
        codeRequestsPerDay: data.SMS_DAILY_BUDGET,
      },
    },
    gateways: {
      smtpUrl: data.SMTP_URL,
      smtpFrom: data.SMTP_FROM,
      smsGatewayAddress: data.SMS_GATEWAY_ADDRESS,
      smsSubject: data.SMS_SUBJECT ?? null,
      smsBody: data.SMS_BODY,
      voiceGatewayUrl: data.VOICE_GATEWAY_URL ?? null,
      voicePagingUrl: data.VOICE_PAGING_URL ?? null,
    },
  };
}
