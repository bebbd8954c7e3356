export const safetyCode = {
  title: 'Código de seguridad',
  checked: 'Código comprobado',
  checkedHint:
    'Actívelo cuando coincidan todos los dígitos. Se desactiva si la persona cambia de teléfono.',
  compare: 'Cotejar código de seguridad',
  showOwn: 'Mi código de seguridad',
  ownPhone: 'El teléfono de usted',
  phoneLabel: 'Teléfono de {{name, isolate}}',
  ownInstructions:
    'Lea estos dígitos a quien esté comprobando su teléfono nuevo, en persona o en una llamada en la que reconozca su voz.',
  newPhoneInstructions:
    'Pida a {{name}} que abra «Contactos» en el teléfono nuevo y toque «Mi código de seguridad». Cotéjelo en persona o en una llamada en la que usted reconozca su voz.',
  instructions:
    'Coteje estos dígitos con los que {{name}} ve para usted, en persona o en una llamada en la que reconozca su voz.',
  explanation:
    'Si coinciden, sus mensajes llegan al teléfono de esa persona sin nadie en medio. Si no, no envíe datos de pacientes y avise a {{administrator}}.',
};
