export const policy = {
  administrator: 'votre responsable Wardline',
  administratorWithContact:
    'votre responsable Wardline ({{supportContact, isolate}})',
  providedBy: 'Fourni par {{operatorName, isolate}}',
  supportLine: 'Assistance : {{supportContact, isolate}}',
  privacyNotice: 'Politique de confidentialité',
  section: 'Votre établissement',
  operatorSubtitle: 'Fournit Wardline et en fixe les règles',
  support: 'Assistance',
  deletionLimit: 'Délai maximal de suppression',
  deletionLimitSubtitle:
    'Pour tous les nouveaux messages une fois lus, y compris « Mes notes » et les photos du coffre.',
  export: 'Exportation',
  screenshots: 'Captures d’écran',
  notAllowed: 'Non autorisé',
  expiryLimit_one: 'Votre établissement autorise {{count}} jour au plus',
  expiryLimit_many: 'Votre établissement autorise {{count}} de jours au plus',
  expiryLimit_other: 'Votre établissement autorise {{count}} jours au plus',
};
