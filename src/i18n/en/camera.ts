export const camera = {
  title: 'Camera',
  subtitle: 'Never saved to your gallery',
  shutter: 'Capture photo',
  switchCamera: 'Switch camera',
  enableFlash: 'Turn flash on',
  disableFlash: 'Turn flash off',
  failed:
    'The camera didn’t respond. Close other apps that use it and try again.',
} as const;
