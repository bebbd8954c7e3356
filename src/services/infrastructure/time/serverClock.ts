import type { Clock } from '../../../platform';
import { createEventChannel } from '../runtime/eventChannel';
import type { SocketClient } from '../socket/socketClient';
import type { RecordStore } from '../storage/recordStore';
import { defineTable } from '../storage/tableDefinition';

export const serverClockTables = {
  serverTimeLowerBound: defineTable<number>({
    name: 'serverTimeLowerBound',
    version: 1,
    scope: 'device',
    defaultValue: 0,
  }),
};

/** The server's time as seen from this device, whose own clock may be wrong. */
export function createServerClock(
  clock: Clock,
  socket: SocketClient,
  store: RecordStore,
) {
  const storedLowerBound = store.openRecord(
    serverClockTables.serverTimeLowerBound,
  );
  const corrections = createEventChannel<{ readonly correctionMs: number }>();
  let hasServerTime = false;
  let wallOffsetMs = 0;
  let monotonicOffsetMs = storedLowerBound.get() - clock.getMonotonicTimeMs();

  /** The last server time plus the time for which the app has run since. The device's wall clock has no effect. */
  function getLowerBoundMs(): number {
    return Math.floor(clock.getMonotonicTimeMs() + monotonicOffsetMs);
  }

  socket.onFrame(['ready', 'pong'], ({ serverTime }) => {
    wallOffsetMs = serverTime - clock.getWallTimeMs();
    store.runTransaction(() => {
      storedLowerBound.set(serverTime);
      corrections.emitEvent({ correctionMs: serverTime - getLowerBoundMs() });
    });
    monotonicOffsetMs = serverTime - clock.getMonotonicTimeMs();
    hasServerTime = true;
  });

  return {
    getEstimateMs: () => Math.floor(clock.getWallTimeMs() + wallOffsetMs),
    getLowerBoundMs,
    /** Whether this process has received the server's time. Until then the lower bound lacks the time with the app closed. */
    hasServerTime: () => hasServerTime,
    persistLowerBound: () => storedLowerBound.set(getLowerBoundMs()),
    /** Listeners run in the transaction that moves the lower bound by `correctionMs`. */
    onCorrection: corrections.addListener,
  };
}

export type ServerClock = ReturnType<typeof createServerClock>;
