export const profile = {
  title: 'Profil',
  profession: 'Profession',
  specialisation: 'Spécialité',
  organisation: 'Établissement',
  phone: 'Téléphone',
  verifiedExplanation:
    'Votre responsable Wardline a vérifié ce nom et cette profession. Les autres informations, dont toute fonction de garde, sont autodéclarées.',
  selfDeclaredExplanation:
    'Cette personne a saisi ces informations. Elles n’ont pas été vérifiées.',
  unavailableTitle: 'Profil indisponible',
  unavailableBody:
    'Cette personne a quitté Wardline ou ne figure pas dans l’annuaire.',
  groupRemoval: {
    label: 'Retirer de tous mes groupes',
    title: 'Retirer {{name}} de {{groups}} ?',
    otherGroups: 'Cette personne reste dans {{groups}}, que vous ne gérez pas.',
    success_one: 'Personne retirée de {{count}} groupe',
    success_many: 'Personne retirée de {{count}} de groupes',
    success_other: 'Personne retirée de {{count}} groupes',
  },
  connectionRemoval: {
    label: 'Retirer des contacts',
    title: 'Retirer {{name}} de vos contacts ?',
    body: 'Vous ne serez plus en contact et ne pourrez plus vous ajouter mutuellement à des groupes. Votre discussion et vos groupes communs restent ouverts ; bloquez cette personne pour ne plus recevoir ses messages.',
    success: 'Contact retiré',
  },
  stateNotes: {
    none: 'Ajoutez cette personne pour échanger des messages. Dès qu’elle accepte, vous voyez mutuellement vos numéros.',
    incoming:
      'Souhaite vous ajouter. Si vous acceptez, vous verrez mutuellement vos numéros.',
    outgoing: 'Demande envoyée. Vous pourrez écrire dès qu’elle sera acceptée.',
    blocked: 'Personne bloquée. Vous ne voyez ni ses messages ni ses demandes.',
  },
};
