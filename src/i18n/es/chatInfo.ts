export const chatInfo = {
  title: 'Información del chat',
  profile: 'Perfil',
  formerMember: 'Ya no es miembro',
};
