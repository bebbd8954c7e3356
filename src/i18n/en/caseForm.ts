export const caseForm = {
  title: 'New case',
  chooseChat: 'Post a case in',
  submit: 'Post case',
  addSbar: 'Add SBAR details',
  photos: 'Photos',
  addPhotos: 'Add photos',
  keepPhotos: 'Use photos',
  photoFlowTitle: 'Case photos',
  checkFields: 'Check the marked fields. Nothing has been sent.',
  titleRequired: 'Give the case a title.',
  tooManyTags: 'Use up to {{limit}} tags.',
  tagTooLong:
    'A tag holds up to {{limit}} characters. Separate tags with commas.',
  hints: {
    title: 'Only the title is required.',
    patientReference:
      'A bed or hospital number. It stays in this chat unless a member chooses to share it.',
    tags: 'Separate tags with commas.',
  },
  discardConfirmation: {
    title: 'Discard this case?',
    body: 'It hasn’t been sent, and what you entered will be lost.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  },
  recipient: 'To {{chatTitle}}',
  editPhoto: 'Review or redact photo {{position}}',
  removePhoto: 'Remove photo {{position}}',
} as const;
