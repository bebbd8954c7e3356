export const directory = {
  title: 'Directorio',
  browse: 'Explorar el directorio',
  professionFilter: 'Profesión',
  allProfessions: 'Todas',
  filters: 'Filtros',
  ownOrganisation: 'Mi centro',
  nobodyOnCall:
    'Nadie más que coincida ha indicado en Wardline que está de guardia. Pregunte en centralita.',
  onCallNeedsVerification:
    'Solo ve quién está de guardia entre sus colegas y grupos. Para ver a todo el mundo, pida a {{administrator}} que verifique su cuenta.',
  searching: 'Buscando en el directorio',
  showMore: 'Mostrar más',
  noResults:
    'No se ha encontrado a nadie nuevo. Solo aparece quien ha elegido figurar, y un número debe estar completo.',
  queryTooLong:
    'La búsqueda es demasiado larga. Pruebe con un nombre, una especialidad o un centro.',
};
