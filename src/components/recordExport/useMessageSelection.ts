import { createContext, useCallback, useMemo, useState } from 'react';
import { setListMembership } from '../../services/infrastructure/runtime/lists';

export interface MessageSelection {
  readonly messageIds: readonly string[];
  readonly setSelected: (messageId: string, isSelected: boolean) => void;
  readonly endSelection: () => void;
}

/** Null while the user is not selecting. */
export const MessageSelectionContext = createContext<MessageSelection | null>(
  null,
);

export function useMessageSelection(exportedMessageIds?: readonly string[]) {
  const [messageIds, setMessageIds] = useState<readonly string[] | null>(null);
  return {
    startSelection: useCallback(
      (messageId: string) => setMessageIds([messageId]),
      [],
    ),
    selection: useMemo(
      (): MessageSelection | null =>
        messageIds && messageIds !== exportedMessageIds
          ? {
              messageIds,
              setSelected: (messageId, isSelected) =>
                setMessageIds(
                  setListMembership(messageIds, messageId, isSelected),
                ),
              endSelection: () => setMessageIds(null),
            }
          : null,
      [exportedMessageIds, messageIds],
    ),
  };
}
