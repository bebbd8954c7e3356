export const welcome = {
  tagline:
    'Besprechen Sie Behandlungen und schwierige Fälle im Team, von überall.',
  encryptionFeature: 'Ende-zu-Ende-verschlüsselte Chats und Gruppen',
  vaultFeature: 'Klinische Fotos nie in Ihrer Galerie',
  lockFeature: 'Gesperrt mit einer PIN, die nur Sie kennen',
  start: 'Loslegen',
  wipeTitle: 'Die Wardline-Daten wurden von diesem Telefon gelöscht',
  wipeExplanations: {
    pin_attempts:
      'Die PIN wurde {{limit}}-mal falsch eingegeben. Registrieren Sie sich mit Ihrer Nummer neu, um Ihre Kontakte wiederzufinden.',
    forgot_pin:
      'Registrieren Sie sich mit Ihrer Nummer neu und wählen Sie eine neue PIN.',
    revoked:
      'Diesem Telefon wurde der Zugang entzogen, oder das Konto wurde gelöscht. Kommt das unerwartet, wenden Sie sich an {{administrator}}.',
    signed_out:
      'Sie haben sich abgemeldet. Sie können sich jederzeit neu registrieren.',
    replaced:
      'Ihr Konto ist auf Ihrem anderen Telefon. Nutzen Sie Wardline dort weiter.',
    transferred:
      'Der Umzug ist abgeschlossen. Alles ist auf Ihrem neuen Telefon.',
    account_deleted:
      'Ihr Konto und die verknüpften Daten wurden auch vom Server gelöscht.',
    registration_expired:
      'Das Einrichten wurde nicht rechtzeitig beendet. Beginnen Sie mit einem neuen Code von vorn.',
    registration_replaced:
      'Ihre Nummer wurde auf einem anderen Telefon registriert, bevor das Einrichten hier beendet war.',
  },
  restartConfirmation: {
    title: 'Von vorn beginnen?',
    body: 'Ihre Eingaben werden von diesem Telefon entfernt, und Sie brauchen einen neuen Code.',
    confirmLabel: 'Von vorn beginnen',
    cancelLabel: 'Weiter einrichten',
  },
};
