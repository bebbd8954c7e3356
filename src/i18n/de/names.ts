export const names = {
  you: 'Sie',
  notes: 'Meine Notizen',
  unknownPerson: 'Unbekannte Person',
  untitledGroup: 'Gruppe',
  unverifiedChat: 'Ungeprüfter Chat',
  formerAccount: 'hat Wardline verlassen',
  otherProfession: 'Gesundheitsfachkraft',
  accountCode: 'Konto',
  accountCodeValue: '#{{code}}',
  professions: {
    doctor: 'Ärztin/Arzt',
    nurse: 'Pflegefachkraft',
    pharmacist: 'Apotheker/in',
    paramedic: 'Rettungsfachkraft',
    student: 'In Ausbildung',
    other: 'Andere',
  },
};
