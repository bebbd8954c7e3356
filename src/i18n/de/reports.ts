export const reports = {
  titles: {
    community: 'Community melden',
    profile: 'Profil melden',
  },
  description:
    'Ihre Meldung zu {{name, isolate}} geht an {{administrator}}, die sieht, dass sie von Ihnen stammt. Dort kann niemand Ihre Chats lesen, und niemand sonst wird informiert.',
  reasonLabel: 'Grund',
  reasons: {
    patient_data: 'Behandelte Person ist erkennbar',
    impersonation: 'Falscher Name oder falsche Qualifikation',
    unsafe_advice: 'Gefährlicher Rat',
    abuse: 'Belästigung oder Beleidigung',
    spam: 'Spam oder Werbung',
    other: 'Etwas anderes',
  },
  reasonRequired: 'Wählen Sie einen Grund.',
  comment: 'Einzelheiten (optional)',
  commentHint:
    'Das ist nicht Ende-zu-Ende-verschlüsselt. Nennen Sie keine Patientendaten.',
  submit: 'Meldung senden',
  sent: 'Meldung gesendet',
  discardConfirmation: {
    title: 'Diese Meldung verwerfen?',
    body: 'Ihre Eingaben werden nicht gespeichert.',
    confirmLabel: 'Verwerfen',
    cancelLabel: 'Weiter bearbeiten',
  },
};
