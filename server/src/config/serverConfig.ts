import type { CountryCode } from 'libphonenumber-js';
import type { Policy } from '@wardline/protocol';
import type { Limits } from './limits';

export const REGISTRATION_POLICIES = ['open', 'invited', 'roster'] as const;

export interface GatewayConfig {
  readonly smtpUrl: string;
  readonly smtpFrom: string;
  /** `{phone}` stands for the digits without `+`. */
  readonly smsGatewayAddress: string;
  /** Templates with `{phone}` and `{message}`. A null subject omits the header. */
  readonly smsSubject: string | null;
  readonly smsBody: string;
  readonly voiceGatewayUrl: string | null;
  readonly voicePagingUrl: string | null;
}

export interface BucketConfig {
  readonly endpoint: string;
  readonly bucketName: string;
  readonly region: string;
  readonly credentials: Readonly<
    Record<'accessKeyId' | 'secretAccessKey', string>
  >;
}

export interface ServerConfig {
  readonly databaseUrl: string;
  /** Without it, processes signal each other through PostgreSQL alone. */
  readonly natsUrl?: string;
  readonly host: string;
  readonly port: number;
  readonly serverSecret: string;
  /** A bucket, or the absolute path of a directory. */
  readonly mediaLocation: BucketConfig | string;
  /** IP addresses and CIDR ranges whose `X-Forwarded-For` header is trusted. */
  readonly trustedProxies: readonly string[];
  readonly metricsPort: number | null;
  readonly registrationPolicy?: (typeof REGISTRATION_POLICIES)[number];
  /** The countries whose numbers get registration codes. Null allows all. */
  readonly smsCountries?: readonly CountryCode[] | null;
  /** The join page's link to the app. */
  readonly downloadUrl?: string;
  readonly policy: Policy;
  readonly limits: Limits;
}
