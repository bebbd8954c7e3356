export const profile = {
  title: 'Profile',
  profession: 'Profession',
  specialisation: 'Specialisation',
  organisation: 'Organisation',
  phone: 'Phone',
  verifiedExplanation:
    'Your Wardline administrator has checked this name and profession. The other details, and any on-call role, are self-declared.',
  selfDeclaredExplanation:
    'This person entered these details. Nobody has checked them.',
  unavailableTitle: 'Profile unavailable',
  unavailableBody:
    'This person has left Wardline or isn’t listed in the directory.',
  stateNotes: {
    none: 'Connect to message each other. You’ll see each other’s phone number once they accept.',
    incoming:
      'Wants to connect. If you accept, you’ll see each other’s phone number.',
    outgoing: 'Request sent. You can message them once they accept.',
    blocked: 'Blocked. You don’t see their messages or requests.',
  },
} as const;
