export const transfer = {
  title: 'Cambiar de teléfono',
  rowSubtitle: 'Llévese todos los chats, casos y fotos',
  rowInProgress: 'Hay un traspaso en curso',
  introduction:
    'Todo lo de Wardline se traspasa a su teléfono nuevo, cifrado de extremo a extremo.',
  contentTitle: 'No se queda nada atrás',
  contentText:
    'Mensajes, casos, tareas, bóveda, notas, borradores, contactos y ajustes.',
  colleaguesTitle: 'Sus colegas no tienen que hacer nada',
  colleaguesText: 'Sus roles y códigos de seguridad no cambian.',
  erasureTitle: 'Después se borra este teléfono',
  erasureText:
    'Solo los datos de Wardline, y solo cuando el teléfono nuevo lo tenga todo.',
  start: 'Iniciar el traspaso',
  pinTitle: 'Introduzca su PIN',
  codeTitle: 'Introduzca este código en el teléfono nuevo',
  codeDescription:
    'Abra allí Wardline, verifique su número y elija «Traspasar del anterior». El código dura una hora.',
  codeLabel: 'Código de traspaso',
  codeWarning:
    'Nunca lea este código a nadie ni lo envíe. Nadie de Wardline ni de Informática se lo pedirá.',
  confirmTitle: '¿Es este su teléfono nuevo?',
  confirmDescription:
    'En él se ha introducido el código. Continúe solo si lo tiene en sus manos: lo recibirá todo y escribirá en su nombre.',
  newPhone: 'Teléfono nuevo',
  confirm: 'Sí, traspasarlo todo',
  reject: 'No, cancelar el traspaso',
  entryTitle: 'Introduzca el código de traspaso',
  entryDescription:
    'En el teléfono anterior, abra los ajustes de Wardline y elija «Cambiar de teléfono». Si no aparece, actualice primero Wardline.',
  entryHint: '{{digitCount, number}} de {{limit, number}} dígitos',
  lengthError:
    'El código tiene {{limit, number}} dígitos. Ha introducido {{digitCount, number}}.',
  entryErrors: {
    no_offer:
      'Su teléfono anterior no muestra un código para este número, o el código ha caducado. Inicie allí el traspaso.',
    wrong_code:
      'No es el código de su teléfono anterior. Revise cada grupo de dígitos.',
    outdated_app:
      'Su teléfono anterior tiene una versión más reciente de Wardline. Actualice Wardline en el nuevo y vuelva a intentarlo.',
    insufficient_space:
      'Este teléfono necesita {{size}} más de espacio libre. Libere espacio y vuelva a intentarlo.',
    corrupted: 'Algo se dañó por el camino. Inicie el traspaso de nuevo.',
  },
  startFailureTitle: 'No se ha podido iniciar el traspaso',
  waitTitle: 'Confirme en el teléfono anterior',
  waitDescription: 'Pregunta si este teléfono es suyo.',
  thisPhone: 'Este teléfono',
  progressTitle: 'Traspasándolo todo',
  progressDescription:
    'Mantenga Wardline abierto en ambos teléfonos, con wifi si puede. Durante el último paso, los mensajes nuevos esperan.',
  progressLabel: 'Progreso del traspaso',
  percentage: '{{percentage, number}} %',
  estimating: 'Calculando el tiempo restante…',
  paused: 'En pausa',
  underOneMinute: 'Queda menos de un minuto',
  minutesLeft_one: 'Queda {{count}} minuto aprox.',
  minutesLeft_many: 'Quedan {{count}} de minutos aprox.',
  minutesLeft_other: 'Quedan {{count}} minutos aprox.',
  hoursLeft_one: 'Queda {{count}} hora aprox.',
  hoursLeft_many: 'Quedan {{count}} de horas aprox.',
  hoursLeft_other: 'Quedan {{count}} horas aprox.',
  connecting: 'Conectando…',
  waiting: 'Esperando al teléfono anterior…',
  cancelling: 'Cancelando…',
  keepWorking: 'Puede volver y usar Wardline hasta el último paso.',
  retryCauses: {
    network:
      'Sin conexión. El traspaso continuará automáticamente cuando la haya.',
    server:
      'El servidor no está listo, y Wardline sigue intentándolo. Si su otro teléfono dice que el traspaso ha terminado, no cancele: contacte con {{administrator}}.',
    storage:
      'Este teléfono no tiene espacio. Libere un poco y el traspaso continuará automáticamente.',
  },
  cancel: 'Cancelar el traspaso',
  cancelConfirmation: {
    title: '¿Cancelar el traspaso?',
    body: 'Su teléfono anterior lo conserva todo y sigue funcionando. La copia del nuevo se elimina.',
    confirmLabel: 'Sí, cancelarlo',
    cancelLabel: 'Seguir con el traspaso',
  },
  finalStepConfirmation: {
    title: '¿Terminar el traspaso?',
    body: 'Sus fotos y archivos están en el teléfono nuevo. Para el último paso, Wardline deja de funcionar en el anterior. Si elige «Más tarde», el traspaso terminará la próxima vez que Wardline se bloquee.',
    confirmLabel: 'Terminar ahora',
    cancelLabel: 'Más tarde',
  },
  abortTitle: 'No se ha traspasado nada',
  abortReasons: {
    cancelled: 'Ha cancelado el traspaso. Todo sigue en su teléfono anterior.',
    cancelled_offline:
      'Ha cancelado el traspaso sin conexión, así que cancélelo también en el otro teléfono. Todo sigue en su teléfono anterior.',
    ended:
      'El traspaso se canceló en el otro teléfono o agotó su tiempo, o su número se verificó de nuevo. No borró nada de su teléfono anterior.',
    corrupted:
      'Faltaban datos o cambiaron por el camino, así que se rechazaron. Todo sigue en su teléfono anterior.',
    outdated_app:
      'Su teléfono anterior tiene una versión más reciente de Wardline. Actualice Wardline en el nuevo y vuelva a intentarlo.',
    failed:
      'El traspaso ha fallado. Todo sigue en su teléfono anterior. Si se repite, contacte con {{administrator}}.',
  },
  retry: 'Reintentar',
  dismiss: 'Ahora no',
  completeTitle: 'Todo está en este teléfono',
  completeBody:
    'Su teléfono anterior borra su copia en cuanto Wardline esté abierto y con conexión en él. Compruébelo antes de entregarlo a nadie.',
  completeAction: 'Abrir Wardline',
};
