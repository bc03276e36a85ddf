import { APP_NAME } from '@/config/appName';

export const navigation = {
  navigate: 'Navigate',
  navigateTo: 'Navigate to {{title}}',
  navigateToStop: 'Navigate to stop {{number}}',
  title: 'Directions',
  allSteps: 'All directions',
  followingStep: 'Then: {{instruction}}',
  destination: 'To {{title}}',
  end: 'End',
  mute: 'Mute spoken directions',
  unmute: 'Turn on spoken directions',
  recenter: 'Recentre',
  rerouting: 'Finding a new route …',
  weakSignal: 'Weak GPS signal. Directions may lag behind.',
  rerouteOffline: 'A new route needs a connection. Your previous route stays on the map.',
  rerouteFailed: 'No new route could be loaded yet. Your previous route stays on the map.',
  arrived: 'You have arrived',
  spokenArrival: 'You have arrived: {{title}}.',
  openPlace: 'Read about this place',
  allowLocation: 'Allow location access',
  resume: 'Continue',
  states: {
    permission: {
      title: 'Directions need your location',
      message: `Allow location access, and ${APP_NAME} will guide you there on foot.`,
    },
    servicesOff: {
      title: 'Location is switched off',
      message: 'Switch on location services in your phone’s settings to get directions.',
    },
    locating: {
      title: 'Finding your position',
      message: 'If this takes long, step outside and check that precise location is allowed.',
    },
    routing: { title: 'Finding your route', message: 'This only takes a moment.' },
    idle: {
      title: 'Directions are paused',
      message: 'You have not moved for 30 minutes, so location was switched off to save battery.',
    },
    offline: {
      title: 'Needs a connection',
      message: 'Routes are worked out on the museum’s server. Try again when you are back online.',
    },
    outsideCity: {
      title: 'You are too far from the city',
      message: 'Walking directions are available once you are within the city.',
    },
    noStreet: {
      title: 'No street nearby',
      message: 'There is no mapped street or path close to you or to this place.',
    },
    noRoute: {
      title: 'No walking route found',
      message: 'No mapped path leads there from here. Try again from another street.',
    },
    noRouteWithoutStairs: {
      title: 'No route without stairs',
      message: 'No path without stairs is known. You can turn off “Avoid stairs” under Account.',
    },
  },
  failedTitle: 'The route could not be loaded',
};
