export const myTours = {
  title: { own: 'My tours', curated: 'Museum tours' },
  create: 'Create a tour',
  signInPrompt: 'Sign in with your email address to build a tour. Your class needs no account.',
  emptyTitle: 'No tours yet',
  empty: {
    own: 'Pick a few places, add your questions, and share the tour with a code.',
    curated: 'Pick the stops, add their recordings, and publish a walk of 30 to 60 minutes.',
  },
  untitled: 'Untitled tour',
  status: { draft: 'Draft', published: 'Published', takenDown: 'Taken down' },
  warnings: {
    conflict: 'Changed on another device: choose a version',
    queued: 'On this phone, waiting to be saved',
    unsaved: 'Has changes that are not saved yet',
    refused: 'Could not be saved',
    hiddenStops_one: 'One stop is hidden: its place is no longer published',
    hiddenStops_other: '{{count}} stops are hidden: their places are no longer published',
  },
  refreshFailed: 'These are the tours on this phone. The list could not be updated.',
  invitation: 'For a class or friends, shared with a code',
  useAsStartingPoint: 'Use as a starting point',
  useAsStartingPointHint: 'Copies the stops into a tour of your own',
};
