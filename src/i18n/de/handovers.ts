export const handovers = {
  handover: 'Übergabe',
  handOver: 'Übergeben',
  preview: 'Übergabe: {{items}}',
  caseCount_one: '{{count}} Fall',
  caseCount_other: '{{count}} Fälle',
  taskCount_one: '{{count}} Aufgabe',
  taskCount_other: '{{count}} Aufgaben',
  casesAndTasks: '{{cases}} und {{tasks}}',
  parties: '{{sender, isolate}} an {{recipient, isolate}}',
  statuses: {
    pending: 'Wartet',
    accepted: 'Angenommen',
    declined: 'Abgelehnt',
    withdrawn: 'Zurückgezogen',
  },
  sentAt: 'Gesendet: {{time}}',
  missingTitle: 'Diese Übergabe gibt es nicht mehr',
  explanations: {
    pending:
      'Bis zur Annahme der Übergabe bleibt {{sender, isolate}} zuständig.',
    accepted: '{{recipient, isolate}} hat angenommen: {{time}}.',
    declined:
      '{{recipient, isolate}} hat abgelehnt: {{time}}. Es wurde nichts übergeben.',
    withdrawn:
      '{{sender, isolate}} hat sie zurückgezogen: {{time}}. Es wurde nichts übergeben.',
  },
  review: 'Prüfen',
  open: 'Öffnen',
  accept: 'Annehmen',
  decline: 'Ablehnen',
  declineTitle: 'Diese Übergabe ablehnen?',
  declineReason: 'Grund (optional)',
  withdraw: 'Übergabe zurückziehen',
  showTasks: 'Zu Ihren Aufgaben',
  ownCase: 'Bei Ihnen',
  noRecommendation: 'Keine auf der Fallkarte.',
  cardUnavailable: 'Die Fallkarte ist nicht auf diesem Telefon.',
  partialCopy:
    'Kopie von {{name, isolate}}. Etwaige Fotos und ältere Antworten aus der Zeit vor Ihrem Beitritt fehlen.',
  latestReply: 'Letzte Antwort: {{name, isolate}}, {{time}}',
  caseOwner: 'Bei {{name, isolate}}',
  tasksOnly: 'Nur Aufgaben',
  otherTasks: 'Nicht in dieser Übergabe',
  missingItems_one:
    '{{count}} Eintrag wurde gelöscht oder ist nicht auf diesem Telefon und wird nicht übergeben.',
  missingItems_other:
    '{{count}} Einträge wurden gelöscht oder sind nicht auf diesem Telefon und werden nicht übergeben.',
  incoming: 'Übergabe von {{name, isolate}}',
  outgoing: 'Wartet auf Annahme durch {{name, isolate}}',
  unsentHandover: 'Ihre Übergabe wurde noch nicht gesendet',
  unsentClosure: 'Ihre Antwort wurde noch nicht gesendet',
  stillYours: 'Noch bei Ihnen: {{items}}',
  warnings: {
    failed: 'Ihre Übergabe an {{name, isolate}} wurde nicht gesendet',
    recipient_left: '{{name, isolate}} kann Ihre Übergabe nicht mehr annehmen',
    timed_out: '{{name, isolate}} hat Ihre Übergabe noch nicht angenommen',
  },
  timeoutAlert: 'Ihre Übergabe wurde noch nicht angenommen',
  offDuty: {
    title: 'Vor dem Gehen übergeben?',
    body_one: 'Sie sind nicht im Dienst und haben {{count}} offene Aufgabe.',
    body_other: 'Sie sind nicht im Dienst und haben {{count}} offene Aufgaben.',
    cancelLabel: 'Nicht jetzt',
  },
  notices: {
    case_taken: {
      byYou: 'Sie haben den Fall übernommen',
      byOther: '{{actor, isolate}} hat den Fall übernommen',
    },
    accepted: '{{actor, isolate}} hat Ihre Übergabe angenommen',
    declined:
      '{{actor, isolate}} hat Ihre Übergabe abgelehnt. Die Fälle und Aufgaben bleiben bei Ihnen',
    withdrawn: '{{actor, isolate}} hat die Übergabe an Sie zurückgezogen',
    incomplete_one:
      '{{count}} offener Fall oder offene Aufgabe wurde nicht mit übergeben. Prüfen Sie, wer zuständig ist',
    incomplete_other:
      '{{count}} offene Fälle oder Aufgaben wurden nicht mit übergeben. Prüfen Sie, wer zuständig ist',
  },
  summary: {
    handover: 'Übergabe an {{recipient, isolate}}: {{items}}',
    ownerChange: '{{time}} {{actor, isolate}} hat den Fall übernommen',
    partialCopy:
      'Unvollständig: Dieser Fall wurde bei einer Übergabe kopiert, ohne Fotos und ältere Antworten.',
    pending: 'Noch nicht angenommen',
    closure: '{{time}} {{status}}',
    closureWithNote: '{{time}} {{status}}: {{note}}',
  },
  droppedActions: {
    handover_accepted: 'Die Übergabe wurde nicht angenommen',
    handover_declined: 'Die Übergabe wurde nicht abgelehnt',
    handover_withdrawn: 'Die Übergabe wurde nicht zurückgezogen',
    take_case: 'Sie haben den Fall nicht übernommen',
  },
  dropReasons: {
    handover_accepted: 'Sie war bereits angenommen.',
    handover_declined: 'Sie war abgelehnt worden.',
    handover_withdrawn:
      'Sie war zurückgezogen worden. Es wurde nichts übergeben.',
    case_owner_changed: 'Jemand anderes hat ihn zuerst übernommen.',
  },
  form: {
    recipient: 'Übergeben an',
    note: 'Notiz (optional)',
    noteHint_one: 'Alle im Chat können sie lesen.',
    noteHint_other: 'Alle in diesen {{count}} Chats können sie lesen.',
    showOthers: 'Weitere Fälle und Aufgaben',
    notInChat:
      '{{name, isolate}} ist nicht in diesem Chat. Diese Einträge werden nicht übergeben.',
    remainingItems:
      'Nicht enthalten: {{items}} in Chats ohne {{name, isolate}}.',
    recipientRequired: 'Wählen Sie, an wen Sie übergeben.',
    itemsRequired:
      'Wählen Sie mindestens einen Fall oder eine Aufgabe aus einem Chat mit dieser Person.',
    tooManyItems:
      'Eine Übergabe fasst höchstens {{limit, number}} Fälle und {{limit, number}} Aufgaben.',
    submit: '{{items}} senden',
    emptySubmit: 'Übergabe senden',
    emptyTitle: 'Nichts zu übergeben',
    emptyBody: 'In Ihren Chats gibt es keine offenen Fälle oder Aufgaben.',
  },
};
