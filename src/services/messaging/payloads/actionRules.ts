import { isLocallyDeleted } from '../model/messageContent';
import { getAdmittedEpoch } from '../model/senderOrder';
import type { DropReason, MessageEntry } from '../model/types';
import { getSilentAlertHint } from './alertHints';
import type { Actor } from './payloadDefinition';

/** The common part of a conversation action that a service sends, and no user. */
export const AUTOMATIC_ACTION = {
  isOverwriting: false,
  isOrderIndependent: false,
  getUserAction: () => null,
  getAlertHint: getSilentAlertHint,
  getSubjectMessageId: () => null,
  findDropReason: () => null,
};

/**
 * Among one sender's values, the highest `order` takes precedence, whatever their order in the log. A new event has
 * its sender's current admission, so a later admission in `previous` is one that a restore has undone.
 */
export function isNewerAction(
  { order, isReplayed }: Pick<Actor, 'order' | 'isReplayed'>,
  previous: { readonly order: number } | undefined,
): boolean {
  const admittedEpoch = getAdmittedEpoch(order);
  return (
    !previous ||
    order > previous.order ||
    (!isReplayed &&
      admittedEpoch > 0 &&
      admittedEpoch < getAdmittedEpoch(previous.order))
  );
}

/**
 * The drop reason of an action that needs its `target`, which `findReason` gives while the target exists.
 * `isRemoval`: the deletion of the target also achieves the action's effect.
 */
export function findTargetDropReason(
  target: MessageEntry | undefined,
  findReason: (target: MessageEntry) => DropReason | null,
  { isRemoval = false } = {},
): DropReason | null {
  if (target && target.content.kind !== 'deleted') {
    return findReason(target);
  }
  // Other devices apply an action on a message that only this device has deleted.
  return isRemoval || (target && isLocallyDeleted(target.content))
    ? null
    : 'message_deleted';
}
