export const teachingLibrary = {
  title: 'Teaching library',
  listLabel: 'Teaching libraries',
  browse_one: 'Read {{count}} teaching case',
  browse_other: 'Browse {{count}} teaching cases',
  caseCount_zero: 'No cases yet',
  caseCount_one: '{{count}} case',
  caseCount_other: '{{count}} cases',
  reviewCount_one: '{{count}} to review',
  reviewCount_other: '{{count}} to review',
  awaitingReview_one: '{{count}} case is proposed for the teaching library.',
  awaitingReview_other:
    '{{count}} cases are proposed for the teaching library.',
  review: 'Review',
  search: 'Search teaching cases',
  emptyTitle: 'No teaching cases yet',
  emptyBody:
    'Resolve a case of yours, then choose Add to teaching library in its menu. People who join later can read it too.',
  noMatchTitle: 'No teaching case matches',
  noMatchBody: 'Try fewer words, or another name for the condition.',
  outOfDate:
    'This phone missed some of this group’s changes, so cases may be missing until an admin is online.',
  caseTitle: 'Teaching case',
  byline: 'From {{name, isolate}} · {{date}}',
  formerMember: 'a former member',
  consentNote: 'The author confirmed the patient’s consent to teaching use.',
  outdated: 'May be wrong: the original has changed',
  outdatedNote:
    'The original case was corrected, reopened or deleted after this copy was made. Don’t rely on its doses or conclusion.',
  proposed: 'Waiting for an admin',
  needsReview: 'Needs your review',
  reviewNote:
    'Check that nothing identifies the patient. Once you accept it, everyone who is in this group now or joins later can read it.',
  pollVotes_one: '{{count}} vote',
  pollVotes_other: '{{count}} votes',
  unavailableTitle: 'This teaching case is no longer available',
  unavailableBody:
    'It was withdrawn, no admin accepted it within 30 days, or the server no longer has it.',
  accept: 'Accept into library',
  accepted: 'Added to the teaching library',
  withdraw: 'Withdraw from library',
  decline: 'Decline',
  remove: 'Remove from the list',
  withdrawn: 'Teaching case removed',
  withdrawConfirmation: {
    title: 'Remove this teaching case?',
    body: 'It’s deleted for everyone, with its photos. The original case stays in the chat.',
    confirmLabel: 'Remove',
  },
  form: {
    explanation:
      'Everyone in {{chatTitle, isolate}} can read this copy, including people who join later. It stays until you or an admin withdraw it, even if the chat’s messages are deleted.',
    outOfDate:
      'This phone missed part of the chat, so the details, conclusion and poll totals may have changed.',
    sourceChanged:
      'The case has changed since you started this copy, and the copy doesn’t have the change.',
    compared: 'I’ve checked',
    compareFirst: 'The case has changed. Check this copy against it first.',
    conclusionRequired: 'Write what the case teaches.',
    includePoll: 'Include this poll’s totals',
    tooManyPolls: 'Include up to {{limit}} polls.',
    consent: 'The patient has consented to this use for teaching',
    consentRequired: 'Confirm the patient’s consent first.',
    submitAsAdmin: 'Add to library',
    submit: 'Send to the admins',
    submitted: 'Sent. An admin decides whether to add it.',
    unavailableTitle: 'This case can’t be added',
    unavailableBody:
      'It has been reopened, or its card or conclusion was deleted.',
  },
  notices: {
    proposed: {
      byYou: 'You proposed a case for the teaching library',
      byOther: '{{actor, isolate}} proposed a case for the teaching library',
    },
    accepted: {
      byYou: 'You added a case to the teaching library',
      byOther: '{{actor, isolate}} added a case to the teaching library',
    },
    declined: {
      byYou: 'You declined a case for the teaching library',
      byOther: '{{actor, isolate}} declined your case for the teaching library',
    },
    outdated: {
      byYou:
        'A case has changed, so its teaching copy may be wrong. Withdraw the copy and add it again',
      byOther:
        'A case has changed, so its teaching copy may be wrong. Withdraw the copy and add it again',
    },
    withdrawn: {
      byYou: 'You withdrew a case from the teaching library',
      byOther: '{{actor, isolate}} withdrew a case from the teaching library',
    },
  },
  droppedAction: 'The case wasn’t added to the teaching library',
} as const;
