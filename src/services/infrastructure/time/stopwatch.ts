import { MINUTE_MS } from '@wardline/protocol';
import type { CryptoProvider, Platform } from '../../../platform';
import { createId } from '../runtime/createId';
import type { SocketClient } from '../socket/socketClient';
import type { RecordStore } from '../storage/recordStore';
import { storageTables } from '../storage/storageTables';
import { defineTable } from '../storage/tableDefinition';
import type { ServerClock } from './serverClock';

/** Above network latency and clock drift, and below the uptime by which a reboot moves the monotonic clock's origin. */
const ORIGIN_TOLERANCE_MS = MINUTE_MS;

/** The clocks at one moment. Can be stored. */
export interface ClockReading {
  readonly processId: string;
  /** Tells the devices that have held this data apart. Missing means 0. */
  readonly transferCount?: number;
  readonly wallTimeMs: number;
  readonly monotonicTimeMs: number;
  /** The server time at which the monotonic clock was 0, as of the last connection. */
  readonly monotonicOriginMs: number;
  /** A lower bound unless `isServerTimeExact`. */
  readonly serverTimeMs: number;
  readonly isServerTimeExact: boolean;
}

export const stopwatchTables = {
  monotonicOrigin: defineTable<number>({
    name: 'monotonicOrigin',
    version: 1,
    scope: 'device',
    isHardwareBound: true,
    defaultValue: 0,
  }),
};

interface StopwatchDependencies {
  readonly crypto: CryptoProvider;
  readonly platform: Pick<Platform, 'clock'>;
  readonly serverClock: ServerClock;
  readonly socket: SocketClient;
  readonly store: RecordStore;
}

/** Measures durations that can span time offline, restarts, reboots and changes of the wall clock. */
export function createStopwatch({
  platform: { clock },
  crypto,
  socket,
  store,
  serverClock,
}: StopwatchDependencies) {
  const processId = createId(crypto);
  const storedOrigin = store.openRecord(stopwatchTables.monotonicOrigin);
  const transferCount = store.openRecord(storageTables.transferCount).get();
  /** Null until this process has connected. */
  let originMs: number | null = null;

  const isCurrentOrigin = (otherOriginMs: number) =>
    originMs !== null &&
    Math.abs(originMs - otherOriginMs) < ORIGIN_TOLERANCE_MS;

  socket.onFrame(['ready', 'pong'], ({ serverTime }) => {
    originMs = serverTime - clock.getMonotonicTimeMs();
    if (!isCurrentOrigin(storedOrigin.get())) {
      storedOrigin.set(originMs);
    }
  });

  function readClocks(): ClockReading {
    const monotonicTimeMs = clock.getMonotonicTimeMs();
    return {
      processId,
      transferCount,
      wallTimeMs: clock.getWallTimeMs(),
      monotonicTimeMs,
      monotonicOriginMs: storedOrigin.get(),
      serverTimeMs:
        originMs === null
          ? serverClock.getLowerBoundMs()
          : originMs + monotonicTimeMs,
      isServerTimeExact: originMs !== null,
    };
  }

  /**
   * Call while connected. The wall clock is used only if the process that took `start` never connected and the
   * device has rebooted since its previous connection, and then only within the bounds that the other clocks give.
   */
  function getElapsedMs(start: ClockReading): number {
    const end = readClocks();
    // The monotonic clock of another device gives no bound.
    const isOwnReading = (start.transferCount ?? 0) === transferCount;
    const monotonicMs = isOwnReading
      ? Math.max(0, end.monotonicTimeMs - start.monotonicTimeMs)
      : 0;
    const serverMs = end.serverTimeMs - start.serverTimeMs;
    if (start.isServerTimeExact) {
      return Math.max(monotonicMs, serverMs);
    }
    if (
      start.processId === processId ||
      (isOwnReading && isCurrentOrigin(start.monotonicOriginMs))
    ) {
      return monotonicMs;
    }
    const wallMs = end.wallTimeMs - start.wallTimeMs;
    return Math.max(monotonicMs, Math.min(wallMs, serverMs));
  }

  return { readClocks, getElapsedMs };
}
