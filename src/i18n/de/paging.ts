export const paging = {
  forecast: {
    sms: '{{names}}: Alarm in der App, und SMS, falls ungelesen.',
    sms_and_voice:
      '{{names}}: Alarm in der App, dann SMS und Anruf, falls ungelesen.',
    off_duty: '{{names}}: nicht im Dienst, daher weder SMS noch Anruf.',
    unavailable: '{{names}}: weder SMS noch Anruf.',
    limited:
      '{{names}}: weder SMS noch Anruf, wegen des Limits Ihrer Einrichtung.',
    nobody:
      'Niemand erhält eine SMS oder einen Anruf. Erwähnen Sie bis zu {{maxCount}} Personen, um sie so zu erreichen.',
    mentionedOnly: 'Niemand sonst erhält eine SMS oder einen Anruf.',
    loading: 'Alarmierung wird geprüft…',
    offline:
      'Sie sind offline. Niemand wird alarmiert, bis Sie wieder online sind.',
    failed: 'Die Alarmierung ließ sich nicht prüfen.',
  },
  progress: {
    sms: {
      pending: 'SMS wird gesendet',
      retrying: 'SMS fehlgeschlagen, neuer Versuch',
      sent: 'SMS gesendet: {{time}}',
      failed: 'SMS fehlgeschlagen',
      limited: 'Keine SMS: Limit erreicht',
    },
    voice: {
      pending: 'Anruf läuft',
      retrying: 'Anruf fehlgeschlagen, neuer Versuch',
      sent: 'Angerufen: {{time}}',
      failed: 'Anruf fehlgeschlagen',
      limited: 'Kein Anruf: Limit erreicht',
    },
    off_duty: 'Nicht im Dienst, keine SMS',
    unavailable: 'Nicht per SMS oder Anruf alarmiert',
    read: 'Gelesen',
    readAt: 'Gelesen: {{time}}',
    acknowledgedAt: 'Quittiert: {{time}}',
  },
  sendToCover: 'An die Vertretung',
  coverDraftWithoutFiles:
    'Nur der Text wurde kopiert. Hängen Sie Fotos oder Dateien erneut an.',
  settings: {
    section: 'SMS und Anrufe',
    smsSwitch: 'Per SMS alarmieren',
    voiceSwitch: 'Per SMS und Anruf alarmieren',
    switchSubtitle:
      'Bei ungelesenen dringenden Nachrichten und Nachrichten, die nicht bei Ihnen ankommen. Nie, wenn Sie nicht im Dienst sind.',
    disabledSubtitle:
      'Sie können dringende Nachrichten verpassen, solange Wardline geschlossen ist. Wer Ihnen schreibt, sieht, dass Sie keine SMS erhalten.',
    unavailable: 'Ihre Einrichtung hat SMS und Anrufe ausgeschaltet',
    loading: 'Ihre Einstellung wird geprüft',
    loadFailed: 'Einstellung nicht geladen',
    loadFailedSubtitle:
      'Prüfen Sie Ihre Verbindung und tippen Sie zum Wiederholen.',
    test: 'Probealarm an mich senden',
    smsTestRequested:
      'Eine SMS ist unterwegs. Kommt sie nicht an, informieren Sie Ihre IT.',
    voiceTestRequested:
      'Eine SMS und ein Anruf sind unterwegs. Kommen sie nicht an, informieren Sie Ihre IT.',
  },
};
