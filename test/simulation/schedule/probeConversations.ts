// The last phases of a run. Without faults, every pair of users can start a conversation, and every member can send
// and leave. An action that fails here is a stuck conversation.
import { getMainTimeline } from '../../../src/services/messaging/model/refs';
import {
  canPostContent,
  listWritableConversationIds,
} from '../features/choices';
import { requestContent } from '../features/requests';
import type { Violation } from '../model/checker';
import { connectByInvite } from './accountOperations';
import { requestDeparture } from './groupOperations';
import {
  type Actor,
  listActors,
  runUserAction,
  type Simulation,
} from './simulation';

function listActorPairs(simulation: Simulation): [Actor, Actor][] {
  return listActors(simulation).flatMap((actor, index, actors) =>
    actors.slice(0, index).map((peer): [Actor, Actor] => [actor, peer]),
  );
}

/** Each phase adds its failures to `violations` by the time that the devices are quiescent. */
export function listProbePhases(
  simulation: Simulation,
  violations: Violation[],
) {
  async function runProbe(
    actor: Actor,
    subjectId: string,
    description: string,
    runAction: () => unknown,
  ): Promise<void> {
    const error = await runUserAction(actor, runAction);
    if (error) {
      violations.push({
        kind: 'stuck',
        subjectId,
        description: `${actor.device.name} cannot ${description} ${subjectId}: ${error}`,
      });
    }
  }

  const getPairId = (...actors: Actor[]) =>
    actors
      .map(({ device }) => device.name)
      .sort()
      .join('+');

  function connectAllUsers(): void {
    for (const [actor, peer] of listActorPairs(simulation)) {
      if (
        actor.session.contacts.getContact(peer.session.userId)?.state !==
        'accepted'
      ) {
        void runProbe(actor, getPairId(actor, peer), 'connect', () =>
          connectByInvite(actor, peer),
        );
      }
    }
  }

  function openDirectConversations(): void {
    const pairs = listActorPairs(simulation);
    for (const [actor, peer] of pairs.flatMap(pair => [
      pair,
      pair.toReversed(),
    ])) {
      const { composer, conversations, directConversations } = actor!.session;
      const { userId, identityPublicKey } = peer!.session.identity;
      void runProbe(actor!, getPairId(actor!, peer!), 'start', async () => {
        const conversationId =
          await directConversations.openDirectConversation(userId);
        const restriction = composer.getSendRestriction(conversationId);
        const hasPeer = conversations.chains
          .get(conversationId)!
          .members.some(
            member => member.identityPublicKey === identityPublicKey,
          );
        if (restriction || !hasPeer) {
          throw new Error(
            `direct conversation is unusable: conversationId=${conversationId} restriction=${restriction} hasPeer=${hasPeer}`,
          );
        }
      });
    }
  }

  function sendInAllConversations(): void {
    for (const actor of listActors(simulation)) {
      for (const conversationId of listWritableConversationIds(actor).filter(
        id => canPostContent(actor, id),
      )) {
        void runProbe(actor, conversationId, 'send in', () =>
          requestContent(actor, getMainTimeline(conversationId), text => ({
            kind: 'text',
            text,
          })),
        );
      }
    }
  }

  function leaveAllGroups(): void {
    for (const actor of listActors(simulation)) {
      const { conversationIds, getConversation, isMember } =
        actor.session.conversations;
      for (const conversationId of conversationIds.get().filter(isMember)) {
        if (getConversation(conversationId).kind === 'group') {
          void runProbe(actor, conversationId, 'leave', () =>
            requestDeparture(actor, conversationId),
          );
        }
      }
    }
  }

  return {
    sendingPhases: [
      connectAllUsers,
      openDirectConversations,
      sendInAllConversations,
    ],
    leavingPhases: [leaveAllGroups],
  };
}
