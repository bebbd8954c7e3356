export const photoReview = {
  caption: 'Légende',
  send: 'Envoyer',
  saveToVault: 'Mettre au coffre',
  edit: 'Masquer ou modifier',
  reminder: 'Masquez d’abord noms, visages et numéros',
  consent_one: 'Le patient a consenti à cette photo',
  consent_many: 'Le patient a consenti à ces {{count}} de photos',
  consent_other: 'Le patient a consenti à ces {{count}} photos',
  partialConsent_one:
    'Le consentement n’est consigné que pour {{count}} de ces photos.',
  partialConsent_many:
    'Le consentement n’est consigné que pour {{count}} de ces photos.',
  partialConsent_other:
    'Le consentement n’est consigné que pour {{count}} de ces photos.',
  addPhoto: 'Ajouter une autre photo',
  removePhoto: 'Retirer cette photo',
  selectedPhotos: 'Photos sélectionnées',
  tooLong:
    'Cette image est peut-être trop longue pour être lisible en une seule photo.',
  sourceCase: 'Origine de cette photo : {{caseLabel}}',
  tooLongToSplit:
    'Cette image est peut-être trop longue pour être lisible. Rognez-la, ou retirez d’autres photos pour pouvoir la découper.',
  split_one: 'Découper en {{count}} photo',
  split_many: 'Découper en {{count}} de photos',
  split_other: 'Découper en {{count}} photos',
  importFailedTitle: 'L’ouverture a échoué',
  chooseAgain: 'En choisir une autre',
  importFailed:
    'Cette photo n’a pas pu être ouverte. Si elle est en cours de téléchargement, patientez et réessayez.',
  discardConfirmation: {
    title: 'Abandonner ces photos ?',
    body: 'Elles n’ont été ni envoyées ni enregistrées, et vos retouches seront perdues.',
    confirmLabel: 'Abandonner',
    cancelLabel: 'Continuer à modifier',
  },
  recipient: 'À {{chatTitle}}',
  caseRecipient: 'À {{caseLabel}}, {{chatTitle}}',
  notImages_one:
    'Un fichier n’est pas une photo que Wardline peut ouvrir. Choisissez une photo, en JPEG ou PNG par exemple.',
  notImages_many:
    '{{count}} de fichiers ne sont pas des photos que Wardline peut ouvrir. Choisissez une photo, en JPEG ou PNG par exemple.',
  notImages_other:
    '{{count}} fichiers ne sont pas des photos que Wardline peut ouvrir. Choisissez une photo, en JPEG ou PNG par exemple.',
};
