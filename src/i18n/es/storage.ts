export const storage = {
  title: 'Almacenamiento',
  totalLabel: 'Ocupado por archivos en este teléfono',
  kinds: {
    photo: 'Fotos',
    document: 'Documentos',
    voice: 'Notas de voz',
  },
  footnote:
    'Los tamaños son aproximados. Para liberar espacio, elija un chat y elimine sus archivos. Las notas de voz se eliminan en el propio chat.',
  byChat: 'Por chat',
};
