import type { History } from './history';
import { decryptMessage, type Plaintext } from './messageDecryptor';
import type { Observation } from './observation';
import {
  type ChainModel,
  listRemovedUserIds,
  type Member,
  replayChain,
} from './replayChain';
import type { MessageRow, ServerLog } from './serverLog';

export interface LoggedMessage extends MessageRow {
  /** Undefined when no recorded key opens the message. */
  readonly plaintext: Plaintext | undefined;
  /** The members at this sequence, the sender included. */
  readonly members: readonly Member[];
  /** The removals of `members` that a restore had undone. */
  readonly lostRemovals: ChainModel['removals'];
  /** The number of restores before the commit. */
  readonly branchIndex: number;
  /** Its index among all messages that the conversation has ever committed. */
  readonly commitIndex: number;
  /** A restore has removed it from the log. */
  readonly isLost: boolean;
  /** A restore had lost its epoch's sealed keys, or later control events after which members deleted that key. */
  readonly mayLackKey: boolean;
}

export interface ConversationModel {
  readonly conversationId: string;
  /** One for each branch. */
  readonly chains: readonly ChainModel[];
  readonly chain: ChainModel;
  /** Of every branch, in the order of their commits. */
  readonly messages: readonly LoggedMessage[];
}

function listUnloggedRemovals({ branches }: ServerLog, history: History) {
  const controlRows = branches.flatMap(rows =>
    rows.filter(row => row.control !== null),
  );
  return history.removals.filter(
    removal =>
      !controlRows.some(
        ({ conversationId, body, control }) =>
          conversationId === removal.conversationId &&
          !removal.hadAppliedEvent(body) &&
          listRemovedUserIds(control).includes(removal.userId),
      ),
  );
}

function mergeBranches(
  chains: readonly ChainModel[],
  { keys }: Observation,
): LoggedMessage[] {
  const survivingEventIds = new Set(
    chains.at(-1)!.messages.map(({ row }) => row.eventId),
  );
  const messages = new Map<string, LoggedMessage>();
  const firstEventIdsByBody = new Map<string, string>();
  const earlierRemovals = new Map<string, ChainModel['removals'][number]>();
  const getPeriodId = ({ userId, admission }: Member) =>
    `${userId}/${firstEventIdsByBody.get(admission.body)}`;

  for (const [branchIndex, chain] of chains.entries()) {
    const { controlRows } = chain;
    for (const { body, eventId } of controlRows) {
      firstEventIdsByBody.set(body, firstEventIdsByBody.get(body) ?? eventId);
    }
    const previousHead = chains[branchIndex - 1]?.controlRows.at(-1);
    for (const { row, members, chainLength } of chain.messages) {
      if (messages.has(row.eventId)) {
        continue;
      }
      const knownRows = controlRows.slice(0, chainLength);
      const rotation = knownRows.findLast(
        ({ control }) => control.action.type === 'rotate_key',
      );
      messages.set(row.eventId, {
        ...row,
        plaintext: decryptMessage(row, keys),
        members,
        lostRemovals: members.flatMap(
          member => earlierRemovals.get(getPeriodId(member)) ?? [],
        ),
        branchIndex,
        commitIndex: messages.size,
        isLost: !survivingEventIds.has(row.eventId),
        mayLackKey:
          (!!previousHead &&
            knownRows[previousHead.control.index]?.body !==
              previousHead.body) ||
          (!!rotation &&
            firstEventIdsByBody.get(rotation.body) !== rotation.eventId),
      });
    }
    for (const removal of chain.removals) {
      earlierRemovals.set(getPeriodId(removal.member), removal);
    }
  }
  return [...messages.values()];
}

/** Derives each conversation's order and membership across restores. Keyed by conversation id. */
export function replayLog(
  observation: Observation,
): Map<string, ConversationModel> {
  const { log, history } = observation;
  const unloggedRemovals = listUnloggedRemovals(log, history);
  const branches = log.branches.map(rows =>
    Map.groupBy(rows, row => row.conversationId),
  );
  const conversations = new Map<string, ConversationModel>();
  for (const conversationId of new Set(
    branches.flatMap(rowsById => [...rowsById.keys()]),
  )) {
    const chains = branches.map((rowsById, branchIndex) =>
      replayChain(
        rowsById.get(conversationId) ?? [],
        history,
        unloggedRemovals.filter(removal => removal.branchIndex <= branchIndex),
      ),
    );
    conversations.set(conversationId, {
      conversationId,
      chains,
      chain: chains.at(-1)!,
      messages: mergeBranches(chains, observation),
    });
  }
  return conversations;
}

export const hasRestrictedPosting = ({ messages }: ConversationModel) =>
  messages.some(
    ({ plaintext }) => plaintext?.payload.kind === 'restrict_posting',
  );
