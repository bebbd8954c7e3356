import { MINUTE_MS, SECOND_MS } from '@wardline/protocol';
import { sql } from 'kysely';
import type { ServerContext } from '../context/serverContext';
import { type Poller, startPolling } from '../runtime/startPolling';
import { type Signal, SUBJECT_SEPARATOR } from './signals';

/** By PostgreSQL's clock, from the insertion. It exceeds `maxSignalCheckGapMs` by the duration of a long transaction. */
const SIGNAL_LIFETIME_MS = 2 * MINUTE_MS;
const DELETION_INTERVAL_MS = 30 * SECOND_MS;
/** A signal that arrives during one check is listed by the next at the latest, and judged by the one after. */
const ARRIVAL_LIFETIME_CHECK_COUNT = 3;

interface StoredPart {
  readonly position: number;
  readonly transactionId: string;
  readonly id: string;
  readonly partIndex: number;
  readonly subjects: string;
}

interface SignalRecoveryOptions {
  isSubscribed(subject: string): boolean;
  onMissedSignal(signal: Signal): void;
  /** Signals that this process has not applied may have been deleted or skipped. */
  onGap(): void;
}

/**
 * Every signal is stored in `signals` by the transaction that it reports. This compares the subjects of the new rows
 * with what has arrived, so its cost follows the rate of commits and not the number of sockets.
 */
export class SignalRecovery {
  /** By signal id: the subjects and part indexes that have arrived, or null for the whole signal. */
  private readonly arrivals = new Map<
    string,
    { readonly checkIndex: number; readonly keys: Set<string | number> | null }
  >();
  /** Listed by the last check. They have until the next to arrive, because a publication follows its commit. */
  private awaitedParts: StoredPart[] = [];
  /** Unlike a sequence or a time, a snapshot also separates transactions that commit out of order. */
  private snapshot: string | null = null;
  private snapshotTimeMs = performance.now();
  private checkIndex = 0;
  private pollers: readonly Poller[] = [];

  constructor(
    private readonly context: Pick<
      ServerContext,
      'config' | 'database' | 'logger'
    >,
    private readonly options: SignalRecoveryOptions,
  ) {}

  async start(): Promise<void> {
    const { config, database, logger } = this.context;
    await this.listNewParts();
    this.pollers = [
      startPolling(
        config.limits.signalCheckIntervalMs,
        () => this.runCheck(),
        error => logger.warn({ err: error }, 'signal check failed'),
      ),
      // Separate, so that a slow deletion delays no check.
      startPolling(
        DELETION_INTERVAL_MS,
        () => deleteExpiredSignals(database),
        error => logger.warn({ err: error }, 'signal deletion failed'),
      ),
    ];
  }

  async close(): Promise<void> {
    await Promise.all(this.pollers.map(poller => poller.close()));
  }

  /** `key` is a subject or a part index. Without it, the whole signal has arrived. */
  recordArrival(signalId: string, key?: string | number): void {
    if (key === undefined || !this.arrivals.get(signalId)?.keys?.add(key)) {
      this.arrivals.set(signalId, {
        checkIndex: this.checkIndex,
        keys: key === undefined ? null : new Set([key]),
      });
    }
  }

  hasArrived(signalId: string, key: string | number): boolean {
    const keys = this.arrivals.get(signalId)?.keys;
    return keys === null || !!keys?.has(key);
  }

  private async runCheck(): Promise<void> {
    if (this.hasGap()) {
      // Bounds the memory of a process that reaches NATS but not the database.
      this.arrivals.clear();
    }
    await this.applyMissedParts();
    await this.listNewParts();
    this.checkIndex++;
    for (const [signalId, { checkIndex }] of this.arrivals) {
      if (checkIndex + ARRIVAL_LIFETIME_CHECK_COUNT <= this.checkIndex) {
        this.arrivals.delete(signalId);
      }
    }
  }

  private hasGap(): boolean {
    return (
      performance.now() - this.snapshotTimeMs >
      this.context.config.limits.maxSignalCheckGapMs
    );
  }

  private listMissedSubjects(part: StoredPart): string[] {
    return this.hasArrived(part.id, part.partIndex)
      ? []
      : part.subjects
          .split(SUBJECT_SEPARATOR)
          .filter(
            subject =>
              this.options.isSubscribed(subject) &&
              !this.hasArrived(part.id, subject),
          );
  }

  private filterMissedParts<Part extends StoredPart>(
    parts: readonly Part[],
  ): Part[] {
    return parts.filter(part => this.listMissedSubjects(part).length > 0);
  }

  private async applyMissedParts(): Promise<void> {
    const parts = this.filterMissedParts(this.awaitedParts);
    if (parts.length > 0) {
      const { rows } = await sql<StoredPart & { payload: string }>`
        select id, part_index as "partIndex", subjects, payload from signals
        where transaction_id = any(${parts.map(part => part.transactionId)}::xid8[])
          and position = any(${parts.map(part => part.position)}::bigint[])
        order by position
      `.execute(this.context.database);
      if (rows.length < parts.length) {
        this.options.onGap();
      }
      const missedRows = this.filterMissedParts(rows);
      for (const row of missedRows) {
        this.options.onMissedSignal(JSON.parse(row.payload));
      }
      // A second pass, because a subject can have items in several parts.
      for (const row of missedRows) {
        this.listMissedSubjects(row).forEach(subject =>
          this.recordArrival(row.id, subject),
        );
      }
    }
    this.awaitedParts = [];
  }

  private async listNewParts(): Promise<void> {
    const startTimeMs = performance.now();
    const previous = sql`${this.snapshot}::pg_snapshot`;
    // The upper bound excludes rows that were restored from another PostgreSQL cluster.
    const { snapshot, isRewound, parts } = await this.context.database
      .selectNoFrom([
        sql<string>`pg_current_snapshot()`.as('snapshot'),
        // A promoted replica or a recovered database reuses the ids of the transactions that it lacks.
        sql<
          boolean | null
        >`pg_snapshot_xmax(pg_current_snapshot()) < pg_snapshot_xmax(${previous})`.as(
          'isRewound',
        ),
        sql<StoredPart[] | null>`(
          select json_agg(json_build_object(
            'position', position, 'transactionId', transaction_id, 'id', id, 'partIndex', part_index, 'subjects', subjects
          ))
          from signals
          where transaction_id = any(array(select pg_snapshot_xip(${previous})))
            or (transaction_id >= pg_snapshot_xmax(${previous}) and transaction_id < pg_snapshot_xmax(pg_current_snapshot()))
        )`.as('parts'),
      ])
      .executeTakeFirstOrThrow();
    if (isRewound || this.hasGap()) {
      this.options.onGap();
    } else {
      this.awaitedParts = this.filterMissedParts(parts ?? []);
    }
    this.snapshot = snapshot;
    this.snapshotTimeMs = startTimeMs;
  }
}

export async function deleteExpiredSignals(
  database: ServerContext['database'],
): Promise<void> {
  await sql`
    delete from signals where ctid = any(array(
      select ctid from signals where created_at < now() - ${SIGNAL_LIFETIME_MS} * interval '1 millisecond'
      for update skip locked
    ))
  `.execute(database);
}
