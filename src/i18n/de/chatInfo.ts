export const chatInfo = {
  title: 'Chat-Info',
  profile: 'Profil',
  formerMember: 'Sie sind nicht mehr Mitglied',
};
