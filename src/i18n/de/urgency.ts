export const urgency = {
  urgent: 'Dringend',
  urgentCorrection: 'Dringende Korrektur',
  outsideCase: 'Nicht aus diesem Fall',
  withdrawn: 'Nicht mehr dringend',
  acknowledge: 'Quittieren',
  acknowledgedByYou: 'Dringend · Von Ihnen quittiert',
  acknowledgementQueued: 'Quittierung noch nicht gesendet',
  acknowledgedOffline:
    'Sie sind offline. Ihre Quittierung wird gesendet, sobald Sie wieder online sind.',
  withdraw: 'Dringlichkeit aufheben',
  listLabel: 'Dringende Nachrichten',
  showRecipients: 'Wer?',
  markUrgent: 'Als dringend markieren',
  unmarkUrgent: 'Als normale Nachricht senden',
  explanation:
    'Alarmiert trotz Stummschaltung und bleibt bis zur Quittierung oben.',
  restricted:
    'In dieser Gruppe können nur Admins dringende Nachrichten senden.',
  restrictedDraft:
    'Hier können nur Admins dringende Nachrichten senden. Diese geht als normale hinaus.',
  limitTitle: 'Dringende Nachrichten nur von Admins',
  limitSubtitle: 'Dringende Nachrichten alarmieren alle trotz Stummschaltung',
  withdrawConfirmation: {
    title: 'Dringlichkeit aufheben?',
    body: 'Die Nachricht bleibt im Chat, aber niemand muss sie mehr quittieren.',
    confirmLabel: 'Dringlichkeit aufheben',
  },
  bannerCount_one: '{{count}} dringende Nachricht wartet auf Sie',
  bannerCount_other: '{{count}} dringende Nachrichten warten auf Sie',
  groupProgress_one: 'Dringend · {{count}} von {{recipientCount}} quittiert',
  groupProgress_other: 'Dringend · {{count}} von {{recipientCount}} quittiert',
  acknowledged: 'Dringend · Quittiert',
  notAcknowledged: 'Dringend · Nicht quittiert',
  call: '{{name, isolate}} anrufen',
  alertSubject: 'An {{recipients}}: {{preview}}',
  acknowledgements: {
    title: 'Quittierungen',
    search: 'Personen suchen',
    unavailableTitle: 'Diese Nachricht ist nicht mehr verfügbar',
    unavailableBody: 'Sie wurde gelöscht. Gehen Sie zurück zum Chat.',
    sections: {
      not_alerted: 'Nicht alarmiert ({{recipientCount}})',
      paged: 'Nicht zugestellt, aber SMS/Anruf erfolgt ({{recipientCount}})',
      waiting: 'Zugestellt, nicht quittiert ({{recipientCount}})',
      acknowledged: 'Quittiert ({{recipientCount}})',
    },
  },
  senderAlerts: {
    not_sent: {
      title: 'Dringende Nachricht nicht gesendet',
      text: 'Der Alarm kam nicht an. Rufen Sie an.',
    },
    not_delivered: {
      title: 'Dringende Nachricht nicht zugestellt',
      text: 'Der Alarm kam nicht an. Rufen Sie an.',
    },
    paged: {
      title: 'Dringende Nachricht noch nicht zugestellt',
      text: 'SMS oder Anruf ist erfolgt. Rufen Sie selbst an, wenn es nicht warten kann.',
    },
    page_failed: {
      title: 'SMS oder Anruf fehlgeschlagen',
      text: 'Der Alarm kam vielleicht nicht an. Rufen Sie an.',
    },
    downgraded: {
      title: 'Als normale Nachricht gesendet',
      text: 'In dieser Gruppe können nur Admins dringende Nachrichten senden. Der Alarm kam nicht an. Rufen Sie an.',
    },
    unacknowledged: {
      title: 'Nach 5 Minuten nicht quittiert',
      text: 'Die Nachricht wurde vielleicht nicht gesehen. Rufen Sie an.',
    },
  },
};
