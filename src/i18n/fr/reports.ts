export const reports = {
  titles: {
    community: 'Signaler la communauté',
    profile: 'Signaler le profil',
  },
  description:
    'Votre signalement concernant {{name, isolate}} va à {{administrator}}, qui voit qu’il vient de vous, mais ne peut pas lire vos discussions. Personne d’autre n’en est informé.',
  reasonLabel: 'Motif',
  reasons: {
    patient_data: 'Identifie un patient',
    impersonation: 'Faux nom ou fausse qualification',
    unsafe_advice: 'Conseil dangereux',
    abuse: 'Harcèlement ou abus',
    spam: 'Spam ou publicité',
    other: 'Autre chose',
  },
  reasonRequired: 'Choisissez un motif.',
  comment: 'Détails (facultatif)',
  commentHint:
    'Ceci n’est pas chiffré de bout en bout. N’indiquez aucune donnée de patient.',
  submit: 'Envoyer le signalement',
  sent: 'Signalement envoyé',
  discardConfirmation: {
    title: 'Abandonner ce signalement ?',
    body: 'Votre saisie ne sera pas conservée.',
    confirmLabel: 'Abandonner',
    cancelLabel: 'Continuer à modifier',
  },
};
