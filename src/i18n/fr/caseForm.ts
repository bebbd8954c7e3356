export const caseForm = {
  title: 'Nouveau cas',
  chooseChat: 'Publier un cas dans',
  submit: 'Publier le cas',
  addSbar: 'Ajouter les détails SBAR',
  photos: 'Photos',
  addPhotos: 'Ajouter des photos',
  keepPhotos: 'Utiliser les photos',
  photoFlowTitle: 'Photos du cas',
  checkFields: 'Vérifiez les champs signalés. Rien n’a été envoyé.',
  titleRequired: 'Donnez un titre au cas.',
  tooManyTags: 'Utilisez {{limit}} mots-clés au plus.',
  tagTooLong:
    'Un mot-clé compte {{limit}} caractères au plus. Séparez les mots-clés par des virgules.',
  hints: {
    title: 'Seul le titre est obligatoire.',
    patientReference:
      'Un numéro de lit ou de dossier. Il reste dans cette discussion, sauf si un membre choisit de le partager.',
    tags: 'Séparez les mots-clés par des virgules.',
  },
  discardConfirmation: {
    title: 'Abandonner ce cas ?',
    body: 'Rien n’a été envoyé, et votre saisie sera perdue.',
    confirmLabel: 'Abandonner',
    cancelLabel: 'Continuer à modifier',
  },
  recipient: 'À {{chatTitle}}',
  editPhoto: 'Vérifier ou masquer la photo {{position}}',
  removePhoto: 'Retirer la photo {{position}}',
};
