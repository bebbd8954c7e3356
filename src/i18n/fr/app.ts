export const app = {
  chatsTab: 'Discussions',
  contactsTab: 'Contacts',
  vaultTab: 'Coffre',
  settingsTab: 'Réglages',
  crashTitle: 'Une erreur est survenue',
  crashBody:
    'Wardline n’a pas pu afficher cet écran. Vos messages et photos sont en sécurité, et ce qui est en attente sera bien envoyé.',
  crashAction: 'Rouvrir Wardline',
  migrationTitle: 'Mise à jour de Wardline',
  migrationBody:
    'Préparation de vos messages : {{percentage}} %. Si vous fermez Wardline, elle reprendra la prochaine fois.',
  startFailedTitle: 'Wardline n’a pas pu démarrer',
  startFailedBody:
    'Le stockage sécurisé de ce téléphone n’a pas répondu. Vérifiez qu’il reste de l’espace libre ou redémarrez le téléphone, puis réessayez.',
  startFailedErase: 'Le problème persiste',
  startFailedEraseTitle: 'Effacer et recommencer ?',
  startFailedEraseBody:
    'Si le redémarrage n’a pas suffi, effacez Wardline sur ce téléphone et réinscrivez-vous. Les messages et photos de ce téléphone ne pourront pas être restaurés.',
  localNetworkRationale: {
    title: 'Autoriser le réseau de l’hôpital',
    message:
      'Si votre hôpital a son propre serveur Wardline, aucun message n’arrivera sur son Wi-Fi tant que vous n’aurez pas autorisé l’accès aux appareils à proximité.',
    buttonPositive: 'Continuer',
  },
  replacedTitle: 'Ce téléphone est en lecture seule',
  replacedBanner: 'Votre numéro est désormais sur un autre téléphone.',
  neverSent_one: 'Ici, {{count}} message ne sera jamais envoyé.',
  neverSent_many: 'Ici, {{count}} de messages ne seront jamais envoyés.',
  neverSent_other: 'Ici, {{count}} messages ne seront jamais envoyés.',
  replacedBody:
    'Votre numéro a été inscrit sur un autre téléphone : celui que vous tenez ne peut plus rien envoyer ni recevoir. Vous pouvez lire son contenu jusqu’à son effacement, qui est définitif. Si ce n’était pas vous, prévenez tout de suite {{administrator}} et vos collègues.',
  eraseData: 'Effacer Wardline ici',
  keepReading: 'Continuer à lire',
};
