import { defineUserOperation } from '../schedule/simulation';
import { listManagedConversationIds, listTimelineChoices } from './choices';
import type { Feature } from './feature';
import { requestText } from './messages';
import { defineMessageAction, requestAction, requestPayload } from './requests';

const sendUrgentText = defineUserOperation(
  context =>
    listTimelineChoices(context).filter(({ conversationId }) =>
      context.session.urgency.canSendUrgent(conversationId),
    ),
  (context, timeline) => requestText(context, timeline, { isUrgent: true }),
);

const acknowledgeMessage = defineUserOperation(
  ({ session }) =>
    session.urgency
      .listUnacknowledged()
      .filter(session.urgency.canSendAcknowledgement),
  (context, message) =>
    requestPayload(context, { ...message, kind: 'acknowledge' }, () =>
      context.session.urgency.acknowledgeMessage(message),
    ),
);

const toggleRestriction = defineUserOperation(
  listManagedConversationIds,
  (context, conversationId) =>
    requestAction(context, conversationId, {
      kind: 'restrict_urgency',
      isUrgencyRestricted:
        !context.session.urgency.isRestricted(conversationId),
    }),
);

export const urgency: Feature = {
  generators: {
    acknowledge: [10, acknowledgeMessage],
    withdraw_urgency: [4, defineMessageAction('withdraw_urgency', ['text'])],
    restrict_urgency: [5, toggleRestriction],
  },
  operations: { urgent_text: [10, sendUrgentText] },
  readResponseValues: message => ({
    urgency: message.urgency && {
      isUrgent: true,
      isWithdrawn: message.urgency.isWithdrawn,
      acknowledgedUserIds: Object.keys(message.urgency.acknowledgedAt).sort(),
    },
  }),
};
