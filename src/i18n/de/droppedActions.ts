export const droppedActions = {
  titles: {
    edit: 'Ihre Korrektur wurde nicht übernommen',
    delete: 'Die Nachricht wurde bei den anderen nicht gelöscht',
    cancel_send: 'Ihre Nachricht war bereits gesendet',
    reaction: 'Ihre Reaktion wurde nicht übernommen',
    acknowledge: 'Ihre Quittierung wurde nicht gezählt',
    mark_urgent: 'Ihre Nachricht wurde gesendet, aber nicht als dringend',
    withdraw_urgency: 'Die Dringlichkeit wurde nicht aufgehoben',
    pin: 'Die Nachricht wurde nicht angeheftet',
    unpin: 'Die Nachricht wurde nicht losgelöst',
    reopen_case: 'Der Fall wurde nicht wieder geöffnet',
    set_expiry: 'Das automatische Löschen wurde nicht geändert',
    restrict_urgency:
      'Die Beschränkung dringender Nachrichten wurde nicht geändert',
  },
  reasons: {
    message_corrected:
      'Die Nachricht war korrigiert worden. Lesen Sie den neuen Text.',
    message_deleted: 'Die Nachricht war gelöscht worden.',
    urgency_withdrawn: 'Die Nachricht war nicht mehr dringend.',
    not_delivered:
      'Nicht allen zugestellt. Wiederholen Sie es, wenn es noch gilt.',
    not_allowed: 'In dieser Gruppe können das nur Admins.',
    not_member: 'Sie waren nicht mehr in diesem Chat.',
    conversation_closed: 'Die Gruppe war geschlossen worden.',
    already_sent:
      'Sie ging vor dem Löschen hinaus und wurde vielleicht gelesen. Die Löschung geht an alle.',
  },
  showMessage: 'Nachricht anzeigen',
};
