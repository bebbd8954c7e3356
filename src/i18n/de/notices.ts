export const notices = {
  group_created: {
    byYou: 'Sie haben die Gruppe erstellt',
    byOther: '{{actor, isolate}} hat die Gruppe erstellt',
  },
  group_closed: {
    byYou: 'Sie haben die Gruppe geschlossen',
    byOther: '{{actor, isolate}} hat die Gruppe geschlossen',
  },
  group_renamed: {
    byYou: 'Sie haben die Gruppe umbenannt',
    byOther: '{{actor, isolate}} hat die Gruppe umbenannt',
  },
  groupRenamedTo: {
    byYou: 'Sie haben die Gruppe in „{{title}}“ umbenannt',
    byOther: '{{actor, isolate}} hat die Gruppe in „{{title}}“ umbenannt',
  },
  member_left: {
    byYou: 'Sie haben den Chat verlassen',
    byOther: '{{actor, isolate}} hat den Chat verlassen',
  },
  members_added: {
    byYou: 'Sie haben {{people}} hinzugefügt',
    byOther: '{{actor, isolate}} hat {{people}} hinzugefügt',
    toYou: '{{actor, isolate}} hat Sie hinzugefügt',
  },
  members_removed: {
    byYou: 'Sie haben {{people}} entfernt',
    byOther: '{{actor, isolate}} hat {{people}} entfernt',
    toYou: '{{actor, isolate}} hat Sie entfernt',
  },
  member_approved: {
    byYou: 'Sie haben {{people}} auf einem neuen Telefon bestätigt',
    byOther:
      '{{actor, isolate}} hat {{people}} auf einem neuen Telefon bestätigt',
    toYou: '{{actor, isolate}} hat Sie auf einem neuen Telefon bestätigt',
  },
  member_promoted: {
    byYou: 'Sie haben {{people}} zum Admin gemacht',
    byOther: '{{actor, isolate}} hat {{people}} zum Admin gemacht',
    toYou: '{{actor, isolate}} hat Sie zum Admin gemacht',
  },
  member_demoted: {
    byYou: 'Sie haben {{people}} als Admin abgesetzt',
    byOther: '{{actor, isolate}} hat {{people}} als Admin abgesetzt',
    toYou: '{{actor, isolate}} hat Ihnen die Adminrolle entzogen',
  },
  admin_resigned: {
    byYou: 'Sie haben die Adminrolle abgegeben',
    byOther: '{{actor, isolate}} hat die Adminrolle abgegeben',
  },
  admin_succeeded: {
    toYou: 'Die Adminrolle ist auf Sie übergegangen',
    toOther: 'Die Adminrolle ist auf {{people}} übergegangen',
  },
  key_mismatch: {
    toYou:
      'Der Sicherheitscode für Sie weicht von dem auf diesem Telefon ab. Fragen Sie auf anderem Weg nach',
    toOther:
      'Der Sicherheitscode für {{people}} weicht von dem auf diesem Telefon ab. Fragen Sie auf anderem Weg nach',
  },
  youAmongPeople: 'Sie',
  awaitingReadmission:
    '{{actor, isolate}} hat ein neues Telefon, das ein Admin hier noch bestätigen muss',
  member_suspended: {
    reregistered: {
      byYou: 'Sie haben sich auf einem neuen Telefon registriert',
      byOther:
        '{{actor, isolate}} hat sich auf einem neuen Telefon registriert',
    },
    signed_out: {
      byYou: 'Sie haben sich abgemeldet und erhalten keine neuen Nachrichten',
      byOther:
        '{{actor, isolate}} hat sich abgemeldet und erhält keine neuen Nachrichten',
    },
    revoked: {
      byYou: 'Sie können Wardline nicht mehr nutzen',
      byOther: '{{actor, isolate}} kann Wardline nicht mehr nutzen',
    },
    deleted: {
      byYou: 'Sie haben Wardline verlassen',
      byOther: '{{actor, isolate}} hat Wardline verlassen',
    },
    removal_lost: {
      byYou:
        'Sie sind vor der Wiederherstellung des Servers ausgetreten oder wurden entfernt. Ein Admin kann Sie erneut hinzufügen',
      byOther:
        '{{actor, isolate}} ist vor der Wiederherstellung des Servers ausgetreten oder wurde entfernt. Ein Admin kann die Person erneut hinzufügen',
    },
  },
  messages_missed_one:
    '{{count}} Nachricht lief ab, bevor sie dieses Telefon erreichte',
  messages_missed_other:
    '{{count}} Nachrichten liefen ab, bevor sie dieses Telefon erreichten',
  log_restored:
    'Der Server wurde aus einer Sicherung wiederhergestellt. Einige neuere Nachrichten sind vielleicht nicht angekommen',
  membership_gap:
    'Diesem Telefon fehlt alles, was gesendet wurde, während Sie nicht Mitglied waren',
  key_missing:
    'Diesem Telefon fehlte der Schlüssel für einige Nachrichten und Änderungen',
  thread_gap: 'Hier können Antworten oder Änderungen fehlen',
  branch_adopted:
    'Der Server hat Änderungen an Mitgliedern, Admins oder Namen verloren. Prüfen Sie die Chat-Info',
  admission_lost:
    'Ihre Mitgliedschaft in dieser Gruppe ging bei der Wiederherstellung des Servers verloren. Bitten Sie einen Admin, Sie erneut hinzuzufügen',
  conversation_replaced:
    'Dieser Chat ist beendet. Wählen Sie die Person unter „Kontakte“, um in einem neuen fortzufahren',
  entries_lost:
    'Dieses Telefon ging aus, bevor es einige neuere Nachrichten gespeichert hatte. Bitten Sie die anderen, sie erneut zu senden',
  unsupported_setting:
    '{{actor, isolate}} hat eine Einstellung dieses Chats geändert. Aktualisieren Sie Wardline, damit sie auf diesem Telefon gilt',
  message_corrected: {
    byYou: 'Sie haben eine Nachricht korrigiert',
    byOther: '{{actor, isolate}} hat eine Nachricht korrigiert',
  },
  message_pinned: {
    byYou: 'Sie haben eine Nachricht angeheftet',
    byOther: '{{actor, isolate}} hat eine Nachricht angeheftet',
  },
  oldestPinReplaced: {
    byYou:
      'Sie haben eine Nachricht angeheftet. Dafür wurde die älteste losgelöst',
    byOther:
      '{{actor, isolate}} hat eine Nachricht angeheftet. Dafür wurde die älteste losgelöst',
  },
  case_reopened: {
    byYou: 'Sie haben den Fall wieder geöffnet',
    byOther: '{{actor, isolate}} hat den Fall wieder geöffnet',
  },
  stale_reopening: {
    byYou:
      'Der Fall wurde nicht wieder geöffnet, weil er vielleicht ein neueres Fazit hat. Prüfen Sie es, und öffnen Sie den Fall bei Bedarf erneut',
    byOther:
      '{{actor, isolate}} wollte den Fall wieder öffnen, ohne das neueste Fazit gesehen zu haben. Der Fall bleibt abgeschlossen',
  },
  own_stale_conclusion:
    'Ihr Fazit wurde nicht übernommen, weil der Fall zuvor vielleicht abgeschlossen oder wieder geöffnet wurde. Klären Sie den Fall mit dem Team',
  earlier_case: 'Antworten zu einem Fall aus der Zeit vor Ihrem Beitritt',
  expiry_changed: {
    byYou_zero:
      'Sie haben das automatische Löschen ausgeschaltet. Neue Nachrichten bleiben erhalten',
    byYou_one:
      'Sie haben das automatische Löschen festgelegt. Neue Nachrichten werden {{count}} Tag nach dem Lesen gelöscht',
    byYou_other:
      'Sie haben das automatische Löschen festgelegt. Neue Nachrichten werden {{count}} Tage nach dem Lesen gelöscht',
    byOther_zero:
      '{{actor, isolate}} hat das automatische Löschen ausgeschaltet. Neue Nachrichten bleiben erhalten',
    byOther_one:
      '{{actor, isolate}} hat das automatische Löschen festgelegt. Neue Nachrichten werden {{count}} Tag nach dem Lesen gelöscht',
    byOther_other:
      '{{actor, isolate}} hat das automatische Löschen festgelegt. Neue Nachrichten werden {{count}} Tage nach dem Lesen gelöscht',
  },
  state_shared: {
    byYou_zero:
      'Sie haben die Chat-Einstellungen geteilt. Neue Nachrichten bleiben erhalten',
    byYou_one:
      'Sie haben die Chat-Einstellungen geteilt. Neue Nachrichten werden {{count}} Tag nach dem Lesen gelöscht',
    byYou_other:
      'Sie haben die Chat-Einstellungen geteilt. Neue Nachrichten werden {{count}} Tage nach dem Lesen gelöscht',
    byOther_zero:
      '{{actor, isolate}} hat die Chat-Einstellungen geteilt. Neue Nachrichten bleiben erhalten',
    byOther_one:
      '{{actor, isolate}} hat die Chat-Einstellungen geteilt. Neue Nachrichten werden {{count}} Tag nach dem Lesen gelöscht',
    byOther_other:
      '{{actor, isolate}} hat die Chat-Einstellungen geteilt. Neue Nachrichten werden {{count}} Tage nach dem Lesen gelöscht',
  },
  urgencyRestricted: {
    byYou: 'Sie haben das Senden dringender Nachrichten auf Admins beschränkt',
    byOther:
      '{{actor, isolate}} hat das Senden dringender Nachrichten auf Admins beschränkt',
  },
  urgencyAllowed: {
    byYou: 'Sie haben allen erlaubt, dringende Nachrichten zu senden',
    byOther:
      '{{actor, isolate}} hat allen erlaubt, dringende Nachrichten zu senden',
  },
};
