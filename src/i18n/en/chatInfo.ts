export const chatInfo = {
  title: 'Chat info',
  profile: 'Profile',
  formerMember: 'You’re no longer a member',
} as const;
