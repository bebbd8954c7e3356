export const settings = {
  editProfile: 'Modifier le profil',
  securitySection: 'Sécurité',
  changePin: 'Changer de PIN',
  lockNow: 'Verrouiller',
  lockNowSubtitle_one:
    'Wardline se verrouille aussi après {{count}} minute d’inactivité.',
  lockNowSubtitle_many:
    'Wardline se verrouille aussi après 2 minutes en arrière-plan, ou {{count}} de minutes d’inactivité.',
  lockNowSubtitle_other:
    'Wardline se verrouille aussi après 2 minutes en arrière-plan, ou {{count}} minutes d’inactivité.',
  privacySection: 'Confidentialité',
  automaticDeletion: 'Suppression automatique',
  automaticDeletionSubtitle:
    'Votre choix par défaut pour les nouvelles discussions',
  automaticDeletionExplanation:
    'Les messages sont supprimés de chaque téléphone après ce délai, une fois lus sur celui-ci. Cela vaut pour les groupes que vous créez, et quand vous écrivez pour la première fois à quelqu’un dans une discussion encore sans réglage.',
  crashReports: 'Envoyer les rapports de plantage',
  crashReportsSubtitle:
    'Données techniques uniquement. Jamais de messages, photos, noms ni numéros.',
  serverPrivacy: 'Ce que voit le serveur',
  notificationsSection: 'Notifications',
  previews: 'Aperçus des notifications',
  previewsSubtitle:
    'Affiche qui écrit et le texte dans les bannières de l’appli. Jamais quand Wardline est verrouillé.',
  displaySection: 'Affichage',
  appearance: 'Apparence',
  appearanceLabels: {
    system: 'Automatique',
    light: 'Clair',
    dark: 'Sombre',
  },
  language: 'Langue',
  systemLanguage: 'Comme le téléphone',
  accountSection: 'Compte',
  signOut: 'Se déconnecter',
  signOutTitle: 'Se déconnecter de Wardline ?',
  signOutBody:
    'Tous les messages et photos de Wardline sur ce téléphone seront effacés, y compris ceux en attente d’envoi. Votre historique ne pourra pas être restauré.',
  signOutConfirm: 'Se déconnecter et effacer',
  wipeLinkedData: 'Effacer les données liées',
  wipeLinkedDataSubtitle: 'Supprime aussi votre compte du serveur.',
  wipeLinkedDataTitle: 'Supprimer votre compte ?',
  wipeLinkedDataBody:
    'Votre profil, vos contacts et vos adhésions aux groupes seront supprimés du serveur, et tous les messages et photos, de ce téléphone. Vos collègues gardent ce qui leur est parvenu. Ce que vous avez déjà envoyé leur parviendra encore, et restera chiffré sur le serveur 90 jours au plus. Cette action est irréversible.',
  wipeLinkedDataConfirm: 'Supprimer compte et données',
  wipeLinkedDataFailed: 'La suppression n’a pas abouti',
  unsentWarning_one: '{{count}} message non envoyé sera perdu.',
  unsentWarning_many: '{{count}} de messages non envoyés seront perdus.',
  unsentWarning_other: '{{count}} messages non envoyés seront perdus.',
  onlyAdminWarning:
    'Vous êtes l’unique admin de {{titles, isolate}}. Nommez d’abord une personne de confiance, sinon le membre le plus ancien prendra le relais.',
  footer:
    'Wardline {{version}}\nVotre compte : #{{accountCode}}\nCe téléphone : {{deviceCode}}',
};
