import type { ChainState } from '@wardline/protocol';
import {
  type Actor,
  defineUserOperation,
  getRequestContext,
} from './simulation';

const isPrivate = (chain: ChainState) => !chain.isCommunity;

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

export function recordAdditions(
  { simulation, session }: Actor,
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
  actor: Actor,
  { conversationId, userId }: { conversationId: string; userId: string },
  removeUser: () => Promise<void>,
): Promise<void> {
  const { history } = actor.simulation;
  const requestContext = getRequestContext(actor, conversationId);
  await removeUser();
  history.removals.push({
    ...requestContext,
    branchIndex: history.restoreCount,
    userId,
  });
}

export function requestDeparture(actor: Actor, conversationId: string) {
  const { groups, userId } = actor.session;
  return recordRemoval(actor, { conversationId, userId }, () =>
    groups.leaveGroup(conversationId),
  );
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

const defineAddition = (isReturnOnly: boolean) =>
  defineUserOperation(
    actor =>
      listManagedGroups(actor)
        .filter(isPrivate)
        .flatMap(({ conversationId, members }) =>
          listColleagueIds(actor)
            .filter(
              userId =>
                !isReturnOnly ||
                actor.simulation.history.removals.some(
                  removal =>
                    removal.conversationId === conversationId &&
                    removal.userId === userId,
                ),
            )
            .filter(userId => members.every(member => member.userId !== userId))
            .map(userId => ({ conversationId, userId })),
        ),
    (context, { conversationId, userId }) => {
      recordAdditions(context, conversationId, [userId]);
      return context.session.groups.addMembers(conversationId, [userId]);
    },
  );

export const addMember = defineAddition(false);
export const addFormerMember = defineAddition(true);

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
  (context, { conversationId }) => requestDeparture(context, conversationId),
);

export const promoteMember = defineUserOperation(
  actor => listManagedMembers(actor).filter(member => member.role === 'member'),
  ({ session }, { conversationId, userId }) =>
    session.groups.promoteMember(conversationId, userId),
);

export const demoteMember = defineUserOperation(
  actor => listManagedMembers(actor).filter(member => member.role === 'admin'),
  ({ session }, { conversationId, userId }) =>
    session.groups.demoteMember(conversationId, userId),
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
  actor =>
    listOpenGroups(actor).filter(isPrivate).length > 1
      ? listManagedGroups(actor).filter(isPrivate)
      : [],
  ({ session }, { conversationId }) =>
    session.groups.closeGroup(conversationId),
);
