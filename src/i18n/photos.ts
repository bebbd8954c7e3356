import { formatCount } from './common';

export const photoText = {
  photo: 'Photo',
  deleted: 'Deleted from this phone',
  downloading: 'Downloading photo',
  uploading: 'Uploading photo',
  uploadWaiting: 'Waiting to upload',
  uploadRetrying: 'Upload interrupted. Trying again.',
  notSent: 'Not sent',
  downloadErrors: {
    failed: 'Didn’t load. Tap to try again.',
    unavailable: 'No longer available',
  },
  formatPosition: (index: number, count: number) =>
    count > 1 ? `Photo ${index + 1} of ${count}` : 'Photo',
  formatVaultLabel: (senderName: string, time: string) =>
    `Photo, ${senderName}, ${time}`,
  formatHiddenCount: (count: number) => `+${count}`,
};

export const attachmentText = {
  attach: 'Attach',
  takePhoto: 'Take a photo',
  sources: { camera: 'Camera', vault: 'Vault', gallery: 'Gallery' },
};

export const cameraText = {
  title: 'Camera',
  subtitle: 'Never saved to your gallery',
  shutter: 'Capture photo',
  switchCamera: 'Switch camera',
  enableFlash: 'Turn flash on',
  disableFlash: 'Turn flash off',
  failed:
    'The camera didn’t respond. Close other apps that use it and try again.',
};

export const permissionText = {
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
};

export const reviewText = {
  caption: 'Caption',
  send: 'Send',
  saveToVault: 'Save to vault',
  edit: 'Cover or edit',
  reminder: 'Cover names, faces and numbers first',
  addPhoto: 'Add another photo',
  removePhoto: 'Remove this photo',
  selectedPhotos: 'Selected photos',
  tooLong: 'This image may be too long to read as one photo.',
  tooLongToSplit:
    'This image may be too long to read. Crop it, or remove other photos so you can split it.',
  formatSplit: (partCount: number) => `Split into ${partCount} photos`,
  importFailedTitle: 'That didn’t open',
  chooseAgain: 'Choose another',
  importFailed:
    'That photo couldn’t be opened. If it’s still downloading, wait and try again.',
  discardConfirmation: {
    title: 'Discard these photos?',
    body: 'They haven’t been sent or saved, and your edits will be lost.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  },
  formatRecipient: (chatTitle: string, caseTitle: string | null) =>
    caseTitle ? `To ${caseTitle}, ${chatTitle}` : `To ${chatTitle}`,
  formatNotImages: (count: number) =>
    `${count === 1 ? 'One file isn’t a photo' : `${count} files aren’t photos`} that Wardline can open. Choose a photo, such as a JPEG or PNG.`,
};

export const editorText = {
  title: 'Edit photo',
  canvas: 'Photo being edited',
  toolsLabel: 'Tool',
  tools: {
    cover: 'Cover',
    pixelate: 'Pixelate',
    crop: 'Crop',
    arrow: 'Arrow',
    freehand: 'Draw',
  },
  hints: {
    cover: 'Drag to black out a name, face or number.',
    pixelate: 'Drag to pixelate. For names and faces, Cover is safer.',
    crop: 'Drag around the part to keep.',
  },
  zoomedHint: 'Move the photo with two fingers.',
  colorsLabel: 'Colour',
  colors: {
    yellow: 'Yellow',
    red: 'Red',
    blue: 'Blue',
    green: 'Green',
    white: 'White',
  },
  rotate: 'Rotate',
  undo: 'Undo',
  useButtons: 'Use buttons',
  adjustmentLabel: 'What the arrows change',
  adjustments: { move: 'Move', resize: 'Resize' },
  directions: { left: 'Left', up: 'Up', down: 'Down', right: 'Right' },
  apply: 'Apply',
  editFailed: 'That edit couldn’t be made. Try again.',
  discardConfirmation: {
    title: 'Discard your edits?',
    body: 'Anything you’ve just covered will show again.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  },
  formatPoint: (x: number, y: number) =>
    `${Math.round(x * 100)}% across, ${Math.round(y * 100)}% down`,
  formatSelection: (start: string, end: string) => `From ${start} to ${end}`,
};

export const vaultText = {
  takePhoto: 'Take a photo for My notes',
  emptyTitle: 'No photos yet',
  emptyBody:
    'Photos you take, send and receive are kept here, encrypted and apart from your gallery.',
  emptyChatBody: 'Photos sent in this chat are kept here, encrypted.',
  chatPhotos: 'Photos',
  pickerTitle: 'Choose from vault',
  seeAll: 'See all',
  formatPhotoCount: (count: number) => formatCount(count, 'photo'),
  formatSeeAllLabel: (count: number, chatTitle: string) =>
    `See all ${formatCount(count, 'photo')} in ${chatTitle}`,
  formatAddSelection: (count: number) =>
    count > 0 ? `Add ${formatCount(count, 'photo')}` : 'Add photos',
  formatSelectionLimit: (count: number) =>
    `You can add up to ${formatCount(count, 'photo')}.`,
};

export const viewerText = {
  previous: 'Previous photo',
  next: 'Next photo',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  showInChat: 'Show in chat',
  sendToChat: 'Send to a chat',
  delete: 'Delete',
  errors: {
    failed: {
      title: 'This photo didn’t load',
      body: 'It didn’t arrive complete, so none of it is shown. Check your connection and try again.',
    },
    unavailable: {
      title: 'This photo is no longer available',
      body: 'If you still need it, ask for it to be sent again.',
    },
  },
  deleteConfirmation: {
    title: 'Delete this photo?',
    body: 'It’s removed from the vault and the chat on this phone, and can’t be restored. Anyone else who has it keeps their copy.',
    confirmLabel: 'Delete photo',
  },
  deleteUnsentConfirmation: {
    title: 'Delete this unsent message?',
    body: 'Its caption and all its photos are removed and won’t be sent.',
    confirmLabel: 'Delete message',
  },
  searchChats: 'Search chats',
  noChatsTitle: 'No chats found',
  noChatsBody: 'Check the name, or start the chat from Chats first.',
};
