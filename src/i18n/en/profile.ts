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
  groupRemoval: {
    label: 'Remove from all my groups',
    title: 'Remove {{name}} from {{groups}}?',
    otherGroups: 'They stay in {{groups}}, which you can’t manage.',
    success_one: 'Removed from {{count}} group',
    success_other: 'Removed from {{count}} groups',
  },
  connectionRemoval: {
    label: 'Remove connection',
    title: 'Remove {{name}} from your contacts?',
    body: 'You leave each other’s contacts and can’t add each other to groups. Your chat and shared groups stay open; block them to stop their messages.',
    success: 'Connection removed',
  },
  stateNotes: {
    none: 'Connect to message each other. You’ll see each other’s phone number once they accept.',
    incoming:
      'Wants to connect. If you accept, you’ll see each other’s phone number.',
    outgoing: 'Request sent. You can message them once they accept.',
    blocked: 'Blocked. You don’t see their messages or requests.',
  },
} as const;
