export const groupSettings = {
  description: 'Beschreibung',
  addDescription: 'Beschreibung hinzufügen',
  editDescription: 'Beschreibung ändern',
  descriptionPlaceholder: 'Zweck und Regeln dieser Gruppe',
  descriptionHint:
    'Nur Mitglieder sehen sie, auch später beitretende. Sie ist verschlüsselt wie Ihre Nachrichten.',
  discardConfirmation: {
    title: 'Änderungen verwerfen?',
    body: 'Die Gruppe behält ihre bisherige Beschreibung.',
    confirmLabel: 'Verwerfen',
    cancelLabel: 'Weiter bearbeiten',
  },
  descriptionDropped: 'Die Beschreibung wurde nicht geändert',
  announcementsSwitch: 'Nur Ankündigungen',
  announcementsHint:
    'Nur Admins können schreiben oder auf Fälle antworten. Mitglieder können weiterhin reagieren, abstimmen, quittieren und Aufgaben erledigen oder übergeben.',
  announcementsDropped: '„Nur Ankündigungen“ wurde nicht geändert',
  notices: {
    description_changed: {
      byYou: 'Sie haben die Beschreibung geändert',
      byOther: '{{actor, isolate}} hat die Beschreibung geändert',
    },
    posting_restricted: {
      byYou:
        'Sie haben „Nur Ankündigungen“ eingeschaltet. Nur Admins können schreiben',
      byOther:
        '{{actor, isolate}} hat „Nur Ankündigungen“ eingeschaltet. Nur Admins können schreiben',
    },
    posting_allowed: {
      byYou: 'Sie haben allen das Schreiben erlaubt',
      byOther: '{{actor, isolate}} hat allen das Schreiben erlaubt',
    },
    post_rejected: {
      byYou:
        'Ihre Nachricht wird nicht angezeigt, weil nur Admins schreiben können',
      byOther:
        'Eine Nachricht von {{actor, isolate}} wird nicht angezeigt, weil nur Admins schreiben können',
    },
  },
};
