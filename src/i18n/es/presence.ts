export const presence = {
  departures: {
    signed_out: {
      title: 'Sesión cerrada',
      text: 'Esta persona cerró sesión o se le retiró el acceso, así que ahora no recibe los mensajes de usted. Localícela por otra vía.',
    },
    left: {
      title: 'Dejó Wardline',
      text: 'Esta cuenta se eliminó. Localice a esta persona por otra vía.',
    },
  },
  pendingSignOut: {
    title: 'Sus colegas aún no lo saben',
    text: 'Puede que aún figure como disponible o de guardia, pero no recibirá lo que le envíen. Conéctese a internet con Wardline abierto y se les avisará.',
  },
};
