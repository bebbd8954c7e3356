export const directory = {
  title: 'Directory',
  browse: 'Browse the directory',
  professionFilter: 'Profession',
  allProfessions: 'All',
  searching: 'Searching the directory',
  showMore: 'Show more',
  noResults:
    'No new colleagues found. Only people who chose to be listed appear here, and a phone number must be complete.',
  queryTooLong:
    'That search is too long. Try a name, specialisation or organisation.',
} as const;
