export const placeList = {
  title: 'Places',
  create: 'New place',
  edit: 'Edit place',
  search: 'Title, address or ID',
  allTopics: 'All topics',
  inDraftTopic: 'Topic not published',
  draftTopic: '{{title}} (draft)',
  status: 'Status',
  anyStatus: 'Any status',
  unsaved: 'Unsaved changes',
  empty: { title: 'No places yet', message: 'Add the first place, or import a spreadsheet.' },
  noMatch: { title: 'No place matches', message: 'Try fewer words, or another topic or status.' },
};
