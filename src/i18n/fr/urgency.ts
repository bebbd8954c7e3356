export const urgency = {
  urgent: 'Urgent',
  urgentCorrection: 'Correction urgente',
  outsideCase: 'Hors de ce cas',
  withdrawn: 'N’est plus urgent',
  acknowledge: 'Acquitter',
  acknowledgedByYou: 'Urgent · Acquitté par vous',
  acknowledgementQueued: 'Acquittement pas encore envoyé',
  acknowledgedOffline:
    'Vous êtes hors ligne. La personne qui a écrit verra votre acquittement à votre reconnexion.',
  withdraw: 'Lever l’urgence',
  listLabel: 'Messages urgents',
  showRecipients: 'Voir qui',
  markUrgent: 'Marquer comme urgent',
  unmarkUrgent: 'Envoyer comme message normal',
  explanation:
    'Passe outre la sourdine et reste en tête jusqu’à l’acquittement.',
  restricted:
    'Dans ce groupe, seuls les admins peuvent envoyer des messages urgents.',
  restrictedDraft:
    'Ici, seuls les admins peuvent envoyer des messages urgents. Celui-ci partira comme message normal.',
  limitTitle: 'Réserver l’envoi urgent aux admins',
  limitSubtitle: 'Les messages urgents passent outre toutes les sourdines',
  withdrawConfirmation: {
    title: 'Lever l’urgence ?',
    body: 'Le message reste dans la discussion, mais personne n’a plus à l’acquitter.',
    confirmLabel: 'Lever l’urgence',
  },
  bannerCount_one: '{{count}} message urgent vous attend',
  bannerCount_many: '{{count}} de messages urgents vous attendent',
  bannerCount_other: '{{count}} messages urgents vous attendent',
  groupProgress_one: 'Urgent · Acquitté par {{count}} sur {{recipientCount}}',
  groupProgress_many: 'Urgent · Acquitté par {{count}} sur {{recipientCount}}',
  groupProgress_other: 'Urgent · Acquitté par {{count}} sur {{recipientCount}}',
  acknowledged: 'Urgent · Acquitté',
  notAcknowledged: 'Urgent · Non acquitté',
  call: 'Appeler {{name}}',
  alertSubject: 'À {{recipients}} : {{preview}}',
  acknowledgements: {
    title: 'Acquittements',
    search: 'Rechercher des destinataires',
    unavailableTitle: 'Ce message n’est plus disponible',
    unavailableBody: 'Il a été supprimé. Revenez à la discussion.',
    sections: {
      not_alerted: 'Sans alerte ({{recipientCount}})',
      paged: 'SMS ou appel émis, message non distribué ({{recipientCount}})',
      waiting: 'Distribué, non acquitté ({{recipientCount}})',
      acknowledged: 'Acquitté ({{recipientCount}})',
    },
  },
  senderAlerts: {
    not_sent: {
      title: 'Message urgent non envoyé',
      text: 'L’alerte n’est pas arrivée. Téléphonez.',
    },
    not_delivered: {
      title: 'Message urgent non distribué',
      text: 'L’alerte n’est pas arrivée. Téléphonez.',
    },
    paged: {
      title: 'Message urgent pas encore distribué',
      text: 'Un SMS ou un appel est parti. Téléphonez si cela ne peut pas attendre.',
    },
    page_failed: {
      title: 'Le SMS ou l’appel a échoué',
      text: 'L’alerte n’est peut-être pas arrivée. Téléphonez.',
    },
    downgraded: {
      title: 'Envoyé comme message normal',
      text: 'Dans ce groupe, seuls les admins peuvent envoyer des messages urgents. Les destinataires n’ont pas eu d’alerte. Téléphonez.',
    },
    unacknowledged: {
      title: 'Non acquitté après 5 minutes',
      text: 'Le message n’a peut-être pas été vu. Téléphonez.',
    },
  },
};
