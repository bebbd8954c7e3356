export const fr = {
  sms: {
    code: 'Votre code Wardline : {{code}}. Valable {{minuteCount}} minutes. Ne le partagez jamais.',
    urgent: 'Vous avez un message urgent. Ouvrez Wardline maintenant.',
    unread:
      "Votre message urgent sur Wardline n'a pas été lu après 5 minutes. Téléphonez à votre collègue.",
    reminder: 'Un message vous attend. Ouvrez Wardline pour le recevoir.',
    test: 'Ceci est votre alerte de test Wardline. Les messages urgents vous sont signalés ainsi.',
  },
  joinPage: {
    title: 'Rejoindre un groupe sur Wardline',
    introduction:
      'Wardline est la messagerie chiffrée du personnel de santé. Chaque demande d’adhésion doit être approuvée par un admin.',
    open: 'Ouvrir dans Wardline',
    manualEntry:
      'Ou choisissez « Rejoindre un groupe » dans « Contacts », et saisissez ce code :',
    incomplete: 'Ce lien est incomplet. Demandez qu’on vous le renvoie.',
    noScript:
      'Copiez l’adresse de cette page, et collez-la dans Wardline sous « Contacts », « Rejoindre un groupe ».',
    installTitle: 'Vous découvrez Wardline ?',
    install: 'Installez l’appli, puis rouvrez ce lien.',
    download: 'Télécharger Wardline',
    noDownloadUrl: 'Le message contenant ce lien indique où la télécharger.',
  },
};
