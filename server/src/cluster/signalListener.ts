import { SECOND_MS } from '@wardline/protocol';
import { Client } from 'pg';
import type { ServerContext } from '../context/serverContext';
import { SIGNAL_CHANNEL, type Signal } from './signals';

const HEARTBEAT_INTERVAL_MS = 15 * SECOND_MS;
const RECONNECT_DELAY_MS = 250;

interface SignalListenerOptions {
  /** The connection's `application_name`, by which other processes see that this one is alive. */
  readonly processName: string;
  onSignal(signal: Signal): void;
  /** Signals may have been missed since `lastHealthyTimeMs`, a `performance.now()` value. */
  onReconnect(lastHealthyTimeMs: number): void;
}

/** Keeps one LISTEN connection open. */
export class SignalListener {
  isListening = false;
  private client: Client | null = null;
  private timer: NodeJS.Timeout | number | undefined;
  private lastHealthyTimeMs = 0;

  constructor(
    private readonly context: Pick<ServerContext, 'config' | 'logger' | 'pool'>,
    private readonly options: SignalListenerOptions,
  ) {}

  /** Rejects when the first connection fails. Later failures reconnect. */
  async start(): Promise<void> {
    try {
      await this.listenOn(this.createClient());
    } catch (error) {
      await this.close();
      throw error;
    }
  }

  async close(): Promise<void> {
    const { client } = this;
    this.client = null;
    this.isListening = false;
    clearTimeout(this.timer);
    await client?.end();
  }

  private createClient(): Client {
    const { pool, config, logger } = this.context;
    const client = new Client({
      ...pool.options,
      application_name: this.options.processName,
      query_timeout: config.limits.databaseConnectTimeoutMs,
    });
    client.on('error', error => this.replaceClient(client, error));
    client.on('notification', ({ payload = '' }) => {
      try {
        this.options.onSignal(JSON.parse(payload));
      } catch (error) {
        logger.error({ err: error }, 'signal dropped');
      }
    });
    this.client = client;
    return client;
  }

  private async listenOn(client: Client): Promise<void> {
    await client.connect();
    await this.sendHeartbeat(client);
  }

  /** LISTEN is idempotent, so repeating it detects a connection that failed silently. */
  private async sendHeartbeat(client: Client): Promise<void> {
    const startTimeMs = performance.now();
    await client.query(`listen ${SIGNAL_CHANNEL}`);
    if (client === this.client) {
      this.isListening = true;
      this.lastHealthyTimeMs = startTimeMs;
      this.timer = setTimeout(
        () =>
          this.sendHeartbeat(client).catch(error =>
            this.replaceClient(client, error),
          ),
        HEARTBEAT_INTERVAL_MS,
      );
    }
  }

  private replaceClient(failedClient: Client, error: unknown): void {
    if (failedClient !== this.client) {
      return;
    }
    this.context.logger.warn({ err: error }, 'signal connection lost');
    void this.close();
    this.timer = setTimeout(() => {
      const { lastHealthyTimeMs } = this;
      const client = this.createClient();
      this.listenOn(client).then(
        () => this.options.onReconnect(lastHealthyTimeMs),
        connectError => this.replaceClient(client, connectError),
      );
    }, RECONNECT_DELAY_MS);
  }
}
