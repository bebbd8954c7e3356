export const names = {
  you: 'Usted',
  notes: 'Mis notas',
  unknownPerson: 'Persona desconocida',
  untitledGroup: 'Grupo',
  unverifiedChat: 'Chat sin verificar',
  formerAccount: 'dejó Wardline',
  otherProfession: 'Profesional de la salud',
  accountCode: 'Cuenta',
  accountCodeValue: '#{{code}}',
  professions: {
    doctor: 'Médico/a',
    nurse: 'Enfermero/a',
    pharmacist: 'Farmacéutico/a',
    paramedic: 'Técnico/a de emergencias',
    student: 'Estudiante',
    other: 'Otra',
  },
};
