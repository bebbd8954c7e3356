export const permissions = {
  camera: {
    title: 'Kein Zugriff auf die Kamera',
    body: 'Erlauben Sie die Kamera in den Einstellungen, um Fallfotos aufzunehmen. Diese kommen direkt in Ihren verschlüsselten Tresor, nie in Ihre Galerie. Nachrichten können Sie auch ohne senden.',
  },
  gallery: {
    title: 'Kein Zugriff auf Fotos',
    body: 'Erlauben Sie den Fotozugriff in den Einstellungen, um aus Ihrer Galerie zu wählen. Wardline sieht nur die Fotos, die Sie auswählen. Nachrichten können Sie auch ohne senden.',
  },
  openSettings: 'Einstellungen öffnen',
  notNow: 'Nicht jetzt',
};
