import { DEFAULT_POLICY } from '@wardline/protocol';
import { parseEnvironment } from '../parseEnvironment';

const environment = {
  DATABASE_URL: 'postgres://wardline@localhost/wardline',
  SERVER_SECRET: 's'.repeat(32),
  MEDIA_DIRECTORY: '/var/lib/wardline',
  SMTP_URL: 'smtps://user:password@mail.example.org',
  SMTP_FROM: 'Wardline <codes@example.org>',
  SMS_GATEWAY_ADDRESS: '{phone}@sms.example.org',
};

test('empty optional variables take their defaults', () => {
  expect(
    parseEnvironment({ ...environment, PORT: '', VOICE_GATEWAY_URL: ' ' }),
  ).toMatchObject({
    config: {
      host: '127.0.0.1',
      port: 8080,
      trustedProxies: [],
      metricsPort: null,
      policy: DEFAULT_POLICY,
    },
    gateways: { voiceGatewayUrl: null },
  });
});

test('optional variables are parsed', () => {
  const { config } = parseEnvironment({
    ...environment,
    PORT: '0',
    METRICS_PORT: '9090',
    TRUSTED_PROXIES: '10.0.0.0/8, ::1',
  });
  expect(config).toMatchObject({
    port: 0,
    metricsPort: 9090,
    trustedProxies: ['10.0.0.0/8', '::1'],
  });
});

test('MEDIA_BUCKET_URL replaces MEDIA_DIRECTORY', () => {
  const { config } = parseEnvironment({
    ...environment,
    MEDIA_DIRECTORY: undefined,
    MEDIA_BUCKET_URL:
      'https://key:a%2Fb+c@s3.example.org:9000/media?region=eu-west-2',
  });
  expect(config.mediaLocation).toEqual({
    endpoint: 'https://s3.example.org:9000',
    bucketName: 'media',
    region: 'eu-west-2',
    credentials: { accessKeyId: 'key', secretAccessKey: 'a/b+c' },
  });
});

test('a fixed gateway address is accepted when a template has the number', () => {
  expect(
    parseEnvironment({
      ...environment,
      SMS_GATEWAY_ADDRESS: 'sms@example.org',
      SMS_BODY: 'to:{phone}\\ntext:{message}',
      SMS_COUNTRIES: 'gb, IE',
    }),
  ).toMatchObject({
    config: { smsCountries: ['GB', 'IE'], registrationPolicy: 'open' },
    gateways: { smsBody: 'to:{phone}\ntext:{message}' },
  });
});

test('the policy variables are parsed', () => {
  const { config } = parseEnvironment({
    ...environment,
    OPERATOR_NAME: 'St Brigid’s Hospital',
    SUPPORT_CONTACT: 'IT desk, ext. 4100',
    PRIVACY_NOTICE_URL: 'HTTPS://example.org/privacy',
    MAX_DELETION_DAYS: '30',
    ALLOW_EXPORT: 'false',
    BLOCK_SCREEN_CAPTURE: 'TRUE',
    IDLE_LOCK_MINUTES: '5',
  });
  expect(config.policy).toEqual({
    operatorName: 'St Brigid’s Hospital',
    supportContact: 'IT desk, ext. 4100',
    privacyNoticeUrl: 'https://example.org/privacy',
    maxExpiryDays: 30,
    isExportAllowed: false,
    isCaptureAlwaysBlocked: true,
    idleLockMinutes: 5,
  });
});

test('a byte order mark, spaces and CRLF give the same configuration as clean input', () => {
  const entries = Object.entries(environment).map(([name, value], index) => [
    index === 0 ? `\ufeff${name}` : name,
    ` ${value} \r`,
  ]);
  expect(parseEnvironment(Object.fromEntries(entries))).toEqual(
    parseEnvironment(environment),
  );
});

test('a DATABASE_POOL_SIZE that is too small is rejected with the minimum', () => {
  expect(() =>
    parseEnvironment({ ...environment, DATABASE_POOL_SIZE: '2' }),
  ).toThrow('at least 4');
});

test.each(Object.keys(environment))('a missing %s is named', name => {
  expect(() => parseEnvironment({ ...environment, [name]: undefined })).toThrow(
    `${name} is not set`,
  );
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/wardline'],
  ['DATABASE_URL', 'postgres://wardline:pa/ss#word@localhost/wardline'],
  ['DATABASE_URL', 'postgres://localhost/wardline?sslrootcert=missing.pem'],
  ['VOICE_GATEWAY_URL', 'https://:password@voice.example.org'],
  ['SERVER_SECRET', 'too-short'],
  ['MEDIA_BUCKET_URL', 's3://key:secret@media'],
  ['MEDIA_BUCKET_URL', 'https://s3.example.org/media'],
  ['MEDIA_BUCKET_URL', 'https://key:secret@s3.example.org'],
  ['MEDIA_BUCKET_URL', 'https://key:sec/ret@s3.example.org/media'],
  ['MEDIA_BUCKET_URL', 'https://key:secret@s3.example.org/media/prefix'],
  ['MEDIA_BUCKET_URL', 'https://key:secret@s3.example.org/media?regoin=a'],
  ['PORT', '65536'],
  ['PRIVACY_NOTICE_URL', 'example.org/privacy'],
  ['DOWNLOAD_URL', 'http://example.org/wardline'],
  ['MAX_DELETION_DAYS', '14'],
  ['MAX_DELETION_DAYS', '00'],
  ['ALLOW_EXPORT', 'never'],
  ['IDLE_LOCK_MINUTES', '00'],
  ['IDLE_LOCK_MINUTES', '481'],
  ['METRICS_PORT', '80a'],
  ['SMTP_URL', 'mail.example.org:25'],
  ['SMTP_FROM', 'Wardline'],
  ['SMS_BODY', 'Your code'],
  ['SMS_SUBJECT', '{number}'],
  ['SMS_COUNTRIES', 'GB,UK'],
  ['SMS_DAILY_BUDGET', '0'],
  ['REGISTRATION_POLICY', 'closed'],
  ['SMS_GATEWAY_ADDRESS', 'gateway@sms.example.org'],
  ['VOICE_GATEWAY_URL', 'ftp://voice.example.org'],
  ['VOICE_GATEWAY_URL', 'https://user:password@voice.example.org'],
  ['TRUSTED_PROXIES', 'proxy.example.org'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
])('%s=%s is rejected in one line without the value', (name, value) => {
  const parseVariables = () =>
    parseEnvironment({ ...environment, [name]: value });
  expect(parseVariables).toThrow(
    new RegExp(`^${name} is invalid: expected .*$`),
  );
  expect(parseVariables).not.toThrow(value);
});
