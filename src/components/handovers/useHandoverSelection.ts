import { useMemo, useState } from 'react';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import {
  getChosenItems,
  type HandoverChoice,
  listHandoverChoices,
} from '../../services/features/handovers/handoverChoices';
import { isActiveMember } from '../../services/messaging/conversations/membership';
import { useStableCallback } from '../../ui';

const listConversationIds = (choices: readonly HandoverChoice[]) => [
  ...new Set(choices.map(choice => choice.conversationId)),
];

/** The user's own items are selected until deselected, so a task that arrives while the form is open is included. */
export function useHandoverSelection(recipientId: string | null) {
  const choices = useLiveQuery(session => listHandoverChoices(session), []);
  const [overrides, setOverrides] = useState<Record<string, boolean>>({});
  const [areOthersShown, setAreOthersShown] = useState(
    () => !choices.some(choice => choice.isOwn),
  );
  const shownChoices = useMemo(() => {
    const ownCaseIds = new Set(
      choices.flatMap(choice => (choice.isOwn ? choice.caseId : [])),
    );
    return choices.filter(
      ({ id, isOwn }) => areOthersShown || isOwn || ownCaseIds.has(id),
    );
  }, [areOthersShown, choices]);
  const conversations = useLiveQuery(
    session =>
      listConversationIds(shownChoices).map(id => ({
        kind: 'conversation' as const,
        id,
        title: session.names.getConversationTitle(id),
        hasRecipient:
          !recipientId ||
          isActiveMember(session.conversations, id, recipientId),
      })),
    [recipientId, shownChoices],
  );

  const isAvailable = ({ conversationId }: HandoverChoice) =>
    conversations.some(
      ({ id, hasRecipient }) => id === conversationId && hasRecipient,
    );
  const isSelected = ({ id, isOwn }: HandoverChoice) => overrides[id] ?? isOwn;
  const selectedChoices = shownChoices.filter(isSelected);
  const includedChoices = selectedChoices.filter(isAvailable);

  return {
    rows: conversations.flatMap(conversation => [
      conversation,
      ...shownChoices.filter(
        choice => choice.conversationId === conversation.id,
      ),
    ]),
    conversationIds: conversations.map(({ id }) => id),
    includedConversationCount: listConversationIds(includedChoices).length,
    items: getChosenItems(includedChoices),
    /** Selected, but in a conversation without the recipient. */
    unavailableItems: getChosenItems(
      selectedChoices.filter(choice => !isAvailable(choice)),
    ),
    hasHiddenChoices: shownChoices.length < choices.length,
    isAvailable,
    isSelected,
    showOthers: () => setAreOthersShown(true),

    /** A case takes the user's own tasks with it. */
    selectChoice: useStableCallback(
      ({ id }: HandoverChoice, isChecked: boolean) => {
        const changedChoices = choices.filter(
          other => other.id === id || (other.caseId === id && other.isOwn),
        );
        setOverrides({
          ...overrides,
          ...Object.fromEntries(
            changedChoices.map(choice => [choice.id, isChecked]),
          ),
        });
      },
    ),
  };
}
