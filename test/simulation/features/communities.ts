import {
  canMarkHelpful,
  isMarkedHelpful,
  setHelpfulMark,
} from '../../../src/services/features/communities/helpfulMarks';
import { getLatestRevision } from '../../../src/services/messaging/model/messageContent';
import { recordAdditions } from '../schedule/groupOperations';
import {
  type Actor,
  defineUserOperation,
  listActors,
  type Simulation,
} from '../schedule/simulation';
import { canPostContent, listWritableConversationIds } from './choices';
import type { Feature } from './feature';
import { requestQuote } from './messages';
import { requestPayload } from './requests';

const RECENT_REQUEST_COUNT = 30;

const listOwnCommunityIds = (actor: Actor) =>
  listWritableConversationIds(actor).filter(
    actor.session.conversations.isCommunity,
  );

const listCommunityIds = (simulation: Simulation) => [
  ...new Set(listActors(simulation).flatMap(listOwnCommunityIds)),
];

function listCommunityMessages(actor: Actor) {
  const conversationIds = listOwnCommunityIds(actor);
  return actor.simulation.history.requests
    .filter(
      ({ conversationId, messageId }) =>
        messageId && conversationIds.includes(conversationId),
    )
    .slice(-RECENT_REQUEST_COUNT)
    .flatMap(
      ({ conversationId, messageId }) =>
        actor.session.timelineReader.getMessage({
          conversationId,
          messageId: messageId!,
        }) ?? [],
    )
    .filter(
      ({ content, senderId }) =>
        content.kind !== 'deleted' && senderId !== actor.session.userId,
    );
}

/** Only while no community is open. */
export const createCommunity = defineUserOperation(
  ({ simulation, session }) =>
    listCommunityIds(simulation).length === 0
      ? [session.groups.createGroupId()]
      : [],
  (context, conversationId) => {
    recordAdditions(context, conversationId, [context.session.userId]);
    return context.session.communities.createCommunity(conversationId, {
      name: 'Ward questions',
      specialty: 'General practice',
      description: 'Questions and teaching cases.',
      language: 'en',
      isVerifiedOnly: false,
      isListed: true,
    });
  },
);

export const requestAdmission = defineUserOperation(
  ({ simulation, session }) =>
    listCommunityIds(simulation).filter(
      conversationId => !session.conversations.isMember(conversationId),
    ),
  ({ session }, conversationId) =>
    session.communities.requestAdmission(conversationId),
);

export const approveRequests = defineUserOperation(
  ({ session }) =>
    [session.joinRequests.listRequests()].filter(
      requests => requests.length > 0,
    ),
  (context, requests) => {
    for (const { conversationIds, userId } of requests) {
      conversationIds.forEach(conversationId =>
        recordAdditions(context, conversationId, [userId]),
      );
    }
    return context.session.joinRequests.approveRequests(requests);
  },
);

const sendReply = defineUserOperation(
  actor =>
    listCommunityMessages(actor).filter(({ conversationId }) =>
      canPostContent(actor, conversationId),
    ),
  requestQuote,
);

const toggleHelpfulMark = defineUserOperation(
  actor =>
    listCommunityMessages(actor).filter(reply =>
      canMarkHelpful(actor.session, reply),
    ),
  (context, reply) =>
    requestPayload(context, { ...reply, kind: 'mark_helpful' }, () =>
      setHelpfulMark(
        context.session,
        reply,
        !isMarkedHelpful(context.session, reply),
      ),
    ),
);

export const communities: Feature = {
  generators: { mark_helpful: [4, toggleHelpfulMark] },
  operations: {
    create_community: [1, createCommunity],
    request_admission: [3, requestAdmission],
    approve_requests: [3, approveRequests],
    community_reply: [4, sendReply, [0, 0.6]],
  },
  readResponseValues: message => ({
    helpfulMarks: Object.fromEntries(
      Object.entries(message.helpfulMarks ?? {}).map(
        ([userId, { isHelpful, revision }]) => [
          userId,
          isHelpful && revision === getLatestRevision(message),
        ],
      ),
    ),
  }),
};
