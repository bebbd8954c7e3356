export const contacts = {
  title: 'Kontakte',
  search: 'Name oder Nummer suchen',
  requests: 'Anfragen',
  colleagues: 'Ihre Kontakte',
  sentRequests: 'Gesendete Anfragen',
  emptyTitle: 'Noch keine Kontakte',
  emptyBody:
    'Laden Sie jemanden aus Ihrem Team ein, oder suchen Sie im Verzeichnis.',
  noMatchTitle: 'Kein passender Kontakt',
  noMatchBody:
    'Sie können mit Personen chatten, mit denen Sie vernetzt sind. Weitere finden Sie unter „Kontakte“.',
  openContacts: 'Zu den Kontakten',
  verified: 'Verifiziert',
  selfDeclared: 'Eigene Angabe',
  requestSent: 'Anfrage gesendet',
  message: 'Schreiben',
  call: 'Anrufen',
  callFailed: 'Dieses Telefon konnte den Anruf nicht starten.',
  blockedPeople: 'Blockierte Personen',
  blockedExplanation:
    'Von diesen Personen sehen Sie keine Nachrichten oder Anfragen. Die Personen erfahren das nicht.',
  noBlockedTitle: 'Niemand ist blockiert',
  noBlockedBody:
    'Öffnen Sie unter „Kontakte“ ein Profil, um die Person zu blockieren.',
  concealedBlocks_one:
    '{{count}} Person ist noch von Ihrem früheren Telefon aus blockiert. Der Name erscheint, sobald ein Kontakt dieses Telefon bestätigt hat.',
  concealedBlocks_other:
    '{{count}} Personen sind noch von Ihrem früheren Telefon aus blockiert. Die Namen erscheinen, sobald ein Kontakt dieses Telefon bestätigt hat.',
  messageLabel: 'An {{name}} schreiben',
  actions: {
    connect: {
      label: 'Vernetzen',
      namedLabel: 'Mit {{name}} vernetzen',
      success: 'Anfrage an {{name}} gesendet',
    },
    accept: {
      label: 'Annehmen',
      namedLabel: '{{name, isolate}} annehmen',
      success: 'Sie sind jetzt mit {{name}} vernetzt',
    },
    decline: {
      label: 'Ablehnen',
      namedLabel: '{{name, isolate}} ablehnen',
      success: 'Anfrage abgelehnt',
    },
    withdraw: {
      label: 'Zurückziehen',
      namedLabel: 'Anfrage an {{name}} zurückziehen',
      success: 'Anfrage zurückgezogen',
    },
    block: {
      label: 'Blockieren',
      namedLabel: '{{name, isolate}} blockieren',
      success: '{{name, isolate}} ist blockiert',
      confirmation: {
        title: '{{name, isolate}} blockieren?',
        body: 'Sie sehen von dieser Person keine Anfragen oder Nachrichten mehr, auch keine dringenden und keine in gemeinsamen Gruppen. Die Person erfährt das nicht.',
        confirmLabel: 'Blockieren',
      },
    },
    unblock: {
      label: 'Freigeben',
      namedLabel: '{{name, isolate}} freigeben',
      success: '{{name, isolate}} ist nicht mehr blockiert',
    },
    confirm: {
      label: 'Bestätigen',
      namedLabel: 'Neues Telefon von {{name}} bestätigen',
      success: 'Neues Telefon von {{name, isolate}} bestätigt',
      confirmation: {
        title: 'Neues Telefon von {{name}} bestätigen?',
        body: 'Wer jenes Telefon hat, erhält Ihre wartenden und künftigen Nachrichten und kommt wieder in die Gruppen, die Sie verwalten. Bestätigen Sie nur, wenn Sie geprüft haben, dass es die richtige Person ist.',
        confirmLabel: 'Bestätigen',
      },
    },
    reject: {
      label: 'Ablehnen',
      namedLabel: 'Neues Telefon von {{name}} ablehnen',
      success: 'Neues Telefon abgelehnt',
      confirmation: {
        title: 'Neues Telefon von {{name}} ablehnen?',
        body: 'Die Person wird aus Ihren Kontakten und den von Ihnen verwalteten Gruppen entfernt, und das Telefon erhält keine Ihrer Direktnachrichten. Ihr Chatverlauf bleibt hier. Um sich später wieder zu vernetzen, senden Sie eine Einladung.',
        confirmLabel: 'Ablehnen',
      },
    },
  },
};
