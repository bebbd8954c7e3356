export const codeEntry = {
  title: 'Code eingeben',
  code: '6-stelliger Code',
  verify: 'Prüfen',
  resend: 'Code erneut senden',
  call: 'Anruf anfordern',
  sentNotices: {
    sms: 'Ein neuer Code ist unterwegs.',
    voice: 'Nehmen Sie den Anruf an, um Ihren Code zu hören.',
  },
  failureTitles: {
    sms: 'Die SMS konnte nicht gesendet werden',
    voice: 'Der Anruf war nicht möglich',
  },
  failureAdvice:
    'Ein Fehlversuch zählt nicht zu Ihren {{limit}} Codes pro Stunde. Prüfen Sie die Nummer und versuchen Sie es erneut. Passiert das öfter, informieren Sie {{administrator}}.',
  descriptions: {
    pending: 'Wir senden einen Code an {{phone}}.',
    sms: 'Wir haben einen Code per SMS an {{phone}} gesendet.',
    voice: 'Wir rufen {{phone}} an.',
    failed: 'Wir konnten {{phone}} nicht erreichen.',
    unknown: 'Verwenden Sie den Code, den Sie unter {{phone}} erhalten haben.',
  },
  inviteTitle: 'Sie brauchen eine Einladung',
  inviteDescription:
    'Wardline gibt es hier nur auf Einladung. Geben Sie den erhaltenen Code ein, oder fügen Sie die ganze Einladung ein. Sie sehen dann gegenseitig Profil und Telefonnummer.',
  inviteAdvice:
    'Niemand kann Sie einladen? Wenden Sie sich an {{administrator}}.',
  rejectedTitle: 'Nummer nicht freigegeben',
  rejectedDescription:
    '{{phone}} ist für Wardline nicht freigegeben. Versuchen Sie die Nummer, die bei Ihrer Einrichtung hinterlegt ist.',
  changeNumber: 'Andere Nummer verwenden',
  resendDelay: 'Kein Code? Neue SMS oder Anruf möglich in {{countdown}}',
  lockout_one:
    'Zu viele falsche Codes. Versuchen Sie es in {{count}} Minute erneut.',
  lockout_other:
    'Zu viele falsche Codes. Versuchen Sie es in {{count}} Minuten erneut.',
};
