export const expiry = {
  explanation:
    'Los mensajes nuevos se eliminan de cada teléfono pasado este plazo desde que allí se leen, se omiten o se marcan como leídos. Los no leídos esperan antes hasta 90 días. Los casos abiertos se conservan hasta que se resuelven.',
  subtitle: 'Para mensajes nuevos, una vez leídos',
  adminsOnly: 'Solo pueden cambiarlo los admins',
  shortDays: '{{expiryDays}} d',
  mark_one: 'Se elimina {{count}} día después de leerse',
  mark_many: 'Se elimina {{count}} de días después de leerse',
  mark_other: 'Se elimina {{count}} días después de leerse',
  option_zero: 'Desactivada',
  option_one: '{{count}} día',
  option_many: '{{count}} de días',
  option_other: '{{count}} días',
};
