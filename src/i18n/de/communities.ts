export const communities = {
  community: 'Community',
  discover: 'Entdecken',
  discoverRow: 'Communitys entdecken',
  search: 'Name, Fachgebiet oder Sprache',
  anyLanguage: 'Alle Sprachen',
  filters: 'Filter',
  create: 'Neue Community',
  emptyTitle: 'Noch keine Communitys',
  emptyBody: 'Gründen Sie die erste für Ihr Fachgebiet.',
  noMatchTitle: 'Keine passende Community',
  noMatchBody:
    'Versuchen Sie weniger Wörter oder eine andere Sprache, oder gründen Sie selbst eine.',
  verifiedAdmin: 'Admin verifiziert',
  noVerifiedAdmin: 'Admins: eigene Angabe',
  verifiedOnly: 'Nur verifizierte Mitglieder',
  joined: 'Beigetreten',
  requested: 'Angefragt',
  declined: 'Abgelehnt',
  requestDeclined: 'Ein Admin hat Ihre Beitrittsanfrage abgelehnt.',
  credentials: '{{profession}} · {{badge}}',
  admins: 'Admins',
  moreAdmins_one: 'Und {{count}} weiterer Admin',
  moreAdmins_other: 'Und {{count}} weitere Admins',
  rules:
    'Mitglieder sehen Ihren Namen, Beruf, Ihr Fachgebiet, Ihre Einrichtung und Ihr Abzeichen, aber nicht Ihre Nummer. Senden Sie nie etwas, das eine behandelte Person erkennbar macht, und verlassen Sie sich im Notfall nicht auf eine Community.',
  introNote:
    'Alle können um Aufnahme in diese Community bitten. Senden Sie nie etwas, das eine behandelte Person erkennbar macht.',
  askToJoin: 'Beitritt anfragen',
  requestSent:
    'Sie haben den Beitritt angefragt. Die Community erscheint unter „Chats“, sobald ein Admin Sie aufnimmt.',
  withdrawRequest: 'Anfrage zurückziehen',
  open: 'Community öffnen',
  full: 'Diese Community ist voll. Versuchen Sie es erneut, wenn jemand ausgetreten ist.',
  unavailableTitle: 'Diese Community ist nicht gelistet',
  unavailableBody: 'Sie wurde geschlossen oder aus „Entdecken“ entfernt.',
  listingRow: 'Eintrag in „Entdecken“',
  listingSubtitle: 'Dort wird der Beitritt zu einer Community angefragt',
  notListed:
    'Dieser Eintrag ist in „Entdecken“ ausgeblendet. Niemand kann den Beitritt anfragen.',
  unlistedByOperator:
    'Dieser Eintrag wurde durch {{administrator}} aus „Entdecken“ entfernt. Niemand kann den Beitritt anfragen.',
  editListing: 'Eintrag bearbeiten',
  form: {
    description:
      'Alle bei Wardline und der Server können diesen Eintrag lesen und sehen, wer die Admins sind. Nachrichten bleiben Ende-zu-Ende-verschlüsselt. Eine Community kann keine private Gruppe werden.',
    labels: {
      name: 'Name',
      specialty: 'Fachgebiet',
      description: 'Beschreibung',
      language: 'Sprache',
    },
    required: {
      name: 'Geben Sie der Community einen Namen.',
      specialty: 'Nennen Sie ein Fachgebiet, etwa Allgemeinmedizin.',
      description: 'Beschreiben Sie, für wen sie ist und worum es geht.',
    },
    verifiedOnlySubtitle:
      'Nur Personen mit dem Abzeichen „Verifiziert“ können den Beitritt anfragen',
    listed: 'In „Entdecken“ anzeigen',
    listedSubtitle:
      'Beitrittsanfragen sind nur möglich, solange sie angezeigt wird',
    create: 'Community erstellen',
    discardConfirmation: {
      title: 'Diesen Eintrag verwerfen?',
      body: 'Ihre Eingaben werden nicht gespeichert.',
      confirmLabel: 'Verwerfen',
      cancelLabel: 'Weiter bearbeiten',
    },
  },
  helpful: 'Hat weitergeholfen',
  markHelpful: 'Das hat geholfen',
  unmarkHelpful: '„Geholfen“ entfernen',
  droppedMark: 'Die Antwort wurde nicht als hilfreich markiert',
};
