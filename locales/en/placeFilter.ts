export const placeFilter = {
  title: 'Filter',
  active: 'Filter, {{number}} active',
  reset: 'Reset',
  resetFilter: 'Reset the filter',
  featureSection: 'Only places with',
  features: {
    story: 'A story',
    pictures: 'Pictures',
    audioOrVideo: 'Audio or video',
    easyLanguage: 'Easy language',
  },
  show_one: 'Show {{formattedCount}} place',
  show_other: 'Show {{formattedCount}} places',
  noMatch: 'No place matches the filter.',
};
