export const invites = {
  invite: 'Inviter quelqu’un',
  explanation:
    'Quiconque saisit ce code devient aussitôt votre contact : ne l’envoyez qu’à une seule personne.',
  creating: 'Création de votre code d’invitation',
  creationFailed: 'Pas encore de code d’invitation',
  share: 'Partager l’invitation',
  shareFailed: 'Le partage ne s’est pas ouvert. Copiez plutôt le code.',
  copy: 'Copier le code',
  copied: 'Code copié',
  expiry: 'Valable une fois, jusqu’{{expiry}}',
  invitation:
    'Rejoignez-moi sur Wardline, la messagerie chiffrée du personnel de santé.\n\nMon code d’invitation est {{code}}. Saisissez-le dans « Contacts ». Il est valable une fois, jusqu’{{expiry}}.\n\nTélécharger l’appli : {{downloadUrl}}',
  redeem: 'Saisir un code d’invitation',
  redeemDescription:
    'Saisissez le code que l’on vous a donné, ou collez l’invitation entière. Vous verrez mutuellement vos profils et numéros.',
  codeLabel: 'Code d’invitation',
  codePlaceholder: 'ABCD-2345',
  connect: 'Ajouter',
  malformedCode:
    'Un code d’invitation compte 8 lettres et chiffres, sans jamais 0, 1, I, L ni O.',
  ownerBlocked:
    'Cette invitation vient d’une personne que vous avez bloquée. Débloquez-la d’abord dans « Contacts ».',
};
