export const directory = {
  title: 'Annuaire',
  browse: 'Parcourir l’annuaire',
  professionFilter: 'Profession',
  allProfessions: 'Toutes',
  filters: 'Filtres',
  ownOrganisation: 'Mon établissement',
  nobodyOnCall:
    'Aucune autre personne correspondante ne s’est déclarée de garde dans Wardline. Demandez au standard.',
  onCallNeedsVerification:
    'Vous ne voyez qui est de garde que parmi vos collègues et vos groupes. Pour voir tout le monde, demandez à {{administrator}} de vérifier votre compte.',
  searching: 'Recherche dans l’annuaire',
  showMore: 'Afficher plus',
  noResults:
    'Aucune nouvelle personne trouvée. Seules celles qui ont choisi d’y figurer apparaissent ici, et un numéro doit être complet.',
  queryTooLong:
    'Cette recherche est trop longue. Essayez un nom, une spécialité ou un établissement.',
};
