export const pinnedMessages = {
  pin: 'Fijar',
  unpin: 'Desfijar',
  limitReached:
    'Un chat admite {{limit}} mensajes fijados. Desfije uno primero.',
  title: 'Fijado',
  titleWithPosition: 'Fijado, {{position}} de {{total}}',
  sharedBy: 'Compartido por {{name}}',
  unavailable: 'Un mensaje que no está en este teléfono',
  unpinConfirmation: {
    title: '¿Desfijar para todos?',
    body: 'Este mensaje no está en este teléfono, pero puede que sus colegas aún lo vean fijado.',
    confirmLabel: 'Desfijar',
  },
};
