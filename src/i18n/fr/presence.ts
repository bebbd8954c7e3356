export const presence = {
  departures: {
    signed_out: {
      title: 'Session fermée',
      text: 'Cette personne a fermé sa session ou son accès a été coupé : elle ne reçoit pas vos messages pour le moment. Joignez-la autrement.',
    },
    left: {
      title: 'A quitté Wardline',
      text: 'Ce compte a été supprimé. Joignez cette personne autrement.',
    },
  },
  pendingSignOut: {
    title: 'Vos collègues ne le savent pas encore',
    text: 'Vous apparaissez peut-être encore disponible ou de garde, et leurs messages ne vous parviendront pas. Connectez-vous à Internet avec Wardline ouvert pour les en informer.',
  },
};
