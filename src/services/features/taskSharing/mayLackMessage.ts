import type { ChainMember } from '@wardline/protocol';
import type { MessageEntry } from '../../messaging/model/types';

/** Whether `member` was admitted after `message`. A shared copy has no position, so its age is unknown. */
export function mayLackMessage(
  member: ChainMember | undefined,
  message: MessageEntry | undefined,
): boolean {
  return (
    !!member &&
    !!message &&
    member.admittedEpoch > (message.position?.epoch ?? -1)
  );
}
