import { type Profession, PROFESSIONS } from '@wardline/protocol';
import { type Poll } from '@wardline/protocol/payloads/polls';
import { setListMembership } from '../../infrastructure/runtime/lists';
import type { MessageEntry, MessageRef } from '../../messaging/model/types';
import type { MessagingServices } from '../../messaging/services/messagingServices';

export interface OptionTally {
  readonly text: string;
  readonly voteCount: number;
  /** In the order of `PROFESSIONS`, without those that have no vote. */
  readonly professionCounts: readonly (readonly [Profession, number])[];
}

/** Uses the profession that each vote carries, because devices hold different copies of profiles. */
export function tallyPoll(
  { options }: Poll,
  votes: MessageEntry['votes'] = {},
): { voterCount: number; options: OptionTally[] } {
  const castVotes = Object.values(votes).filter(
    vote => vote.optionIndexes.length > 0,
  );
  return {
    voterCount: castVotes.length,
    options: options.map((text, optionIndex) => {
      const optionVotes = castVotes.filter(vote =>
        vote.optionIndexes.includes(optionIndex),
      );
      return {
        text,
        voteCount: optionVotes.length,
        professionCounts: PROFESSIONS.map(
          profession =>
            [
              profession,
              optionVotes.filter(vote => vote.profession === profession).length,
            ] as const,
        ).filter(([, voteCount]) => voteCount > 0),
      };
    }),
  };
}

/** Selects the option, or retracts it when it is selected. */
export function toggleVote(
  {
    composer,
    profiles,
    timelineReader,
    userId,
  }: Pick<
    MessagingServices,
    'composer' | 'profiles' | 'timelineReader' | 'userId'
  >,
  ref: MessageRef,
  optionIndex: number,
): void {
  const message = timelineReader.getMessage(ref);
  if (
    message?.content.kind !== 'poll' ||
    !composer.canApplyAction(message, 'vote')
  ) {
    return;
  }
  const selectedIndexes = message.votes?.[userId]?.optionIndexes ?? [];
  composer.sendAction(ref.conversationId, {
    kind: 'vote',
    targetMessageId: ref.messageId,
    optionIndexes: setListMembership(
      message.content.isMultipleChoice ? selectedIndexes : [],
      optionIndex,
      !selectedIndexes.includes(optionIndex),
    ),
    profession: profiles.getProfile(userId)?.profession ?? 'other',
  });
}
