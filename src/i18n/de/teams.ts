export const teams = {
  teamSwitch: 'Diese Gruppe ist ein Team',
  teamHint: 'Mitglieder können erlauben, dass man ihnen ohne Anfrage schreibt.',
  choiceSwitch: 'Teammitglieder dürfen mir schreiben',
  choiceHint:
    'Diese sind dann sofort mit Ihnen vernetzt und sehen Ihre Telefonnummer.',
  prompt:
    'Diese Gruppe ist ein Team. Die Mitglieder können Ihnen schreiben, wenn Sie es erlauben.',
  promptAction: 'Wählen',
  choiceConfirmation: {
    title: 'Dürfen Teammitglieder Ihnen schreiben?',
    body: 'Diese sind dann sofort mit Ihnen vernetzt und sehen Ihre Telefonnummer. Sie können das in der Chat-Info ändern.',
    confirmLabel: 'Schreiben erlauben',
    cancelLabel: 'Jedes Mal fragen',
  },
  unavailable: 'Gehen Sie online, um diese Einstellung zu sehen.',
  messageNote:
    'Wenn Sie schreiben, sind Sie sofort vernetzt und sehen gegenseitig die Telefonnummer.',
};
