export const profileForm = {
  title: 'Your profile',
  description: 'This is how colleagues will recognise you.',
  fullName: 'Full name',
  profession: 'Profession',
  specialisation: 'Specialisation (optional)',
  organisation: 'Organisation (optional)',
  isListed: 'List me in the directory',
  listedDescription:
    'Other professionals can find your profile and ask to connect. Results never show your number.',
  checkFields: 'Check the marked fields above.',
  professionRequired: 'Choose your profession.',
  errors: {
    required: 'Enter your full name.',
    too_long: 'Use {{limit}} characters or fewer.',
    invalid: 'This has a character that can’t be saved. Type it again.',
  },
  editing: {
    saved: 'Profile saved',
    verificationWarning:
      'Changing your name or profession removes your Verified badge until {{administrator}} checks it again.',
    discardConfirmation: {
      title: 'Discard your changes?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    },
  },
} as const;
