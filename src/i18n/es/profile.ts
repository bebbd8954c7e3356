export const profile = {
  title: 'Perfil',
  profession: 'Profesión',
  specialisation: 'Especialidad',
  organisation: 'Centro',
  phone: 'Teléfono',
  verifiedExplanation:
    'Su responsable de Wardline ha comprobado este nombre y esta profesión. Los demás datos, incluida cualquier función de guardia, son autodeclarados.',
  selfDeclaredExplanation:
    'Esta persona introdujo estos datos. Nadie los ha comprobado.',
  unavailableTitle: 'Perfil no disponible',
  unavailableBody:
    'Esta persona ha dejado Wardline o no figura en el directorio.',
  groupRemoval: {
    label: 'Quitar de todos mis grupos',
    title: '¿Quitar a {{name}} de {{groups}}?',
    otherGroups: 'Sigue en {{groups}}, que usted no gestiona.',
    success_one: 'Persona quitada de {{count}} grupo',
    success_many: 'Persona quitada de {{count}} de grupos',
    success_other: 'Persona quitada de {{count}} grupos',
  },
  connectionRemoval: {
    label: 'Quitar contacto',
    title: '¿Quitar a {{name}} de sus contactos?',
    body: 'Dejarán de ser contactos y no podrán añadirse a grupos. Su chat y los grupos en común siguen abiertos; bloquee a esta persona para no recibir sus mensajes.',
    success: 'Contacto quitado',
  },
  stateNotes: {
    none: 'Conecte con esta persona para escribirse. Cuando acepte, verán mutuamente su número.',
    incoming:
      'Quiere conectar con usted. Si acepta, verán mutuamente su número.',
    outgoing: 'Solicitud enviada. Podrá escribirle cuando la acepte.',
    blocked: 'Persona bloqueada. No ve sus mensajes ni sus solicitudes.',
  },
};
