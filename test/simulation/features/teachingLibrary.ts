import { createLabel } from '../model/history';
import { type Actor, defineUserOperation } from '../schedule/simulation';
import { createDetails } from './cases';
import { listWritableConversationIds } from './choices';
import type { Feature } from './feature';
import { requestPayload } from './requests';

const listEntries = (actor: Actor) =>
  listWritableConversationIds(actor).flatMap(
    actor.session.teachingLibrary.listEntries,
  );

/** An admin's own case needs no proposal. */
const defineSubmission = (kind: 'propose_entry' | 'accept_entry') =>
  defineUserOperation(
    actor =>
      listWritableConversationIds(actor).filter(conversationId =>
        kind === 'accept_entry'
          ? actor.session.conversations.isGroupAdmin(
              conversationId,
              actor.session.userId,
            )
          : !actor.session.conversations.canManageConversation(
              conversationId,
              actor.session.userId,
            ),
      ),
    (context, conversationId) =>
      requestPayload(context, { conversationId, kind }, () =>
        context.session.teachingLibrary.submitCase(
          conversationId,
          {
            details: createDetails(createLabel()),
            conclusion: createLabel(),
            polls: [],
          },
          [],
        ),
      ),
  );

const acceptEntry = defineUserOperation(
  actor => listEntries(actor).filter(entry => entry.canAccept),
  (context, entry) =>
    requestPayload(
      context,
      { ...entry, kind: 'accept_entry', label: entry.entryId },
      () => context.session.teachingLibrary.acceptEntry(entry),
    ),
);

/** Not recorded as a request, because the server's deletion is the withdrawal and the payload only announces it. */
const withdrawEntry = defineUserOperation(
  actor => listEntries(actor).filter(entry => entry.canWithdraw),
  ({ session }, entry) => session.teachingLibrary.withdrawEntry(entry),
);

export const teachingLibrary: Feature = {
  generators: {
    propose_entry: [4, defineSubmission('propose_entry'), [0, 0.6]],
    accept_entry: [3, acceptEntry],
    withdraw_entry: [3, withdrawEntry, [0.4, 1]],
  },
  operations: { submit_own_entry: [2, defineSubmission('accept_entry')] },
};
