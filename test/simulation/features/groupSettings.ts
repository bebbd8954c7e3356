import { createLabel } from '../model/history';
import { type Actor, defineUserOperation } from '../schedule/simulation';
import { listWritableConversationIds } from './choices';
import type { Feature } from './feature';
import { requestAction } from './requests';

const listAdministeredGroupIds = (actor: Actor) =>
  listWritableConversationIds(actor).filter(conversationId =>
    actor.session.conversations.isGroupAdmin(
      conversationId,
      actor.session.userId,
    ),
  );

const setDescription = defineUserOperation(
  listAdministeredGroupIds,
  (context, conversationId) =>
    requestAction(context, conversationId, {
      kind: 'set_description',
      description: createLabel(),
    }),
);

const definePostingChange = (isAnnouncementOnly: boolean) =>
  defineUserOperation(
    actor =>
      listAdministeredGroupIds(actor).filter(
        conversationId =>
          actor.session.conversationSettings.getSettings(conversationId)
            .isAnnouncementOnly !== isAnnouncementOnly,
      ),
    (context, conversationId) =>
      requestAction(context, conversationId, {
        kind: 'restrict_posting',
        isAnnouncementOnly,
      }),
  );

export const groupSettings: Feature = {
  generators: {
    set_description: [3, setDescription],
    restrict_posting: [2, definePostingChange(true)],
  },
  // More frequent than the restriction, so that groups are open to all members for most of a run.
  operations: { allow_posting: [4, definePostingChange(false)] },
};
