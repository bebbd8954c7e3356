export const forwarding = {
  forward: 'Transférer',
  chooseChat: 'Transférer à',
  confirmTitle: 'Transférer à {{chatTitle, isolate}} ?',
  queued: 'Transfert à {{chatTitle, isolate}} en cours',
  queuedOffline:
    'Vous êtes hors ligne. La copie sera envoyée à votre reconnexion.',
  includePatient: 'Inclure la référence patient',
  photoOrigin: 'La copie nomme le cas, mais pas sa référence patient.',
  label: 'Transféré, écrit par {{author, isolate}}',
  authorViaSender: '{{author, isolate}} via {{sender, isolate}}',
  preview: 'Transféré : {{preview}}',
  noConsent_one:
    'Aucun consentement du patient n’est consigné pour {{count}} photo.',
  noConsent_many:
    'Aucun consentement du patient n’est consigné pour {{count}} de photos.',
  noConsent_other:
    'Aucun consentement du patient n’est consigné pour {{count}} photos.',
  communityWarning:
    'Tout le monde peut rejoindre cette communauté. Vérifiez que rien ici n’identifie un patient.',
  expiry_one: 'Comme l’original, la copie est supprimée après {{count}} jour.',
  expiry_many:
    'Comme l’original, la copie est supprimée après {{count}} de jours.',
  expiry_other:
    'Comme l’original, la copie est supprimée après {{count}} jours.',
  unavailableTitle: 'Ce message ne peut pas être transféré',
  unavailableBody: 'Il a été supprimé ou a expiré.',
  notStored:
    'Sa photo, son document ou son enregistrement n’est pas sur ce téléphone. Téléchargez-le d’abord.',
  sourceChanged:
    'Le message vient d’être corrigé ou supprimé. Rien n’a été envoyé.',
  changeTitles: {
    corrected: 'L’original de votre copie a été corrigé',
    deleted: 'L’original de votre copie a été supprimé',
    renamed: 'Le cas nommé dans votre copie a été corrigé',
  },
  changeMarks: {
    corrected: 'L’original a été corrigé depuis',
    deleted: 'L’original a été supprimé depuis',
    renamed: 'Le titre ou la référence patient du cas a été corrigé depuis',
  },
  outOfDate: 'L’original a peut-être changé avant le transfert',
  copyText: 'Votre copie indique encore : {{text}}',
  sourceText: 'L’original indique maintenant : {{text}}',
  copyActions: 'Actions pour votre copie',
  correctCopy: 'Corriger la copie',
  deleteCopy: 'Supprimer la copie',
  showOriginal: 'Voir l’original',
};
