export const cases = {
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
  },
  actions: {
    resolve: 'Resolve case',
    reopen: 'Reopen case',
    correct: 'Correct the card',
    copySummary: 'Copy summary',
    exportRecord: 'Export for the record',
    secondOpinion: 'Ask for a second opinion',
    addToLibrary: 'Add to teaching library',
    shareAgain: 'Share the card again',
  },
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
  sharedAgain: 'Card shared again',
  sharedWithoutPhotos_one:
    'Card shared without {{count}} photo missing from this phone',
  sharedWithoutPhotos_other:
    'Card shared without {{count}} photos missing from this phone',
  sharedCopy: 'Shared again. First posted by {{name}}.',
  byline: '{{name, isolate}} · {{time}}',
  patient: 'Patient: {{reference}}',
  privatePatient: 'Patient: {{reference, isolate}} (only you see this)',
  resolvedBy: 'Resolved by {{name, isolate}}',
  replyCount_one: '{{count}} reply',
  replyCount_other: '{{count}} replies',
  openNamedThread: 'Open thread: {{title}}',
  unreadReplyCount_one: '{{count}} unread',
  unreadReplyCount_other: '{{count}} unread',
  threadName: 'Case: {{title}}',
  withPatient: '{{reference, isolate}} · {{text}}',
  previews: {
    secondOpinion: 'Second opinion: {{title}}',
    conclusion: 'Conclusion: {{text}}',
    staleConclusion: 'Conclusion not applied: {{text}}',
    resolved: 'Case resolved',
  },
  fields: {
    title: 'Title',
    question: 'Question',
    situation: 'Situation',
    background: 'Background',
    assessment: 'Assessment',
    recommendation: 'Recommendation',
    patientReference: 'Patient reference',
    tags: 'Tags',
  },
  library: {
    filters: 'Filter cases',
    emptyTitle: 'No cases yet',
    emptyBody:
      'In any chat, tap + and choose Case. Each case gets its own thread and is listed here.',
    noMatchTitle: 'No matching cases',
    noMatchBody: 'Try other words, or remove a filter.',
    tag: '#{{tag}}',
  },
  correction: {
    hint: 'The chat is told what changed, and earlier versions stay visible. To add a photo, send it in the thread.',
    notAllowed: 'You can’t correct this card now.',
    emptyField: '(empty)',
    byline: 'Corrected · {{time}}',
    unsent:
      'Your correction hasn’t been sent. Colleagues still see the earlier card.',
    discardConfirmation: {
      title: 'Discard this correction?',
      body: 'The card stays as it is.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    },
    notice: {
      byYou: 'You corrected the case card',
      byOther: '{{actor, isolate}} corrected the case card',
    },
  },
  resolution: {
    hint: 'What was decided, and what happens next. You can reopen the case later.',
    required: 'Write the conclusion.',
    notAllowed:
      'You can’t resolve this case now. It may have been resolved or deleted since you opened it.',
    discardConfirmation: {
      title: 'Discard this conclusion?',
      body: 'It hasn’t been sent, and what you entered will be lost.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    },
  },
} as const;
