import { type ChainState, listAllMembers } from '@wardline/protocol';

/** A direct conversation has no subject of its own, because a user can have hundreds of them. */
export function listConversationSubjects(chain: ChainState): string[] {
  return chain.kind === 'direct'
    ? listAllMembers(chain).map(member => member.userId)
    : [chain.conversationId];
}
