import type { ErrorCode } from '@wardline/protocol';

/** This process's metrics. The first three are current values; the others are totals since it started. */
export function createRelayCounters() {
  return {
    connectionCount: 0,
    unauthenticatedConnectionCount: 0,
    wakeConnectionCount: 0,
    receivedFrameCount: 0,
    sentFrameCount: 0,
    messageCount: 0,
    /** `messageCount / messageBatchCount` is the mean batch size. */
    messageBatchCount: 0,
    maxMessageBatchSize: 0,
    receiptCount: 0,
    receiptBatchCount: 0,
    slowReaderCount: 0,
    deadConnectionCount: 0,
    signalItemCount: 0,
    recoveredSignalCount: 0,
    signalReconnectCount: 0,
    queryCount: 0,
    rejectionCounts: new Map<ErrorCode, number>(),
  };
}

export type RelayCounters = ReturnType<typeof createRelayCounters>;
