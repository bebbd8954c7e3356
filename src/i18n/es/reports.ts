export const reports = {
  titles: {
    community: 'Denunciar comunidad',
    profile: 'Denunciar perfil',
  },
  description:
    'Su denuncia sobre {{name, isolate}} llega a {{administrator}}, que ve que es suya, pero no puede leer sus chats. No se avisa a nadie más.',
  reasonLabel: 'Motivo',
  reasons: {
    patient_data: 'Identifica a un paciente',
    impersonation: 'Nombre o titulación falsos',
    unsafe_advice: 'Consejo peligroso',
    abuse: 'Acoso o abuso',
    spam: 'Spam o publicidad',
    other: 'Otro motivo',
  },
  reasonRequired: 'Elija un motivo.',
  comment: 'Detalles (opcional)',
  commentHint:
    'Esto no está cifrado de extremo a extremo. No incluya datos de pacientes.',
  submit: 'Enviar denuncia',
  sent: 'Denuncia enviada',
  discardConfirmation: {
    title: '¿Descartar esta denuncia?',
    body: 'No se guardará lo que ha escrito.',
    confirmLabel: 'Descartar',
    cancelLabel: 'Seguir editando',
  },
};
