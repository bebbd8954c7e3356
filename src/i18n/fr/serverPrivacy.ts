export const serverPrivacy = {
  introduction:
    'Tout ce que vous envoyez est chiffré sur votre téléphone, et seuls les téléphones de la discussion en ont les clés. Le serveur a tout de même besoin de quelques informations pour le distribuer.',
  sections: {
    hidden: {
      title: 'Il ne voit pas',
      items: {
        messages: 'Vos messages, cas, tâches, sondages et réactions',
        photos: 'Vos photos, messages vocaux et documents, ni leurs noms',
        groupNames: 'Les noms de vos groupes',
        deviceData: 'Votre PIN, vos clés privées, brouillons et notes',
      },
    },
    visible: {
      title: 'Il voit',
      items: {
        profile:
          'Votre numéro, votre profil, votre langue et votre disponibilité',
        contacts:
          'Vos collègues, les membres de vos groupes et les personnes que vous avez bloquées',
        traffic:
          'Qui écrit à qui, quand, à peu près combien, et quel message une réponse cite',
        receipts: 'Quand les messages sont distribués et lus',
        alerts:
          'Quels messages sont urgents, corrigés ou supprimés, qui ils mentionnent ou chargent d’une tâche, et vos discussions en sourdine',
        searches: 'Vos recherches dans l’annuaire',
        device: 'Le nom et l’adresse réseau de votre téléphone',
      },
    },
    limits: {
      title: 'Bon à savoir',
      items: {
        retention:
          'Les messages chiffrés sont supprimés du serveur 3 jours après leur réception par tout le monde, et au plus tard après 90 jours.',
        delays:
          'Le serveur pourrait retarder ou retenir un message. Quand c’est important, vérifiez son état de distribution.',
        safetyCodes:
          'Pour savoir avec certitude à qui vous écrivez, comparez les codes de sécurité face à face ou par téléphone.',
      },
    },
  },
};
