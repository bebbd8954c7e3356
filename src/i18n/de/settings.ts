export const settings = {
  editProfile: 'Profil bearbeiten',
  securitySection: 'Sicherheit',
  changePin: 'PIN ändern',
  lockNow: 'Jetzt sperren',
  lockNowSubtitle_one:
    'Wardline sperrt sich auch nach {{count}} Minute ohne Nutzung.',
  lockNowSubtitle_other:
    'Wardline sperrt sich auch nach 2 Minuten im Hintergrund oder {{count}} Minuten ohne Nutzung.',
  privacySection: 'Datenschutz',
  automaticDeletion: 'Automatisches Löschen',
  automaticDeletionSubtitle: 'Ihre Vorgabe für neue Chats',
  automaticDeletionExplanation:
    'Nachrichten werden auf jedem Telefon nach dieser Frist gelöscht, gerechnet ab dem dortigen Lesen. Das gilt für Gruppen, die Sie erstellen, und wenn Sie jemandem erstmals in einem Chat ohne eigene Einstellung schreiben.',
  crashReports: 'Absturzberichte senden',
  crashReportsSubtitle:
    'Nur technische Angaben. Nie Nachrichten, Fotos, Namen oder Nummern.',
  serverPrivacy: 'Was der Server sieht',
  notificationsSection: 'Mitteilungen',
  previews: 'Vorschau in Mitteilungen',
  previewsSubtitle:
    'Zeigt Absendername und Text in Bannern innerhalb der App. Nie, solange Wardline gesperrt ist.',
  displaySection: 'Anzeige',
  appearance: 'Darstellung',
  appearanceLabels: {
    system: 'Automatisch',
    light: 'Hell',
    dark: 'Dunkel',
  },
  language: 'Sprache',
  systemLanguage: 'Wie das Telefon',
  accountSection: 'Konto',
  signOut: 'Abmelden',
  signOutTitle: 'Von Wardline abmelden?',
  signOutBody:
    'Alle Wardline-Nachrichten und -Fotos auf diesem Telefon werden gelöscht, auch noch nicht gesendete. Ihre Chats lassen sich nicht wiederherstellen.',
  signOutConfirm: 'Abmelden und löschen',
  wipeLinkedData: 'Verknüpfte Daten löschen',
  wipeLinkedDataSubtitle: 'Löscht Ihr Konto auch vom Server.',
  wipeLinkedDataTitle: 'Ihr Konto löschen?',
  wipeLinkedDataBody:
    'Ihr Profil, Ihre Kontakte und Ihre Mitgliedschaften in Gruppen werden vom Server gelöscht, alle Nachrichten und Fotos von diesem Telefon. Andere behalten, was sie erhalten haben. Bereits Gesendetes erreicht sie weiterhin und bleibt höchstens 90 Tage verschlüsselt auf dem Server. Das lässt sich nicht rückgängig machen.',
  wipeLinkedDataConfirm: 'Konto und Daten löschen',
  wipeLinkedDataFailed: 'Löschen nicht abgeschlossen',
  unsentWarning_one: '{{count}} nicht gesendete Nachricht geht verloren.',
  unsentWarning_other: '{{count}} nicht gesendete Nachrichten gehen verloren.',
  onlyAdminWarning:
    'Nur Sie sind Admin von {{titles, isolate}}. Ernennen Sie zuerst eine Person Ihres Vertrauens, sonst übernimmt das Mitglied, das am längsten dabei ist.',
  footer:
    'Wardline {{version}}\nIhr Konto: #{{accountCode}}\nDieses Telefon: {{deviceCode}}',
};
