export const permissions = {
  camera: {
    title: 'Camera access is off',
    body: 'Allow the camera in Settings to take case photos. They go straight to your encrypted vault, never to your gallery. You can still send messages without it.',
  },
  gallery: {
    title: 'Photo access is off',
    body: 'Allow photo access in Settings to choose from your gallery. Wardline sees only the photos you pick. You can still send messages without it.',
  },
  openSettings: 'Open Settings',
  notNow: 'Not now',
} as const;
