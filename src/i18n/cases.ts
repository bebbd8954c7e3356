import { MAX_TAG_COUNT, MAX_TAG_LENGTH } from '@wardline/protocol';
import type { CaseField } from '../services/features/cases/caseForm';
import type {
  CaseAction,
  CaseStatus,
} from '../services/features/cases/caseView';
import { formatCount, isolateName } from './common';

export const caseFieldLabels: Readonly<Record<CaseField, string>> = {
  title: 'Title',
  question: 'Question',
  situation: 'Situation',
  background: 'Background',
  assessment: 'Assessment',
  recommendation: 'Recommendation',
  patientReference: 'Patient reference',
  tags: 'Tags',
};

export const caseText = {
  case: 'Case',
  secondOpinion: 'Second opinion',
  conclusion: 'Conclusion',
  staleConclusion: 'Conclusion not applied',
  staleConclusionNote: 'The case was resolved or reopened before this arrived.',
  conflictingConclusion: 'Conflicting conclusion, not applied',
  deletedTitle: 'Deleted case',
  openThread: 'Open thread',
  unreadThreads: 'Cases with unread replies',
  actionsLabel: 'Case actions',
  summaryCopied: 'Summary copied. Paste it only into the patient record.',
  outdatedSummaryCopied:
    'Summary copied, but it may be out of date. It ends at this phone’s last sync.',
  reopened: 'Case reopened',
  reopeningQueued:
    'You’re offline. Colleagues see the case as resolved until you reconnect.',
  statuses: {
    unsent: 'Not sent yet',
    open: 'Open',
    resolved: 'Resolved',
    earlier: 'Posted earlier',
    deleted: 'Deleted',
  } satisfies Record<CaseStatus, string>,
  actions: {
    resolve: 'Resolve case',
    reopen: 'Reopen case',
    addPoll: 'Add a poll',
    copySummary: 'Copy summary',
    secondOpinion: 'Ask for a second opinion',
    shareAgain: 'Share the card again',
  } satisfies Record<CaseAction, string>,
  unsentNote:
    'This case hasn’t left your phone yet. Colleagues can’t see it until it’s sent.',
  deletedNote:
    'This case’s card was deleted, or you blocked its author. Its replies are kept here.',
  earlierNote:
    'This case was posted before you joined, or its card hasn’t arrived. Ask its author or an admin to share the card again.',
  shareAgainConfirmation: {
    title: 'Share the card again?',
    body: 'Members who joined later will see the whole card, with its patient reference and photos. Earlier replies aren’t shared.',
    confirmLabel: 'Share again',
  },
  formatSharedAgain: (missingCount: number) =>
    missingCount > 0
      ? `Card shared without ${formatCount(missingCount, 'photo')} missing from this phone`
      : 'Card shared again',
  formatSharedCopy: (authorName: string) =>
    `Shared again. First posted by ${authorName}.`,
  formatByline: (name: string, time: string) =>
    `${isolateName(name)} · ${time}`,
  formatPatient: (reference: string) => `Patient: ${reference}`,
  formatReplyCount: (count: number) => formatCount(count, 'reply', 'replies'),
  formatThreadLabel: (
    title: string,
    replyCount: number,
    unreadCount: number,
    mentionCount: number,
  ) =>
    [
      `Open thread: ${title}`,
      formatCount(replyCount, 'reply', 'replies'),
      unreadCount > 0 && `${unreadCount} unread`,
      mentionCount > 0 && formatCount(mentionCount, 'mention'),
    ]
      .filter(Boolean)
      .join(', '),
  formatThreadName: (title: string) => `Case: ${title}`,
};

export const caseFormText = {
  title: 'New case',
  submit: 'Post case',
  addSbar: 'Add SBAR details',
  photos: 'Photos',
  addPhotos: 'Add photos',
  keepPhotos: 'Use photos',
  photoFlowTitle: 'Case photos',
  checkFields: 'Check the marked fields. Nothing has been sent.',
  titleRequired: 'Give the case a title.',
  tooManyTags: `Use up to ${MAX_TAG_COUNT} tags.`,
  tagTooLong: `A tag holds up to ${MAX_TAG_LENGTH} characters. Separate tags with commas.`,
  hints: {
    title: 'Only the title is required.',
    patientReference: 'A bed or hospital number. It stays in this chat.',
    tags: 'Separate tags with commas.',
  } as Partial<Record<CaseField, string>>,
  discardConfirmation: {
    title: 'Discard this case?',
    body: 'It hasn’t been sent, and what you entered will be lost.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  },
  formatRecipient: (chatTitle: string) => `To ${chatTitle}`,
  formatTooLong: (limit: number) =>
    `Too long. Use up to ${limit.toLocaleString('en')} characters.`,
  formatEditPhoto: (index: number) => `Review or redact photo ${index + 1}`,
  formatRemovePhoto: (index: number) => `Remove photo ${index + 1}`,
};

export const secondOpinionText = {
  chooseChat: 'Choose who to ask',
  submit: 'Send for second opinion',
  explanation:
    'The patient reference and the replies are left out. Check the text, and tap each photo to cover anything that identifies the patient.',
  referenceWarning: 'This still contains the patient reference, or part of it.',
  referenceConfirmation: {
    title: 'Send with the patient reference?',
    body: 'The text still contains the patient reference, or part of it. People in the other chat will see it.',
    confirmLabel: 'Send anyway',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  },
  unavailableTitle: 'This case is no longer available',
  unavailableBody: 'Its card was deleted. Go back and post a new case.',
  formatMissingPhotos: (count: number) =>
    `${formatCount(count, 'photo isn’t', 'photos aren’t')} on this phone and won’t be sent.`,
};

export const resolveCaseText = {
  hint: 'What was decided, and what happens next. You can reopen the case later.',
  required: 'Write the conclusion.',
  notAllowed:
    'You can’t resolve this case now. It may have been resolved or deleted since you opened it.',
  discardConfirmation: {
    ...caseFormText.discardConfirmation,
    title: 'Discard this conclusion?',
  },
};

export const caseLibraryText = {
  filters: 'Filter cases',
  emptyTitle: 'No cases yet',
  emptyBody:
    'In any chat, tap + and choose Case. Each case gets its own thread and is listed here.',
  noMatchTitle: 'No matching cases',
  noMatchBody: 'Try other words, or remove a filter.',
  formatTag: (tag: string) => `#${tag}`,
};
