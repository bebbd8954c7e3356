import type { ChainState } from '@wardline/protocol';
import type { Random } from '../random';
import { type Actor, defineUserOperation, type Simulation } from './simulation';

type GroupContext = Actor & { simulation: Simulation; random: Random };

function listOpenGroups({ session: { conversations } }: Actor): ChainState[] {
  return conversations.conversationIds
    .get()
    .filter(conversations.isMember)
    .map(conversationId => conversations.chains.get(conversationId)!)
    .filter(chain => chain.kind === 'group' && !chain.isClosed);
}

function listManagedGroups(actor: Actor): ChainState[] {
  const { conversations, userId } = actor.session;
  return listOpenGroups(actor).filter(chain =>
    conversations.isGroupAdmin(chain.conversationId, userId),
  );
}

function listManagedMembers(actor: Actor) {
  return listManagedGroups(actor).flatMap(({ conversationId, members }) =>
    members
      .filter(member => member.userId !== actor.session.userId)
      .map(member => ({ ...member, conversationId })),
  );
}

function listColleagueIds({ session }: Actor): string[] {
  return session.contacts
    .listContacts()
    .flatMap(({ state, profile }) =>
      state === 'accepted' ? profile.userId : [],
    );
}

function recordAdditions(
  { simulation, session }: GroupContext,
  conversationId: string,
  userIds: readonly string[],
): void {
  simulation.history.additions.push(
    ...userIds.map(userId => ({
      conversationId,
      authorId: session.userId,
      userId,
    })),
  );
}

async function recordRemoval(
  { simulation, session }: GroupContext,
  { conversationId, userId }: { conversationId: string; userId: string },
  removeUser: () => Promise<void>,
): Promise<void> {
  const knownSequence = session.conversations.getCursorSequence(conversationId);
  await removeUser();
  simulation.history.removals.push({ conversationId, userId, knownSequence });
}

export const createGroup = defineUserOperation(
  actor => [listColleagueIds(actor)].filter(userIds => userIds.length >= 2),
  (context, colleagueIds) => {
    const { session, random } = context;
    const conversationId = session.groups.createGroupId();
    const memberIds = random
      .shuffleItems(colleagueIds)
      .slice(0, random.getInteger(2, 4));
    recordAdditions(context, conversationId, [session.userId, ...memberIds]);
    return session.groups.createGroup(conversationId, 'Ward round', memberIds);
  },
);

export const addMember = defineUserOperation(
  actor =>
    listManagedGroups(actor).flatMap(({ conversationId, members }) =>
      listColleagueIds(actor)
        .filter(userId => members.every(member => member.userId !== userId))
        .map(userId => ({ conversationId, userId })),
    ),
  (context, { conversationId, userId }) => {
    recordAdditions(context, conversationId, [userId]);
    return context.session.groups.addMembers(conversationId, [userId]);
  },
);

export const removeMember = defineUserOperation(
  listManagedMembers,
  (context, member) =>
    recordRemoval(context, member, () =>
      context.session.groups.removeMembers(member.conversationId, [
        member.userId,
      ]),
    ),
);

export const leaveGroup = defineUserOperation(
  listOpenGroups,
  (context, { conversationId }) =>
    recordRemoval(
      context,
      { conversationId, userId: context.session.userId },
      () => context.session.groups.leaveGroup(conversationId),
    ),
);

export const promoteMember = defineUserOperation(
  actor => listManagedMembers(actor).filter(member => member.role === 'member'),
  ({ session }, { conversationId, userId }) =>
    session.groups.promoteMember(conversationId, userId),
);

export const renameGroup = defineUserOperation(
  listManagedGroups,
  ({ session, random }, { conversationId }) =>
    session.groups.renameGroup(
      conversationId,
      `Ward ${random.getInteger(1, 99)}`,
    ),
);

/** Needs another open group, so that a run is never left without one. */
export const closeGroup = defineUserOperation(
  actor => (listOpenGroups(actor).length > 1 ? listManagedGroups(actor) : []),
  ({ session }, { conversationId }) =>
    session.groups.closeGroup(conversationId),
);
