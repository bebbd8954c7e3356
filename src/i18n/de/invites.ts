export const invites = {
  invite: 'Jemanden einladen',
  explanation:
    'Wer diesen Code eingibt, ist sofort mit Ihnen vernetzt. Senden Sie ihn daher nur an eine Person.',
  creating: 'Ihr Einladungscode wird erstellt',
  creationFailed: 'Noch kein Einladungscode',
  share: 'Einladung teilen',
  shareFailed:
    'Das Teilen ließ sich nicht öffnen. Kopieren Sie stattdessen den Code.',
  copy: 'Code kopieren',
  copied: 'Code kopiert',
  expiry: 'Einmal gültig, bis {{expiry}}',
  invitation:
    'Vernetzen Sie sich mit mir bei Wardline, dem verschlüsselten Messenger für medizinische Fachkräfte.\n\nMein Einladungscode lautet {{code}}. Geben Sie ihn unter „Kontakte“ ein. Er gilt einmal, bis {{expiry}}.\n\nZur App: {{downloadUrl}}',
  redeem: 'Einladungscode eingeben',
  redeemDescription:
    'Geben Sie den erhaltenen Code ein, oder fügen Sie die ganze Einladung ein. Sie sehen dann gegenseitig Profil und Telefonnummer.',
  codeLabel: 'Einladungscode',
  codePlaceholder: 'ABCD-2345',
  connect: 'Vernetzen',
  malformedCode:
    'Ein Einladungscode hat 8 Buchstaben und Ziffern und enthält nie 0, 1, I, L oder O.',
  ownerBlocked:
    'Diese Einladung stammt von einer Person, die Sie blockiert haben. Geben Sie sie zuerst unter „Kontakte“ frei.',
};
