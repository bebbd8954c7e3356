export const phoneEntry = {
  title: 'Su número de teléfono',
  description:
    'Le enviaremos un código de 6 dígitos por SMS. Solo sus contactos ven su número.',
  country: 'País',
  searchCountries: 'Buscar por nombre o prefijo',
  noCountryTitle: 'No se ha encontrado el país',
  noCountryBody: 'Revise la ortografía o busque por prefijo, como +34.',
  phoneNumber: 'Número de teléfono',
  sendCode: 'Enviar código',
  enterExistingCode: 'Ya tengo un código',
  errors: {
    empty: 'Introduzca su número de teléfono.',
    too_short: 'El número es demasiado corto. Revise el número y el país.',
    too_long: 'El número es demasiado largo. Revise el número y el país.',
    unknown_calling_code: 'Ningún país tiene ese prefijo.',
    invalid: 'No parece un número de teléfono. Revise el número y el país.',
  },
  localNetworkHint:
    'En el wifi del hospital, permita «Red local» o «Dispositivos cercanos» a Wardline en los ajustes del teléfono.',
  requestLimit_one:
    'Un número puede recibir {{limit}} códigos por hora. Podrá pedir otro dentro de {{count}} minuto.',
  requestLimit_many:
    'Un número puede recibir {{limit}} códigos por hora. Podrá pedir otro dentro de {{count}} de minutos.',
  requestLimit_other:
    'Un número puede recibir {{limit}} códigos por hora. Podrá pedir otro dentro de {{count}} minutos.',
};
