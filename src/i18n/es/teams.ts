export const teams = {
  teamSwitch: 'Este grupo es un equipo',
  teamHint: 'Los miembros pueden permitir que les escriban sin solicitud.',
  choiceSwitch: 'Permitir que el equipo me escriba',
  choiceHint: 'Pasan a ser sus contactos de inmediato y ven su número.',
  prompt:
    'Este grupo es un equipo. Sus miembros pueden escribirle si usted lo permite.',
  promptAction: 'Elegir',
  choiceConfirmation: {
    title: '¿Permitir que el equipo le escriba?',
    body: 'Pasan a ser sus contactos de inmediato y ven su número. Puede cambiarlo en la información del chat.',
    confirmLabel: 'Permitir',
    cancelLabel: 'Preguntarme cada vez',
  },
  unavailable: 'Conéctese a internet para ver este ajuste.',
  messageNote:
    'Al escribir pasan a ser contactos de inmediato. Verán mutuamente su número.',
};
