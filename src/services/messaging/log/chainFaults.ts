import type { ChainFaultError } from '../conversations/conversationStore';
import { getMainTimeline } from '../model/refs';
import type { MessageStores } from '../stores/messageStores';
import {
  getInviterTrust,
  type Inviter,
  UntrustedInviterError,
} from './inviterTrust';

type ChainFaultsDependencies = Pick<
  MessageStores,
  | 'conversationActivity'
  | 'contacts'
  | 'conversations'
  | 'pinnedKeys'
  | 'profiles'
  | 'serverClock'
  | 'store'
  | 'timelines'
>;

/** Stores why a chain was rejected, and decides whether the user sees it. */
export function createChainFaults(services: ChainFaultsDependencies) {
  const { store, serverClock } = services;
  const { conversations, conversationActivity, timelines } = services;
  /** Keyed by conversation id. A restart fills it again, because a rejected event is fetched at each connection. */
  const untrustedInviters = new Map<string, Inviter>();

  return {
    /**
     * Any account can upload a chain that names this user, so one from an inviter who is not a connection stays
     * unlisted.
     */
    recordFault(conversationId: string, error: ChainFaultError): void {
      const { fault } = error;
      const inviter = error instanceof UntrustedInviterError && error.inviter;
      if (inviter) {
        untrustedInviters.set(conversationId, inviter);
      }
      if (conversations.getConversation(conversationId).fault === fault) {
        return;
      }
      store.runTransaction(() => {
        const timeline = getMainTimeline(conversationId);
        conversations.updateConversation(conversationId, { fault });
        if (!inviter) {
          conversationActivity.recordActivity(
            timeline,
            serverClock.getEstimateMs(),
          );
        } else if (getInviterTrust(services, inviter) === 'key_mismatch') {
          timelines.appendNotice(timeline, serverClock.getEstimateMs(), {
            kind: 'key_mismatch',
            userIds: [inviter.userId],
          });
        }
      });
    },

    listUntrustedInviterIds: () =>
      [...untrustedInviters.values()].map(inviter => inviter.userId),

    /** Returns each conversation once, after its inviter has become trusted. */
    takeRetryableConversationIds(): string[] {
      const conversationIds = [...untrustedInviters]
        .filter(
          ([, inviter]) => getInviterTrust(services, inviter) === 'trusted',
        )
        .map(([conversationId]) => conversationId);
      conversationIds.forEach(conversationId =>
        untrustedInviters.delete(conversationId),
      );
      return conversationIds;
    },
  };
}
