export const serverPrivacy = {
  introduction:
    'Todo lo que envía se cifra en su teléfono, y solo los teléfonos de ese chat tienen las claves. Aun así, el servidor necesita algunos datos para entregarlo.',
  sections: {
    hidden: {
      title: 'No puede ver',
      items: {
        messages: 'Sus mensajes, casos, tareas, encuestas y reacciones',
        photos: 'Sus fotos, notas de voz y documentos, ni sus nombres',
        groupNames: 'Los nombres de sus grupos',
        deviceData: 'Su PIN, claves privadas, borradores y notas',
      },
    },
    visible: {
      title: 'Puede ver',
      items: {
        profile: 'Su número, perfil, idioma y disponibilidad',
        contacts:
          'Sus colegas, los miembros de sus grupos y a quién ha bloqueado',
        traffic:
          'Quién escribe a quién, cuándo, cuánto aproximadamente, y qué mensaje cita una respuesta',
        receipts: 'Cuándo se entregan y se leen los mensajes',
        alerts:
          'Qué mensajes son urgentes, se corrigen o se eliminan, a quién mencionan o asignan una tarea, y qué chats ha silenciado',
        searches: 'Sus búsquedas en el directorio',
        device: 'El nombre y la dirección de red de su teléfono',
      },
    },
    limits: {
      title: 'Conviene saber',
      items: {
        retention:
          'Los mensajes cifrados se eliminan del servidor 3 días después de que todo el mundo los reciba, y a los 90 días como máximo.',
        delays:
          'El servidor podría retrasar o retener un mensaje. Cuando importe, compruebe su marca de entrega.',
        safetyCodes:
          'Para saber con certeza con quién habla, coteje los códigos de seguridad en persona o en una llamada.',
      },
    },
  },
};
