export const paging = {
  forecast: {
    sms: '{{names}} : alerte dans l’appli, puis SMS si non lu.',
    sms_and_voice:
      '{{names}} : alerte dans l’appli, puis SMS et appel si non lu.',
    off_duty: '{{names}} : en repos, donc ni SMS ni appel.',
    unavailable: '{{names}} : ni SMS ni appel.',
    limited:
      '{{names}} : ni SMS ni appel, en raison de la limite de votre établissement.',
    nobody:
      'Personne ne recevra de SMS ni d’appel. Mentionnez jusqu’à {{maxCount}} personnes pour les joindre ainsi.',
    mentionedOnly: 'Personne d’autre ne recevra de SMS ni d’appel.',
    loading: 'Vérification du mode d’alerte…',
    offline:
      'Vous êtes hors ligne. Personne n’est alerté avant votre reconnexion.',
    failed: 'Impossible de vérifier le mode d’alerte.',
  },
  progress: {
    sms: {
      pending: 'Envoi du SMS',
      retrying: 'Échec du SMS, nouvel essai',
      sent: 'SMS envoyé : {{time}}',
      failed: 'Échec du SMS',
      limited: 'Pas de SMS : limite atteinte',
    },
    voice: {
      pending: 'Appel en cours',
      retrying: 'Échec de l’appel, nouvel essai',
      sent: 'Appel passé : {{time}}',
      failed: 'Échec de l’appel',
      limited: 'Pas d’appel : limite atteinte',
    },
    off_duty: 'En repos, pas de SMS',
    unavailable: 'Pas d’alerte par SMS ni par appel',
    read: 'Lu',
    readAt: 'Lu : {{time}}',
    acknowledgedAt: 'Acquitté : {{time}}',
  },
  sendToCover: 'Envoyer au remplaçant',
  coverDraftWithoutFiles:
    'Seul le texte a été copié. Joignez de nouveau les photos ou fichiers.',
  settings: {
    section: 'SMS et appels',
    smsSwitch: 'M’alerter par SMS',
    voiceSwitch: 'M’alerter par SMS et appel',
    switchSubtitle:
      'Pour les messages urgents non lus et les messages qui ne vous parviennent pas. Jamais quand vous êtes en repos.',
    disabledSubtitle:
      'Vous pouvez manquer des messages urgents quand Wardline est fermé. Les personnes qui vous écrivent voient que vous ne recevrez pas de SMS.',
    unavailable: 'Votre établissement a désactivé les SMS et les appels',
    loading: 'Vérification de votre réglage',
    loadFailed: 'Impossible de charger ce réglage',
    loadFailedSubtitle:
      'Vérifiez votre connexion, puis touchez pour réessayer.',
    test: 'M’envoyer une alerte de test',
    smsTestRequested:
      'Un SMS est en route. S’il n’arrive pas, prévenez le service informatique.',
    voiceTestRequested:
      'Un SMS et un appel sont en route. S’ils n’arrivent pas, prévenez le service informatique.',
  },
};
