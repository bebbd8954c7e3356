export const groupSettings = {
  description: 'Descripción',
  addDescription: 'Añadir una descripción',
  editDescription: 'Editar descripción',
  descriptionPlaceholder: 'Para qué es este grupo y sus normas',
  descriptionHint:
    'Solo la ven los miembros, también quienes se unan después. Está cifrada como sus mensajes.',
  discardConfirmation: {
    title: '¿Descartar los cambios?',
    body: 'El grupo conserva su descripción actual.',
    confirmLabel: 'Descartar',
    cancelLabel: 'Seguir editando',
  },
  descriptionDropped: 'La descripción no se cambió',
  announcementsSwitch: 'Solo comunicados',
  announcementsHint:
    'Solo los admins pueden publicar o responder a casos. Los miembros aún pueden reaccionar, votar, acusar recibo y terminar tareas o pasarlas en un relevo.',
  announcementsDropped: '«Solo comunicados» no se cambió',
  notices: {
    description_changed: {
      byYou: 'Usted cambió la descripción',
      byOther: '{{actor, isolate}} cambió la descripción',
    },
    posting_restricted: {
      byYou: 'Usted activó «Solo comunicados». Solo pueden publicar los admins',
      byOther:
        '{{actor, isolate}} activó «Solo comunicados». Solo pueden publicar los admins',
    },
    posting_allowed: {
      byYou: 'Usted permitió publicar a todo el mundo',
      byOther: '{{actor, isolate}} permitió publicar a todo el mundo',
    },
    post_rejected: {
      byYou: 'Su mensaje no se muestra, porque solo pueden publicar los admins',
      byOther:
        'Un mensaje de {{actor, isolate}} no se muestra, porque solo pueden publicar los admins',
    },
  },
};
