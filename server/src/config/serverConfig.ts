import type { Limits } from './limits';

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
