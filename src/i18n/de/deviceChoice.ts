export const deviceChoice = {
  title: 'Diese Nummer ist auf einem anderen Telefon',
  description:
    'Wardline läuft immer nur auf einem Telefon. Wenn Sie das alte haben, holen Sie Nachrichten, Fälle, Aufgaben und Tresor hierher. Ihre Kontakte müssen nichts tun.',
  transferAction: 'Vom alten Telefon umziehen',
  replacementAction: 'Ohne Umzug beginnen',
  skipConfirmation: {
    title: 'Ohne Daten beginnen?',
    body: 'Tun Sie das, wenn das andere Telefon verloren oder defekt ist oder die Nummer neu für Sie ist. Sie erhalten keinen Chatverlauf, und jeder Kontakt muss dieses Telefon bestätigen. Sobald Sie eine PIN gewählt haben, kann man auf dem anderen nur noch lesen.',
    confirmLabel: 'Ohne Daten beginnen',
    cancelLabel: 'Zurück',
  },
};
