export const permissions = {
  camera: {
    title: 'Sin acceso a la cámara',
    body: 'Permita la cámara en Ajustes para hacer fotos de casos. Van directas a su bóveda cifrada, nunca a su galería. Puede enviar mensajes sin este permiso.',
  },
  gallery: {
    title: 'Sin acceso a las fotos',
    body: 'Permita el acceso a las fotos en Ajustes para elegir de su galería. Wardline solo ve las que usted elija. Puede enviar mensajes sin este permiso.',
  },
  openSettings: 'Abrir Ajustes',
  notNow: 'Ahora no',
};
