export const forwarding = {
  forward: 'Forward',
  chooseChat: 'Forward to',
  confirmTitle: 'Forward to {{chatTitle, isolate}}?',
  queued: 'Forwarding to {{chatTitle, isolate}}',
  queuedOffline: 'You’re offline. The copy is sent when you reconnect.',
  includePatient: 'Include the patient reference',
  label: 'Forwarded from {{author}}',
  preview: 'Forwarded: {{preview}}',
  summaryLine: '[Forwarded from {{origin}}]',
  writtenAt: 'written {{time}}',
  noConsent_one: 'No patient consent is recorded for {{count}} photo.',
  noConsent_other: 'No patient consent is recorded for {{count}} photos.',
  communityWarning:
    'Anyone may join this community. Check that nothing here identifies a patient.',
  expiry_one: 'Like the original, the copy is deleted after {{count}} day.',
  expiry_other: 'Like the original, the copy is deleted after {{count}} days.',
  unavailableTitle: 'This message can’t be forwarded',
  unavailableBody: 'It was deleted, or it has expired.',
  notStored:
    'Its photo, document or recording isn’t on this phone. Download it first.',
  sourceChanged:
    'The message has just been corrected or deleted. Nothing was sent.',
  changeTitles: {
    corrected: 'The original of your copy was corrected',
    deleted: 'The original of your copy was deleted',
    renamed: 'The case that your copy names was corrected',
  },
  changeMarks: {
    corrected: 'The original has been corrected since',
    deleted: 'The original has been deleted since',
    renamed: 'The case’s title or patient reference has been corrected since',
  },
  copyText: 'Colleagues here still see: {{text}}',
  sourceText: 'It now says: {{text}}',
  correctCopy: 'Correct the copy',
  deleteCopy: 'Delete the copy',
  showOriginal: 'Show the original',
} as const;
