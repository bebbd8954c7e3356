export const names = {
  you: 'Vous',
  notes: 'Mes notes',
  unknownPerson: 'Personne inconnue',
  untitledGroup: 'Groupe',
  unverifiedChat: 'Discussion non vérifiée',
  formerAccount: 'a quitté Wardline',
  otherProfession: 'Personnel de santé',
  accountCode: 'Compte',
  accountCodeValue: '#{{code}}',
  professions: {
    doctor: 'Médecin',
    nurse: 'Infirmier/ère',
    pharmacist: 'Pharmacien/ne',
    paramedic: 'Ambulancier/ère',
    student: 'Étudiant/e',
    other: 'Autre',
  },
};
