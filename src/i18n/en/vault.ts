export const vault = {
  takePhoto: 'Take a photo for My notes',
  emptyTitle: 'No photos yet',
  emptyBody:
    'Photos you take, send and receive are kept here, encrypted and apart from your gallery.',
  emptyChatBody: 'Photos sent in this chat are kept here, encrypted.',
  chatPhotos: 'Photos',
  pickerTitle: 'Choose from vault',
  seeAll: 'See all',
  photoCount_one: '{{count}} photo',
  photoCount_other: '{{count}} photos',
  seeAllLabel_one: 'See all {{count}} photo in {{chatTitle}}',
  seeAllLabel_other: 'See all {{count}} photos in {{chatTitle}}',
  addSelected_zero: 'Add photos',
  addSelected_one: 'Add {{count}} photo',
  addSelected_other: 'Add {{count}} photos',
  selectionLimit_one: 'You can add up to {{count}} photo.',
  selectionLimit_other: 'You can add up to {{count}} photos.',
} as const;
