export const profileForm = {
  title: 'Su perfil',
  description: 'Así le reconocerán sus colegas.',
  fullName: 'Nombre y apellidos',
  profession: 'Profesión',
  specialisation: 'Especialidad (opcional)',
  organisation: 'Centro (opcional)',
  isListed: 'Figurar en el directorio',
  listedDescription:
    'Otros profesionales pueden encontrar su perfil y pedir conectar. Los resultados nunca muestran su número.',
  checkFields: 'Revise los campos marcados arriba.',
  professionRequired: 'Elija su profesión.',
  errors: {
    required: 'Escriba su nombre y apellidos.',
    too_long: 'Use {{limit}} caracteres como máximo.',
    invalid:
      'Hay un carácter que no se puede guardar. Escriba el texto de nuevo.',
  },
  editing: {
    saved: 'Perfil guardado',
    verificationWarning:
      'Si cambia su nombre o profesión, perderá la insignia «Verificado» hasta que {{administrator}} vuelva a comprobarlos.',
    discardConfirmation: {
      title: '¿Descartar los cambios?',
      confirmLabel: 'Descartar',
      cancelLabel: 'Seguir editando',
    },
  },
};
