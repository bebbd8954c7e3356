import type { Profession } from '@wardline/protocol';
import { type Poll, pollStateSchema } from '@wardline/protocol/payloads/polls';
import { getSenderCounter } from '../../messaging/model/senderOrder';
import type { ByUserId, MessageEntry } from '../../messaging/model/types';
import {
  findTargetDropReason,
  isNewerAction,
} from '../../messaging/payloads/actionRules';
import {
  getEnvelopeAlertHint,
  getSilentAlertHint,
} from '../../messaging/payloads/alertHints';
import type { DefinitionsOf } from '../../messaging/payloads/payloadDefinition';
import { type OptionTally, tallyPoll } from './polls';
import { applyPollState, getPollState } from './pollStates';

declare module '../../messaging/model/types' {
  interface ContentTypes {
    poll: { readonly kind: 'poll' } & Poll;
  }
  interface SummaryTypes {
    poll: {
      readonly kind: 'poll';
      readonly question: string;
      readonly isClosed: boolean;
      readonly options: readonly OptionTally[];
    };
  }
  interface MessageEntry {
    readonly votes?: ByUserId<{
      optionIndexes: readonly number[];
      profession: Profession;
      order: number;
    }>;
    readonly isPollClosed?: boolean;
    /** The votes that still apply after the closure, because their repetitions can follow that of the closure. */
    readonly closureVoteCounters?: ByUserId<number>;
  }
  interface DroppedActions {
    polls: 'vote' | 'close_poll';
  }
  interface DropReasons {
    polls: 'poll_closed';
  }
}

const isOpenPoll = ({ content, isPollClosed }: MessageEntry) =>
  content.kind === 'poll' && !isPollClosed;

export const pollDefinitions: DefinitionsOf<'poll' | 'vote' | 'close_poll'> = {
  poll: {
    createContent: ({ kind, question, options, isMultipleChoice }) => ({
      kind,
      question,
      options,
      isMultipleChoice,
    }),
    getPrimaryText: content => content.question,
    getSearchText: ({ question, options }) =>
      [question, ...options].join(' · '),
    summarizeContent: ({ content, votes, isPollClosed = false }) => ({
      kind: 'poll',
      question: content.question,
      isClosed: isPollClosed,
      options: tallyPoll(content, votes).options,
    }),
    attachments: null,
    correctableField: null,
    retention: 'independent',
    restatedBy: 'whole_state',
    stateSharing: {
      getState: getPollState,
      applyState(message, state) {
        const { data } = pollStateSchema.safeParse(state);
        return data ? applyPollState(message, data) : null;
      },
      getTotals: ({ content, votes }) =>
        content.kind === 'poll'
          ? { question: content.question, ...tallyPoll(content, votes) }
          : null,
    },
    getAlertHint: getEnvelopeAlertHint,
    getForwardContent: null,
    // Votes belong to a message id, so the copy starts without any.
    getResendContent: (_services, { content, isPollClosed }) =>
      isPollClosed ? null : content,
  },

  vote: {
    isOverwriting: true,
    isOrderIndependent: true,
    getUserAction: () => 'vote',
    getAlertHint: getSilentAlertHint,
    canApply: (message, { senderId, order }) =>
      isOpenPoll(message) ||
      (order !== undefined &&
        message.closureVoteCounters?.[senderId] === getSenderCounter(order)),
    findDropReason: target =>
      findTargetDropReason(target, ({ isPollClosed }) =>
        isPollClosed ? 'poll_closed' : null,
      ),
    reduceMessage(message, action, actor) {
      const { content, votes } = message;
      const { senderId, order } = actor;
      const optionIndexes = [...new Set(action.optionIndexes)];
      const isValid =
        content.kind === 'poll' &&
        (content.isMultipleChoice || optionIndexes.length <= 1) &&
        optionIndexes.every(index => index < content.options.length);
      const vote = { optionIndexes, profession: action.profession, order };
      return isValid && isNewerAction(actor, votes?.[senderId])
        ? { ...message, votes: { ...votes, [senderId]: vote } }
        : message;
    },
  },

  close_poll: {
    isOverwriting: false,
    isOrderIndependent: true,
    getUserAction: () => 'close_poll',
    getAlertHint: getSilentAlertHint,
    canApply: (message, { senderId, isGroupAdmin }) =>
      (message.senderId === senderId || isGroupAdmin) && isOpenPoll(message),
    findDropReason: target =>
      target && isOpenPoll(target) ? 'not_allowed' : null,
    reduceMessage: (message, { voteCounters }) => ({
      ...message,
      isPollClosed: true,
      ...(voteCounters && { closureVoteCounters: voteCounters }),
    }),
    createRepetition: (action, { votes = {} }) => ({
      ...action,
      voteCounters: {
        ...action.voteCounters,
        ...Object.fromEntries(
          Object.entries(votes).map(([userId, vote]) => [
            userId,
            getSenderCounter(vote.order),
          ]),
        ),
      },
    }),
  },
};
