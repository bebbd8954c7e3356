import { SECOND_MS } from '@wardline/protocol';
import { Client } from 'pg';
import type { ServerContext } from '../context/serverContext';
import type { SignalBusOptions } from './signalBus';
import { SIGNAL_CHANNEL } from './signals';

const HEARTBEAT_INTERVAL_MS = 15 * SECOND_MS;
const RECONNECT_DELAY_MS = 250;

/** Keeps one LISTEN connection open. */
export class SignalListener {
  isListening = false;
  private client: Client | null = null;
  private timer: NodeJS.Timeout | number | undefined;

  constructor(
    private readonly context: Pick<ServerContext, 'config' | 'logger' | 'pool'>,
    private readonly options: SignalBusOptions,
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
        // Matches the `writerId` without parsing the items.
        if (!payload.includes(this.options.processName)) {
          this.options.onSignal(JSON.parse(payload));
        }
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
    await client.query(`listen ${SIGNAL_CHANNEL}`);
    if (client === this.client) {
      this.isListening = true;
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
      const client = this.createClient();
      this.listenOn(client).then(
        () => this.options.onReconnect(),
        connectError => this.replaceClient(client, connectError),
      );
    }, RECONNECT_DELAY_MS);
  }
}
