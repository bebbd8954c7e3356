export const groupCodes = {
  invite: 'Inviter avec un code',
  title: 'Codes de groupe',
  explanation:
    'Toute personne ayant un code ou son lien peut demander à adhérer. Elle n’est ajoutée que si un admin l’approuve.',
  emptyTitle: 'Aucun code actif',
  emptyBody:
    'Un seul code permet à tout un service de demander à rejoindre un ou plusieurs de vos groupes.',
  create: 'Créer un code',
  createAnother: 'Nouveau code',
  formTitle: 'Nouveau code de groupe',
  groupsLabel: 'Groupes',
  noGroupError: 'Choisissez au moins un groupe.',
  tooManyGroupsError: 'Un code couvre {{limit}} groupes au plus.',
  lifetimeLabel: 'Expire après',
  days_one: '{{count}} jour',
  days_many: '{{count}} de jours',
  days_other: '{{count}} jours',
  maxUseLabel: 'Nombre maximal de personnes',
  placementSwitch: 'Date de fin de stage',
  placementHint:
    'Ce jour-là, il est demandé aux admins de retirer les personnes ajoutées.',
  placementEnd: 'Fin de stage : {{date}}',
  months_one: '{{count}} mois',
  months_many: '{{count}} de mois',
  months_other: '{{count}} mois',
  weekStepper: {
    label: 'Semaine',
    earlierLabel: 'Une semaine plus tôt',
    laterLabel: 'Une semaine plus tard',
  },
  expiry: 'Valable jusqu’{{expiry}}',
  usage: 'Utilisations : {{useCount}} sur {{maxUseCount}}',
  share: 'Partager le lien',
  invitation:
    'Rejoignez mon groupe sur Wardline, la messagerie chiffrée du personnel de santé : {{link}}\n\nOu choisissez « Rejoindre un groupe » dans « Contacts » et saisissez {{code}}. Ce code est valable jusqu’{{expiry}}.\n\nTélécharger l’appli : {{downloadUrl}}',
  revoke: 'Révoquer',
  revokeConfirmation: {
    title: 'Révoquer ce code ?',
    body: 'Le code et son lien ne fonctionneront plus. Les membres restent. Les demandes en attente ne pourront être approuvées qu’une par une.',
    confirmLabel: 'Révoquer le code',
  },
  revokeSuccess: 'Code révoqué',
  join: 'Rejoindre un groupe',
  joinDescription:
    'Saisissez le code de groupe, ou collez le lien ou le message entier.',
  switchToGroupCode: 'J’ai un code de groupe',
  codeLabel: 'Code de groupe',
  wrongLength:
    'Un code de groupe compte {{expectedLength}} lettres et chiffres. Celui-ci en a {{length}}.',
  notFound:
    'Il n’y a pas de code de groupe complet ici. Copiez de nouveau le lien ou le message.',
  isInviteCode:
    'Cela ressemble à un code d’invitation personnel. Utilisez « Saisir un code d’invitation » dans « Contacts ».',
  isGroupCode:
    'C’est un code de groupe, utilisable après votre inscription. Pour vous inscrire, demandez un code d’invitation personnel à vos collègues.',
  summary_one: 'Vous invite dans {{count}} groupe',
  summary_many: 'Vous invite dans {{count}} de groupes',
  summary_other: 'Vous invite dans {{count}} groupes',
  privacy:
    'Les admins verront votre profil. Vous et la personne qui vous approuve verrez mutuellement vos numéros.',
  fullGroups_one:
    '{{count}} de ces groupes est complet. Vous pourrez le rejoindre après le départ d’un membre.',
  fullGroups_many:
    '{{count}} de ces groupes sont complets. Vous pourrez les rejoindre après le départ d’un membre.',
  fullGroups_other:
    '{{count}} de ces groupes sont complets. Vous pourrez les rejoindre après le départ d’un membre.',
  alreadyMember: 'Vous êtes déjà dans tous les groupes de ce code.',
  groupFull:
    'Le groupe est complet. Demandez à son admin de faire de la place, puis réessayez.',
  ask: 'Demander à rejoindre',
  askSuccess: 'Demande envoyée',
  linkNeedsInvite:
    'Votre lien de groupe est enregistré, mais ce n’est pas une invitation. Demandez un code d’invitation à la personne qui l’a envoyé.',
  linkSaved:
    'Votre lien de groupe est enregistré. Inscrivez-vous pour demander à adhérer.',
};
