export const photoReview = {
  caption: 'Caption',
  send: 'Send',
  saveToVault: 'Save to vault',
  edit: 'Cover or edit',
  reminder: 'Cover names, faces and numbers first',
  consent_one: 'Patient consented to this photo',
  consent_other: 'Patient consented to these {{count}} photos',
  partialConsent_one: 'Consent is recorded for only {{count}} of these photos.',
  partialConsent_other:
    'Consent is recorded for only {{count}} of these photos.',
  addPhoto: 'Add another photo',
  removePhoto: 'Remove this photo',
  selectedPhotos: 'Selected photos',
  tooLong: 'This image may be too long to read as one photo.',
  sourceCase: 'This photo is from {{caseLabel}}',
  tooLongToSplit:
    'This image may be too long to read. Crop it, or remove other photos so you can split it.',
  split_one: 'Split into {{count}} photo',
  split_other: 'Split into {{count}} photos',
  importFailedTitle: 'That didn’t open',
  chooseAgain: 'Choose another',
  importFailed:
    'That photo couldn’t be opened. If it’s still downloading, wait and try again.',
  discardConfirmation: {
    title: 'Discard these photos?',
    body: 'They haven’t been sent or saved, and your edits will be lost.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  },
  recipient: 'To {{chatTitle}}',
  caseRecipient: 'To {{caseLabel}}, {{chatTitle}}',
  notImages_one:
    'One file isn’t a photo that Wardline can open. Choose a photo, such as a JPEG or PNG.',
  notImages_other:
    '{{count}} files aren’t photos that Wardline can open. Choose a photo, such as a JPEG or PNG.',
} as const;
