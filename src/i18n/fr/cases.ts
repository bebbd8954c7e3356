export const cases = {
  case: 'Cas',
  secondOpinion: 'Second avis',
  conclusion: 'Conclusion',
  staleConclusion: 'Conclusion non appliquée',
  staleConclusionNote:
    'Le cas a peut-être été résolu ou rouvert avant son arrivée.',
  conflictingConclusion: 'Conclusion en conflit, non appliquée',
  deletedTitle: 'Cas supprimé',
  openThread: 'Ouvrir le fil',
  unreadThreads: 'Cas avec des réponses non lues',
  actionsLabel: 'Actions du cas',
  summaryCopied: 'Synthèse copiée. Ne la collez que dans le dossier patient.',
  outdatedSummaryCopied:
    'Synthèse copiée, mais peut-être obsolète. Elle s’arrête à la dernière synchronisation de ce téléphone.',
  reopened: 'Cas rouvert',
  reopeningQueued:
    'Vous êtes hors ligne. Vos collègues voient le cas comme résolu jusqu’à votre reconnexion.',
  statuses: {
    unsent: 'Pas encore envoyé',
    open: 'Ouvert',
    resolved: 'Résolu',
    earlier: 'Publié auparavant',
    deleted: 'Supprimé',
  },
  actions: {
    resolve: 'Résoudre le cas',
    reopen: 'Rouvrir le cas',
    correct: 'Corriger la fiche',
    take: 'Reprendre ce cas',
    copySummary: 'Copier la synthèse',
    exportRecord: 'Exporter pour le dossier',
    secondOpinion: 'Demander un second avis',
    addToLibrary: 'Ajouter à la bibliothèque',
    shareAgain: 'Repartager la fiche',
  },
  unsentNote:
    'Ce cas n’a pas encore quitté votre téléphone. Vos collègues ne le verront qu’une fois envoyé.',
  deletedNote:
    'La fiche de ce cas a été supprimée, ou vient d’une personne que vous avez bloquée. Les réponses sont conservées ici.',
  earlierNote:
    'Ce cas a été publié avant votre arrivée, ou sa fiche n’est pas parvenue. Demandez à la personne qui l’a publié ou à un admin de la repartager.',
  shareAgainConfirmation: {
    title: 'Repartager la fiche ?',
    body: 'Les membres arrivés depuis verront toute la fiche, avec sa référence patient et ses photos. Les réponses antérieures ne sont pas partagées.',
    confirmLabel: 'Repartager',
  },
  sharedAgain: 'Fiche repartagée',
  sharedWithoutPhotos_one:
    'Fiche partagée sans {{count}} photo absente de ce téléphone',
  sharedWithoutPhotos_many:
    'Fiche partagée sans {{count}} de photos absentes de ce téléphone',
  sharedWithoutPhotos_other:
    'Fiche partagée sans {{count}} photos absentes de ce téléphone',
  sharedCopy: 'Repartagé. Publié à l’origine par {{name}}.',
  byline: '{{name, isolate}} · {{time}}',
  patient: 'Patient : {{reference}}',
  privatePatient:
    'Patient : {{reference, isolate}} (visible uniquement par vous)',
  resolvedBy: 'Résolu par {{name, isolate}}',
  replyCount_one: '{{count}} réponse',
  replyCount_many: '{{count}} de réponses',
  replyCount_other: '{{count}} réponses',
  openNamedThread: 'Ouvrir le fil : {{title}}',
  unreadReplyCount_one: '{{count}} non lue',
  unreadReplyCount_many: '{{count}} non lues',
  unreadReplyCount_other: '{{count}} non lues',
  threadName: 'Cas : {{title}}',
  withPatient: '{{reference, isolate}} · {{text}}',
  previews: {
    secondOpinion: 'Second avis : {{title}}',
    conclusion: 'Conclusion : {{text}}',
    staleConclusion: 'Conclusion non appliquée : {{text}}',
    resolved: 'Cas résolu',
  },
  fields: {
    title: 'Titre',
    question: 'Question',
    situation: 'Situation',
    background: 'Antécédents',
    assessment: 'Évaluation',
    recommendation: 'Recommandation',
    patientReference: 'Référence patient',
    tags: 'Mots-clés',
  },
  library: {
    filters: 'Filtrer les cas',
    mine: 'Les miens',
    openTaskCount_one: '{{count}} tâche à faire',
    openTaskCount_many: '{{count}} de tâches à faire',
    openTaskCount_other: '{{count}} tâches à faire',
    allChats: 'Toutes les discussions',
    chatFilter: 'Afficher les cas de',
    emptyTitle: 'Aucun cas pour l’instant',
    emptyBody:
      'Touchez « Nouveau cas », ou + dans une discussion. Chaque cas a son propre fil et figure ici.',
    noMatchTitle: 'Aucun cas correspondant',
    noMatchBody: 'Essayez d’autres mots ou retirez un filtre.',
    tag: '#{{tag}}',
  },
  correction: {
    hint: 'La discussion est informée du changement, et les versions antérieures restent visibles. Pour ajouter une photo, envoyez-la dans le fil.',
    notAllowed: 'Vous ne pouvez pas corriger cette fiche pour le moment.',
    emptyField: '(vide)',
    earlierReferences: 'Ancienne référence : {{references, isolate}}',
    byline: 'Corrigé · {{time}}',
    unsent:
      'Votre correction n’a pas été envoyée. Vos collègues voient encore l’ancienne fiche.',
    discardConfirmation: {
      title: 'Abandonner cette correction ?',
      body: 'La fiche reste inchangée.',
      confirmLabel: 'Abandonner',
      cancelLabel: 'Continuer à modifier',
    },
    notice: {
      byYou: 'Vous avez corrigé la fiche du cas',
      byOther: '{{actor, isolate}} a corrigé la fiche du cas',
    },
  },
  resolution: {
    hint: 'Ce qui a été décidé, et la suite. Vous pourrez rouvrir le cas plus tard.',
    required: 'Rédigez la conclusion.',
    notAllowed:
      'Vous ne pouvez pas résoudre ce cas pour le moment. Il a peut-être été résolu ou supprimé entre-temps.',
    discardConfirmation: {
      title: 'Abandonner cette conclusion ?',
      body: 'Rien n’a été envoyé, et votre saisie sera perdue.',
      confirmLabel: 'Abandonner',
      cancelLabel: 'Continuer à modifier',
    },
  },
};
