export const names = {
  you: 'You',
  notes: 'My notes',
  unknownPerson: 'Unknown colleague',
  untitledGroup: 'Group',
  unverifiedChat: 'Unverified chat',
  formerAccount: 'left Wardline',
  otherProfession: 'Health professional',
  accountCode: 'Account',
  accountCodeValue: '#{{code}}',
  professions: {
    doctor: 'Doctor',
    nurse: 'Nurse',
    pharmacist: 'Pharmacist',
    paramedic: 'Paramedic',
    student: 'Student',
    other: 'Other',
  },
} as const;
