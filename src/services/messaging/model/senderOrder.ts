import { type ChainState, findMember, SECOND_MS } from '@wardline/protocol';

const COUNTER_RANGE = 2 ** 32;
/** The server states the time. A counter that wrapped would make receivers ignore later corrections. */
const MAX_INITIAL_COUNTER = COUNTER_RANGE - 2 ** 28;

export const getInitialCounter = (serverTimeMs: number) =>
  Math.min(Math.floor(serverTimeMs / SECOND_MS), MAX_INITIAL_COUNTER);

/**
 * Each device has its own counter, so the epoch of its admission is the more significant part. Restatements carry the
 * result, so it must be the same on every device.
 */
export function getSenderOrder(
  chain: ChainState | null,
  senderId: string,
  counter: number,
): number {
  const { admittedEpoch = 0 } = (chain && findMember(chain, senderId)) ?? {};
  return admittedEpoch * COUNTER_RANGE + counter;
}

export const getSenderCounter = (order: number) => order % COUNTER_RANGE;

/** At most 0 for an `order` that is not from the log. */
export const getAdmittedEpoch = (order: number) =>
  Math.floor(order / COUNTER_RANGE);
