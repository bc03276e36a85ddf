import type { nearby as english } from '../en/nearby';

export const nearby: typeof english = {
  title: 'Umgebung',
  overline: 'Um Sie herum',
  summary_one: '{{placeCount}} Ort im Umkreis von {{radius}}',
  summary_other: '{{placeCount}} Orte im Umkreis von {{radius}}',
  radius: 'Umkreis',
  kilometres: '{{value}}\u00a0km',
  permissionTitle: 'Sehen, was hier geschah',
  permissionMessage:
    'Erlauben Sie den Standortzugriff, um die Orte in Ihrer Nähe zu sehen. Entfernungen werden auf Ihrem Gerät berechnet.',
  allowLocation: 'Standortzugriff erlauben',
  browseTopics: 'Stattdessen nach Themen stöbern',
  servicesOffTitle: 'Die Ortung ist ausgeschaltet',
  servicesOffMessage:
    'Schalten Sie die Ortungsdienste in den Einstellungen ein, um die Orte in Ihrer Nähe zu sehen.',
  noFixTitle: 'Ihr Standort wird gesucht',
  noFixMessage: 'Das kann einen Moment dauern, vor allem in Gebäuden und engen Gassen.',
  emptyTitle: 'Nichts im Umkreis von {{radius}}',
  emptyMessage: 'Der nächste Ort ist {{distance}} entfernt.',
  emptyFilteredMessage: 'Der nächste Ort, der zum Filter passt, ist {{distance}} entfernt.',
  fix: {
    approximate: 'Ihr Standort ist nur ungefähr bekannt. Die Entfernungen können abweichen.',
    old: 'Ihr Standort wurde zuletzt vor einigen Minuten bestimmt. Die Entfernungen gelten von dort.',
  },
  widenRadius: 'Auf {{radius}} erweitern',
};
