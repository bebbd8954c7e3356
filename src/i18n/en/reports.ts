export const reports = {
  titles: { community: 'Report community', profile: 'Report profile' },
  description:
    'Your report about {{name, isolate}} goes to {{administrator}}, who can see that it’s from you. They can’t read your chats, and nobody else is told.',
  reasonLabel: 'Reason',
  reasons: {
    patient_data: 'Identifies a patient',
    impersonation: 'False name or qualification',
    unsafe_advice: 'Dangerous advice',
    abuse: 'Harassment or abuse',
    spam: 'Spam or advertising',
    other: 'Something else',
  },
  reasonRequired: 'Choose a reason.',
  comment: 'Details (optional)',
  commentHint: 'This isn’t end-to-end encrypted. Leave out patient details.',
  submit: 'Send report',
  sent: 'Report sent',
  discardConfirmation: {
    title: 'Discard this report?',
    body: 'What you typed won’t be kept.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  },
} as const;
