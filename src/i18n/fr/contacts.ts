export const contacts = {
  title: 'Contacts',
  search: 'Rechercher un nom ou un numéro',
  requests: 'Demandes',
  colleagues: 'Collègues',
  sentRequests: 'Demandes envoyées',
  emptyTitle: 'Pas encore de collègues',
  emptyBody:
    'Invitez une personne avec qui vous travaillez, ou trouvez-la dans l’annuaire.',
  noMatchTitle: 'Personne ne correspond',
  noMatchBody:
    'Vous pouvez discuter avec vos contacts. Trouvez d’autres personnes dans « Contacts ».',
  openContacts: 'Aller aux contacts',
  verified: 'Vérifié',
  selfDeclared: 'Autodéclaré',
  requestSent: 'Demande envoyée',
  message: 'Écrire',
  call: 'Appeler',
  callFailed: 'Ce téléphone n’a pas pu lancer l’appel.',
  blockedPeople: 'Personnes bloquées',
  blockedExplanation:
    'Vous ne voyez ni les messages ni les demandes de ces personnes. Elles n’en sont pas informées.',
  noBlockedTitle: 'Aucune personne bloquée',
  noBlockedBody:
    'Pour bloquer une personne, ouvrez son profil depuis « Contacts ».',
  concealedBlocks_one:
    '{{count}} personne reste bloquée depuis votre ancien téléphone. Son nom apparaîtra dès qu’un contact aura confirmé ce téléphone.',
  concealedBlocks_many:
    '{{count}} de personnes restent bloquées depuis votre ancien téléphone. Leurs noms apparaîtront dès qu’un contact aura confirmé ce téléphone.',
  concealedBlocks_other:
    '{{count}} personnes restent bloquées depuis votre ancien téléphone. Leurs noms apparaîtront dès qu’un contact aura confirmé ce téléphone.',
  messageLabel: 'Écrire à {{name}}',
  actions: {
    connect: {
      label: 'Ajouter',
      namedLabel: 'Ajouter {{name}} aux contacts',
      success: 'Demande envoyée à {{name}}',
    },
    accept: {
      label: 'Accepter',
      namedLabel: 'Accepter {{name}}',
      success: 'Vous êtes maintenant en contact avec {{name}}',
    },
    decline: {
      label: 'Refuser',
      namedLabel: 'Refuser {{name}}',
      success: 'Demande refusée',
    },
    withdraw: {
      label: 'Retirer',
      namedLabel: 'Retirer la demande à {{name}}',
      success: 'Demande retirée',
    },
    block: {
      label: 'Bloquer',
      namedLabel: 'Bloquer {{name}}',
      success: 'Vous avez bloqué {{name, isolate}}',
      confirmation: {
        title: 'Bloquer {{name}} ?',
        body: 'Vous ne verrez plus ses demandes ni ses messages, même urgents ou dans vos groupes communs. Cette personne n’en est pas informée.',
        confirmLabel: 'Bloquer',
      },
    },
    unblock: {
      label: 'Débloquer',
      namedLabel: 'Débloquer {{name}}',
      success: 'Vous avez débloqué {{name, isolate}}',
    },
    confirm: {
      label: 'Confirmer',
      namedLabel: 'Confirmer le nouveau téléphone de {{name}}',
      success: 'Le nouveau téléphone de {{name, isolate}} est confirmé',
      confirmation: {
        title: 'Confirmer le nouveau téléphone de {{name}} ?',
        body: 'Quiconque détient ce téléphone-là recevra vos messages en attente et à venir, et réintégrera les groupes que vous gérez. Ne confirmez qu’après avoir vérifié que c’est la bonne personne.',
        confirmLabel: 'Confirmer',
      },
    },
    reject: {
      label: 'Rejeter',
      namedLabel: 'Rejeter le nouveau téléphone de {{name}}',
      success: 'Nouveau téléphone rejeté',
      confirmation: {
        title: 'Rejeter le nouveau téléphone de {{name}} ?',
        body: 'Cette personne sera retirée de vos contacts et des groupes que vous gérez, et ce téléphone-là ne recevra aucun de vos messages directs. Votre historique reste ici. Pour reprendre contact, envoyez-lui une invitation.',
        confirmLabel: 'Rejeter',
      },
    },
  },
};
