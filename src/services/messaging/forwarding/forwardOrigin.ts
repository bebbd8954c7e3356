import {
  type ForwardOrigin,
  MAX_FORWARD_AUTHOR_LENGTH,
  MAX_GROUP_TITLE_LENGTH,
  truncateCodePoints,
} from '@wardline/protocol';
import { truncateText } from '../../../text/truncation';
import { getLatestRevisionTimes } from '../model/messageContent';
import type { MessageEntry } from '../model/types';
import type { MessageStores } from '../stores/messageStores';

/** What a copy says about the case of its source: nothing, its title, or its title and patient reference. */
export type CaseNaming = 'none' | 'title' | 'patient';

export type ForwardSources = readonly [MessageEntry, ...MessageEntry[]];

export type OriginDependencies = Pick<
  MessageStores,
  'conversations' | 'gaps' | 'names' | 'payloads' | 'profiles' | 'threads'
>;

export function getCaseNaming(origin: ForwardOrigin | undefined): CaseNaming {
  if (!origin?.caseName) {
    return 'none';
  }
  return origin.caseName.patientReference ? 'patient' : 'title';
}

export function getForwardedCaseName(
  caseName: ForwardOrigin['caseName'],
  naming: CaseNaming,
): ForwardOrigin['caseName'] {
  return caseName && naming !== 'none'
    ? {
        title: caseName.title,
        patientReference: naming === 'patient' ? caseName.patientReference : '',
      }
    : undefined;
}

/** The case that `message` starts, is in, or was forwarded from. */
export function findSourceCaseName(
  { payloads, threads }: Pick<OriginDependencies, 'payloads' | 'threads'>,
  message: MessageEntry,
): ForwardOrigin['caseName'] {
  const { conversationId } = message;
  const caseId = payloads.getOwningThreadId(message);
  return caseId
    ? threads.getThreadLabel({ conversationId, caseId })
    : message.forwardedFrom?.caseName;
}

/** A forwarded message keeps its first author, group and time. */
function getAuthorship(
  { conversations, names, profiles }: OriginDependencies,
  message: MessageEntry,
): ForwardOrigin {
  const { conversationId, senderId, senderProfession } = message;
  const { sentAt, writtenAt = sentAt } = getLatestRevisionTimes(message);
  return (
    message.forwardedFrom ?? {
      authorName: names.getUntranslatedName(senderId),
      profession: senderProfession ?? profiles.getProfile(senderId)?.profession,
      writtenAt: Math.round(writtenAt),
      groupTitle: conversations.getConversation(conversationId).title?.text,
    }
  );
}

/** The origin of one copy of `sources`, which belong to one case or to none. A community learns no group and no case. */
export function createForwardOrigin(
  services: OriginDependencies,
  sources: ForwardSources,
  destinationId: string,
  naming: CaseNaming,
): ForwardOrigin {
  const isCommunity = services.conversations.isCommunity(destinationId);
  const authorships = sources.map(source => getAuthorship(services, source));
  const authorNames = [...new Set(authorships.map(item => item.authorName))];
  const { profession, groupTitle } = getAuthorship(services, sources[0]);
  const hasOneGroup = authorships.every(item => item.groupTitle === groupTitle);
  const caseName = getForwardedCaseName(
    findSourceCaseName(services, sources[0]),
    isCommunity ? 'none' : naming,
  );
  const [expiryDays] = sources
    .flatMap(source => source.expiryDays || [])
    .sort((left, right) => left - right);
  return {
    // `truncateText` appends an ellipsis.
    authorName: truncateText(
      authorNames.join(', '),
      MAX_FORWARD_AUTHOR_LENGTH - 1,
    ),
    writtenAt: Math.min(...authorships.map(item => item.writtenAt)),
    ...(profession && authorNames.length === 1 && { profession }),
    ...(groupTitle &&
      hasOneGroup &&
      !isCommunity && {
        groupTitle: truncateCodePoints(groupTitle, MAX_GROUP_TITLE_LENGTH),
      }),
    ...(caseName && { caseName }),
    ...(expiryDays && { expiryDays }),
    ...(sources.some(
      source =>
        source.forwardedFrom?.mayBeOutOfDate ||
        services.gaps.isEntryOutOfDate(source),
    ) && { mayBeOutOfDate: true }),
  };
}
