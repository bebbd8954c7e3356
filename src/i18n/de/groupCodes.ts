export const groupCodes = {
  invite: 'Mit Code einladen',
  title: 'Gruppencodes',
  explanation:
    'Wer einen Code oder seinen Link hat, kann den Beitritt anfragen. Die Aufnahme erfolgt erst, wenn ein Admin zustimmt.',
  emptyTitle: 'Keine aktiven Codes',
  emptyBody:
    'Mit einem Code kann eine ganze Abteilung den Beitritt zu einer oder mehreren Ihrer Gruppen anfragen.',
  create: 'Code erstellen',
  createAnother: 'Neuer Code',
  formTitle: 'Neuer Gruppencode',
  groupsLabel: 'Gruppen',
  noGroupError: 'Wählen Sie mindestens eine Gruppe.',
  tooManyGroupsError: 'Ein Code gilt für höchstens {{limit}} Gruppen.',
  lifetimeLabel: 'Gültigkeit',
  days_one: '{{count}} Tag',
  days_other: '{{count}} Tage',
  maxUseLabel: 'Höchstzahl an Personen',
  placementSwitch: 'Ende des Einsatzes',
  placementHint:
    'An diesem Tag werden die Admins gebeten, die Beigetretenen zu entfernen.',
  placementEnd: 'Einsatzende: {{date}}',
  months_one: '{{count}} Monat',
  months_other: '{{count}} Monate',
  weekStepper: {
    label: 'Woche',
    earlierLabel: 'Eine Woche früher',
    laterLabel: 'Eine Woche später',
  },
  expiry: 'Gültig bis {{expiry}}',
  usage: 'Genutzt: {{useCount}} von {{maxUseCount}} Personen',
  share: 'Link teilen',
  invitation:
    'Treten Sie meiner Gruppe bei Wardline bei, dem verschlüsselten Messenger für medizinische Fachkräfte: {{link}}\n\nOder wählen Sie unter „Kontakte“ die Option „Gruppe beitreten“ und geben Sie diesen Code ein: {{code}}. Er gilt bis {{expiry}}.\n\nZur App: {{downloadUrl}}',
  revoke: 'Widerrufen',
  revokeConfirmation: {
    title: 'Diesen Code widerrufen?',
    body: 'Code und Link funktionieren dann nicht mehr. Mitglieder bleiben. Wer noch wartet, kann nur einzeln aufgenommen werden.',
    confirmLabel: 'Code widerrufen',
  },
  revokeSuccess: 'Der Code wurde widerrufen',
  join: 'Gruppe beitreten',
  joinDescription:
    'Geben Sie den Gruppencode ein, oder fügen Sie den Link oder die ganze Nachricht ein.',
  switchToGroupCode: 'Ich habe einen Gruppencode',
  codeLabel: 'Gruppencode',
  wrongLength:
    'Ein Gruppencode hat {{expectedLength}} Buchstaben und Ziffern. Dieser hat {{length}}.',
  notFound:
    'Hier steht kein vollständiger Gruppencode. Kopieren Sie den Link oder die Nachricht erneut.',
  isInviteCode:
    'Das sieht nach einem persönlichen Einladungscode aus. Wählen Sie unter „Kontakte“ die Option „Einladungscode eingeben“.',
  isGroupCode:
    'Das ist ein Gruppencode, den Sie nach der Registrierung nutzen können. Bitten Sie zum Registrieren jemanden um einen persönlichen Einladungscode.',
  summary_one: 'Lädt Sie in {{count}} Gruppe ein',
  summary_other: 'Lädt Sie in {{count}} Gruppen ein',
  privacy:
    'Die Admins sehen Ihr Profil. Sie und die Person, die Sie aufnimmt, sehen gegenseitig die Telefonnummer.',
  fullGroups_one:
    '{{count}} dieser Gruppen ist voll. Sie können beitreten, wenn jemand austritt.',
  fullGroups_other:
    '{{count}} dieser Gruppen sind voll. Sie können beitreten, wenn jemand austritt.',
  alreadyMember: 'Sie sind bereits in allen Gruppen dieses Codes.',
  groupFull:
    'Die Gruppe ist voll. Bitten Sie einen Admin, Platz zu schaffen, und versuchen Sie es erneut.',
  ask: 'Beitritt anfragen',
  askSuccess: 'Anfrage gesendet',
  linkNeedsInvite:
    'Ihr Gruppenlink ist gespeichert, ist aber keine Einladung. Bitten Sie die Person, die ihn gesendet hat, um einen Einladungscode.',
  linkSaved:
    'Ihr Gruppenlink ist gespeichert. Nach der Registrierung können Sie den Beitritt anfragen.',
};
