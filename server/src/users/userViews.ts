import type { Availability, Profile } from '@wardline/protocol';
import { sql } from 'kysely';
import type { UserRow } from '../database/accountTables';
import { matchActiveMembership } from '../database/membershipConditions';
import type { Database } from '../database/types';
import type { ServerClock } from '../runtime/clock';
import { matchBlock } from './userConditions';

/** Pairs each active membership of the viewer with the other active members, outside communities. */
export function selectGroupPeerIds(viewerId: string) {
  return sql<string>`
    select member.user_id from memberships as viewer
    join conversations on conversations.id = viewer.conversation_id
    join memberships as member on member.conversation_id = viewer.conversation_id
    where viewer.user_id = ${viewerId} and ${matchActiveMembership('viewer')} and ${matchActiveMembership('member')}
      and direct_pair_key is null and not is_community
  `;
}

/** Loads each user together with the viewer's connection to and block of that user. */
export function loadUserViews(
  database: Database,
  viewerId: string,
  userIds: readonly string[],
) {
  return database
    .selectFrom('users')
    .leftJoin('users as cover', 'cover.id', 'users.cover_user_id')
    .leftJoin('connections', join =>
      join
        .on(
          sql`least(requester_id, addressee_id)`,
          '=',
          sql`least(users.id, ${viewerId}::uuid)`,
        )
        .on(
          sql`greatest(requester_id, addressee_id)`,
          '=',
          sql`greatest(users.id, ${viewerId}::uuid)`,
        ),
    )
    .leftJoin('blocks', join =>
      join.on('blocker_id', '=', viewerId).onRef('blocked_id', '=', 'users.id'),
    )
    .select([
      'users.id',
      'users.phone',
      'users.full_name',
      'users.profession',
      'users.specialisation',
      'users.organisation',
      'users.is_listed',
      'users.is_verified',
      'users.identity_public_key',
      'users.availability_status',
      'users.availability_ends_at',
      'users.cover_user_id',
      'users.on_call_details',
      'users.suspended_at',
      'cover.full_name as cover_full_name',
      'cover.is_listed as is_cover_listed',
      'cover.availability_status as cover_status',
      'cover.availability_ends_at as cover_status_ends_at',
      sql<boolean>`cover.prekey is not null and cover.suspended_at is null and not ${matchBlock(sql.ref('users.id'), sql.ref('cover.id'))}`.as(
        'is_cover_reachable',
      ),
      'connections.id as connection_id',
      'connections.state as connection_state',
      'connections.requester_id',
      'connections.unconfirmed_user_id',
      'connections.previous_profile',
      'connections.is_requested_again',
      'blocks.id as block_id',
      'blocks.is_concealed as is_block_concealed',
      'blocks.previous_profile as blocked_profile',
      sql<boolean>`users.id = ${viewerId}`.as('is_viewer'),
      sql<boolean>`(select viewer.is_verified from users as viewer where viewer.id = ${viewerId})`.as(
        'is_viewer_verified',
      ),
      // These two matter only while a status is set, so they cost nothing without one.
      sql<boolean>`users.availability_status is not null and exists (
        ${selectGroupPeerIds(viewerId)} and member.user_id = users.id
      )`.as('is_status_shared_by_group'),
      sql<boolean>`users.on_call_details is not null and exists (
        select from blocks as own_blocks where own_blocks.blocker_id = users.id and own_blocks.blocked_id = ${viewerId}
      )`.as('is_on_call_blocked'),
      sql<boolean>`users.prekey is not null`.as('has_device'),
    ])
    .where('users.id', '=', sql<string>`any(${userIds}::uuid[])`)
    .execute();
}

export type UserView = Awaited<ReturnType<typeof loadUserViews>>[number];

export function isConfirmedConnection(view: UserView): boolean {
  return (
    view.connection_state === 'accepted' && view.unconfirmed_user_id === null
  );
}

/** The stored cover is kept while this is false, so it applies again once the cause has ended. */
export function hasEffectiveCover(view: UserView, clock: ServerClock): boolean {
  const isCoverOffDuty =
    view.cover_status === 'off_duty' &&
    (view.cover_status_ends_at?.getTime() ?? 0) > clock.getWallTimeMs();
  return view.is_cover_reachable && !isCoverOffDuty;
}

function toAvailability(
  view: UserView,
  clock: ServerClock,
): Availability | null {
  const isTrusted = view.is_viewer || isConfirmedConnection(view);
  const endsAt = view.availability_ends_at?.getTime() ?? 0;
  if (
    !view.availability_status ||
    endsAt <= clock.getWallTimeMs() ||
    !(isTrusted || view.is_viewer_verified || view.is_status_shared_by_group)
  ) {
    return null;
  }
  return {
    status: view.availability_status,
    endsAt,
    // A listed profile must not reveal an unlisted cover to strangers.
    cover:
      view.cover_user_id &&
      view.cover_full_name &&
      hasEffectiveCover(view, clock) &&
      (isTrusted || view.is_cover_listed)
        ? { userId: view.cover_user_id, fullName: view.cover_full_name }
        : null,
    // A blocked viewer sees the values of someone who gave no bleep and accepts nobody at once.
    ...(view.on_call_details && {
      onCall: {
        ...view.on_call_details,
        ...(view.is_on_call_blocked && { bleep: null, acceptsVerified: false }),
      },
    }),
  };
}

type ProfileColumns = Pick<
  UserRow,
  'id' | 'full_name' | 'profession' | 'specialisation' | 'organisation'
>;

/** The fields that the user entered, with no badge and no availability. */
export function toDeclaredProfile(user: ProfileColumns): Profile | null {
  if (user.full_name === null || user.profession === null) {
    return null;
  }
  return {
    userId: user.id,
    fullName: user.full_name,
    profession: user.profession,
    specialisation: user.specialisation,
    organisation: user.organisation,
    isVerified: false,
    availability: null,
  };
}

/** What a stranger sees: the badge, but no availability. */
export function toPublicProfile(
  user: ProfileColumns & Pick<UserRow, 'is_verified'>,
): Profile | null {
  const profile = toDeclaredProfile(user);
  return profile && { ...profile, isVerified: user.is_verified };
}

export function toProfile(view: UserView, clock: ServerClock): Profile | null {
  const profile = toPublicProfile(view);
  const isSignedOut =
    view.suspended_at !== null ||
    (view.identity_public_key !== null && !view.has_device);
  return (
    profile && {
      ...profile,
      ...(isSignedOut
        ? { departure: 'signed_out' }
        : { availability: toAvailability(view, clock) }),
    }
  );
}
