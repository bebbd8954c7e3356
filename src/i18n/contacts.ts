export const contactsText = {
  verified: 'Verified',
  selfDeclared: 'Self-declared',
};
