export const documents = {
  document: 'Document',
  preview: 'Document : {{fileName, isolate}}',
  previewWithCaption: '{{fileName, isolate}} : {{caption}}',
  summary: '[Document « {{fileName, isolate}} ». Le fichier n’est pas inclus.]',
  kilobytes: '{{size, number}} ko',
  megabytes: '{{size, number}} Mo',
  label: '{{fileName, isolate}}. {{status}}',
  states: {
    stored: 'PDF · {{size}}',
    on_request: '{{size}} · Touchez pour télécharger',
    pending: '{{size}} · Téléchargement en attente',
    downloading: '{{percent}} % de {{size}} · Touchez pour suspendre',
    failed: 'Échec du téléchargement. Touchez pour réessayer.',
    unavailable: 'N’est plus disponible',
    deleted: 'Supprimé de ce téléphone',
    upload_pending: '{{size}} · Envoi en attente',
    uploading: 'Envoi : {{percent}} % de {{size}}',
  },
  form: {
    title: 'Envoyer un document',
    notesTitle: 'Enregistrer un document',
    explanation: 'Choisissez un PDF de {{limit}} au plus, ou une image.',
    choose: 'Choisir un fichier',
    chooseAnother: 'Choisir un autre fichier',
    caption: 'Légende (facultatif)',
    captionTooLong: 'Réduisez la légende à {{limit, number}} caractères.',
    fileRequired: 'Choisissez d’abord un fichier.',
    discardConfirmation: {
      title: 'Abandonner ce document ?',
      body: 'Il n’a pas été envoyé, et sa légende sera perdue.',
      confirmLabel: 'Abandonner',
    },
    faults: {
      not_pdf:
        '{{fileName, isolate}} n’est ni un PDF ni une image. Enregistrez-le en PDF et réessayez.',
      empty: '{{fileName, isolate}} est vide.',
      corrupted:
        '{{fileName, isolate}} est endommagé ou incomplet. Réessayez avec une nouvelle copie.',
      password_protected:
        '{{fileName, isolate}} est protégé par un mot de passe. Enregistrez une copie sans mot de passe et réessayez.',
      oversized:
        '{{fileName, isolate}} est trop volumineux. Un PDF est limité à {{limit}}.',
      oversized_image:
        '{{fileName, isolate}} est trop volumineux. Une image est limitée à {{limit}}.',
      undecodable_image:
        '{{fileName, isolate}} est endommagé, ou dans un format d’image que ce téléphone ne peut pas ouvrir.',
      unreadable:
        'Ce fichier n’a pas pu être lu. S’il est dans le cloud, téléchargez-le sur ce téléphone et réessayez.',
    },
  },
  viewer: {
    page: 'Page {{position, number}} sur {{total, number}}',
    origin: '{{senderName, isolate}} · {{time}}',
    faultTitle: 'Impossible d’ouvrir ce document',
    tryAgain: 'Réessayer',
    faults: {
      not_pdf: 'Le fichier n’est pas un PDF. Demandez une nouvelle copie.',
      corrupted: 'Le fichier est endommagé. Demandez une nouvelle copie.',
      password_protected:
        'Le fichier est protégé par un mot de passe. Demandez une copie sans mot de passe.',
      not_stored: 'Le fichier n’est plus sur ce téléphone.',
      write_failed:
        'Il faut de l’espace libre sur ce téléphone pour l’ouvrir. Libérez-en et réessayez.',
    },
  },
};
