export const deviceChoice = {
  title: 'Este número está en otro teléfono',
  description:
    'Wardline funciona en un solo teléfono a la vez. Si tiene el anterior, traspase aquí sus mensajes, casos, tareas y bóveda. Sus colegas no tendrán que hacer nada.',
  transferAction: 'Traspasar del anterior',
  replacementAction: 'Empezar sin él',
  skipConfirmation: {
    title: '¿Empezar de cero?',
    body: 'Hágalo si el otro teléfono se ha perdido o averiado, o si el número es nuevo para usted. No tendrá historial, y cada colega deberá confirmar este teléfono. El otro pasará a ser de solo lectura cuando elija un PIN.',
    confirmLabel: 'Empezar de cero',
    cancelLabel: 'Volver',
  },
};
