export const messageInfo = {
  title: 'Infos du message',
  search: 'Rechercher des destinataires',
  sentAt: 'Envoi : {{time}}',
  editedAt: 'Correction : {{time}}. Les états concernent la correction.',
  sections: {
    not_delivered: 'Non distribué ({{recipientCount}})',
    sent: 'En attente de distribution ({{recipientCount}})',
    delivered: 'Distribué, non lu ({{recipientCount}})',
    read: 'Lu ({{recipientCount}})',
  },
  noRecipientsTitle: 'Aucun destinataire',
  noRecipientsBody:
    'Il n’y avait personne d’autre dans cette discussion lors de l’envoi.',
  unavailableTitle: 'Message indisponible',
  unavailableBody: 'Il a été supprimé : il n’y a aucun état à afficher.',
};
