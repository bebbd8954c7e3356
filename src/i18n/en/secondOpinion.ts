export const secondOpinion = {
  chooseChat: 'Choose who to ask',
  submit: 'Send for second opinion',
  explanation:
    'Only what you see here is sent. Check the text, and tap each photo to cover anything that identifies the patient.',
  keepReference: 'Keep the patient reference',
  includeFiles: 'Include the thread’s photos and documents',
  includeFilesHint: 'They are sent as they are, and may identify the patient.',
  fileNotes: {
    notStored: 'Not on this phone',
    noConsent: 'No consent recorded',
    hasReference: 'Contains the patient reference',
  },
  missingFile:
    'A ticked photo or document isn’t on this phone. Untick it to send the rest.',
  sourceCorrected:
    'The original card was corrected after you started this. Check it before you send.',
  linkedCases: 'Linked cases',
  originalLink: 'Original case: {{chatTitle, isolate}}',
  referralLink: 'Second opinion: {{chatTitle, isolate}}',
  post: 'Post to original case',
  postTitle: 'Post to the original case?',
  postDestination: '{{caseLabel}}, in {{chatTitle, isolate}}',
  postHint: 'If its author corrects or deletes it, the copy changes too.',
  posted: 'Copied to the original case',
  referenceWarning: 'This still contains the patient reference, or part of it.',
  referenceConfirmation: {
    title: 'Send with the patient reference?',
    body: 'The text still contains the patient reference, or part of it. People in the other chat will see it.',
    confirmLabel: 'Send anyway',
    cancelLabel: 'Keep editing',
  },
  unavailableTitle: 'This case is no longer available',
  unavailableBody: 'Its card was deleted. Go back and post a new case.',
  outOfDate:
    'These details are possibly out of date: this phone may have missed a correction. Check them before you send.',
  missingPhotos_one: '{{count}} photo isn’t on this phone and won’t be sent.',
  missingPhotos_other:
    '{{count}} photos aren’t on this phone and won’t be sent.',
} as const;
