export const directory = {
  title: 'Directory',
  browse: 'Browse the directory',
  professionFilter: 'Profession',
  allProfessions: 'All',
  filters: 'Filters',
  ownOrganisation: 'My organisation',
  nobodyOnCall:
    'Nobody else who matches has set themselves on call in Wardline. Ask the switchboard.',
  onCallNeedsVerification:
    'You see who is on call only among your colleagues and groups. To see everyone, ask {{administrator}} to verify your account.',
  searching: 'Searching the directory',
  showMore: 'Show more',
  noResults:
    'No new colleagues found. Only people who chose to be listed appear here, and a phone number must be complete.',
  queryTooLong:
    'That search is too long. Try a name, specialisation or organisation.',
} as const;
