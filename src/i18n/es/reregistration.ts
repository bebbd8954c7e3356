export const reregistration = {
  title: 'El número de {{name, isolate}} está en un teléfono nuevo',
  advice:
    'Un número puede robarse o reasignarse. Compruebe que es esa persona por otra vía, como en persona o por centralita. Sus mensajes esperan hasta que usted confirme.',
  needsConfirmation: 'Teléfono nuevo. Confirme primero quién es.',
  claimedName: 'Nombre escrito en el teléfono nuevo',
  setupIncomplete:
    'Podrá confirmar cuando el teléfono nuevo termine de configurarse.',
  confirmerTitle: '{{name, isolate}} debe confirmar el teléfono nuevo de usted',
  confirmerText:
    'Se le ha pedido en «Contactos». Podrán escribirse cuando confirme.',
  lostTitle_one: '{{count}} colega ya no es su contacto',
  lostTitle_many: '{{count}} de colegas ya no son sus contactos',
  lostTitle_other: '{{count}} colegas ya no son sus contactos',
  lostText:
    'También cambiaron de teléfono o no reconocieron este. Para volver a conectar, envíe una invitación desde «Contactos» o busque en el directorio.',
  dismiss: 'Entendido',
  demotionOffer:
    '{{name, isolate}} pasó a ser admin de {{title, isolate}} mientras usted cambiaba de teléfono. Usted vuelve a ser admin.',
  keepAdmin: 'Mantener como admin',
  demoteAdmin: 'Quitar el rol de admin',
  rejectedPeer:
    'Ya no está en contacto con {{name}}, así que sus mensajes esperan. Para volver a conectar, envíele una invitación desde «Contactos» y confirme después el teléfono de esa persona.',
  pendingTitle: 'Falta que sus colegas confirmen que es usted',
  pendingColleagues_one:
    'Se ha pedido a {{count}} colega que confirme el teléfono nuevo de usted. Cada chat vuelve tras la confirmación, sin sus mensajes anteriores.',
  pendingColleagues_many:
    'Se ha pedido a {{count}} de colegas que confirmen el teléfono nuevo de usted. Cada chat vuelve tras la confirmación, sin sus mensajes anteriores.',
  pendingColleagues_other:
    'Se ha pedido a {{count}} colegas que confirmen el teléfono nuevo de usted. Cada chat vuelve tras la confirmación, sin sus mensajes anteriores.',
  pendingGroups_one:
    'Se ha pedido a {{count}} grupo que confirme el teléfono nuevo de usted. Cada chat vuelve tras la confirmación, sin sus mensajes anteriores.',
  pendingGroups_many:
    'Se ha pedido a {{count}} de grupos que confirmen el teléfono nuevo de usted. Cada chat vuelve tras la confirmación, sin sus mensajes anteriores.',
  pendingGroups_other:
    'Se ha pedido a {{count}} grupos que confirmen el teléfono nuevo de usted. Cada chat vuelve tras la confirmación, sin sus mensajes anteriores.',
  pendingColleaguesAndOneGroup_one:
    'Se ha pedido a {{count}} colega y 1 grupo que confirmen el teléfono nuevo de usted. Cada chat vuelve tras la confirmación, sin sus mensajes anteriores.',
  pendingColleaguesAndOneGroup_many:
    'Se ha pedido a {{count}} de colegas y 1 grupo que confirmen el teléfono nuevo de usted. Cada chat vuelve tras la confirmación, sin sus mensajes anteriores.',
  pendingColleaguesAndOneGroup_other:
    'Se ha pedido a {{count}} colegas y 1 grupo que confirmen el teléfono nuevo de usted. Cada chat vuelve tras la confirmación, sin sus mensajes anteriores.',
  pendingColleaguesAndGroups_one:
    'Se ha pedido a {{count}} colega y {{groupCount}} grupos que confirmen el teléfono nuevo de usted. Cada chat vuelve tras la confirmación, sin sus mensajes anteriores.',
  pendingColleaguesAndGroups_many:
    'Se ha pedido a {{count}} de colegas y {{groupCount}} grupos que confirmen el teléfono nuevo de usted. Cada chat vuelve tras la confirmación, sin sus mensajes anteriores.',
  pendingColleaguesAndGroups_other:
    'Se ha pedido a {{count}} colegas y {{groupCount}} grupos que confirmen el teléfono nuevo de usted. Cada chat vuelve tras la confirmación, sin sus mensajes anteriores.',
};
