import type { Profile } from '@wardline/protocol';
import { useState } from 'react';
import { useSession } from '../../hooks/useServices';
import {
  findMentionQuery,
  insertMention,
  resolveMemberMentions,
  type TextRange,
} from '../../services/features/mentions/mentions';
import type { Draft } from '../../services/messaging/drafts/drafts';

/** Keeps a draft's mentions consistent with its text, and tracks the name being typed after an `@`. */
export function useMentionInput(
  conversationId: string,
  draft: Draft,
  updateDraft: (changes: Partial<Draft>) => void,
) {
  const session = useSession();
  const [lastEdit, setLastEdit] = useState<{
    text: string;
    range: TextRange | null;
  } | null>(null);
  const range = lastEdit?.text === draft.text ? lastEdit.range : null;

  function saveText(text: string, selectedUserIds: readonly string[]): void {
    updateDraft({
      text,
      mentionedUserIds: resolveMemberMentions(
        session,
        conversationId,
        text,
        selectedUserIds,
      ),
    });
  }

  return {
    mentionQuery: range && draft.text.slice(range.start + 1, range.end),

    changeText(text: string): void {
      setLastEdit({ text, range: findMentionQuery(draft.text, text) });
      saveText(text, draft.mentionedUserIds);
    },

    selectMention({ userId, fullName }: Profile): void {
      if (range) {
        setLastEdit(null);
        saveText(insertMention(draft.text, range, fullName), [
          ...draft.mentionedUserIds,
          userId,
        ]);
      }
    },
  };
}
