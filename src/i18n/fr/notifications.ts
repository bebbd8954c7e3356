export const notifications = {
  newMessage: 'Nouveau message',
  urgentMessage: 'Message urgent',
  urgentMessageAndMore_one: 'Message urgent et {{count}} autre',
  urgentMessageAndMore_many: 'Message urgent et {{count}} d’autres',
  urgentMessageAndMore_other: 'Message urgent et {{count}} autres',
  newMessages_one: '{{count}} nouveau message',
  newMessages_many: '{{count}} de nouveaux messages',
  newMessages_other: '{{count}} nouveaux messages',
  newMessagesInChats_one:
    '{{messageCount}} nouveaux messages dans {{count}} discussion',
  newMessagesInChats_many:
    '{{messageCount}} nouveaux messages dans {{count}} de discussions',
  newMessagesInChats_other:
    '{{messageCount}} nouveaux messages dans {{count}} discussions',
  titleWithMore_one: '{{chatTitle, isolate}} (+{{count}} autre)',
  titleWithMore_many: '{{chatTitle, isolate}} (+{{count}} d’autres)',
  titleWithMore_other: '{{chatTitle, isolate}} (+{{count}} autres)',
  corrected: 'Corrigé',
  requests_one: 'Nouvelle demande de contact',
  requests_many: '{{count}} de demandes de contact',
  requests_other: '{{count}} demandes de contact',
  requestsFrom_one: '{{people}} souhaite vous ajouter',
  requestsFrom_many: '{{people}} souhaitent vous ajouter',
  requestsFrom_other: '{{people}} souhaitent vous ajouter',
  joinRequests: 'Quelqu’un attend de rejoindre votre groupe',
  addedToGroup: 'Vous faites partie d’un nouveau groupe',
  addedToGroupBy:
    '{{name, isolate}} vous a fait entrer dans {{chatTitle, isolate}}',
  reminder: 'Un message urgent attend votre acquittement',
  silence: 'Couper le son',
  channels: {
    normal: 'Messages',
    urgent: 'Messages urgents',
  },
  systemPreviews: 'Aperçus hors de Wardline',
  systemPreviewsSubtitle:
    'Les notifications du téléphone montrent qui écrit, le patient et le texte. Quiconque utilise votre téléphone peut les lire sans votre PIN.',
  inAppSounds: 'Sons dans l’appli',
  inAppSoundsSubtitle: 'Sans effet sur les messages urgents.',
  systemSettings: 'Sons et pastilles',
  systemSettingsSubtitle: 'Ouvre les réglages du téléphone.',
  skipSetup: 'Pas maintenant',
  restrictions: {
    permission_missing: {
      title: 'Sachez quand on a besoin de vous',
      reason:
        'Wardline a besoin des notifications pour vous signaler les messages nouveaux et urgents. Elles n’affichent ni nom ni texte, sauf si vous le choisissez dans les réglages.',
      warning:
        'Les notifications sont désactivées : Wardline ne peut pas vous alerter, même pour un message urgent.',
      actionLabel: 'Activer les notifications',
    },
    sound_disabled: {
      title: 'Laissez sonner les alertes',
      reason:
        'Votre téléphone rend certaines notifications de Wardline silencieuses : vous pourriez manquer un message urgent.',
      warning:
        'Certaines alertes de Wardline sont silencieuses : vous pourriez manquer un message urgent.',
      actionLabel: 'Activer le son',
    },
    battery_restricted: {
      title: 'Restez joignable, téléphone en poche',
      reason:
        'Votre téléphone suspend les applis pour économiser la batterie. Laissez Wardline fonctionner en arrière-plan pour recevoir les messages écran éteint.',
      warning:
        'L’économie de batterie peut retarder ou bloquer les alertes quand Wardline est fermé.',
      actionLabel: 'Autoriser l’arrière-plan',
    },
  },
};
