import { type ChainState, findMember } from '@wardline/protocol';

const COUNTER_RANGE = 2 ** 32;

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
