export const expiry = {
  explanation:
    'Neue Nachrichten werden auf jedem Telefon nach dieser Frist gelöscht, gerechnet ab dem dortigen Lesen, Überspringen oder Markieren als gelesen. Ungelesene warten zuvor bis zu 90 Tage. Offene Fälle bleiben bis zum Abschluss erhalten.',
  subtitle: 'Für neue Nachrichten, nach dem Lesen',
  adminsOnly: 'Nur Admins können das ändern',
  shortDays: '{{expiryDays}} T.',
  mark_one: 'Wird {{count}} Tag nach dem Lesen gelöscht',
  mark_other: 'Wird {{count}} Tage nach dem Lesen gelöscht',
  option_zero: 'Aus',
  option_one: '{{count}} Tag',
  option_other: '{{count}} Tage',
};
