import type { Limits } from './limits';

export interface GatewayConfig {
  readonly smtpUrl: string;
  readonly smtpFrom: string;
  /** `{phone}` stands for the digits without `+`. */
  readonly smsGatewayAddress: string;
  readonly voiceGatewayUrl: string | null;
}

export interface ServerConfig {
  readonly databaseUrl: string;
  readonly host: string;
  readonly port: number;
  readonly serverSecret: string;
  readonly mediaDirectory: string;
  /** IP addresses and CIDR ranges whose `X-Forwarded-For` header is trusted. */
  readonly trustedProxies: readonly string[];
  readonly metricsPort: number | null;
  readonly limits: Limits;
}
