export const nearby = {
  title: 'Nearby',
  overline: 'Around you',
  summary_one: '{{placeCount}} place within {{radius}}',
  summary_other: '{{placeCount}} places within {{radius}}',
  radius: 'Search radius',
  kilometres: '{{value}}\u00a0km',
  permissionTitle: 'See what happened here',
  permissionMessage:
    'Allow location access to list the places around you. Distances are worked out on your phone.',
  allowLocation: 'Allow location access',
  browseTopics: 'Browse by topic instead',
  servicesOffTitle: 'Location is switched off',
  servicesOffMessage:
    'Switch on location services in your phone’s settings to list the places around you.',
  noFixTitle: 'Finding your position',
  noFixMessage: 'This can take a moment, especially indoors and in narrow streets.',
  emptyTitle: 'Nothing within {{radius}}',
  emptyMessage: 'The nearest place is {{distance}} away.',
  emptyFilteredMessage: 'The nearest place that matches the filter is {{distance}} away.',
  fix: {
    approximate: 'Your position is approximate, so these distances may be off.',
    old: 'Your position was last found some minutes ago. These distances are from there.',
  },
  widenRadius: 'Widen to {{radius}}',
};
