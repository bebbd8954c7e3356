import type { MessageEntry } from '../model/types';

export type EntryState = { readonly messageId: string };

export interface StateSharing {
  getState(message: MessageEntry): EntryState;
  /** Null when `state`, which another member sent, is not valid for the kind. */
  applyState(message: MessageEntry, state: EntryState): MessageEntry | null;
  /** The state without user ids, for a copy outside the conversation. */
  getTotals(message: MessageEntry): {
    question: string;
    voterCount: number;
    options: { text: string; voteCount: number }[];
  } | null;
}
