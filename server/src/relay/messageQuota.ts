import { MINUTE_MS, type ProtocolError } from '@wardline/protocol';
import type { ServerContext } from '../context/serverContext';
import { createQuotaError } from '../rateLimits/rateLimits';

/** The row and its index entries. */
const MESSAGE_OVERHEAD_BYTES = 256;
const MEASUREMENTS_PER_QUOTA = 50;
const REJECTION_LIFETIME_MS = MINUTE_MS;

/**
 * Bounds the bytes of an account's stored messages without a query per send. An account is measured in the background
 * each time it has sent a fraction of the quota through this process, so it can exceed the quota by about that fraction.
 */
export class MessageQuota {
  private readonly unmeasuredBytes = new Map<string, number>();
  private readonly measuringUserIds = new Set<string>();
  /** When each account that exceeds the quota was last measured. */
  private readonly rejectionTimes = new Map<string, number>();

  constructor(
    private readonly context: Pick<
      ServerContext,
      'clock' | 'config' | 'logger' | 'pool'
    >,
  ) {}

  checkSender(userId: string): ProtocolError | null {
    return this.rejectionTimes.has(userId)
      ? createQuotaError(this.context.config.limits, 'messageQuotaBytes')
      : null;
  }

  /** Call before `checkSender`, because retention may have freed space. */
  async refreshRejections(userIds: readonly string[]): Promise<void> {
    const staleTimeMs =
      this.context.clock.getWallTimeMs() - REJECTION_LIFETIME_MS;
    for (const userId of userIds) {
      if ((this.rejectionTimes.get(userId) ?? Infinity) <= staleTimeMs) {
        await this.measureUsage(userId);
      }
    }
  }

  recordMessage(userId: string, ciphertext: string): void {
    const byteCount =
      (this.unmeasuredBytes.get(userId) ?? 0) +
      Buffer.byteLength(ciphertext, 'base64') +
      MESSAGE_OVERHEAD_BYTES;
    this.unmeasuredBytes.set(userId, byteCount);
    if (
      byteCount * MEASUREMENTS_PER_QUOTA >=
        this.context.config.limits.messageQuotaBytes &&
      !this.measuringUserIds.has(userId)
    ) {
      void this.measureUsage(userId);
    }
  }

  /** Never rejects. After a failure, the earlier result applies. */
  private async measureUsage(userId: string): Promise<void> {
    const { pool, clock, config, logger } = this.context;
    this.unmeasuredBytes.delete(userId);
    this.measuringUserIds.add(userId);
    try {
      const { rows } = await pool.query<{ is_exceeded: boolean | null }>(
        'select sum(octet_length(ciphertext) + $2) >= $3 as is_exceeded from messages where sender_id = $1',
        [userId, MESSAGE_OVERHEAD_BYTES, config.limits.messageQuotaBytes],
      );
      if (rows[0]?.is_exceeded) {
        this.rejectionTimes.set(userId, clock.getWallTimeMs());
      } else {
        this.rejectionTimes.delete(userId);
      }
    } catch (error) {
      logger.warn({ err: error }, 'message quota measurement failed');
    } finally {
      this.measuringUserIds.delete(userId);
    }
  }
}
