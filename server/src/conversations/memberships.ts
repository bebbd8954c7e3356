import {
  addRange,
  type ChainState,
  findMember,
  getSendRejection,
  ProtocolError,
  removeRange,
} from '@wardline/protocol';
import type { Selectable } from 'kysely';
import type { MembershipsTable } from '../database/conversationTables';
import { OPEN_PERIOD_END } from '../database/membershipConditions';
import type { Session } from '../users/sessions';
import { EMPTY_WATERMARKS, freezeWatermarks } from './watermarks';

/** Access belongs to an identity key, so a re-registered account inherits none. */
export type Device = Pick<Session, 'userId' | 'identityPublicKey'>;

export type Membership = Readonly<
  Omit<Selectable<MembershipsTable>, 'acknowledged_at' | 'updated_at'>
>;

function isActiveDevice(chain: ChainState | null, device: Device): boolean {
  return (
    chain !== null &&
    findMember(chain, device.userId)?.identityPublicKey ===
      device.identityPublicKey
  );
}

export function createNotMemberError(conversationId: string): ProtocolError {
  return new ProtocolError(
    'not_member',
    `device is not a member: conversationId=${conversationId}`,
  );
}

/** Why `device` cannot send in any epoch of `chain`, or null. */
export function checkSender(
  conversationId: string,
  chain: ChainState | undefined,
  device: Device,
): ProtocolError | null {
  if (!chain || !isActiveDevice(chain, device)) {
    return createNotMemberError(conversationId);
  }
  const rejection = getSendRejection(chain, device.userId);
  return (
    rejection &&
    new ProtocolError(
      rejection,
      `cannot send: conversationId=${conversationId}`,
    )
  );
}

/** Ends the access and the receipts of the membership's device. */
export function retireDevice(
  membership: Membership,
  lastSequence: number,
): Membership {
  return membership.identity_public_key === null
    ? membership
    : {
        ...membership,
        ...freezeWatermarks(
          membership,
          Math.min(
            lastSequence,
            membership.periods.at(-1)?.[1] ?? lastSequence,
          ),
        ),
        identity_public_key: null,
        periods: [],
      };
}

/** Ends the member's access to new messages. Its last period still ends at the maximum, so it can sync control events. */
export function withholdMessages(
  membership: Membership,
  lastSequence: number,
): Membership {
  return {
    ...membership,
    periods: removeRange(membership.periods, [
      lastSequence + 1,
      OPEN_PERIOD_END - 1,
    ]),
  };
}

export function isWithheld(
  membership: Pick<Membership, 'periods'> | undefined,
): boolean {
  return membership?.periods.at(-1)?.[0] === OPEN_PERIOD_END;
}

/** The result includes `sequence`, the removal itself, even when the messages before it were withheld. */
function closePeriods(
  { periods }: Membership,
  sequence: number,
): Membership['periods'] {
  return periods.length === 0
    ? periods
    : addRange(removeRange(periods, [sequence + 1, Infinity]), [
        sequence,
        sequence,
      ]);
}

/** Returns the memberships that differ from `chain`, updated as of the event at `sequence`. */
export function reconcileMemberships(
  memberships: ReadonlyMap<string, Membership>,
  chain: ChainState,
  sequence: number,
): Membership[] {
  const changedMemberships: Membership[] = [];
  for (const { userId, identityPublicKey } of chain.members) {
    const stored = memberships.get(userId);
    if (stored?.status !== 'active') {
      const previous =
        stored && stored.identity_public_key !== identityPublicKey
          ? retireDevice(stored, sequence)
          : stored;
      changedMemberships.push({
        conversation_id: chain.conversationId,
        user_id: userId,
        pending_inviter_id: null,
        joined_sequence: sequence,
        watermarks: EMPTY_WATERMARKS,
        frozen_watermarks: null,
        ...previous,
        status: 'active',
        identity_public_key: identityPublicKey,
        periods: [...(previous?.periods ?? []), [sequence, OPEN_PERIOD_END]],
      });
    }
  }

  const suspendedIds = new Set(
    chain.suspendedMembers.map(member => member.userId),
  );
  for (const [userId, stored] of memberships) {
    const status = suspendedIds.has(userId) ? 'suspended' : 'former';
    if (stored.status !== status && !findMember(chain, userId)) {
      changedMemberships.push(
        status === 'suspended'
          ? { ...retireDevice(stored, sequence), status }
          : {
              ...stored,
              status,
              periods: closePeriods(stored, sequence),
            },
      );
    }
  }
  return changedMemberships;
}
