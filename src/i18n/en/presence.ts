export const presence = {
  departures: {
    signed_out: {
      title: 'Signed out',
      text: 'They signed out or their access was stopped, so they don’t get your messages at the moment. Reach them another way.',
    },
    left: {
      title: 'Left Wardline',
      text: 'This account was deleted. Reach them another way.',
    },
  },
  pendingSignOut: {
    title: 'Your colleagues don’t know yet',
    text: 'You may still appear available or on call, and their messages won’t reach you. Go online with Wardline open, and it will tell them.',
  },
} as const;
