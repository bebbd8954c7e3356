export const notifications = {
  newMessage: 'Neue Nachricht',
  urgentMessage: 'Dringende Nachricht',
  urgentMessageAndMore_one: 'Dringende Nachricht und {{count}} weitere',
  urgentMessageAndMore_other: 'Dringende Nachricht und {{count}} weitere',
  newMessages_one: '{{count}} neue Nachricht',
  newMessages_other: '{{count}} neue Nachrichten',
  newMessagesInChats_one: '{{messageCount}} neue Nachrichten in {{count}} Chat',
  newMessagesInChats_other:
    '{{messageCount}} neue Nachrichten in {{count}} Chats',
  titleWithMore_one: '{{chatTitle, isolate}} (+{{count}} weitere)',
  titleWithMore_other: '{{chatTitle, isolate}} (+{{count}} weitere)',
  corrected: 'Korrigiert',
  requests_one: 'Neue Kontaktanfrage',
  requests_other: '{{count}} Kontaktanfragen',
  requestsFrom_one: '{{people}} möchte sich vernetzen',
  requestsFrom_other: '{{people}} möchten sich vernetzen',
  joinRequests: 'Jemand möchte Ihrer Gruppe beitreten',
  addedToGroup: 'Sie wurden einer Gruppe hinzugefügt',
  addedToGroupBy:
    '{{name, isolate}} hat Sie zu {{chatTitle, isolate}} hinzugefügt',
  reminder: 'Eine dringende Nachricht wartet auf Ihre Quittierung',
  silence: 'Ton aus',
  channels: {
    normal: 'Nachrichten',
    urgent: 'Dringende Nachrichten',
  },
  systemPreviews: 'Vorschau außerhalb von Wardline',
  systemPreviewsSubtitle:
    'Die Mitteilungen Ihres Telefons zeigen Absendername, Patientenkennung und Text. Wer Ihr Telefon nutzt, kann sie ohne Ihre PIN lesen.',
  inAppSounds: 'Töne in der App',
  inAppSoundsSubtitle: 'Gilt nicht für dringende Nachrichten.',
  systemSettings: 'Töne und Kennzeichen',
  systemSettingsSubtitle: 'Öffnet die Einstellungen Ihres Telefons.',
  skipSetup: 'Nicht jetzt',
  restrictions: {
    permission_missing: {
      title: 'Hören, wenn Sie gebraucht werden',
      reason:
        'Wardline braucht Mitteilungen, um Sie über neue und dringende Nachrichten zu informieren. Namen und Text erscheinen nur, wenn Sie das in den Einstellungen wählen.',
      warning:
        'Mitteilungen sind aus. Wardline kann Sie nicht benachrichtigen, auch nicht bei dringenden Nachrichten.',
      actionLabel: 'Mitteilungen einschalten',
    },
    sound_disabled: {
      title: 'Mitteilungen mit Ton erlauben',
      reason:
        'Ihr Telefon schaltet einige Mitteilungen von Wardline stumm. Sie könnten eine dringende Nachricht verpassen.',
      warning:
        'Einige Mitteilungen von Wardline sind stumm. Sie könnten eine dringende Nachricht verpassen.',
      actionLabel: 'Ton einschalten',
    },
    battery_restricted: {
      title: 'Auch in der Kitteltasche erreichbar',
      reason:
        'Ihr Telefon pausiert Apps, um Akku zu sparen. Lassen Sie Wardline im Hintergrund laufen, damit Nachrichten Sie auch bei ausgeschaltetem Bildschirm erreichen.',
      warning:
        'Das Energiesparen kann Mitteilungen verzögern oder verhindern, solange Wardline geschlossen ist.',
      actionLabel: 'Im Hintergrund erlauben',
    },
  },
};
