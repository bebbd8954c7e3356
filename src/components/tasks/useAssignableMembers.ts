import type { ScreenSession } from '../../bootstrap/screenServices';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import {
  comparePeople,
  getPerson,
  type Person,
} from '../../services/features/groups/groupMembers';

const STATUS_ORDER = {
  on_call: 0,
  available: 1,
  unset: 2,
  busy: 3,
  off_duty: 4,
};

function listAssignableMembers(
  session: ScreenSession,
  conversationIds: readonly string[],
): Person[] {
  const { availability, contacts, conversations } = session;
  const conversationCounts = new Map<string, number>();
  for (const { userId } of conversationIds.flatMap(
    id => conversations.chains.get(id)?.members ?? [],
  )) {
    conversationCounts.set(userId, (conversationCounts.get(userId) ?? 0) + 1);
  }
  const getCount = ({ userId }: Person) => conversationCounts.get(userId) ?? 0;
  const getStatusOrder = ({ profile }: Person) =>
    STATUS_ORDER[availability.getAvailability(profile)?.status ?? 'unset'];
  return [...conversationCounts.keys()]
    .filter(userId => userId !== session.userId && !contacts.isBlocked(userId))
    .map(userId => getPerson(session, userId))
    .sort(
      (left, right) =>
        getCount(right) - getCount(left) ||
        getStatusOrder(left) - getStatusOrder(right) ||
        comparePeople(left, right),
    );
}

/** The other active members. Those who are in most of `conversationIds` are first, and then those on duty. */
export function useAssignableMembers(conversationIds: readonly string[]) {
  const joinedIds = conversationIds.join();
  return useLiveQuery(
    session => listAssignableMembers(session, joinedIds.split(',')),
    [joinedIds],
  );
}
