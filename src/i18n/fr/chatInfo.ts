export const chatInfo = {
  title: 'Infos de la discussion',
  profile: 'Profil',
  formerMember: 'Vous n’êtes plus membre',
};
