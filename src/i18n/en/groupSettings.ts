export const groupSettings = {
  description: 'Description',
  addDescription: 'Add a description',
  editDescription: 'Edit description',
  descriptionPlaceholder: 'What this group is for, and its rules',
  descriptionHint:
    'Only members can see it, including those who join later. It’s encrypted like your messages.',
  discardConfirmation: {
    title: 'Discard your changes?',
    body: 'The group keeps its current description.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  },
  descriptionDropped: 'The description wasn’t changed',
  announcementsSwitch: 'Announcements only',
  announcementsHint:
    'Only admins can post or reply to cases. Members can still react, vote, acknowledge, and finish or hand over jobs.',
  announcementsDropped: 'Announcements only wasn’t changed',
  notices: {
    description_changed: {
      byYou: 'You changed the description',
      byOther: '{{actor, isolate}} changed the description',
    },
    posting_restricted: {
      byYou: 'You turned on announcements only. Only admins can post',
      byOther:
        '{{actor, isolate}} turned on announcements only. Only admins can post',
    },
    posting_allowed: {
      byYou: 'You allowed everyone to post',
      byOther: '{{actor, isolate}} allowed everyone to post',
    },
    post_rejected: {
      byYou: 'Your message isn’t shown, because only admins can post',
      byOther:
        'A message from {{actor, isolate}} isn’t shown, because only admins can post',
    },
  },
} as const;
